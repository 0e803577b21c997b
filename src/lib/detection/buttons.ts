import { looksPedalled } from './bicycle';
import { afterStop, become, type Journey, type Transition } from './journey';
import { endManual, createManualJourney } from './manual';
import { hasWalkedAway } from './movement';
import { hasDriven, openingEvents } from './starting';
import { sureMetres } from './steps';
import { ELSEWHERE_M, GAP, PARKED_AFTER, SEAT_SWAP } from './thresholds';
import { isInTunnel, movedAt, restedAt, verdictOn, type Trip } from './trip';

function isMoving(trip: Trip, now: number): boolean {
  return trip.movement.underWay && now - trip.movement.last.t <= GAP;
}

function isAwayFromVehicle({ movement }: Trip): boolean {
  return hasWalkedAway(movement) && sureMetres(movement.moved, movement.last) > ELSEWHERE_M;
}

/** Whether `trip` ended before the drive that the user starts at `now`. */
function isSeparateTrip(trip: Trip, now: number): boolean {
  const stopDuration = now - restedAt(trip);
  if (stopDuration >= PARKED_AFTER || isAwayFromVehicle(trip)) return true;
  if (stopDuration < SEAT_SWAP || isInTunnel(trip)) return false;
  // It may have been in another vehicle, but ending a short trip would drop its minutes.
  return verdictOn(trip).kind === 'ended';
}

/** Start confirms only the leg that is moving at `now`. A finished leg may be a bicycle ride to the car. */
function mayIncludeCycling(trip: Trip, now: number): boolean {
  return isMoving(trip, now) ? trip.signs.rode : looksPedalled(trip.signs);
}

function startDuringTrip(trip: Trip, now: number): Transition {
  if (isSeparateTrip(trip, now)) {
    return become(createManualJourney(now, null), verdictOn(trip), { kind: 'started', startAt: now });
  }
  return become({
    ...createManualJourney(trip.startAt, trip),
    doubt: mayIncludeCycling(trip, now) ? 'bicycle' : null,
  });
}

/** Start takes over a drive that is already under way, so that its first minutes are not lost. */
export function onStart(journey: Journey, now: number): Transition {
  if (journey.mode === 'manual') return become(journey);
  if (journey.mode === 'detected') return startDuringTrip(journey.trip, now);
  if (journey.mode === 'candidate' && hasDriven(journey.trip) && now - movedAt(journey.trip) <= GAP) {
    return become(createManualJourney(journey.trip.startAt, journey.trip), ...openingEvents(journey));
  }
  return become(createManualJourney(now, null), { kind: 'started', startAt: now });
}

export function onStop(journey: Journey, now: number): Transition {
  if (journey.mode === 'resting' || journey.mode === 'dismissed') return become(journey);
  if (journey.mode === 'manual') return endManual(journey, now);
  const { trip } = journey;
  if (journey.mode !== 'detected') return become(afterStop(trip, now));
  return become(afterStop(trip, now), verdictOn(trip, isMoving(trip, now) ? now : restedAt(trip)));
}

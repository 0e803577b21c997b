import { afterStop, become, type Journey, type Transition } from './journey';
import { endManual, manualFrom } from './manual';
import { hasDriven, openingEvents } from './starting';
import { GAP, SEAT_SWAP } from './thresholds';
import { movedAt, restedAt, verdictOn, type Trip } from './trip';

function isMoving(trip: Trip, now: number): boolean {
  return trip.movement.underWay && now - trip.movement.last.t <= GAP;
}

/** A parked trip that is long enough to keep is judged by itself: it may be a ride or a lift to the car. */
function isSeparateTrip(trip: Trip, now: number): boolean {
  return now - restedAt(trip) >= SEAT_SWAP && verdictOn(trip).kind === 'ended';
}

/** Start takes over a drive that is already under way, so that its first minutes are not lost. */
export function onStart(journey: Journey, now: number): Transition {
  if (journey.mode === 'manual') return become(journey);
  if (journey.mode === 'detected' && isSeparateTrip(journey.trip, now)) {
    return become(manualFrom(now, null), verdictOn(journey.trip), { kind: 'started', startAt: now });
  }
  if (journey.mode === 'detected') return become(manualFrom(journey.trip.startAt, journey.trip));
  if (journey.mode === 'candidate' && hasDriven(journey.trip) && now - movedAt(journey.trip) <= GAP) {
    return become(manualFrom(journey.trip.startAt, journey.trip), ...openingEvents(journey));
  }
  return become(manualFrom(now, null), { kind: 'started', startAt: now });
}

export function onStop(journey: Journey, now: number): Transition {
  if (journey.mode === 'resting' || journey.mode === 'dismissed') return become(journey);
  if (journey.mode === 'manual') return endManual(journey, now);
  const { trip } = journey;
  if (journey.mode !== 'detected') return become(afterStop(trip, now));
  return become(afterStop(trip, now), verdictOn(trip, isMoving(trip, now) ? now : restedAt(trip)));
}

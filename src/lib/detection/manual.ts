import { LONGEST_DRIVE } from '../../constants/time';
import { become, resting, type Journey, type Manual, type Moment, type Transition } from './journey';
import { DRIVING_MPS, GAP, LONGEST_REST, LONGEST_UNSEEN, REMIND_AT_REST, SUSTAINED_M } from './thresholds';
import { extend, movedAt, restBetween, tripFrom, verdictOn, type Trip } from './trip';

/** Since when the car has stood, or null if there are no fixes or they stopped in mid-drive. */
function restingSince({ trip }: Manual): number | null {
  return trip && trip.movement.last.speedMps <= DRIVING_MPS ? movedAt(trip) : null;
}

const lastSeenAt = ({ trip, startAt }: Manual): number => trip?.movement.last.t ?? startAt;

export function remindAt(manual: Manual): number {
  const since = restingSince(manual);
  return since === null ? lastSeenAt(manual) + LONGEST_UNSEEN : since + REMIND_AT_REST;
}

export function followManual(manual: Manual, { point, activity }: Moment): Transition {
  if (point.t < manual.startAt) return become(manual);
  const trip = manual.trip ? extend(manual.trip, point, activity) : tripFrom(point);
  const leftRunning =
    manual.leftRunning ||
    point.t - lastSeenAt(manual) > LONGEST_UNSEEN ||
    restBetween(manual.trip ?? trip, trip) > LONGEST_REST;
  return become({ ...manual, trip, leftRunning }, { kind: 'points', points: [point] });
}

function afterStop(trip: Trip | null, stoppedAt: number): Journey {
  return trip && trip.travelledM > 0 ? { mode: 'dismissed', trip, stoppedAt } : resting(stoppedAt);
}

export function endManual(manual: Manual, at: number): Transition {
  const { startAt } = manual;
  const endAt = Math.min(Math.max(at, startAt), startAt + LONGEST_DRIVE);
  const leftRunning =
    manual.leftRunning ||
    endAt - startAt === LONGEST_DRIVE ||
    endAt - lastSeenAt(manual) > LONGEST_UNSEEN ||
    endAt - (restingSince(manual) ?? endAt) > LONGEST_REST;
  const doubt = leftRunning ? 'left-running' : null;
  return become(afterStop(manual.trip, endAt), { kind: 'ended', startAt, endAt, doubt });
}

const manualFrom = (startAt: number, trip: Trip | null): Manual => ({
  mode: 'manual',
  startAt,
  trip,
  leftRunning: false,
});

/** Start takes over a drive that is already under way, so that its first minutes are not lost. */
export function onStart(journey: Journey, now: number): Transition {
  if (journey.mode === 'manual') return become(journey);
  if (journey.mode === 'detected') return become(manualFrom(journey.trip.startAt, journey.trip));
  if (journey.mode === 'candidate' && journey.trip.drivenM >= SUSTAINED_M) {
    const { trip, points } = journey;
    const { startAt } = trip;
    return become(manualFrom(startAt, trip), { kind: 'started', startAt }, { kind: 'points', points });
  }
  return become(manualFrom(now, null), { kind: 'started', startAt: now });
}

export function onStop(journey: Journey, now: number): Transition {
  if (journey.mode === 'resting') return become(journey);
  if (journey.mode === 'manual') return endManual(journey, now);
  const { trip } = journey;
  if (journey.mode !== 'detected') return become(afterStop(trip, now));
  const stillMoving = movedAt(trip) === trip.movement.last.t && now - movedAt(trip) <= GAP;
  return become(afterStop(trip, now), verdictOn(trip, stillMoving ? now : movedAt(trip)));
}

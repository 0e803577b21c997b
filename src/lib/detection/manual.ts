import { LONGEST_DRIVE } from '../../constants/time';
import { afterStop, become, type Manual, type Moment, type Transition } from './journey';
import { restBetween } from './movement';
import { DRIVING_MPS, LONGEST_REST, LONGEST_UNSEEN, REMIND_AT_REST } from './thresholds';
import { extend, movedAt, tripFrom, type Trip } from './trip';

export function createManualJourney(startAt: number, trip: Trip | null): Manual {
  return { mode: 'manual', startAt, trip, doubt: null };
}

/** Since when the car has stood, or null if there are no fixes or they stopped in mid-drive. */
function restingSince({ trip }: Manual): number | null {
  return trip && trip.movement.last.speedMps <= DRIVING_MPS ? movedAt(trip) : null;
}

function lastSeenAt({ trip, startAt }: Manual): number {
  return trip?.movement.last.t ?? startAt;
}

export function remindAt(manual: Manual): number {
  const since = restingSince(manual);
  return since === null ? lastSeenAt(manual) + LONGEST_UNSEEN : since + REMIND_AT_REST;
}

export function followManual(manual: Manual, { point, activity }: Moment): Transition {
  if (point.t < manual.startAt) return become(manual);
  const trip = manual.trip ? extend(manual.trip, point, activity) : tripFrom(point);
  const rest = manual.trip ? restBetween(manual.trip.movement, trip.movement) : 0;
  const leftRunning = rest > LONGEST_REST || point.t - lastSeenAt(manual) > LONGEST_UNSEEN;
  const doubt = leftRunning ? 'left-running' : manual.doubt;
  return become({ ...manual, trip, doubt }, { kind: 'points', points: [point] });
}

export function endManual(manual: Manual, at: number): Transition {
  const { startAt } = manual;
  const endAt = Math.min(Math.max(at, startAt), startAt + LONGEST_DRIVE);
  const leftRunning =
    endAt - startAt === LONGEST_DRIVE ||
    endAt - lastSeenAt(manual) > LONGEST_UNSEEN ||
    endAt - (restingSince(manual) ?? endAt) > LONGEST_REST;
  const doubt = leftRunning ? 'left-running' : manual.doubt;
  return become(afterStop(manual.trip, endAt), { kind: 'ended', startAt, endAt, doubt });
}

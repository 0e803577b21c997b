import { isMeasurable } from '../conditions/distance';
import { metresBetween, type TrackPoint } from '../conditions/geo';
import { estimateArrivalTime, estimateDepartureTime } from './dating';
import type { Sighting } from './inbox';
import { isGap, isReachable, sureMetres, sureMps } from './steps';
import {
  BEYOND_WALKING_MPS,
  DRIFT_RADII,
  DRIVING_MPS,
  ELSEWHERE_M,
  GAP,
  LONGEST_GAP,
  MOVING_MPS,
  SLOT,
  STOPPING_AFTER,
  STROLLING_MPS,
  WALKED_AWAY,
} from './thresholds';
import type { Activity, ActivityKind } from './types';

/** Follows the car, which stays where it is when the phone is carried away from it. */
export interface Movement {
  /** The phone's latest point. */
  last: TrackPoint;
  /** Whether that point had the pace of a car. */
  underWay: boolean;
  /** When the phone last got under way. */
  setOffAt: number;
  /** Where and when the car last moved. */
  moved: TrackPoint;
  /** Time at a walking pace since then. */
  walkedMs: number;
}

export function movementFrom(point: TrackPoint): Movement {
  const underWay = point.speedMps >= MOVING_MPS;
  return { last: point, underWay, setOffAt: point.t, moved: point, walkedMs: 0 };
}

/** Whether a sighting after a gap is as far on as a car that never parked would be. */
export function keptTravelling({ last, underWay }: Movement, next: Sighting): boolean {
  if (!underWay || !isGap(last, next) || !isReachable(last, next)) return false;
  // A short gap has no room to park in, so traffic may explain a slow crossing.
  return sureMps(last, next) > (next.t - last.t < STOPPING_AFTER ? MOVING_MPS : DRIVING_MPS);
}

export function hasWalkedAway(movement: Movement): boolean {
  return movement.walkedMs >= WALKED_AWAY;
}

function feelsSteps(activity: ActivityKind | null): boolean {
  return activity === 'walking' || activity === 'running';
}

/** The slowest pace that can be taken for the car's. */
function slowestCarMps(movement: Movement, activity: ActivityKind | null): number {
  if (feelsSteps(activity)) return DRIVING_MPS;
  return hasWalkedAway(movement) && activity !== 'automotive' ? BEYOND_WALKING_MPS : MOVING_MPS;
}

/** Whether the burst that ended at `to` took the car past the reach of drift. Far past it, the fix hopped. */
function hasCrept({ moved, walkedMs }: Movement, to: TrackPoint): boolean {
  const metres = sureMetres(moved, to);
  return walkedMs > 2 * SLOT && isMeasurable(to) && metres >= ELSEWHERE_M && metres < 2 * ELSEWHERE_M;
}

/** Below the pace of a car, a walker keeps going and a jam moves in short bursts. */
function followSlowly(movement: Movement, previous: TrackPoint): Movement {
  const { last, moved } = movement;
  if (hasWalkedAway(movement)) return movement;
  const strolling = isGap(previous, last) ? sureMetres(previous, last) > 0 : last.speedMps >= STROLLING_MPS;
  if (strolling) return { ...movement, walkedMs: movement.walkedMs + last.t - previous.t };
  return { ...movement, walkedMs: 0, moved: hasCrept(movement, previous) ? previous : moved };
}

/** With the signal lost at speed, the car goes on while the phone feels one, and is parked once it feels steps. */
export function feelMovement(movement: Movement, { kind, t }: Activity): Movement {
  const { last, moved } = movement;
  const unseen = last.speedMps > DRIVING_MPS && t - last.t > GAP && t - last.t <= LONGEST_GAP;
  if (!unseen || t <= moved.t) return movement;
  if (feelsSteps(kind)) return { ...movement, last: { ...last, speedMps: 0 } };
  return kind === 'automotive' ? { ...movement, moved: { ...moved, t } } : movement;
}

/** A car that has stood for a while must get further than its fixes ever drift. */
function leadsSomewhere(moved: TrackPoint, point: TrackPoint, activity: ActivityKind | null): boolean {
  const mayBeParked = isGap(moved, point) && activity !== 'automotive';
  const driftM = DRIFT_RADII * Math.max(moved.accuracyM, point.accuracyM);
  return metresBetween(moved, point) > (mayBeParked ? driftM : point.accuracyM);
}

export function updateMovement(
  movement: Movement,
  point: TrackPoint,
  activity: ActivityKind | null,
): Movement {
  const { last, moved } = movement;
  const underWay = point.speedMps >= slowestCarMps(movement, activity);
  const next = { ...movement, last: point, underWay };

  const braked = movement.underWay && !underWay && moved.t === last.t && !isGap(last, point);
  if (braked || keptTravelling(movement, point)) {
    return {
      ...next,
      moved: underWay ? point : { ...point, t: Math.max(moved.t, estimateArrivalTime(last, point)) },
      walkedMs: 0,
    };
  }
  if (!underWay) return followSlowly(next, last);
  // One quick step may be a wobble of the fix. Two in a row that lead somewhere are the car.
  if (!movement.underWay || isGap(last, point))
    return { ...next, setOffAt: estimateDepartureTime(last, point) };
  return leadsSomewhere(moved, point, activity) ? { ...next, moved: point, walkedMs: 0 } : next;
}

/** How long the car had stood, as shown by the point that led from `before` to `after`. */
export function restBetween(before: Movement, after: Movement): number {
  const setOff = after.underWay || after.moved.t > before.moved.t;
  return Math.max(0, (setOff ? after.setOffAt : after.last.t) - before.moved.t);
}

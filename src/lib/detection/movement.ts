import type { TrackPoint } from '../conditions/geo';
import { arrivedAt, leftAt } from './dating';
import { sureMetres, sureMps } from './speed';
import { DRIVING_MPS, GAP, LEFT_THE_SPOT_M, MOVING_MPS, STROLLING_MPS, WALKED_AWAY } from './thresholds';
import type { ActivityKind } from './types';

/** Follows the car, which stays where it is when the phone is carried away from it. */
export interface Movement {
  /** The phone's latest point. */
  last: TrackPoint;
  /** Where and when the car last moved. */
  moved: TrackPoint;
  /** When the car last got under way. */
  movedOffAt: number;
  /** Time at a walking pace since the car was last seen to drive. */
  walkedMs: number;
}

export function movementFrom(point: TrackPoint): Movement {
  return { last: point, moved: point, movedOffAt: point.t, walkedMs: 0 };
}

/** How long the car stood before the movement that `after` has just seen. */
export function standBetween(before: Movement, after: Movement): number {
  return Math.max(0, after.movedOffAt - before.moved.t);
}

export function follow(movement: Movement, point: TrackPoint, activity: ActivityKind | null): Movement {
  const { last, moved, walkedMs } = movement;
  const rolling = moved.t === last.t && last.speedMps >= MOVING_MPS;
  const gap = point.t - last.t > GAP;
  const onFoot = walkedMs >= WALKED_AWAY || activity === 'walking' || activity === 'running';
  if (gap && rolling && sureMps(last, point) > DRIVING_MPS) {
    const t = point.speedMps >= MOVING_MPS ? point.t : arrivedAt(last, point);
    return { ...movement, last: point, moved: { ...point, t }, walkedMs: 0 };
  }
  const fastEnough = onFoot
    ? Math.min(point.speedMps, gap ? 99 : last.speedMps) > DRIVING_MPS
    : point.speedMps >= MOVING_MPS;
  const continuing = rolling && !gap;
  if (fastEnough && (continuing || sureMetres(moved, point) >= LEFT_THE_SPOT_M)) {
    return {
      last: point,
      moved: point,
      movedOffAt: continuing ? movement.movedOffAt : leftAt(last, point),
      walkedMs: 0,
    };
  }
  const walking =
    !gap && point.speedMps >= STROLLING_MPS && activity !== 'automotive' && sureMetres(moved, point) > 0;
  return { ...movement, last: point, walkedMs: walkedMs + (walking ? point.t - last.t : 0) };
}

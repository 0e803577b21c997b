import { SECOND } from '../../constants/time';
import { metresBetween, type TrackPoint } from '../conditions/geo';
import { isGap, sureMetres } from './steps';
import {
  ELSEWHERE_M,
  LATEST_WAKE,
  LONGEST_GAP,
  MANOEUVRE_PAUSE,
  MOVING_MPS,
  PROBATION,
  TOWN_MPS,
  WINDING,
} from './thresholds';

/** How much of the time between two points a car seen at `speedMps` spent driving. */
function drivingTime(from: TrackPoint, to: TrackPoint, speedMps: number): number {
  if (!isGap(from, to)) return to.t - from.t;
  const seconds = (WINDING * metresBetween(from, to)) / Math.max(speedMps, TOWN_MPS);
  return Math.min(to.t - from.t, Math.round(seconds) * SECOND);
}

/** When a car that stood at `from` must have left to be at `to`. */
export function leftAt(from: TrackPoint, to: TrackPoint, speedMps = to.speedMps): number {
  const time = drivingTime(from, to, speedMps);
  // A long way in a long silence may have been covered at any time and by any means.
  const unexplained = time > LATEST_WAKE && to.t - from.t > LONGEST_GAP;
  return unexplained ? to.t : to.t - Math.min(time, LATEST_WAKE);
}

/** When a car that was under way at `from` must have come to rest at `to`. */
export function arrivedAt(from: TrackPoint, to: TrackPoint): number {
  return from.t + drivingTime(from, to, from.speedMps);
}

function showsMovement(previous: TrackPoint | undefined, point: TrackPoint): boolean {
  const wokeElsewhere = !!previous && isGap(previous, point) && sureMetres(previous, point) > ELSEWHERE_M;
  return wokeElsewhere || point.speedMps >= MOVING_MPS;
}

/** The end of the trail, from the moment the car moved off. It leaves out the walk to the car. */
export function sinceMovingOff(trail: readonly TrackPoint[]): TrackPoint[] {
  let first = trail.length - 1;
  for (let i = first; i >= 0 && trail[first].t - trail[i].t <= MANOEUVRE_PAUSE; i--) {
    if (showsMovement(trail[i - 1], trail[i])) first = i;
  }
  const moving = trail.slice(first);
  if (first === 0) return moving;
  const rest = trail[first - 1];
  const t = leftAt(rest, moving[0], trail[trail.length - 1].speedMps);
  return t < moving[0].t ? [{ ...rest, t }, ...moving] : moving;
}

/** A phone that woke in mid-drive may have felt the car move before it had a fix to show it. */
export function feltMovingOffAt(trail: readonly TrackPoint[], seenAt: number, feltAt: number): number {
  const woke = trail.findLastIndex((point, i) => i === 0 || isGap(trail[i - 1], point));
  const sawItStand = seenAt - trail[woke].t > PROBATION;
  if (sawItStand) return seenAt;
  const restedAt = woke > 0 ? trail[woke - 1].t : 0;
  return Math.min(seenAt, Math.max(feltAt, restedAt, trail[woke].t - LATEST_WAKE));
}

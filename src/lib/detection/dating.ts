import { SECOND } from '../../constants/time';
import { isMeasurable } from '../conditions/distance';
import { metresBetween, type TrackPoint } from '../conditions/geo';
import { cameOnFoot } from './running';
import { isGap, sureMetres } from './steps';
import {
  BRISKEST_WALK_MPS,
  DRIVING_MPS,
  ELSEWHERE_M,
  LATEST_WAKE,
  LONGEST_GAP,
  MANOEUVRE_PAUSE,
  MOVING_MPS,
  PROBATION,
  PULLING_AWAY_M,
  TOWN_MPS,
  WINDING_RATIO,
} from './thresholds';

function estimateRoadMetres(from: TrackPoint, to: TrackPoint): number {
  return WINDING_RATIO * metresBetween(from, to);
}

/** How long a car that was seen at `speedMps` needs for `metres`. */
function estimateDrivingTime(metres: number, speedMps: number): number {
  return Math.round(metres / Math.max(speedMps, TOWN_MPS)) * SECOND;
}

/** When a car that stood at `from` must have left to be at `to`. */
export function estimateDepartureTime(from: TrackPoint, to: TrackPoint, speedMps = to.speedMps): number {
  if (!isGap(from, to)) return from.t;
  const metres = estimateRoadMetres(from, to);
  const time = estimateDrivingTime(metres + Math.min(metres, PULLING_AWAY_M), speedMps);
  // A long way in a long silence may have been covered at any time and by any means.
  if (time > LATEST_WAKE && to.t - from.t > LONGEST_GAP) return to.t;
  return Math.max(from.t, to.t - Math.min(time, LATEST_WAKE));
}

/** When a car that was under way at `from` must have come to rest at `to`. */
export function estimateArrivalTime(from: TrackPoint, to: TrackPoint): number {
  return Math.min(to.t, from.t + estimateDrivingTime(estimateRoadMetres(from, to), from.speedMps));
}

/** Whether good fixes show the phone still at the first of them a while later. */
function stood([first, ...later]: readonly TrackPoint[]): boolean {
  return later.some(
    (point) => point.t - first.t >= PROBATION && isMeasurable(point) && sureMetres(first, point) === 0,
  );
}

/** A phone that wakes in another place may be at a red light. If it stays, it got there some time ago. */
function isDrivenStep(trail: readonly TrackPoint[], index: number): boolean {
  const [from, to] = [trail[index - 1], trail[index]];
  const metres = sureMetres(from, to);
  if (to.speedMps > BRISKEST_WALK_MPS) return metres > 0;
  if (!isGap(from, to)) return false;
  // Getting into a car takes longer than one step, so a phone that is driving by the next fix was in it.
  const next = trail.at(index + 1);
  if (next && !isGap(to, next) && next.speedMps > DRIVING_MPS) return metres > 0;
  return metres > ELSEWHERE_M && !stood(trail.slice(index));
}

/** The end of the trail, from the moment the car moved off. It leaves out the walk to the car. */
export function getPointsSinceStart(trail: readonly TrackPoint[]): TrackPoint[] {
  let first = trail.length - 1;
  for (let i = first; i >= 0 && trail[first].t - trail[i].t <= MANOEUVRE_PAUSE; i--) {
    if (trail[i].speedMps < MOVING_MPS && cameOnFoot(trail, trail[i].t)) break;
    const unbroken = i === first - 1 && trail[i].speedMps >= MOVING_MPS;
    if (unbroken || (i > 0 && isDrivenStep(trail, i))) first = i;
  }
  const moving = trail.slice(first);
  if (first === 0) return moving;
  const rest = trail[first - 1];
  const t = estimateDepartureTime(rest, moving[0], trail[trail.length - 1].speedMps);
  return t < moving[0].t ? [{ ...rest, t }, ...moving] : moving;
}

/**
 * An estimated start uses the speed of one fix, which shows no stops or bends. This repeats the estimate
 * with the average progress since that fix. The start moves earlier by at most the time observed.
 */
export function refineStartTime(points: readonly TrackPoint[], earliestStartAt: number): number {
  const [start, firstSeen] = points;
  const lastSeen = points[points.length - 1];
  const observedTime = lastSeen.t - firstSeen.t;
  if (observedTime === 0) return start.t;
  const averageMps = metresBetween(firstSeen, lastSeen) / (observedTime / SECOND);
  const estimate = estimateDepartureTime({ ...start, t: earliestStartAt }, firstSeen, averageMps);
  return Math.min(start.t, Math.max(estimate, start.t - observedTime));
}

/** A phone that woke in mid-drive may have felt the car move before it had a fix to show it. */
export function feltMovingOffAt(trail: readonly TrackPoint[], seenAt: number, feltAt: number): number {
  const woke = trail.findLastIndex((point, i) => i === 0 || isGap(trail[i - 1], point));
  const sawItStand = seenAt - trail[woke].t > PROBATION;
  if (sawItStand) return seenAt;
  const restedAt = woke > 0 ? trail[woke - 1].t : 0;
  return Math.min(seenAt, Math.max(feltAt, restedAt, trail[woke].t - LATEST_WAKE));
}

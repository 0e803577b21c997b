import { SECOND } from '../../constants/time';
import { metresBetween, type TrackPoint } from '../conditions/geo';
import { sureMetres } from './speed';
import { GAP, LATEST_WAKE, LONGEST_GAP, MANOEUVRE_PAUSE, MOVING_MPS, SLOT, TOWN_MPS } from './thresholds';

/** How long a car seen at `speedMps` takes between two points, and never longer than the time there was. */
function drivingTime(from: TrackPoint, to: TrackPoint, speedMps: number): number {
  const estimate = (metresBetween(from, to) / Math.max(speedMps, TOWN_MPS)) * SECOND + SLOT;
  return Math.min(to.t - from.t, Math.round(estimate));
}

/** When a car that stood at `from` must have left to be at `to`. */
export function leftAt(from: TrackPoint, to: TrackPoint): number {
  const time = drivingTime(from, to, to.speedMps);
  // After a long silence, a long way may have been covered by any means and at any time.
  return to.t - from.t > LONGEST_GAP && time > LATEST_WAKE ? to.t : to.t - time;
}

/** When a car that was under way at `from` must have come to rest at `to`. */
export function arrivedAt(from: TrackPoint, to: TrackPoint): number {
  return from.t + drivingTime(from, to, from.speedMps);
}

/** The trail from the moment the car moved off, which leaves out the walk to it. */
export function sinceMovingOff(trail: readonly TrackPoint[]): TrackPoint[] {
  let first = trail.length - 1;
  for (let i = first; i >= 0 && trail[first].t - trail[i].t <= MANOEUVRE_PAUSE; i--) {
    const wokeElsewhere =
      i > 0 && trail[i].t - trail[i - 1].t > GAP && sureMetres(trail[i - 1], trail[i]) > 200;
    if (trail[i].speedMps >= MOVING_MPS || wokeElsewhere) first = i;
  }
  const moving = trail.slice(first);
  if (first === 0) return moving;
  const rest = trail[first - 1];
  const t = leftAt(rest, moving[0]);
  return t < moving[0].t ? [{ ...rest, t }, ...moving] : moving;
}

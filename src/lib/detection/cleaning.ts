import { isMeasurable } from '../conditions/distance';
import { metresBetween, type TrackPoint } from '../conditions/geo';
import type { Sighting } from './inbox';
import { derivedMps, isGap, isReachable, sureMetres, sureMps } from './steps';
import {
  DETOUR_RATIO,
  ELSEWHERE_M,
  FASTEST_DASH_MPS,
  GAP,
  MOVING_MPS,
  PROBATION,
  SURPRISE_MPS,
  TRAIL,
  TRAIL_POINTS,
  TRAIL_STEP,
} from './thresholds';

/** Turns sightings into track points: jumps are left out and missing speeds filled in. */
export interface Cleaner {
  /** The latest points, oldest first. */
  trail: TrackPoint[];
  /** A sighting in an unexpected place and those after it, held until it is clear whether it was a jump. */
  suspects: Sighting[];
}

interface Cleaned {
  cleaner: Cleaner;
  /** For each point accepted, the trail that ends in it. */
  trails: TrackPoint[][];
}

export const EMPTY_CLEANER: Cleaner = { trail: [], suspects: [] };

/** Keeps one point from before the trail's span: after a silence it says where the car stood. */
export function trimTrail(trail: TrackPoint[], at: number): TrackPoint[] {
  const oldest = trail.findLastIndex(({ t }) => t <= at - TRAIL);
  return oldest > 0 ? trail.slice(oldest) : trail;
}

function isExpected(last: TrackPoint, sighting: Sighting): boolean {
  if (isGap(last, sighting)) return sureMetres(last, sighting) <= ELSEWHERE_M;
  return sureMps(last, sighting) <= Math.max(last.speedMps, sighting.speedMps ?? 0) + SURPRISE_MPS;
}

function wasJump(last: TrackPoint | undefined, suspect: Sighting, next: Sighting): boolean {
  if (!isReachable(suspect, next)) return true;
  if (!last || !isExpected(last, next)) return false;
  return sureMetres(last, suspect) + sureMetres(suspect, next) > DETOUR_RATIO * metresBetween(last, next);
}

/** From rest to rest in one step: the phone changed its mind about where it is. */
function wasHop(last: TrackPoint, suspect: Sighting, next: Sighting): boolean {
  const landed = suspect.speedMps === null && derivedMps([suspect], next) < MOVING_MPS;
  const watched = !isGap(last, suspect) && !isGap(suspect, next);
  // Sparse fixes can catch a car at one red light and then at the next.
  const drivable = isMeasurable(last) && isMeasurable(suspect) && sureMps(last, suspect) < FASTEST_DASH_MPS;
  return last.speedMps < MOVING_MPS && landed && watched && !drivable;
}

/** Drops the oldest point that its neighbours can stand in for, or else the oldest of all. */
function makeRoom(trail: TrackPoint[]): TrackPoint[] {
  if (trail.length < TRAIL_POINTS) return trail;
  const spare = trail.slice(2).findIndex((after, i) => after.t - trail[i].t <= TRAIL_STEP) + 1;
  return trail.filter((_, i) => i !== spare);
}

function append(before: TrackPoint[], sighting: Sighting): TrackPoint[] {
  const trail = makeRoom(trimTrail(before, sighting.t));
  const speedMps = sighting.speedMps ?? derivedMps(trail, sighting);
  return [...trail, { ...sighting, speedMps: Math.round(speedMps * 100) / 100 }];
}

/** Accepts the first sighting, and judges the others afresh from there. */
function accept(before: TrackPoint[], [first, ...others]: readonly Sighting[]): Cleaned {
  let cleaner: Cleaner = { trail: append(before, first), suspects: [] };
  const trails = [cleaner.trail];
  for (const sighting of others) {
    const next = clean(cleaner, sighting);
    cleaner = next.cleaner;
    trails.push(...next.trails);
  }
  return { cleaner, trails };
}

export function clean({ trail, suspects }: Cleaner, sighting: Sighting): Cleaned {
  const hold = (held: Sighting[]): Cleaned => ({ cleaner: { trail, suspects: held }, trails: [] });
  const last = trail.at(-1);
  const suspect = suspects.at(0);
  if (!suspect) return last && isExpected(last, sighting) ? accept(trail, [sighting]) : hold([sighting]);
  if (wasJump(last, suspect, sighting)) return clean({ trail, suspects: [] }, sighting);
  const reached = last && isReachable(last, suspect);
  if (sighting.t - suspect.t < (last && !reached ? GAP : PROBATION)) return hold([...suspects, sighting]);

  // Fixes that persist in a place that was not driven to start a trail of their own.
  if (!reached || wasHop(last, suspect, sighting)) return accept([], [...suspects, sighting]);
  // With no fix just before it, its speed is best told by the fix after it.
  const speedMps = suspect.speedMps ?? (isGap(last, suspect) ? derivedMps([suspect], sighting) : null);
  return accept(trail, [{ ...suspect, speedMps }, ...suspects.slice(1), sighting]);
}

import { metresBetween, type TrackPoint } from '../conditions/geo';
import type { Sighting } from './inbox';
import { derivedMps, sureMps } from './speed';
import { FASTEST_CAR_MPS, GAP, MOVING_MPS, RELOCATION, SURPRISE_MPS, TRAIL } from './thresholds';

/** Turns sightings into track points: jumps are left out and missing speeds filled in. */
export interface Cleaner {
  /** The latest points, oldest first. */
  trail: TrackPoint[];
  /** Sightings in an unexpected place, waiting to be borne out or refuted. */
  suspects: Sighting[];
}

interface Cleaned {
  cleaner: Cleaner;
  points: TrackPoint[];
}

export const EMPTY_CLEANER: Cleaner = { trail: [], suspects: [] };

function isExpected(from: Sighting, to: Sighting): boolean {
  if (to.t - from.t > GAP) return sureMps(from, to) < MOVING_MPS;
  return sureMps(from, to) <= (from.speedMps ?? 0) + SURPRISE_MPS;
}

const isReachable = (from: Sighting, to: Sighting): boolean => sureMps(from, to) <= FASTEST_CAR_MPS;

/** Keeps one point from before the trail's span: after a silence it says where the car stood. */
export function trimTrail(trail: TrackPoint[], at: number): TrackPoint[] {
  const oldest = trail.findLastIndex(({ t }) => t <= at - TRAIL);
  return oldest > 0 ? trail.slice(oldest) : trail;
}

function accept(before: TrackPoint[], sightings: readonly Sighting[]): Cleaned {
  let trail = before;
  const points = sightings.map((sighting) => {
    trail = trimTrail(trail, sighting.t);
    const speedMps = sighting.speedMps ?? derivedMps(trail, sighting);
    const point = { ...sighting, speedMps: Math.round(speedMps * 100) / 100 };
    trail = [...trail, point];
    return point;
  });
  return { cleaner: { trail, suspects: [] }, points };
}

export function clean({ trail, suspects }: Cleaner, sighting: Sighting): Cleaned {
  const hold = (...held: Sighting[]): Cleaned => ({ cleaner: { trail, suspects: held }, points: [] });
  const last = trail.at(-1);
  const suspect = suspects.at(-1);
  if (!suspect) return last && isExpected(last, sighting) ? accept(trail, [sighting]) : hold(sighting);

  const cameBack = last && metresBetween(last, sighting) < metresBetween(last, suspect) / 2;
  if (cameBack || !isReachable(suspect, sighting)) return clean({ trail, suspects: [] }, sighting);
  if (!last || isReachable(last, suspects[0])) {
    const borneOut = accept(trail, suspects);
    const next = clean(borneOut.cleaner, sighting);
    return { cleaner: next.cleaner, points: [...borneOut.points, ...next.points] };
  }
  if (sighting.t - suspects[0].t >= RELOCATION) return accept([], [...suspects, sighting]);
  return hold(...suspects, sighting);
}

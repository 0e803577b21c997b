import { isMeasurable } from '../conditions/distance';
import type { TrackPoint } from '../conditions/geo';
import { looksPedalled } from './bicycle';
import { isGap } from './steps';
import {
  DRIVING_MPS,
  LONGEST_CRAWL,
  LONGEST_SIGN_STEP,
  SPRINT_MPS,
  STROLLING_MPS,
  UNSTEADY_WEIGHT,
  WALKING_MPS,
} from './thresholds';
import type { Trip } from './trip';
import type { ActivityKind } from './types';

/** A spell at the pace of both a jam and a person. A jam keeps stopping and surging, and a person does not. */
export interface Crawl {
  steadyMs: number;
  /** When it last moved. A halt counts against it only once it goes on. */
  movedAt: number;
  /** When the car came to rest before it, and whether the trip looked pedalled then. */
  restedAt: number;
  pedalled: boolean;
}

/** The crawl that a step from the trip's last point belongs to. */
function crawlBefore({ crawl, movement, signs }: Trip): Omit<Crawl, 'movedAt'> | null {
  const { last, moved } = movement;
  if (crawl) {
    const steadyMs = crawl.steadyMs - UNSTEADY_WEIGHT * (last.t - crawl.movedAt);
    if (steadyMs >= 0) return { ...crawl, steadyMs };
  }
  // Nobody leaves a moving car, so a run starts from a halt.
  if (last.speedMps >= WALKING_MPS || !isMeasurable(last)) return null;
  return { steadyMs: 0, restedAt: moved.t, pedalled: looksPedalled(signs) };
}

export function followCrawl(trip: Trip, point: TrackPoint, activity: ActivityKind | null): Crawl | null {
  if (point.speedMps < WALKING_MPS) return trip.crawl;
  const crawl = point.speedMps > SPRINT_MPS ? null : crawlBefore(trip);
  if (!crawl) return null;
  const { last } = trip.movement;
  // A long step may hide a halt.
  const telling = activity !== 'automotive' && point.t - last.t <= LONGEST_SIGN_STEP;
  const weight = point.speedMps > DRIVING_MPS ? -UNSTEADY_WEIGHT : Number(telling);
  return { ...crawl, steadyMs: crawl.steadyMs + weight * (point.t - last.t), movedAt: point.t };
}

/** The crawl, if it has been too even for too long to be the car's. */
export function onFoot(crawl: Crawl | null): Crawl | null {
  return crawl && crawl.steadyMs >= LONGEST_CRAWL ? crawl : null;
}

/** Whether the `LONGEST_CRAWL` before `at` had no halt, no gap and no speed above `maxMps`. */
export function hasKeptMoving(trail: readonly TrackPoint[], at: number, maxMps = Infinity): boolean {
  const firstIndex = trail.findLastIndex(({ t }) => t <= at - LONGEST_CRAWL);
  if (firstIndex < 0) return false;
  const points = trail.slice(firstIndex).filter(({ t }) => t <= at);
  return points.slice(1).every((next, index) => {
    const point = points[index];
    return point.speedMps >= STROLLING_MPS && point.speedMps <= maxMps && !isGap(point, next);
  });
}

export function cameOnFoot(trail: readonly TrackPoint[], at: number): boolean {
  return hasKeptMoving(trail, at, SPRINT_MPS);
}

import type { TrackPoint } from '../conditions/geo';
import type { Movement } from './movement';
import { isGap } from './steps';
import { DRIVING_MPS, LONGEST_CRAWL, MOVING_MPS, UNSTEADY_WEIGHT } from './thresholds';
import type { ActivityKind } from './types';

/** A spell at the pace of both a jam and a run. A jam keeps stopping and surging, and a runner does not. */
export interface Crawl {
  /** When the car came to rest before it. */
  restedAt: number;
  steadyMs: number;
}

export function followCrawl(
  crawl: Crawl | null,
  { last, moved }: Movement,
  point: TrackPoint,
  activity: ActivityKind | null,
): Crawl | null {
  if (activity === 'automotive') return null;
  const steady = point.speedMps >= MOVING_MPS && point.speedMps <= DRIVING_MPS && !isGap(last, point);
  const steadyMs = (crawl?.steadyMs ?? 0) + (point.t - last.t) * (steady ? 1 : -UNSTEADY_WEIGHT);
  if (crawl && steadyMs > 0) return { ...crawl, steadyMs };
  return point.speedMps < MOVING_MPS ? { restedAt: moved.t, steadyMs: 0 } : null;
}

/** When the car was parked, if the crawl has turned out to be a run. */
export function parkedForRunAt(crawl: Crawl | null): number | null {
  return crawl && crawl.steadyMs >= LONGEST_CRAWL ? crawl.restedAt : null;
}

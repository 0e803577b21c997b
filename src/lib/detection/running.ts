import type { TrackPoint } from '../conditions/geo';
import { looksPedalled } from './bicycle';
import { isGap } from './steps';
import { DRIVING_MPS, LONGEST_CRAWL, MOVING_MPS, UNSTEADY_WEIGHT } from './thresholds';
import type { Trip } from './trip';
import type { ActivityKind } from './types';

/** A spell at the pace of both a jam and a run. A jam keeps stopping and surging, and a runner does not. */
export interface Crawl {
  steadyMs: number;
  /** When the car came to rest before it, and whether the trip looked pedalled then. */
  restedAt: number;
  pedalled: boolean;
}

export function followCrawl(trip: Trip, point: TrackPoint, activity: ActivityKind | null): Crawl | null {
  const { last, moved } = trip.movement;
  const runningPace = point.speedMps >= MOVING_MPS && point.speedMps <= DRIVING_MPS;
  const steady = runningPace && activity !== 'automotive' && !isGap(last, point);
  const steadyMs = (trip.crawl?.steadyMs ?? 0) + (point.t - last.t) * (steady ? 1 : -UNSTEADY_WEIGHT);
  if (trip.crawl && (steadyMs > 0 || runningPace)) return { ...trip.crawl, steadyMs: Math.max(0, steadyMs) };
  // Nobody leaves a moving car, so a run starts from a halt.
  if (point.speedMps >= MOVING_MPS) return null;
  return { steadyMs: 0, restedAt: moved.t, pedalled: looksPedalled(trip.signs) };
}

export function isRun(crawl: Crawl): boolean {
  return crawl.steadyMs >= LONGEST_CRAWL;
}

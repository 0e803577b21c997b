import { measureTo, ZERO_ODOMETER, type Odometer } from '../conditions/distance';
import { metresBetween, type TrackPoint } from '../conditions/geo';
import { addSigns, looksPedalled, signsFrom, type Signs } from './bicycle';
import { updateMovement, movementFrom, restBetween, type Movement } from './movement';
import { followCrawl, onFoot, type Crawl } from './running';
import {
  DRIVING_MPS,
  MOVING_MPS,
  PARKED_AFTER,
  SHORTEST_DRIVE,
  SHORTEST_DRIVE_M,
  TUNNEL_MPS,
  TUNNEL_TIMEOUT,
} from './thresholds';
import type { ActivityKind, DetectorEvent } from './types';

/** The running summary of a drive, or of what may become one. Its size does not grow. */
export interface Trip {
  startAt: number;
  movement: Movement;
  /** The distance to show, over accurate points only. */
  odometer: Odometer;
  /** The distance that the car moved, over all points. */
  travelledM: number;
  /** The part of it covered at driving speed, and when that last grew. */
  drivenM: number;
  drivenAt: number;
  crawl: Crawl | null;
  signs: Signs;
}

export function tripFrom(point: TrackPoint): Trip {
  return {
    startAt: point.t,
    movement: movementFrom(point),
    odometer: measureTo(ZERO_ODOMETER, point),
    travelledM: 0,
    drivenM: 0,
    drivenAt: point.t,
    crawl: null,
    signs: signsFrom(point),
  };
}

export function isDriving(point: TrackPoint, activity: ActivityKind | null): boolean {
  return point.speedMps > DRIVING_MPS || (activity === 'automotive' && point.speedMps >= MOVING_MPS);
}

export function extend(trip: Trip, point: TrackPoint, activity: ActivityKind | null): Trip {
  const movement = updateMovement(trip.movement, point, activity);
  const metres = metresBetween(trip.movement.moved, movement.moved);
  const driven = metres > 0 && isDriving(point, activity);
  return {
    startAt: trip.startAt,
    movement,
    odometer: measureTo(trip.odometer, point),
    travelledM: trip.travelledM + metres,
    drivenM: trip.drivenM + (driven ? metres : 0),
    drivenAt: driven ? point.t : trip.drivenAt,
    crawl: followCrawl(trip, point, activity),
    signs: addSigns(trip.signs, movement, activity),
  };
}

export function movedAt(trip: Trip): number {
  return trip.movement.moved.t;
}

/** When the car came to rest, if the trip goes no further. */
export function restedAt(trip: Trip): number {
  return onFoot(trip.crawl)?.restedAt ?? movedAt(trip);
}

export function hasParked(before: Trip, after: Trip): boolean {
  return restBetween(before.movement, after.movement) >= PARKED_AFTER;
}

/** Whether a lack of further fixes means a tunnel. A car does not park at `TUNNEL_MPS`. */
export function isInTunnel({ movement: { last, moved } }: Trip): boolean {
  return moved.t >= last.t && last.speedMps >= TUNNEL_MPS;
}

/** When the trip times out if no point follows. */
export function getTimeoutAt(trip: Trip): number {
  const tunnelTimeoutAt = isInTunnel(trip) ? trip.movement.last.t + TUNNEL_TIMEOUT : 0;
  return Math.max(restedAt(trip) + PARKED_AFTER, tunnelTimeoutAt);
}

/** What becomes of a detected drive that ends at `endAt`. */
export function verdictOn(trip: Trip, endAt = restedAt(trip)): DetectorEvent {
  const span = { startAt: trip.startAt, endAt };
  if (endAt - trip.startAt < SHORTEST_DRIVE) return { kind: 'dropped', reason: 'too-brief', ...span };
  if (trip.travelledM < SHORTEST_DRIVE_M) return { kind: 'dropped', reason: 'too-near', ...span };
  const pedalled = onFoot(trip.crawl)?.pedalled ?? looksPedalled(trip.signs);
  return { kind: 'ended', doubt: pedalled ? 'bicycle' : null, ...span };
}

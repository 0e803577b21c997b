import { MINUTE } from '../../constants/time';
import { isMeasurable } from '../conditions/distance';
import type { TrackPoint } from '../conditions/geo';
import type { Movement } from './movement';
import {
  BEYOND_PEDALLING,
  BEYOND_PEDALLING_MPS,
  BRISK_MPS,
  BRISK_MPS_PER_MINUTE,
  DRIVING_MPS,
  FAST_MPS,
  FAST_SHARE,
  GAP,
  LONGEST_SIGN_STEP,
  MOST_SHARE,
  RIDE_SHARE,
  SEAT_SWAP,
  SHORTEST_RIDE,
  SIGN_STEP,
  TOWN_MPS,
} from './thresholds';
import type { ActivityKind } from './types';

/** Signs of an engine, summed over some stretch. */
interface Sums {
  movingMs: number;
  fastMs: number;
  beyondPedallingMs: number;
  automotiveMs: number;
  cyclingMs: number;
  /** Speed gained and shed briskly. An engine does this at every corner, while a rider saves momentum. */
  briskMps: number;
}

export interface Signs {
  /** The point that the sums have reached. */
  upTo: TrackPoint;
  whole: Sums;
  /** Since the last stop that was long enough to change vehicle. */
  leg: Sums;
  /** Whether an earlier leg was a ride. */
  rode: boolean;
}

const NO_SUMS: Sums = {
  movingMs: 0,
  fastMs: 0,
  beyondPedallingMs: 0,
  automotiveMs: 0,
  cyclingMs: 0,
  briskMps: 0,
};

export function signsFrom(upTo: TrackPoint): Signs {
  return { upTo, whole: NO_SUMS, leg: NO_SUMS, rode: false };
}

function briskChange(from: TrackPoint, to: TrackPoint): number {
  const change = Math.abs(to.speedMps - from.speedMps);
  const atSpeed = Math.max(from.speedMps, to.speedMps) > DRIVING_MPS;
  return atSpeed && change >= BRISK_MPS ? change : 0;
}

/** Reaches 1 where the sums show an engine. */
function engineShare(sums: Sums): number {
  const { movingMs } = sums;
  if (sums.automotiveMs > MOST_SHARE * movingMs || sums.beyondPedallingMs >= BEYOND_PEDALLING) return 1;
  // Each reaches 1 where it alone is enough. Most town drives have some of both.
  const pace = sums.fastMs / movingMs / FAST_SHARE;
  const briskness = sums.briskMps / (movingMs / MINUTE) / BRISK_MPS_PER_MINUTE;
  // Where the phone mostly felt pedalling, it takes twice as much.
  return (pace + briskness) / (sums.cyclingMs > MOST_SHARE * movingMs ? 2 : 1);
}

function isRide(leg: Sums): boolean {
  return leg.movingMs >= SHORTEST_RIDE && engineShare(leg) <= RIDE_SHARE;
}

export function addSigns(signs: Signs, movement: Movement, activity: ActivityKind | null): Signs {
  const { upTo, whole, leg, rode } = signs;
  const { last: point, moved, underWay, setOffAt } = movement;
  if (point.t - upTo.t < SIGN_STEP) return signs;
  if (point.t - moved.t >= SEAT_SWAP) return { upTo: point, whole, leg: NO_SUMS, rode: rode || isRide(leg) };

  // Shuffling along in a queue is no sign of pedals.
  const queueing = point.speedMps <= DRIVING_MPS && point.t - setOffAt <= GAP;
  const movingMs = underWay && !queueing ? Math.min(point.t - upTo.t, LONGEST_SIGN_STEP) : 0;
  const msIf = (holds: boolean): number => (holds ? movingMs : 0);
  // Coarse fixes show only an average speed, with the stops mixed in.
  const fastMps = isMeasurable(point) ? FAST_MPS : TOWN_MPS;
  const heldMps = Math.min(upTo.speedMps, point.speedMps);
  const add = (sums: Sums): Sums => ({
    movingMs: sums.movingMs + movingMs,
    fastMs: sums.fastMs + msIf(point.speedMps >= fastMps),
    beyondPedallingMs: sums.beyondPedallingMs + msIf(heldMps >= BEYOND_PEDALLING_MPS),
    automotiveMs: sums.automotiveMs + msIf(activity === 'automotive'),
    cyclingMs: sums.cyclingMs + msIf(activity === 'cycling'),
    briskMps: sums.briskMps + briskChange(upTo, point),
  });
  return { upTo: point, whole: add(whole), leg: add(leg), rode };
}

/** A ride to or from a car, bus or train is asked about too. */
export function looksPedalled({ whole, leg, rode }: Signs): boolean {
  return engineShare(whole) < 1 || rode || isRide(leg);
}

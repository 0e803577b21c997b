import { MINUTE } from '../../constants/time';
import type { TrackPoint } from '../conditions/geo';
import {
  AUTOMOTIVE_SHARE,
  BEYOND_PEDALLING,
  BEYOND_PEDALLING_MPS,
  BRISK_MPS,
  BRISK_MPS_PER_MINUTE,
  DRIVING_MPS,
  FAST_MPS,
  FAST_SHARE,
  LONGEST_SIGN_STEP,
  MOVING_MPS,
  SIGN_STEP,
} from './thresholds';
import type { ActivityKind } from './types';

/** Signs of an engine, summed over a trip. */
export interface Signs {
  /** The point that the sums have reached. */
  upTo: TrackPoint;
  movingMs: number;
  fastMs: number;
  beyondPedallingMs: number;
  automotiveMs: number;
  /** Speed gained and shed briskly. An engine does this at every corner, while a rider saves momentum. */
  briskMps: number;
}

export function signsFrom(upTo: TrackPoint): Signs {
  return { upTo, movingMs: 0, fastMs: 0, beyondPedallingMs: 0, automotiveMs: 0, briskMps: 0 };
}

function briskChange(from: TrackPoint, to: TrackPoint): number {
  const change = Math.abs(to.speedMps - from.speedMps);
  const atSpeed = Math.max(from.speedMps, to.speedMps) > DRIVING_MPS;
  return atSpeed && change >= BRISK_MPS ? change : 0;
}

export function addSigns(signs: Signs, point: TrackPoint, activity: ActivityKind | null): Signs {
  const { upTo } = signs;
  if (point.t - upTo.t < SIGN_STEP) return signs;
  const movingMs = point.speedMps >= MOVING_MPS ? Math.min(point.t - upTo.t, LONGEST_SIGN_STEP) : 0;
  const msIf = (holds: boolean): number => (holds ? movingMs : 0);
  const heldMps = Math.min(upTo.speedMps, point.speedMps);
  return {
    upTo: point,
    movingMs: signs.movingMs + movingMs,
    fastMs: signs.fastMs + msIf(point.speedMps >= FAST_MPS),
    beyondPedallingMs: signs.beyondPedallingMs + msIf(heldMps >= BEYOND_PEDALLING_MPS),
    automotiveMs: signs.automotiveMs + msIf(activity === 'automotive'),
    briskMps: signs.briskMps + briskChange(upTo, point),
  };
}

export function looksPedalled(signs: Signs): boolean {
  const { movingMs } = signs;
  if (signs.automotiveMs > AUTOMOTIVE_SHARE * movingMs) return false;
  if (signs.beyondPedallingMs >= BEYOND_PEDALLING) return false;
  // Each reaches 1 where it alone shows an engine. Most town drives have some of both.
  const pace = signs.fastMs / movingMs / FAST_SHARE;
  const briskness = signs.briskMps / (movingMs / MINUTE) / BRISK_MPS_PER_MINUTE;
  return pace + briskness < 1;
}

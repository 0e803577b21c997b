import type { TrackPoint } from '../conditions/geo';
import { secondsBetween } from './steps';
import {
  AUTOMOTIVE_SHARE,
  BEYOND_PEDALLING,
  BEYOND_PEDALLING_MPS,
  CRUISING_MPS,
  ENGINE_SCORE,
  ENGINE_SHARE,
  ENGINE_WATTS_PER_KG,
  FAST_MPS,
  FAST_SHARE,
  FEWEST_LAUNCHES,
  GAP,
  HALTED_MPS,
  LAUNCH,
  LAUNCH_EVERY,
  MOVING_MPS,
} from './thresholds';
import type { ActivityKind } from './types';

/** Signs of an engine, summed over the time that a trip was moving. */
export interface Signs {
  movingMs: number;
  fastMs: number;
  beyondPedallingMs: number;
  /** Time spent gaining speed with more power than legs have. */
  surgingMs: number;
  automotiveMs: number;
  cyclingMs: number;
  /** Brisk starts from a halt to cruising speed. */
  launches: number;
  /** The latest halt that no launch has followed. */
  haltedAt: number | null;
}

export const NO_SIGNS: Signs = {
  movingMs: 0,
  fastMs: 0,
  beyondPedallingMs: 0,
  surgingMs: 0,
  automotiveMs: 0,
  cyclingMs: 0,
  launches: 0,
  haltedAt: null,
};

function countLaunch(signs: Signs, { t, speedMps }: TrackPoint): Signs {
  if (speedMps < HALTED_MPS) return { ...signs, haltedAt: t };
  if (speedMps < CRUISING_MPS || signs.haltedAt === null) return signs;
  return { ...signs, haltedAt: null, launches: signs.launches + (t - signs.haltedAt <= LAUNCH ? 1 : 0) };
}

export function addSigns(
  before: Signs,
  from: TrackPoint,
  to: TrackPoint,
  activity: ActivityKind | null,
): Signs {
  const signs = countLaunch(before, to);
  if (to.speedMps < MOVING_MPS) return signs;
  const ms = Math.min(to.t - from.t, GAP);
  const msIf = (holds: boolean): number => (holds ? ms : 0);
  const heldMps = Math.min(from.speedMps, to.speedMps);
  const wattsPerKg = (to.speedMps ** 2 - from.speedMps ** 2) / 2 / secondsBetween(from, to);
  return {
    ...signs,
    movingMs: signs.movingMs + ms,
    fastMs: signs.fastMs + msIf(to.speedMps >= FAST_MPS),
    beyondPedallingMs: signs.beyondPedallingMs + msIf(heldMps >= BEYOND_PEDALLING_MPS),
    surgingMs: signs.surgingMs + msIf(wattsPerKg >= ENGINE_WATTS_PER_KG),
    automotiveMs: signs.automotiveMs + msIf(activity === 'automotive'),
    cyclingMs: signs.cyclingMs + msIf(activity === 'cycling'),
  };
}

export function looksPedalled(signs: Signs): boolean {
  const { movingMs, automotiveMs, launches } = signs;
  const reportedAsCar = automotiveMs > signs.cyclingMs && automotiveMs >= AUTOMOTIVE_SHARE * movingMs;
  const fast = signs.fastMs / FAST_SHARE;
  const strong = signs.surgingMs / ENGINE_SHARE;
  const stopAndGo = launches >= FEWEST_LAUNCHES ? launches * LAUNCH_EVERY : 0;
  return !(
    reportedAsCar ||
    signs.beyondPedallingMs >= BEYOND_PEDALLING ||
    fast + strong + stopAndGo >= ENGINE_SCORE * movingMs
  );
}

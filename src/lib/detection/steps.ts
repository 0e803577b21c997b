import { SECOND } from '../../constants/time';
import { FASTEST_CAR_MPS } from '../conditions/distance';
import { metresBetween } from '../conditions/geo';
import type { Sighting } from './inbox';
import { GAP, LONGEST_BASELINE, SPEED_ERROR_MPS } from './thresholds';

function secondsBetween(from: Sighting, to: Sighting): number {
  return (to.t - from.t) / SECOND;
}

export function isGap(from: Sighting, to: Sighting): boolean {
  return to.t - from.t > GAP;
}

/** How far apart two fixes are at the least, if each is as wrong as it admits. */
export function sureMetres(from: Sighting, to: Sighting): number {
  return Math.max(0, metresBetween(from, to) - from.accuracyM - to.accuracyM);
}

export function sureMps(from: Sighting, to: Sighting): number {
  return sureMetres(from, to) / secondsBetween(from, to);
}

export function isReachable(from: Sighting, to: Sighting): boolean {
  return sureMps(from, to) <= FASTEST_CAR_MPS;
}

/** The position error that the time between two fixes is too short to even out. */
function excessErrorM(from: Sighting, to: Sighting): number {
  return Math.max(0, from.accuracyM + to.accuracyM - SPEED_ERROR_MPS * secondsBetween(from, to));
}

/** Speed from positions. The coarser the fixes, the further back along the trail it looks. */
export function derivedMps(trail: readonly Sighting[], to: Sighting): number {
  const recent = trail.filter((point, i) => to.t - point.t <= LONGEST_BASELINE || i === trail.length - 1);
  const speedFrom = (from: Sighting): number =>
    (metresBetween(from, to) - excessErrorM(from, to)) / secondsBetween(from, to);
  const clear = recent.findLast((point) => excessErrorM(point, to) === 0);
  return clear ? speedFrom(clear) : Math.max(0, ...recent.map(speedFrom));
}

import { SECOND } from '../../constants/time';
import { metresBetween, type TrackPoint } from '../conditions/geo';
import type { Sighting } from './inbox';
import { SPEED_ERROR_MPS } from './thresholds';

export function secondsBetween(from: Sighting, to: Sighting): number {
  return (to.t - from.t) / SECOND;
}

export function errorBetween(from: Sighting, to: Sighting): number {
  return Math.max(from.accuracyM, to.accuracyM);
}

/** How far apart two fixes are at the least, if each is as wrong as it admits. */
export function sureMetres(from: Sighting, to: Sighting): number {
  return Math.max(0, metresBetween(from, to) - from.accuracyM - to.accuracyM);
}

export function sureMps(from: Sighting, to: Sighting): number {
  return sureMetres(from, to) / secondsBetween(from, to);
}

/** Speed from positions. The coarser the fixes, the further back it has to look. */
export function derivedMps(trail: readonly TrackPoint[], to: Sighting): number {
  const from =
    trail.findLast((point) => errorBetween(point, to) <= SPEED_ERROR_MPS * secondsBetween(point, to)) ??
    trail.at(0);
  if (!from) return 0;
  const seconds = secondsBetween(from, to);
  const excessM = Math.max(0, errorBetween(from, to) - SPEED_ERROR_MPS * seconds);
  return Math.max(0, metresBetween(from, to) - 2 * excessM) / seconds;
}

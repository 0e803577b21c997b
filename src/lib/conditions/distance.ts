import { metresBetween, type TrackPoint } from './geo';

const WORST_MEASURABLE_ACCURACY_M = 50;
const STANDING_MPS = 0.7;
/** Two standing fixes further apart than this are not drift: the car moved between them. */
const FURTHEST_DRIFT_M = 100;
const COMPLETE_SHARE = 0.75;

export function isMeasurable(point: TrackPoint): boolean {
  return point.accuracyM <= WORST_MEASURABLE_ACCURACY_M;
}

/** The distance driven between two measurable points. Standing still adds none. */
export function stepMetres(from: TrackPoint, to: TrackPoint): number {
  const metres = metresBetween(from, to);
  const standing = Math.max(from.speedMps, to.speedMps) < STANDING_MPS;
  return standing && metres <= FURTHEST_DRIFT_M ? 0 : metres;
}

export function distanceOf(points: readonly TrackPoint[]): {
  distanceM: number;
  distanceIncomplete: boolean;
} {
  const measurable = points.filter(isMeasurable);
  let metres = 0;
  for (let i = 1; i < measurable.length; i++) metres += stepMetres(measurable[i - 1], measurable[i]);
  return {
    distanceM: Math.round(metres),
    distanceIncomplete: measurable.length < COMPLETE_SHARE * points.length,
  };
}

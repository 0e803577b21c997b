import { SECOND } from '../../constants/time';
import { metresBetween, type TrackPoint } from './geo';

export const FASTEST_CAR_MPS = 70;
const WORST_MEASURABLE_ACCURACY_M = 50;
const STANDING_MPS = 0.7;
const FASTEST_DRIFT_MPS = 4;
/** Two standing fixes further apart than this are not drift: the car moved between them. */
const FURTHEST_DRIFT_M = 100;
const COMPLETE_SHARE = 0.75;

export interface Odometer {
  metres: number;
  /** The point that it has measured to. It stays put through drift, so that creeping still adds up. */
  upTo: TrackPoint | null;
}

export const ZERO_ODOMETER: Odometer = { metres: 0, upTo: null };

export function isMeasurable(point: Pick<TrackPoint, 'accuracyM'>): boolean {
  return point.accuracyM <= WORST_MEASURABLE_ACCURACY_M;
}

function isDrift(from: TrackPoint, to: TrackPoint, metres: number): boolean {
  if (Math.max(from.speedMps, to.speedMps) < STANDING_MPS) return metres <= FURTHEST_DRIFT_M;
  return to.speedMps < FASTEST_DRIFT_MPS && metres <= from.accuracyM + to.accuracyM;
}

/** Coarse points, standing still and steps that no car could make add nothing. */
export function measureTo(odometer: Odometer, point: TrackPoint): Odometer {
  const { upTo } = odometer;
  if (!isMeasurable(point)) return odometer;
  if (!upTo) return { ...odometer, upTo: point };
  const metres = metresBetween(upTo, point);
  if (isDrift(upTo, point, metres)) return odometer;
  const possible = metres <= FURTHEST_DRIFT_M + (FASTEST_CAR_MPS * (point.t - upTo.t)) / SECOND;
  return { metres: odometer.metres + (possible ? metres : 0), upTo: point };
}

export function distanceOf(points: readonly TrackPoint[]): {
  distanceM: number;
  distanceIncomplete: boolean;
} {
  return {
    distanceM: Math.round(points.reduce(measureTo, ZERO_ODOMETER).metres),
    distanceIncomplete: points.filter(isMeasurable).length < COMPLETE_SHARE * points.length,
  };
}

import type { TrackPoint } from '../conditions/geo';
import { BEYOND_PEDALLING_MPS, MOVING_MPS } from './thresholds';
import type { ActivityKind } from './types';

/** Signs of an engine, counted over a trip's moving points. */
export interface Signs {
  moving: number;
  fast: number;
  automotive: number;
}

export const NO_SIGNS: Signs = { moving: 0, fast: 0, automotive: 0 };

export function addSigns(signs: Signs, point: TrackPoint, activity: ActivityKind | null): Signs {
  if (point.speedMps < MOVING_MPS) return signs;
  return {
    moving: signs.moving + 1,
    fast: signs.fast + Number(point.speedMps >= BEYOND_PEDALLING_MPS),
    automotive: signs.automotive + Number(activity === 'automotive'),
  };
}

export function looksPedalled({ moving, fast, automotive }: Signs): boolean {
  return fast < moving / 10 && automotive <= moving / 2;
}

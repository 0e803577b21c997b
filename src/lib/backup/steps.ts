import type { TrackPoint } from '../conditions/geo';
import { packPoint, unpackPoint, type PackedPoint } from '../storage/trackTable';
import type { Steps } from './types';

const ORIGIN: PackedPoint = [0, 0, 0, 0, 0];

/** Steps take half the room of the figures themselves. */
export function stepsOf(track: readonly TrackPoint[]): Steps {
  const steps: Steps = [];
  let before = ORIGIN;
  for (const point of track.map(packPoint)) {
    for (let field = 0; field < ORIGIN.length; field++) steps.push(point[field] - before[field]);
    before = point;
  }
  return steps;
}

export function trackOf(steps: Steps): TrackPoint[] {
  const track: TrackPoint[] = [];
  const point: PackedPoint = [...ORIGIN];
  for (let at = 0; at < steps.length; at += ORIGIN.length) {
    for (let field = 0; field < ORIGIN.length; field++) point[field] += steps[at + field];
    track.push(unpackPoint(point));
  }
  return track;
}

function isPossible({ t, lat, lon }: TrackPoint): boolean {
  return t > 0 && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

export function areSteps(value: unknown): value is Steps {
  if (!Array.isArray(value) || value.length % ORIGIN.length !== 0) return false;
  return value.every(Number.isSafeInteger) && trackOf(value).every(isPossible);
}

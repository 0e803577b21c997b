import { SECOND } from '../../constants/time';
import { metresBetween, type Span, type TrackPoint } from './geo';

const HIGHWAY_MPS = 22;
const SHORTEST_STRETCH = 60 * SECOND;
/** Over a longer gap, the speeds at its two ends say little about what happened inside it. */
const LONGEST_SAMPLED_INTERVAL = 30 * SECOND;

function speedBetween(from: TrackPoint, to: TrackPoint): number {
  const length = to.t - from.t;
  if (length <= LONGEST_SAMPLED_INTERVAL) return (from.speedMps + to.speedMps) / 2;
  return metresBetween(from, to) / (length / SECOND);
}

/** The stretches held at highway speed for a minute or more. */
export function highwayStretches(points: readonly TrackPoint[]): Span[] {
  const stretches: Span[] = [];
  for (let i = 1; i < points.length; i++) {
    const from = points[i - 1];
    const to = points[i];
    if (speedBetween(from, to) < HIGHWAY_MPS) continue;
    const last = stretches.at(-1);
    if (last?.endAt === from.t) last.endAt = to.t;
    else stretches.push({ startAt: from.t, endAt: to.t });
  }
  return stretches.filter(({ startAt, endAt }) => endAt - startAt >= SHORTEST_STRETCH);
}

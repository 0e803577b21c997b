import simplify from 'simplify-js';
import { SECOND } from '../../constants/time';
import { covers, type Span, type TrackPoint } from './geo';
import { highwayStretches } from './highway';
import type { NightTest } from './night';
import { fitToBox, type Dot } from './plane';

/** `leftOut` is track that lies outside the minutes being counted. */
export type StrokeKind = 'day' | 'night' | 'highway' | 'gap' | 'leftOut';

export interface Sketch {
  strokes: { kind: StrokeKind; dots: Dot[] }[];
  start: Dot;
  end: Dot;
  metresPerUnit: number;
}

const SHORTEST_GAP = 45 * SECOND;
const FINEST_DETAIL = 0.8;

/** Lays a track of two or more points out in a box, as one stroke for each stretch of a kind. */
export function sketchOf(
  track: readonly TrackPoint[],
  counted: readonly Span[],
  isNight: NightTest,
  box: { width: number; height: number },
): Sketch {
  const { dots, metresPerUnit } = fitToBox(track, box.width, box.height);
  const highway = highwayStretches(track);
  const isCounted = ({ t }: { t: number }): boolean => counted.some((span) => covers(span, t));

  function kindBetween(from: TrackPoint, to: TrackPoint): StrokeKind {
    const t = (from.t + to.t) / 2;
    if (!isCounted({ t })) return 'leftOut';
    if (to.t - from.t >= SHORTEST_GAP) return 'gap';
    if (highway.some((stretch) => covers(stretch, t))) return 'highway';
    return isNight(t) ? 'night' : 'day';
  }

  const strokes: Sketch['strokes'] = [];
  for (let i = 1; i < track.length; i++) {
    const kind = kindBetween(track[i - 1], track[i]);
    const last = strokes.at(-1);
    if (last?.kind === kind) last.dots.push(dots[i]);
    else strokes.push({ kind, dots: [dots[i - 1], dots[i]] });
  }

  return {
    strokes: strokes.map(({ kind, dots }) => ({ kind, dots: simplify(dots, FINEST_DETAIL) })),
    start: dots[track.findIndex(isCounted)] ?? dots[0],
    end: dots[track.findLastIndex(isCounted)] ?? dots[dots.length - 1],
    metresPerUnit,
  };
}

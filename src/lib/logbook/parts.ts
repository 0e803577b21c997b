import type { LocalSpan } from '../../utils/localTime';
import { overlaps, type Span, type TrackPoint } from '../conditions/geo';
import type { Clock } from '../device/clock';
import { keepingTypedMinutes } from './carryOver';
import { measure, type Figures } from './measure';
import { toTenth } from './minutes';
import { partOf, readTimes, type TypedTimes } from './typedTimes';
import type { Logbook, Session } from './types';

/** From the start of the first part to the end of the last, or the whole drive if there are none. */
export function extentOf(drive: LocalSpan, parts: readonly Span[], clock: Clock): LocalSpan {
  return partOf(drive, { startAt: (parts[0] ?? drive).startAt, endAt: (parts.at(-1) ?? drive).endAt }, clock);
}

/** Gives parts of a drive their local time. Typed times move the first one's start and the last one's end. */
export function timeParts(
  drive: LocalSpan,
  chosen: readonly Span[],
  times: TypedTimes | undefined,
  clock: Clock,
): { parts: LocalSpan[]; problem?: never } | { parts?: never; problem: string } {
  if (chosen.length === 0 && !times) return { problem: 'Tick a part, or set the times.' };
  const extent = extentOf(drive, chosen, clock);
  const { span, problem } = times ? readTimes(times, extent, clock) : { span: extent, problem: undefined };
  if (!span) return { problem };

  const within = chosen.filter((part) => overlaps(part, span));
  if (within.length <= 1) return { parts: [span] };
  const parts = within.map((part, index) => ({
    startAt: index === 0 ? span.startAt : part.startAt,
    endAt: index === within.length - 1 ? span.endAt : part.endAt,
  }));
  return { parts: parts.map((part) => partOf(drive, part, clock)) };
}

/** The figures that these parts would be saved with, added up. */
export function figuresOf(
  session: Session,
  parts: readonly LocalSpan[],
  track: readonly TrackPoint[],
  logbook: Logbook,
): Figures {
  const each = parts.map((part) => keepingTypedMinutes(session, track, measure(part, track, logbook)));
  const sum = (figure: Exclude<keyof Figures, 'distanceIncomplete'>): number =>
    toTenth(each.reduce((total, figures) => total + figures[figure], 0));
  return {
    durationMin: sum('durationMin'),
    distanceM: sum('distanceM'),
    nightMin: sum('nightMin'),
    highwayMin: sum('highwayMin'),
    distanceIncomplete: each.some((figures) => figures.distanceIncomplete),
  };
}

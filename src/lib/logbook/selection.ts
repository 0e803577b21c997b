import { MINUTE } from '../../constants/time';
import type { LocalSpan } from '../../utils/localTime';
import { overlaps, sameSpan, type Span, type TrackPoint } from '../conditions/geo';
import { legsOf } from '../detection/legs';
import { PARKED_AFTER } from '../detection/thresholds';
import type { Clock } from '../device/clock';
import type { Figures } from './measure';
import { remainderOf } from './overlap';
import { extentOf, figuresOf, timeParts } from './parts';
import type { TypedTimes } from './typedTimes';
import type { Doubt, Logbook, Session } from './types';

/** A leg, or a long spell with no speed. That is usually parking, but can be practice in a car park. */
export interface Stretch extends Span {
  moving: boolean;
}

/** Moving stretches start ticked, and the others do not. */
export interface Trim {
  /** The stretches whose tick the user changed. */
  flipped: number[];
  times?: TypedTimes;
}

export const UNTRIMMED: Trim = { flipped: [] };

/** What Review would save of a drive. */
export interface Selection {
  question: Doubt | null;
  /** The drive is saved just as it was recorded. */
  whole: boolean;
  /** The ticked stretches, less any minutes that are in the logbook already. */
  chosen: Span[];
  /** The same with typed times applied, and what they add up to. */
  parts: LocalSpan[];
  extent: LocalSpan;
  figures: Figures;
  problem: string | undefined;
}

/** Null means all of the drive. */
export function firstTrimOf({ doubt }: Session): Trim | null {
  return doubt === 'left-running' ? UNTRIMMED : null;
}

export function stretchesOf(session: Session, track: readonly TrackPoint[]): Stretch[] {
  const { startAt, endAt, doubt } = session;
  const legs = legsOf(track, session);
  if (legs.length === 0) return [{ startAt, endAt, moving: doubt !== 'left-running' || track.length === 0 }];
  const spells = remainderOf(session, legs).filter((spell) => spell.endAt - spell.startAt >= PARKED_AFTER);
  return [
    ...legs.map((leg) => ({ ...leg, moving: true })),
    ...spells.map((spell) => ({ ...spell, moving: false })),
  ].sort((a, b) => a.startAt - b.startAt);
}

export function isTicked(stretches: readonly Stretch[], index: number, { flipped }: Trim): boolean {
  return stretches[index].moving !== flipped.includes(index);
}

/** Joins neighbouring ticked stretches, with the short stop between them. */
function runsOf(stretches: readonly Stretch[], trim: Trim): Span[] {
  const runs: Span[] = [];
  let open: Span | null = null;
  for (const [index, { startAt, endAt }] of stretches.entries()) {
    if (!isTicked(stretches, index, trim)) open = null;
    else if (open) open.endAt = endAt;
    else runs.push((open = { startAt, endAt }));
  }
  return runs;
}

export function selectionOf(
  {
    session,
    track,
    stretches,
  }: { session: Session; track: readonly TrackPoint[]; stretches: readonly Stretch[] },
  trim: Trim | null,
  logbook: Logbook,
  clock: Clock,
): Selection {
  const taken = logbook.saved.filter((other) => other.id !== session.id && overlaps(other, session));
  const chosen = (trim ? runsOf(stretches, trim) : [session]).flatMap((run) =>
    // Typed times are whole minutes, so the seconds left beside them are not a drive of their own.
    remainderOf(run, taken).filter((part) => sameSpan(part, run) || part.endAt - part.startAt >= MINUTE),
  );
  const { parts = [], problem } = timeParts(session, chosen, trim?.times, clock);
  const whole = !trim && taken.length === 0;
  return {
    question: taken.length > 0 && session.doubt !== 'left-running' ? 'overlap' : session.doubt,
    whole,
    chosen,
    parts,
    extent: extentOf(session, parts, clock),
    figures: whole || (!trim && parts.length === 0) ? session : figuresOf(session, parts, track, logbook),
    problem,
  };
}

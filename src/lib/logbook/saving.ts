import { MINUTE } from '../../constants/time';
import { formatDuration } from '../../utils/format';
import type { LocalSpan } from '../../utils/localTime';
import { Refusal, type Command, type Context } from '../app/command';
import { pointsIn, sameSpan, type Span } from '../conditions/geo';
import { keepingLostFigures, keepingTypedMinutes } from './carryOver';
import { measureIn } from './measure';
import { reconsiderOverlaps, refuseClash } from './overlap';
import { timeParts } from './parts';
import { trustTrip } from './regularTrips';
import { createSession, sessionInLog } from './session';
import { assignSupervisor } from './supervisors';
import { getNextTimestamp } from './timestamps';
import { readTimes, type TypedTimes } from './typedTimes';
import type { Session } from './types';

export interface Details extends Pick<Session, 'notes' | 'lesson' | 'badWeather'> {
  /** A name, known or new. Empty for none. */
  supervisor: string;
}

/** Typed minutes. A null is left to be computed. */
export interface Overrides {
  nightMin: number | null;
  highwayMin: number | null;
}

/** What is left out stays as it is. */
export interface Edit extends Partial<Details> {
  times?: TypedTimes;
  overrides?: Overrides;
}

/** Every save by the user goes through this function, which throws a Refusal on an overlap. */
async function putReviewedSession(
  context: Context,
  session: Session,
  details: Partial<Details>,
): Promise<void> {
  await refuseClash(context, session);
  const { notes = session.notes, lesson = session.lesson, badWeather = session.badWeather } = details;
  const reviewedAt = getNextTimestamp(session.userActionAt, context.now);
  context.draft.putSession({
    ...(await assignSupervisor(context, session, details.supervisor ?? session.supervisorName)),
    notes,
    lesson,
    badWeather,
    status: 'saved',
    unchecked: false,
    doubt: null,
    updatedAt: context.now,
    reviewedAt,
    userActionAt: reviewedAt,
  });
  trustTrip(context.draft, session);
  await reconsiderOverlaps(context, session);
}

/** A drive that ended at 10:30:40 shows as ending at 10:30, so one typed from 10:30 follows it. */
async function afterPreviousDrive({ draft }: Context, id: string, span: LocalSpan): Promise<LocalSpan> {
  const saved = await draft.sessions({ status: 'saved', overlapping: span });
  const pending = await draft.sessions({ status: 'pending', overlapping: span });
  const limit = Math.min(span.startAt + MINUTE, span.endAt);
  const previous = [...saved, ...pending].find((session) => session.id !== id && session.endAt < limit);
  return previous ? { ...span, startAt: previous.endAt } : span;
}

async function spanOf(
  context: Context,
  times: TypedTimes,
  id: string,
  original: Session | null,
): Promise<LocalSpan> {
  const { span, problem } = readTimes(times, original, context.device.clock);
  if (!span) throw new Refusal(problem, 'times');
  return span.startAt === original?.startAt ? span : afterPreviousDrive(context, id, span);
}

function overridesOf({ overridden, nightMin, highwayMin }: Session): Overrides {
  return overridden ? { nightMin, highwayMin } : { nightMin: null, highwayMin: null };
}

function withOverrides(measured: Session, overrides: Overrides): Session {
  for (const field of ['nightMin', 'highwayMin'] as const) {
    if ((overrides[field] ?? 0) > measured.durationMin) {
      throw new Refusal(
        `The drive lasted only ${formatDuration(measured.durationMin)}.`,
        `overrides.${field}`,
      );
    }
  }
  return {
    ...measured,
    nightMin: overrides.nightMin ?? measured.nightMin,
    highwayMin: overrides.highwayMin ?? measured.highwayMin,
    overridden: overrides.nightMin !== null || overrides.highwayMin !== null,
  };
}

/** Saves a pending drive, confirms an unchecked one, or edits a saved one. Its points all stay. */
export function saveSession(id: string, edit: Edit = {}): Command {
  return async (context) => {
    const { draft } = context;
    const before = await sessionInLog(context, id);
    const span = edit.times ? await spanOf(context, edit.times, id, before) : before;
    const moved = !sameSpan(span, before);
    const stale = moved || (before.overridden && edit.overrides);
    const track = stale ? await draft.points(id) : null;
    const figures = track && keepingLostFigures(before, track, await measureIn(draft, span, track));
    const measured = { ...before, ...span, ...figures, edited: before.edited || (moved && !before.typedIn) };
    await putReviewedSession(context, withOverrides(measured, edit.overrides ?? overridesOf(before)), edit);
    if (moved) await reconsiderOverlaps(context, before);
  };
}

/** Saves each part as a session. The first keeps the id and the whole track, so the cut can be undone. */
export function saveParts(id: string, chosen: readonly Span[], edit: Omit<Edit, 'overrides'>): Command {
  return async (context) => {
    const { draft, device } = context;
    const whole = await sessionInLog(context, id);
    const { parts, problem } = timeParts(whole, chosen, edit.times, device.clock);
    if (!parts) throw new Refusal(problem, 'times');
    const track = await draft.points(id);
    for (const [index, part] of parts.entries()) {
      const partId = index === 0 ? id : device.newId();
      const span = edit.times ? await afterPreviousDrive(context, id, part) : part;
      const figures = keepingTypedMinutes(whole, track, await measureIn(draft, span, track));
      const edited = whole.edited || !chosen.some((recorded) => sameSpan(recorded, span));
      await putReviewedSession(context, { ...whole, ...span, ...figures, id: partId, edited }, edit);
      if (index > 0) draft.addPoints(partId, pointsIn(span, track));
    }
    await reconsiderOverlaps(context, whole);
  };
}

/** Adds a drive that was not recorded, and returns its id. */
export function addSession(entry: Edit & { times: TypedTimes }): Command<string> {
  return async (context) => {
    const blank = createSession(context, 'manual', context.now);
    const span = await spanOf(context, entry.times, blank.id, null);
    const figures = await measureIn(context.draft, span, []);
    const measured: Session = { ...blank, ...span, ...figures, status: 'saved', typedIn: true };
    await putReviewedSession(
      context,
      withOverrides(measured, entry.overrides ?? overridesOf(measured)),
      entry,
    );
    return blank.id;
  };
}

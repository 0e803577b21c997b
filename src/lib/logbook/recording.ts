import type { Context } from '../app/command';
import type { Span } from '../conditions/geo';
import { measureIn } from './measure';
import { findClash } from './overlap';
import { isRegularTrip } from './regularTrips';
import { createSession } from './session';
import type { Doubt, Session } from './types';
import { autoSaveEndedBy } from './upkeep';

/** Opens a session with source `auto`, and returns its id. */
export async function beginRecording(context: Context, startAt: number): Promise<string> {
  await autoSaveEndedBy(context, Infinity);
  const session = createSession(context, 'auto', startAt);
  context.draft.putSession(session);
  return session.id;
}

/** Measures the drive and leaves it pending. `detectorDoubt` is what the track itself put in question. */
export async function finishRecording(
  { draft, device, now }: Context,
  id: string,
  { startAt, endAt }: Span,
  detectorDoubt: Doubt | null,
): Promise<Session> {
  const recording = await draft.session(id);
  if (!recording) throw new Error('The open drive has no session');
  const { utcOffsetMin } = device.clock;
  const span = {
    startAt,
    endAt,
    startOffsetMin: recording.startOffsetMin,
    endOffsetMin: utcOffsetMin(endAt),
  };
  const session: Session = {
    ...recording,
    ...span,
    ...(await measureIn(draft, span, await draft.points(id))),
    status: 'pending',
    doubt: detectorDoubt,
    updatedAt: now,
  };
  // A regular trip comes first because it alone sends no notification: the daily ride stays quiet.
  if (isRegularTrip(draft, session)) session.doubt = 'regular-trip';
  if (!session.doubt && (await findClash(draft, session))) session.doubt = 'overlap';
  draft.putSession(session);
  return session;
}

/** Resolves to the session as it was, or to null if it is no longer pending and must stay closed. */
export async function reopenRecording({ draft, now }: Context, id: string): Promise<Session | null> {
  const session = await draft.session(id);
  if (session?.status !== 'pending') return null;
  draft.putSession({ ...session, status: 'recording', endAt: null, doubt: null, updatedAt: now });
  return session;
}

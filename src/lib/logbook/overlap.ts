import { dateFormats } from '../../utils/format';
import { dayOfDrive } from '../../utils/localTime';
import { Refusal, type Context } from '../app/command';
import { overlaps, type Span } from '../conditions/geo';
import type { Draft } from '../storage/draft';
import type { Session } from './types';

/** The saved session, other than this one, that has some of the same minutes. */
export async function findClash(draft: Draft, session: Span & { id: string }): Promise<Session | undefined> {
  const saved = await draft.sessions({ status: 'saved', overlapping: session });
  return saved.find(({ id }) => id !== session.id);
}

export async function refuseClash({ draft, device }: Context, session: Session): Promise<void> {
  const clash = await findClash(draft, session);
  if (!clash) return;
  throw new Refusal(`Overlaps a drive on ${dateFormats(device.locale()).date(dayOfDrive(clash))}`, 'times');
}

/** What becomes of a session that returns to find its minutes taken. */
export function doubtedForOverlap(session: Session): Session {
  return { ...session, status: 'pending', doubt: session.doubt ?? 'overlap', unchecked: false };
}

/** Any other doubt comes first. A session that needs no change is returned as it is. */
export function withOverlapDoubt(session: Session, clashes: boolean): Session {
  if (session.doubt && session.doubt !== 'overlap') return session;
  const doubt = clashes ? 'overlap' : null;
  return doubt === session.doubt ? session : { ...session, doubt };
}

/** Raises or clears the overlap doubt on pending sessions, after the saved minutes in a span changed. */
export async function reconsiderOverlaps({ draft, now }: Context, span: Span): Promise<void> {
  for (const session of await draft.sessions({ status: 'pending', overlapping: span })) {
    const reconsidered = withOverlapDoubt(session, Boolean(await findClash(draft, session)));
    if (reconsidered !== session) draft.putSession({ ...reconsidered, updatedAt: now });
  }
}

/** What remains of a span once the others are cut out of it. */
export function remainderOf(span: Span, others: readonly Span[]): Span[] {
  const cuts = others.filter((other) => overlaps(other, span)).sort((a, b) => a.startAt - b.startAt);
  const parts: Span[] = [];
  let startAt = span.startAt;
  for (const cut of cuts) {
    parts.push({ startAt, endAt: cut.startAt });
    startAt = cut.endAt;
  }
  parts.push({ startAt, endAt: span.endAt });
  return parts.filter((part) => part.endAt > part.startAt);
}

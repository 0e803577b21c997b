import { Refusal, type Command } from '../app/command';
import { doubtedForOverlap, findClash, reconsiderOverlaps } from './overlap';
import { rememberRejection, takeBackRejection } from './regularTrips';
import { awaitsReview, sessionInLog } from './session';
import { getNextTimestamp } from './timestamps';
import type { RemovalReason, Session } from './types';

/** A passenger's trip was someone else's journey, so its route is deleted on removal. */
export function dropsRoute(reason: RemovalReason): boolean {
  return reason === 'passenger';
}

/** Returns `session` as Recently removed stores it. The caller deletes its points if `dropsRoute(reason)`. */
export function markRemoved(session: Session, reason: RemovalReason, now: number): Session {
  return {
    ...session,
    ...(dropsRoute(reason) && { outline: '', startPlace: null, endPlace: null }),
    status: 'discarded',
    removal: { at: now, reason, from: session.status === 'saved' ? 'saved' : 'pending' },
    updatedAt: now,
  };
}

/** Moves sessions to Recently removed. */
export function removeSessions(ids: readonly string[], reason: RemovalReason): Command {
  return async (context) => {
    const { draft, now } = context;
    for (const id of ids) {
      const session = await sessionInLog(context, id);
      // A copy of a drive that is already saved was still driven.
      const rejected = awaitsReview(session) && !(await findClash(draft, session));
      if (rejected) await rememberRejection(draft, session);
      const userActionAt = getNextTimestamp(session.userActionAt, now);
      draft.putSession({ ...markRemoved(session, reason, now), userActionAt });
      if (dropsRoute(reason)) draft.dropPoints(id);
      await reconsiderOverlaps(context, session);
    }
  };
}

/** Puts sessions back as they were, and returns them. One whose minutes are now taken comes back in doubt. */
export function restoreSessions(ids: readonly string[]): Command<Session[]> {
  return async (context) => {
    const { draft, now } = context;
    const restored: Session[] = [];
    for (const id of ids) {
      const removed = await draft.session(id);
      if (!removed) throw new Refusal('That drive has gone for good.');
      if (removed.status !== 'discarded' || !removed.removal) continue;
      let session: Session = {
        ...removed,
        status: removed.removal.from,
        removal: null,
        updatedAt: now,
        userActionAt: getNextTimestamp(removed.userActionAt, now),
      };
      if (await findClash(draft, session)) session = doubtedForOverlap(session);
      draft.putSession(session);
      takeBackRejection(draft, session);
      await reconsiderOverlaps(context, session);
      restored.push(session);
    }
    return restored;
  };
}

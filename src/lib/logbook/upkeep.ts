import { DAY } from '../../constants/time';
import type { Context } from '../app/command';
import { findClash, reconsiderOverlaps } from './overlap';
import type { Removal, Session, Tombstone } from './types';

const AUTO_SAVE_AFTER = DAY;
export const DAYS_KEPT_AFTER_REMOVAL = 30;

/** Saves the pending drives that ended by a given time. They count, but stay unchecked. */
export async function autoSaveEndedBy(context: Context, latestEnd: number): Promise<void> {
  const { draft, now } = context;
  const waiting = await draft.sessions({ status: 'pending', undoubted: true });
  for (const session of waiting.reverse()) {
    if (session.endAt > latestEnd) continue;
    if (!(await findClash(draft, session))) {
      draft.putSession({ ...session, status: 'saved', autoSaved: true, unchecked: true, updatedAt: now });
    }
    await reconsiderOverlaps(context, session);
  }
}

export function autoSaveDue(context: Context): Promise<void> {
  return autoSaveEndedBy(context, context.now - AUTO_SAVE_AFTER);
}

export function daysUntilPurge(removal: Removal, now: number): number {
  return Math.ceil(DAYS_KEPT_AFTER_REMOVAL - (now - removal.at) / DAY);
}

/** Whether `session` is removed and its retention period has ended at `now`. */
export function isExpired({ removal }: Session, now: number): boolean {
  return removal !== null && daysUntilPurge(removal, now) <= 0;
}

/** Returns a tombstone for each removed session in `sessions`. */
export function createTombstones(sessions: readonly Session[]): Tombstone[] {
  return sessions.flatMap(({ id, userActionAt, removal }) =>
    removal ? [{ id, userActionAt, reason: removal.reason }] : [],
  );
}

/** Replaces expired sessions with tombstones. */
export async function purgeExpired({ draft, now }: Context): Promise<void> {
  const removed = await draft.sessions({ status: 'discarded' });
  for (const tombstone of createTombstones(removed.filter((session) => isExpired(session, now)))) {
    draft.purgeSession(tombstone.id);
    draft.putTombstone(tombstone);
  }
}

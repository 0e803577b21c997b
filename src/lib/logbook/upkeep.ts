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

/** Returns a tombstone for each of `sessions` whose retention period has ended at `now`. */
export function createExpiredTombstones(sessions: readonly Session[], now: number): Tombstone[] {
  return sessions.flatMap(({ id, userActionAt, removal }) =>
    removal && daysUntilPurge(removal, now) <= 0 ? [{ id, userActionAt, reason: removal.reason }] : [],
  );
}

export async function purgeExpired({ draft, now }: Context): Promise<void> {
  for (const tombstone of createExpiredTombstones(await draft.sessions({ status: 'discarded' }), now)) {
    draft.purgeSession(tombstone.id);
    draft.putTombstone(tombstone);
  }
}

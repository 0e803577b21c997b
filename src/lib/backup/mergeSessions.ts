import { markRemoved } from '../logbook/removal';
import type { Session, Tombstone } from '../logbook/types';
import { createTombstones, isExpired } from '../logbook/upkeep';
import { byId } from './holdings';
import type { Holdings } from './types';

/** No id is in more than one list. */
export interface MergedSessions {
  fromPhone: Session[];
  fromBackup: Session[];
  tombstones: Tombstone[];
}

/** Whether to take the content of `candidate` instead of `current`, another copy of the same session. */
function shouldReplace(current: Session, candidate: Session): boolean {
  if (current.removal && candidate.userActionAt > current.userActionAt) return true;
  if (candidate.removal && current.userActionAt > candidate.userActionAt) return false;
  if (candidate.reviewedAt !== current.reviewedAt) return candidate.reviewedAt > current.reviewedAt;
  // A pending session grows when its recording is reopened.
  return candidate.durationMin > current.durationMin;
}

function createReplacement(current: Session, candidate: Session, now: number): Session {
  return {
    ...candidate,
    // The retention period starts when the session is removed on this phone, not at the backup's date.
    removal: candidate.removal && { ...candidate.removal, at: current.removal?.at ?? now },
    userActionAt: Math.max(current.userActionAt, candidate.userActionAt),
  };
}

/** Moves `session` to Recently removed, unless the user acted on it after the removal in `tombstone`. */
function applyTombstone(session: Session, tombstone: Tombstone | undefined, now: number): Session {
  if (!tombstone || session.removal || session.userActionAt > tombstone.userActionAt) return session;
  return { ...markRemoved(session, tombstone.reason, now), userActionAt: tombstone.userActionAt };
}

function indexLatestTombstones(tombstones: readonly Tombstone[]): Map<string, Tombstone> {
  const latest = new Map<string, Tombstone>();
  for (const tombstone of tombstones) {
    const previous = latest.get(tombstone.id);
    if (!previous || tombstone.userActionAt > previous.userActionAt) latest.set(tombstone.id, tombstone);
  }
  return latest;
}

/**
 * Chooses one copy of each session by the user's actions on it, and ignores automatic changes. Removals are
 * then applied as tombstones, so a removal on one phone preserves an earlier edit from the other.
 */
export function mergeSessions(phone: Holdings, backup: Holdings, now: number): MergedSessions {
  const tombstones = indexLatestTombstones(
    [phone, backup].flatMap((side) => [...side.tombstones, ...createTombstones(side.sessions)]),
  );

  const onPhone = byId(phone.sessions);
  const chosen = new Map<string, Session>();
  for (const candidate of backup.sessions.filter((session) => !isExpired(session, now))) {
    const current = onPhone.get(candidate.id);
    if (!current) {
      chosen.set(candidate.id, candidate);
    } else if (shouldReplace(current, candidate)) {
      chosen.set(candidate.id, createReplacement(current, candidate, now));
    }
  }

  const applyTombstones = (sessions: Session[]): Session[] =>
    sessions.map((session) => applyTombstone(session, tombstones.get(session.id), now));
  return {
    fromPhone: applyTombstones(phone.sessions.filter(({ id }) => !chosen.has(id))),
    fromBackup: applyTombstones([...chosen.values()]),
    tombstones: [...tombstones.values()].filter(({ id }) => !onPhone.has(id) && !chosen.has(id)),
  };
}

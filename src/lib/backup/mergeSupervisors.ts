import { shallow } from 'zustand/vanilla/shallow';
import { creditTo, nameKey } from '../logbook/supervisors';
import type { Session, Supervisor } from '../logbook/types';
import { byId } from './holdings';

export interface MergedSupervisors {
  supervisors: Supervisor[];
  /** Copies the merged name and licence number to `session`. Returns the same object if they match. */
  updateCredit(session: Session): Session;
}

/** The later edit wins. Returns `current` itself if nothing changes. */
function mergeCopies(current: Supervisor, candidate: Supervisor): Supervisor {
  const merged = {
    ...(candidate.editedAt > current.editedAt ? candidate : current),
    lastUsedAt: Math.max(current.lastUsedAt, candidate.lastUsedAt),
  };
  return shallow(merged, current) ? current : merged;
}

/** `first` keeps its id and spelling, and takes a missing licence number from `second`. */
function mergeDuplicates(first: Supervisor, second: Supervisor): Supervisor {
  const lastUsedAt = Math.max(first.lastUsedAt, second.lastUsedAt);
  return { ...first, licence: first.licence || second.licence, lastUsedAt };
}

/** Supervisors with the same id or the same name become one. */
export function mergeSupervisors(
  onPhone: readonly Supervisor[],
  inBackup: readonly Supervisor[],
): MergedSupervisors {
  const mergedById = byId(onPhone);
  for (const candidate of inBackup) {
    const current = mergedById.get(candidate.id);
    mergedById.set(candidate.id, current ? mergeCopies(current, candidate) : candidate);
  }

  const mergedByName = new Map<string, Supervisor>();
  for (const supervisor of mergedById.values()) {
    const first = mergedByName.get(nameKey(supervisor.name));
    mergedByName.set(nameKey(supervisor.name), first ? mergeDuplicates(first, supervisor) : supervisor);
  }

  function updateCredit(session: Session): Session {
    if (session.supervisorId === null) return session;
    const credited = mergedById.get(session.supervisorId);
    const supervisor = credited && mergedByName.get(nameKey(credited.name));
    const updated = { ...session, ...(supervisor ? creditTo(supervisor) : { supervisorId: null }) };
    return shallow(updated, session) ? session : updated;
  }

  return { supervisors: [...mergedByName.values()], updateCredit };
}

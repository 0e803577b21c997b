import type { Logbook, Session } from '../logbook/types';
import { byId, findChangedRows, logbookOf } from './holdings';
import type { Plan } from './plan';
import type { Holdings } from './types';

/** A plan in the figures that the user is shown. */
export interface Outcome extends Pick<Plan, 'relation'> {
  changesAnything: boolean;
  added: number;
  updated: number;
  /** On the phone, but removed in the backup. */
  removed: number;
  /** Not on the phone, and restored to Recently removed. */
  addedAsRemovedCount: number;
  /** Of those added or updated, the ones that will wait for review because their minutes are taken. */
  overlapping: number;
  addedTombstoneCount: number;
  /** Supervisors on the phone whose name or licence number changes. */
  updatedSupervisorCount: number;
  before: Logbook;
  after: Logbook;
}

type SessionChange = 'added' | 'updated' | 'removed' | 'addedAsRemoved';

function classifyChange(
  previous: Session | undefined,
  next: Session,
  isFromBackup: boolean,
): SessionChange | null {
  if (!previous) return next.removal ? 'addedAsRemoved' : 'added';
  if (previous.removal && !next.removal) return 'added';
  if (!previous.removal && next.removal) return 'removed';
  return isFromBackup ? 'updated' : null;
}

function countUpdatedSupervisors(before: Holdings, after: Holdings): number {
  const previousById = byId(before.supervisors);
  return after.supervisors.filter(({ id, name, licence }) => {
    const previous = previousById.get(id);
    return previous && (previous.name !== name || previous.licence !== licence);
  }).length;
}

function serializeRecords({ settings, requirementSet, supervisors, rejectedTrips }: Holdings): string {
  return JSON.stringify([settings, requirementSet, supervisors, rejectedTrips]);
}

export function summarizePlan({ relation, before, after, restoredIds }: Plan): Outcome {
  const previousById = byId(before.sessions);
  const changes = after.sessions
    .map((session) => classifyChange(previousById.get(session.id), session, restoredIds.has(session.id)))
    .filter((change) => change !== null);
  const countChanges = (kind: SessionChange): number => changes.filter((change) => change === kind).length;
  const overlapping = after.sessions.filter(
    ({ id, status, doubt }) => restoredIds.has(id) && status === 'pending' && doubt === 'overlap',
  );
  const addedTombstoneCount = findChangedRows(before.tombstones, after.tombstones).length;
  return {
    relation,
    changesAnything:
      changes.length > 0 || addedTombstoneCount > 0 || serializeRecords(before) !== serializeRecords(after),
    added: countChanges('added'),
    updated: countChanges('updated'),
    removed: countChanges('removed'),
    addedAsRemovedCount: countChanges('addedAsRemoved'),
    overlapping: overlapping.length,
    addedTombstoneCount,
    updatedSupervisorCount: countUpdatedSupervisors(before, after),
    before: logbookOf(before),
    after: logbookOf(after),
  };
}

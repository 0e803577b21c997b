import { shallow } from 'zustand/vanilla/shallow';
import { recountNight } from '../logbook/measure';
import { isSameNight } from '../logbook/settings';
import type { RejectedTrip, Session, Supervisor } from '../logbook/types';
import { byId, findChangedRows, logbookOf } from './holdings';
import { mergeSessions } from './mergeSessions';
import { getRelation, mergeSetup, type LogbookRelation } from './mergeSetup';
import { mergeSupervisors } from './mergeSupervisors';
import { settleOverlaps } from './settleOverlaps';
import type { Holdings } from './types';

/** What restoring would do. Whatever it leaves alone is the same object before and after. */
export interface Plan {
  relation: LogbookRelation;
  before: Holdings;
  after: Holdings;
  /** The ids of the drives that come from the backup, with their routes. */
  restoredIds: Set<string>;
}

interface MergeInput {
  phone: Holdings;
  backup: Holdings;
  relation: LogbookRelation;
  /** The sessions that the restore adds, replaces or removes. */
  changedSessions: Session[];
}

/** In the same logbook, a missing supervisor may have been deleted, and is restored only with a session. */
function selectBackupSupervisors({ phone, backup, relation, changedSessions }: MergeInput): Supervisor[] {
  if (relation !== 'same') return backup.supervisors;
  const onPhone = byId(phone.supervisors);
  const creditedIds = new Set(changedSessions.map(({ supervisorId }) => supervisorId));
  return backup.supervisors.filter(({ id }) => onPhone.has(id) || creditedIds.has(id));
}

/** A rejected trip is added when its session's removal is restored, and deleted when the undo is. */
function mergeRejectedTrips({ phone, backup, relation, changedSessions }: MergeInput): RejectedTrip[] {
  const changed = byId(changedSessions);
  const rejectedIds = new Set(phone.rejectedTrips.map(({ sessionId }) => sessionId));
  const added = backup.rejectedTrips.filter(
    ({ sessionId }) => !rejectedIds.has(sessionId) && (relation !== 'same' || changed.has(sessionId)),
  );
  const active = byId(changedSessions.filter(({ removal }) => !removal));
  const merged = [...added, ...phone.rejectedTrips.filter(({ sessionId }) => !active.has(sessionId))];
  return shallow(merged, phone.rejectedTrips) ? phone.rejectedTrips : merged;
}

export function planRestore(phone: Holdings, backup: Holdings, now: number): Plan {
  const relation = getRelation(phone, backup);
  const setup = mergeSetup(phone, backup, relation);
  const { fromPhone, fromBackup, tombstones } = mergeSessions(phone, backup, now);
  const changedSessions = findChangedRows(phone.sessions, [...fromPhone, ...fromBackup]);
  const input = { phone, backup, relation, changedSessions };
  const { supervisors, updateCredit } = mergeSupervisors(phone.supervisors, selectBackupSupervisors(input));

  const kept = fromPhone.map(updateCredit);
  const restored = fromBackup.map(updateCredit);
  const logbook = logbookOf({ ...phone, ...setup, sessions: [...kept, ...restored] });
  const after = {
    ...setup,
    sessions: settleOverlaps(
      isSameNight(phone.settings, setup.settings) ? kept : recountNight(kept, logbook),
      isSameNight(backup.settings, setup.settings) ? restored : recountNight(restored, logbook),
    ),
    supervisors,
    rejectedTrips: mergeRejectedTrips(input),
    tombstones,
  };
  return { relation, before: phone, after, restoredIds: new Set(fromBackup.map(({ id }) => id)) };
}

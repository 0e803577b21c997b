import type { OnProgress } from '../../utils/inBatches';
import type { Command, Context } from '../app/command';
import { dropsRoute } from '../logbook/removal';
import { findChangedRows, findDeletedIds, readHoldings } from './holdings';
import { summarizePlan, type Outcome } from './outcome';
import { planRestore, type Plan } from './plan';
import { trackOf } from './steps';
import type { Backup } from './types';

/** Of the progress bar. Writing takes the rest. */
const UNPACKING_SHARE = 0.3;

async function createPlan({ draft, now }: Context, backup: Backup): Promise<Plan> {
  // A session that was pending in the backup may have been reopened since.
  const recordingId = draft.read('tracker').recording?.sessionId;
  const sessions = backup.sessions.filter(({ id }) => id !== recordingId);
  const tombstones = backup.tombstones.filter(({ id }) => id !== recordingId);
  return planRestore(await readHoldings(draft), { ...backup, sessions, tombstones }, now);
}

/** Says what `restoreBackup` would do, and changes nothing. */
export function previewRestore(backup: Backup): Command<Outcome> {
  return async (context) => summarizePlan(await createPlan(context, backup));
}

/** Merges a backup into the logbook in one transaction. If that fails, it throws and nothing has changed. */
export function restoreBackup(backup: Backup, onProgress?: OnProgress): Command {
  return async (context) => {
    const { draft } = context;
    const { before, after, restoredIds } = await createPlan(context, backup);
    for (const record of ['settings', 'requirementSet', 'rejectedTrips'] as const) {
      if (after[record] !== before[record]) draft.write(record, after[record]);
    }
    findChangedRows(before.supervisors, after.supervisors).forEach(draft.putSupervisor);
    findDeletedIds(before.supervisors, after.supervisors).forEach(draft.deleteSupervisor);
    findChangedRows(before.tombstones, after.tombstones).forEach(draft.putTombstone);
    findDeletedIds(before.tombstones, after.tombstones).forEach(draft.deleteTombstone);

    const sessions = findChangedRows(before.sessions, after.sessions);
    for (const [index, session] of sessions.entries()) {
      if (session.removal && dropsRoute(session.removal.reason)) {
        draft.dropPoints(session.id);
      } else if (restoredIds.has(session.id)) {
        // This read also lets the screen draw. A timer would not do: Android halts them in the background.
        if (await draft.session(session.id)) draft.dropPoints(session.id);
        draft.addPoints(session.id, trackOf(backup.tracks.get(session.id) ?? []));
      }
      draft.putSession(session);
      onProgress?.((UNPACKING_SHARE * index) / sessions.length);
    }
    await draft.commitOrFail((written) => onProgress?.(UNPACKING_SHARE + (1 - UNPACKING_SHARE) * written));
  };
}

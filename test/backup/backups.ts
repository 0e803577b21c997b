import { MINUTE } from '../../src/constants/time';
import { createBackupFile } from '../../src/lib/backup/backupFile';
import { readHoldings } from '../../src/lib/backup/holdings';
import { readBackup } from '../../src/lib/backup/readBackup';
import { previewRestore, restoreBackup } from '../../src/lib/backup/restore';
import { settleBackupReminder } from '../../src/lib/logbook/backupReminder';
import { onboardedPhone } from '../phone/nodePhone';
import type { Phone } from '../phone/types';

/** Resolves to the file's text. */
export async function backUp(phone: Phone) {
  const { text } = await createBackupFile(phone.send);
  await phone.send(settleBackupReminder());
  return text;
}

/** Resolves to what the preview said would happen. */
export async function restore(phone: Phone, text: string) {
  const backup = await readBackup(text);
  const outcome = await phone.send(previewRestore(backup));
  await phone.send(restoreBackup(backup));
  return outcome;
}

/** The whole logbook as it is stored, points included. */
export function readStoredLogbook(phone: Phone) {
  return phone.send(async ({ draft }) => {
    const { sessions, supervisors, tombstones, ...records } = await readHoldings(draft);
    const drives = new Set();
    for (const session of sessions) drives.add({ ...session, points: await draft.points(session.id) });
    return { ...records, drives, supervisors: new Set(supervisors), tombstones: new Set(tombstones) };
  });
}

/** Two phones with synchronized clocks. Both hold the session whose id `addSession` resolves to. */
export async function createPhonePair(addSession: (phone: Phone) => Promise<string>) {
  const first = await onboardedPhone();
  const id = await addSession(first);
  const second = await onboardedPhone({ startAt: first.now });
  await restore(second, await backUp(first));

  async function advanceClocks(duration: number) {
    await first.wait(duration);
    await second.wait(duration);
  }

  /** Restores each phone's backup on the other, and resolves to both snapshots. */
  async function exchangeBackups() {
    const firstFile = await backUp(first);
    await restore(first, await backUp(second));
    await restore(second, firstFile);
    return [first.snapshot(), second.snapshot()];
  }

  await advanceClocks(MINUTE);
  return { first, second, id, advanceClocks, exchangeBackups };
}

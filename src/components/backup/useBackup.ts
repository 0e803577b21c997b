import { useApp } from '../../hooks/useApp';
import { createBackupFile } from '../../lib/backup/backupFile';
import { NOT_MADE, shareFile } from '../../lib/export/shareFile';
import { settleBackupReminder } from '../../lib/logbook/backupReminder';
import { useJob, type Job } from '../export/useJob';

/** Makes a backup file and opens the share sheet. */
export function useBackup(): { job: Job; backUp(): Promise<void> } {
  const { device, send } = useApp();
  const job = useJob();
  const backUp = (): Promise<void> =>
    job.start(async (onProgress) => {
      await shareFile(device.files, await createBackupFile(send, onProgress));
      await send(settleBackupReminder());
    }, NOT_MADE);
  return { job, backUp };
}

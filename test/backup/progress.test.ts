import { createBackupFile } from '../../src/lib/backup/backupFile';
import { restoreBackup } from '../../src/lib/backup/restore';
import { startDrive } from '../../src/lib/tracking/commands';
import { madeUpBackup } from '../export/madeUp';
import { onboardedPhone } from '../phone/nodePhone';

test('a restore reports steady progress to its end', async () => {
  const phone = await onboardedPhone();
  const heard = [];
  await phone.send(restoreBackup(madeUpBackup({ drives: 50 }), (fraction) => heard.push(fraction)));
  expect(heard).toEqual(heard.toSorted((a, b) => a - b));
  expect(heard.at(-1)).toBeGreaterThan(0.95);
});

test('a drive can start while a long backup is being made', async () => {
  const phone = await onboardedPhone();
  await phone.send(restoreBackup(madeUpBackup({ drives: 100 })));
  const heard = [];
  await createBackupFile(phone.send, (fraction) => {
    heard.push([fraction, phone.snapshot().tracking.live !== null]);
    void phone.send(startDrive('manual'));
  });
  expect(heard).toEqual([
    [0.25, false],
    [0.5, true],
    [0.75, true],
  ]);
});

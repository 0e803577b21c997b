import { readStoredLogbook } from '../../../test/backup/backups';
import { madeUpBackup } from '../../../test/export/madeUp';
import { onboardedPhone } from '../../../test/phone/nodePhone';
import { openNodeDatabase } from '../../../test/phone/nodeSqlite';
import { script } from '../../../test/phone/script';
import { fillFileSystem, temporaryDatabaseFile } from '../../../test/tracking/databaseFile';
import { relaunched } from '../../../test/tracking/helpers';
import { DAY } from '../../constants/time';
import { restoreBackup } from '../backup/restore';
import { removeSessions } from '../logbook/removal';
import { defineNight } from '../logbook/settings';
import { deleteSupervisor, editSupervisor } from '../logbook/supervisors';
import { StorageError } from './errors';

// On a full file system, a transaction that changes more pages than the journal holds cannot commit.

const file = temporaryDatabaseFile();

async function createPhoneFromBackup(backup) {
  const phone = await onboardedPhone({ database: openNodeDatabase(file.path()) });
  await phone.send(restoreBackup(backup));
  return phone;
}

async function expectNextDriveToPersist(phone) {
  await phone.deliver(script(phone.now).move(20, 15).still(10).fixes());
  expect((await relaunched(phone)).pending).toHaveLength(1);
}

test('purging many expired sessions does not block the next drive', async () => {
  const phone = await createPhoneFromBackup(madeUpBackup({ drives: 30 }));
  const ids = phone.snapshot().saved.map(({ id }) => id);
  await phone.send(removeSessions(ids, 'discarded'));
  await phone.wait(30 * DAY);
  fillFileSystem();
  await relaunched(phone);
  await expectNextDriveToPersist(phone);
});

test('a failed restore changes nothing', async () => {
  const phone = await createPhoneFromBackup(madeUpBackup({ drives: 2 }));
  const expected = await readStoredLogbook(phone);
  fillFileSystem();
  await expect(phone.send(restoreBackup(madeUpBackup({ drives: 80 })))).rejects.toThrow(StorageError);
  expect(await readStoredLogbook(phone)).toEqual(expected);
});

test('a failed restore does not block the next drive', async () => {
  const phone = await createPhoneFromBackup(madeUpBackup({ drives: 2 }));
  fillFileSystem();
  await expect(phone.send(restoreBackup(madeUpBackup({ drives: 80 })))).rejects.toThrow(StorageError);
  await expectNextDriveToPersist(phone);
});

test.each([
  ['supervisor rename', editSupervisor('mum', { name: 'Mother', licence: '' })],
  ['supervisor deletion', deleteSupervisor('mum')],
  ['night recount', defineNight({ nightMode: 'fixed', nightStart: '07:00', nightEnd: '09:00' })],
])('a failed %s in a large logbook does not block the next drive', async (_, command) => {
  const backup = madeUpBackup({ drives: 300, each: () => ({ notes: 'n'.repeat(500) }) });
  const phone = await createPhoneFromBackup({ ...backup, tracks: new Map() });
  fillFileSystem();
  await expect(phone.send(command)).rejects.toThrow(StorageError);
  await expectNextDriveToPersist(phone);
});

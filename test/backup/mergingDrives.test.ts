import { DAY, HOUR, MINUTE } from '../../src/constants/time';
import { restoreBackup } from '../../src/lib/backup/restore';
import { removeSessions } from '../../src/lib/logbook/removal';
import { saveParts, saveSession } from '../../src/lib/logbook/saving';
import { computeTotals } from '../../src/lib/logbook/totals';
import { StorageError } from '../../src/lib/storage/errors';
import { startDrive, stopDrive, tick } from '../../src/lib/tracking/commands';
import { madeUpBackup } from '../export/madeUp';
import { pendingDrive, typeIn } from '../logbook';
import { onboardedPhone } from '../phone/nodePhone';
import { backUp, readStoredLogbook, restore } from './backups';

const minutesOn = (phone) => computeTotals(phone.snapshot()).driven.total;

/** Two phones that hold the same pending drive. */
async function twins() {
  const [old, phone] = [await onboardedPhone(), await onboardedPhone()];
  const session = await pendingDrive(old);
  await phone.wait(HOUR);
  await restore(phone, await backUp(old));
  return { old, phone, session, id: session.id };
}

test('an edit made since the backup stays', async () => {
  const phone = await onboardedPhone();
  const id = await typeIn(phone, '2027-03-01 10:00-11:00', { notes: 'Before' });
  const file = await backUp(phone);
  await phone.wait(MINUTE);
  await phone.send(saveSession(id, { notes: 'After' }));
  expect(await restore(phone, file)).toMatchObject({ changesAnything: false });
  expect(phone.snapshot().saved).toMatchObject([{ notes: 'After' }]);
});

test('a later edit in the backup replaces the phone’s copy', async () => {
  const { old, phone, id } = await twins();
  await phone.send(saveSession(id, { notes: 'Earlier' }));
  await old.wait(2 * HOUR);
  await old.send(saveSession(id, { notes: 'Later' }));
  expect(await restore(phone, await backUp(old))).toMatchObject({ added: 0, updated: 1 });
  expect(phone.snapshot().saved).toMatchObject([{ notes: 'Later' }]);
});

test('a review outranks a later auto-save, on either side', async () => {
  const { old, phone, id } = await twins();
  await old.send(saveSession(id, { supervisor: 'Mum' }));
  await phone.wait(2 * DAY);
  await phone.send(tick());
  await restore(old, await backUp(phone));
  await restore(phone, await backUp(old));
  for (const each of [old, phone]) {
    expect(each.snapshot().saved).toMatchObject([{ supervisorName: 'Mum', unchecked: false }]);
  }
});

test('a passenger’s trip and its route stay gone, and go from the other phone too', async () => {
  const { old, phone, id } = await twins();
  await phone.send(removeSessions([id], 'passenger'));
  await restore(phone, await backUp(old));
  expect(await restore(old, await backUp(phone))).toMatchObject({ removed: 1 });
  for (const each of [old, phone]) {
    expect([...(await readStoredLogbook(each)).drives]).toMatchObject([{ status: 'discarded', points: [] }]);
  }
});

test('a drive that was split since replaces the whole one', async () => {
  const { old, phone, id, session } = await twins();
  const part = (from, to) => ({
    startAt: session.startAt + from * MINUTE,
    endAt: session.startAt + to * MINUTE,
  });
  await old.send(saveParts(id, [part(0, 5), part(10, 16)], {}));
  await phone.wait(2 * DAY);
  await phone.send(tick());
  expect(await restore(phone, await backUp(old))).toMatchObject({ added: 1, updated: 1, overlapping: 0 });
  expect(minutesOn(phone)).toBe(11);
});

test('a drive that overlaps one on the phone waits in doubt, and one that only touches is saved', async () => {
  const [old, phone] = [await onboardedPhone(), await onboardedPhone()];
  // Eleven in the morning in Sydney is midnight in UTC.
  await typeIn(old, '2027-03-01 10:30-11:30');
  await typeIn(old, '2027-03-01 12:00-12:30');
  await typeIn(phone, '2027-03-01 11:15-12:00');
  const file = await backUp(old);
  expect(await restore(phone, file)).toMatchObject({ added: 2, overlapping: 1 });
  expect(phone.snapshot().pending).toMatchObject([{ doubt: 'overlap', durationMin: 60 }]);
  expect(minutesOn(phone)).toBe(75);
  expect(await restore(phone, file)).toMatchObject({ changesAnything: false });
});

test('a pending drive on the phone is doubted once the backup takes its minutes', async () => {
  const [old, phone] = [await onboardedPhone(), await onboardedPhone()];
  await old.send(saveSession((await pendingDrive(old)).id));
  await pendingDrive(phone);
  await restore(phone, await backUp(old));
  expect(phone.snapshot().pending).toMatchObject([{ doubt: 'overlap' }]);
});

test('drives that overlap within the file count once', async () => {
  const phone = await onboardedPhone();
  const each = (index) => ({ startAt: phone.now - DAY + index * MINUTE, durationMin: 30 });
  await phone.send(restoreBackup(madeUpBackup({ drives: 3, each })));
  expect(minutesOn(phone)).toBe(30);
  expect(phone.snapshot().pending).toHaveLength(2);
});

test('a drive in progress is not backed up, and a restore leaves it running', async () => {
  const phone = await onboardedPhone();
  await phone.send(startDrive('manual'));
  const { sessionId } = phone.snapshot().tracking.live;
  expect(await backUp(phone)).not.toContain(sessionId);
  await phone.send(
    restoreBackup(madeUpBackup({ drives: 2, each: (index) => (index ? { id: sessionId } : {}) })),
  );
  await phone.wait(40 * MINUTE);
  await phone.send(stopDrive());
  expect(phone.snapshot().pending).toMatchObject([{ id: sessionId, durationMin: 40 }]);
  expect(phone.snapshot().saved).toHaveLength(1);
});

test('a removed drive whose thirty days are over does not come back', async () => {
  const [old, phone] = [await onboardedPhone(), await onboardedPhone()];
  await old.send(removeSessions([await typeIn(old, '2027-03-01 10:00-11:00')], 'deleted'));
  await phone.wait(31 * DAY);
  await restore(phone, await backUp(old));
  expect(phone.snapshot().discarded).toEqual([]);
});

test('on a full disk a restore changes nothing, and the room for the next drive stays', async () => {
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-03-01 10:00-11:00');
  const before = await readStoredLogbook(phone);
  const backup = madeUpBackup({ drives: 100 });
  await phone.setDisk('full');
  await expect(phone.send(restoreBackup(backup))).rejects.toThrow(StorageError);
  expect(await readStoredLogbook(phone)).toEqual(before);
  expect(phone.snapshot().storage).toBe('ok');

  await phone.setDisk('free');
  await phone.send(restoreBackup(backup));
  expect(phone.snapshot().saved).toHaveLength(101);
});

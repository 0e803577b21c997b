import { DAY, HOUR, MINUTE } from '../../src/constants/time';
import { restoreBackup } from '../../src/lib/backup/restore';
import { removeSessions, restoreSessions } from '../../src/lib/logbook/removal';
import { saveSession } from '../../src/lib/logbook/saving';
import { defineNight } from '../../src/lib/logbook/settings';
import { deleteSupervisor, editSupervisor } from '../../src/lib/logbook/supervisors';
import { tick } from '../../src/lib/tracking/commands';
import { madeUpBackup } from '../export/madeUp';
import { pendingDrive, times, typeIn } from '../logbook';
import { onboardedPhone } from '../phone/nodePhone';
import { backUp, createPhonePair, restore } from './backups';

const addSavedSession = (phone) => typeIn(phone, '2027-03-01 10:00-11:00', { supervisor: 'Mum' });
const addPendingSession = async (phone) => (await pendingDrive(phone)).id;

const getSupervisorId = (phone) => phone.snapshot().supervisors[0].id;
const updateSupervisor = (phone, name, licence = '') =>
  phone.send(editSupervisor(getSupervisorId(phone), { name, licence }));

describe('a user action on one phone', () => {
  test.each([
    ['supervisor rename', (phone) => updateSupervisor(phone, 'Mother')],
    ['supervisor deletion', (phone) => phone.send(deleteSupervisor(getSupervisorId(phone)))],
    ['night recount', (phone) => phone.send(defineNight({ nightMode: 'fixed', nightStart: '09:00' }))],
    [
      'undone deletion',
      async (phone, id) => {
        await phone.send(removeSessions([id], 'deleted'));
        await phone.send(restoreSessions([id]));
      },
    ],
  ])('an edit outranks a later %s on the other', async (_, applyLaterChange) => {
    const { first, second, id, advanceClocks, exchangeBackups } = await createPhonePair(addSavedSession);
    await first.send(saveSession(id, { notes: 'Hill start', times: times('2027-03-01 10:00-10:40') }));
    await advanceClocks(HOUR);
    await applyLaterChange(second, id);
    const expected = { saved: [{ notes: 'Hill start', durationMin: 40 }] };
    expect(await exchangeBackups()).toMatchObject([expected, expected]);
  });

  test.each([
    ['a confirmation', (id) => saveSession(id), { saved: [{ unchecked: false }] }],
    ['a discard', (id) => removeSessions([id], 'discarded'), { saved: [], pending: [] }],
  ])('%s outranks a later auto-save on the other', async (_, createCommand, expected) => {
    const { first, second, id, advanceClocks, exchangeBackups } = await createPhonePair(addPendingSession);
    await first.send(createCommand(id));
    await advanceClocks(2 * DAY);
    await second.send(tick());
    expect(await exchangeBackups()).toMatchObject([expected, expected]);
  });

  test('a deletion outranks a later supervisor rename on the other', async () => {
    const { first, second, id, advanceClocks, exchangeBackups } = await createPhonePair(addSavedSession);
    await first.send(removeSessions([id], 'deleted'));
    await advanceClocks(HOUR);
    await updateSupervisor(second, 'Mother');
    expect(await exchangeBackups()).toMatchObject([{ saved: [] }, { saved: [] }]);
  });

  test('an edit survives in Recently removed after a later deletion on the other', async () => {
    const { first, second, id, advanceClocks, exchangeBackups } = await createPhonePair(addSavedSession);
    await first.send(saveSession(id, { notes: 'Hill start', times: times('2027-03-01 10:00-10:40') }));
    await advanceClocks(HOUR);
    await second.send(removeSessions([id], 'deleted'));
    const expected = { discarded: [{ notes: 'Hill start', durationMin: 40 }] };
    expect(await exchangeBackups()).toMatchObject([expected, expected]);
  });

  test('an undo outranks the discard that both phones had', async () => {
    const { first, id, exchangeBackups } = await createPhonePair(addPendingSession);
    await first.send(removeSessions([id], 'discarded'));
    await exchangeBackups();
    await first.send(restoreSessions([id]));
    expect(await exchangeBackups()).toMatchObject([{ pending: [{ id }] }, { pending: [{ id }] }]);
  });

  test('an undo still outranks its deletion after an earlier edit is restored from the other', async () => {
    const { first, second, id, advanceClocks } = await createPhonePair(addSavedSession);
    await first.send(saveSession(id, { notes: 'Hill start' }));
    await advanceClocks(HOUR);
    await second.send(removeSessions([id], 'deleted'));
    const fileWithDeletion = await backUp(second);
    await second.send(restoreSessions([id]));
    await restore(second, await backUp(first));
    await restore(second, fileWithDeletion);
    expect(second.snapshot().saved).toMatchObject([{ notes: 'Hill start' }]);
  });

  test('an undo clears the rejected trip on the other', async () => {
    const { first, id, exchangeBackups } = await createPhonePair(addPendingSession);
    await first.send(removeSessions([id], 'discarded'));
    expect((await exchangeBackups())[1].rejectedTrips).toHaveLength(1);
    await first.send(restoreSessions([id]));
    expect((await exchangeBackups())[1].rejectedTrips).toEqual([]);
  });
});

test('an edit made after the clock was set back outranks the backed-up edit', async () => {
  const phone = await onboardedPhone();
  const id = await addSavedSession(phone);
  const file = await backUp(phone);
  await phone.setClock(phone.now - HOUR);
  await phone.send(saveSession(id, { notes: 'Hill start' }));
  await restore(phone, file);
  expect(phone.snapshot().saved).toMatchObject([{ notes: 'Hill start' }]);
});

test('of two unreviewed copies the longer recording wins, whichever was written last', async () => {
  const phone = await onboardedPhone();
  const unreviewed = { unchecked: true, reviewedAt: 0, userActionAt: 0 };
  for (const [index, durationMin] of [20, 45, 20].entries()) {
    const each = () => ({ ...unreviewed, durationMin, updatedAt: phone.now + index * MINUTE });
    await phone.send(restoreBackup(madeUpBackup({ drives: 1, each })));
  }
  expect(phone.snapshot().saved).toMatchObject([{ durationMin: 45 }]);
});

describe('a supervisor on both phones', () => {
  test('takes the later edit, on every session', async () => {
    const { first, second, advanceClocks, exchangeBackups } = await createPhonePair(addSavedSession);
    await updateSupervisor(first, 'Mam', '111');
    await advanceClocks(HOUR);
    await updateSupervisor(second, 'Mother', '222');
    const expected = { saved: [{ supervisorName: 'Mother', supervisorLicence: '222' }] };
    expect(await exchangeBackups()).toMatchObject([expected, expected]);
  });

  test('keeps a cleared licence number when a session is restored with the old one', async () => {
    const { first, second, id, advanceClocks, exchangeBackups } = await createPhonePair(addSavedSession);
    await updateSupervisor(first, 'Mum', '111');
    await first.send(saveSession(id, { notes: 'Hill start' }));
    await advanceClocks(HOUR);
    await updateSupervisor(second, 'Mum', '');
    const expected = { saved: [{ notes: 'Hill start', supervisorLicence: '' }] };
    expect(await exchangeBackups()).toMatchObject([expected, expected]);
  });

  test('merges with a supervisor who already has the new name', async () => {
    const { first, second } = await createPhonePair(addSavedSession);
    await updateSupervisor(first, 'Mother', '111');
    await typeIn(second, '2027-03-01 12:00-13:00', { supervisor: 'Mother' });
    await restore(second, await backUp(first));
    const expected = { supervisorId: getSupervisorId(second), supervisorLicence: '111' };
    expect(second.snapshot()).toMatchObject({
      supervisors: [{ name: 'Mother' }],
      saved: [expected, expected],
    });
  });
});

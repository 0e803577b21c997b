import { DAY, HOUR } from '../../src/constants/time';
import { removeSessions, restoreSessions } from '../../src/lib/logbook/removal';
import { saveSession } from '../../src/lib/logbook/saving';
import { bringForward } from '../../src/lib/logbook/settings';
import { deleteAllData } from '../../src/lib/tracking/commands';
import { PAPER_HOURS } from '../export/madeUp';
import { drive, pendingDrive } from '../logbook';
import { onboardedPhone } from '../phone/nodePhone';
import { backUp, createPhonePair, readStoredLogbook, restore } from './backups';

const readPoints = (phone, id) => phone.send(({ draft }) => draft.points(id));

async function addRecordedSession(phone) {
  const { id } = await pendingDrive(phone);
  await phone.send(saveSession(id, { notes: 'Hill start' }));
  return id;
}

async function relaunchAfterDays(phone, dayCount) {
  phone.kill();
  await phone.wait(dayCount * DAY);
  await phone.open();
}

/** `oldFile` is a backup from before the removal. */
async function createPurgedSession(reason) {
  const phone = await onboardedPhone();
  const id = await addRecordedSession(phone);
  const points = await readPoints(phone, id);
  const oldFile = await backUp(phone);
  await phone.wait(HOUR);
  const removedAt = phone.now;
  await phone.send(removeSessions([id], reason));
  await relaunchAfterDays(phone, 31);
  return { phone, id, points, oldFile, removedAt };
}

test('a purged session leaves only its id and the time and reason of its removal', async () => {
  const { phone, id, removedAt } = await createPurgedSession('deleted');
  const { drives, tombstones } = await readStoredLogbook(phone);
  expect([...drives, ...tombstones]).toEqual([{ id, userActionAt: removedAt, reason: 'deleted' }]);
});

test('a short drive leaves no tombstone', async () => {
  const phone = await onboardedPhone();
  await drive(phone, (road) => road.move(4, 15));
  expect((await readStoredLogbook(phone)).tombstones).toEqual(new Set());
});

describe('restoring a backup from before a purged removal', () => {
  test('puts the session in Recently removed', async () => {
    const { phone, id, oldFile } = await createPurgedSession('discarded');
    expect(await restore(phone, oldFile)).toMatchObject({ added: 0, addedAsRemovedCount: 1 });
    expect(phone.snapshot()).toMatchObject({ saved: [], pending: [], discarded: [{ id }] });
  });

  test('allows thirty more days to recover the session with its route', async () => {
    const { phone, id, points, oldFile } = await createPurgedSession('deleted');
    await restore(phone, oldFile);
    await relaunchAfterDays(phone, 29);
    expect(await phone.send(restoreSessions([id]))).toMatchObject([{ status: 'saved', notes: 'Hill start' }]);
    expect(await readPoints(phone, id)).toEqual(points);
  });

  test('does not restore a passenger’s route', async () => {
    const { phone, oldFile } = await createPurgedSession('passenger');
    await restore(phone, oldFile);
    const expected = { points: [], outline: '', startPlace: null, endPlace: null };
    expect([...(await readStoredLogbook(phone)).drives]).toMatchObject([expected]);
  });

  test('changes nothing the second time', async () => {
    const { phone, oldFile } = await createPurgedSession('deleted');
    await restore(phone, oldFile);
    await phone.wait(DAY);
    expect(await restore(phone, oldFile)).toMatchObject({ changesAnything: false });
  });

  test('does not count the session after a second purge', async () => {
    const { phone, id, oldFile } = await createPurgedSession('deleted');
    await restore(phone, oldFile);
    await relaunchAfterDays(phone, 31);
    await restore(phone, oldFile);
    expect(phone.snapshot()).toMatchObject({ saved: [], discarded: [{ id }] });
  });

  test('counts the session after Delete all data', async () => {
    const { phone, id, oldFile } = await createPurgedSession('deleted');
    await phone.send(deleteAllData());
    await restore(phone, oldFile);
    expect(phone.snapshot().saved).toMatchObject([{ id }]);
  });

  test('does not restore cleared settings, though no session is left in common', async () => {
    const phone = await onboardedPhone();
    const id = await addRecordedSession(phone);
    await phone.send(bringForward(PAPER_HOURS));
    const oldFile = await backUp(phone);
    await phone.send(bringForward(null));
    await phone.send(removeSessions([id], 'deleted'));
    await relaunchAfterDays(phone, 31);
    await restore(phone, oldFile);
    expect(phone.snapshot().settings.broughtForward).toBeNull();
  });
});

test.each([
  ['oldest', (files) => files],
  ['newest', (files) => files.toReversed()],
])(
  'a new phone does not count a purged session when the %s backup is restored first',
  async (_, sortFiles) => {
    const { phone, id, oldFile } = await createPurgedSession('passenger');
    const replacement = await onboardedPhone({ startAt: phone.now });
    for (const file of sortFiles([oldFile, await backUp(phone)])) await restore(replacement, file);
    const expected = { id, status: 'discarded', points: [] };
    expect([...(await readStoredLogbook(replacement)).drives]).toMatchObject([expected]);
  },
);

test('a removal that has expired in the backup is restored as a tombstone', async () => {
  const phone = await onboardedPhone();
  const id = await addRecordedSession(phone);
  await phone.send(removeSessions([id], 'deleted'));
  const replacement = await onboardedPhone({ startAt: phone.now + 31 * DAY });
  expect(await restore(replacement, await backUp(phone))).toMatchObject({ addedTombstoneCount: 1 });
  expect([...(await readStoredLogbook(replacement)).tombstones]).toMatchObject([{ id }]);
});

test('an edit on the other phone after the removal outranks the tombstone', async () => {
  const { first, second, id, advanceClocks, exchangeBackups } = await createPhonePair(addRecordedSession);
  await first.send(removeSessions([id], 'deleted'));
  await advanceClocks(HOUR);
  await second.send(saveSession(id, { notes: 'Parking' }));
  for (const phone of [first, second]) await relaunchAfterDays(phone, 31);
  const expected = { saved: [{ notes: 'Parking' }] };
  expect(await exchangeBackups()).toMatchObject([expected, expected]);
});

test.each([29, 31])(
  'a session removed by a %d-day-old backup stays in Recently removed for thirty days',
  async (ageInDays) => {
    const { first, second, id } = await createPhonePair(addRecordedSession);
    await first.send(removeSessions([id], 'deleted'));
    await relaunchAfterDays(second, ageInDays);
    expect(await restore(second, await backUp(first))).toMatchObject({ removed: 1 });
    await relaunchAfterDays(second, 29);
    expect(second.snapshot().discarded).toMatchObject([{ id }]);
  },
);

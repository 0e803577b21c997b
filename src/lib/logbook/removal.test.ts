import { pendingDrive, times, typeIn } from '../../../test/logbook';
import { onboardedPhone } from '../../../test/phone/nodePhone';
import { DAY } from '../../constants/time';
import { comeToForeground } from '../tracking/commands';
import { removeSessions, restoreSessions } from './removal';
import { saveSession } from './saving';

const pointsOf = (phone, id) => phone.send(({ draft }) => draft.points(id));

async function openAfter(phone, days) {
  await phone.wait(days * DAY);
  await phone.send(comeToForeground());
}

test('a removed drive waits thirty days, then goes with its points', async () => {
  const phone = await onboardedPhone();
  const { id } = await pendingDrive(phone);
  await phone.send(removeSessions([id], 'discarded'));
  await openAfter(phone, 29.9);
  expect(await pointsOf(phone, id)).not.toEqual([]);
  await openAfter(phone, 0.1);
  expect(phone.snapshot().discarded).toEqual([]);
  expect(await pointsOf(phone, id)).toEqual([]);
});

test('a passenger’s trip loses its route at once, but its minutes can be restored', async () => {
  const phone = await onboardedPhone();
  const { id, durationMin, highwayMin, distanceM } = await pendingDrive(phone, (road) => road.move(20, 25));
  await phone.send(removeSessions([id], 'passenger'));
  expect(await pointsOf(phone, id)).toEqual([]);
  await phone.send(restoreSessions([id]));
  await phone.send(saveSession(id));
  expect(phone.snapshot().saved).toMatchObject([{ durationMin, highwayMin, distanceM, startPlace: null }]);
  await phone.send(saveSession(id, { times: times('2027-03-02 10:05-10:15') }));
  expect(phone.snapshot().saved[0].highwayMin).toBeCloseTo(highwayMin / 2, 0);
});

test('restoring into an overlap leaves a doubt that is never auto-saved, until the other drive goes', async () => {
  const phone = await onboardedPhone();
  const first = await typeIn(phone, '2027-03-01 10:00-11:00');
  await phone.send(removeSessions([first], 'deleted'));
  const second = await typeIn(phone, '2027-03-01 10:30-11:30');
  await phone.send(restoreSessions([first]));
  await openAfter(phone, 2);
  expect(phone.snapshot().pending).toMatchObject([{ id: first, doubt: 'overlap' }]);
  await expect(phone.send(saveSession(first))).rejects.toThrow('Overlaps');

  await phone.send(removeSessions([second], 'deleted'));
  expect(phone.snapshot().pending).toMatchObject([{ id: first, doubt: null }]);
});

import { pendingDrive, phoneIn, times, typeIn } from '../../../test/logbook';
import { newPhone, onboardedPhone } from '../../../test/phone/nodePhone';
import { openNodeDatabase } from '../../../test/phone/nodeSqlite';
import { script } from '../../../test/phone/script';
import { HOUR } from '../../constants/time';
import { saveSession } from './saving';
import { deleteSupervisor } from './supervisors';
import { typedTimesOf } from './typedTimes';

test('sessions may touch but not overlap, when added or edited', async () => {
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-03-01 10:00-11:00');
  const id = await typeIn(phone, '2027-03-01 11:00-12:00');
  const edit = saveSession(id, { times: times('2027-03-01 10:59-12:00'), supervisor: 'Mum' });
  await expect(phone.send(edit)).rejects.toThrow('Overlaps a drive on 1 Mar 2027');
  expect(phone.snapshot().supervisors).toEqual([]);
});

test('an entry from the minute in which a recorded drive ended follows that drive', async () => {
  const phone = await onboardedPhone();
  const recorded = await pendingDrive(phone, (road) => road.move(20.5, 15));
  await phone.send(saveSession(recorded.id));
  await phone.wait(HOUR);
  await typeIn(phone, '2027-03-02 10:20-11:00');
  expect(phone.snapshot().saved[0].startAt).toBe(recorded.endAt);
});

test('saving untouched times keeps their seconds', async () => {
  const phone = await onboardedPhone();
  const recorded = await pendingDrive(phone, (road) => road.move(20.5, 15));
  await phone.send(saveSession(recorded.id, { times: typedTimesOf(recorded) }));
  expect(phone.snapshot().saved).toMatchObject([{ endAt: recorded.endAt, edited: false }]);
});

test('trimming a drive shortens its distance and highway time, and can be reversed', async () => {
  const phone = await onboardedPhone();
  const { id, distanceM, highwayMin } = await pendingDrive(phone, (road) => road.move(20, 25));
  await phone.send(saveSession(id, { times: times('2027-03-02 10:05-10:15') }));
  expect(phone.snapshot().saved).toMatchObject([{ distanceM: 15_000, highwayMin: 10, edited: true }]);
  await phone.send(saveSession(id, { times: times('2027-03-02 09:59-10:21') }));
  expect(phone.snapshot().saved).toMatchObject([{ distanceM, highwayMin }]);
});

test('a drive without points takes its sun from the last drive, else the region, else fixed hours', async () => {
  const nightOfEvening = async (phone) => {
    await phone.wait(12 * HOUR);
    await typeIn(phone, '2027-03-02 19:00-21:00');
    return Math.round(phone.snapshot().saved[0].nightMin / 10) * 10;
  };
  expect(await nightOfEvening(await onboardedPhone())).toBe(60);
  // On Sydney's clock, the sun sets on Perth after this drive and on Sydney half an hour into it.
  expect(await nightOfEvening(await phoneIn('AU-WA'))).toBe(0);
  const visitor = await phoneIn('AU-WA');
  await visitor.send(saveSession((await pendingDrive(visitor)).id));
  expect(await nightOfEvening(visitor)).toBe(90);
});

test('editing a drive does not bring its deleted supervisor back', async () => {
  const phone = await onboardedPhone();
  const id = await typeIn(phone, '2027-03-01 10:00-11:00', { supervisor: 'Dad' });
  await phone.send(deleteSupervisor(phone.snapshot().supervisors[0].id));
  await phone.send(saveSession(id, { supervisor: 'Dad', notes: `'); DROP TABLE sessions; --` }));
  phone.kill();
  await phone.open();
  expect(phone.snapshot()).toMatchObject({
    supervisors: [],
    saved: [{ supervisorName: 'Dad', notes: `'); DROP TABLE sessions; --` }],
  });
});

test('a drive abroad does not lend its sun to one typed in at home', async () => {
  const database = openNodeDatabase();
  const abroad = await phoneIn('AU-NSW', { database, timeZone: 'Europe/London' });
  await abroad.feed(script(abroad.now, { lat: 51.5, lon: 0 }).move(20, 15).still(10).fixes());
  const home = newPhone({ database, startAt: Date.parse('2027-03-10') });
  await home.open();
  await typeIn(home, '2027-03-08 12:00-13:00');
  expect(home.snapshot().saved.map(({ nightMin }) => Math.round(nightMin))).toEqual([0, 20]);
});

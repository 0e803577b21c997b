import { times, typeIn } from '../../../test/logbook';
import { newPhone, onboardedPhone } from '../../../test/phone/nodePhone';
import { openNodeDatabase } from '../../../test/phone/nodeSqlite';
import { saveSession } from './saving';
import { typedTimesOf } from './typedTimes';

const startAt = Date.parse('2027-12-31');

describe.each([
  {
    timeZone: 'Australia/Sydney',
    forward: '2027-10-03',
    skipped: '02:30',
    back: '2027-04-04',
    repeated: '02',
  },
  {
    timeZone: 'America/Los_Angeles',
    forward: '2027-03-14',
    skipped: '02:30',
    back: '2027-11-07',
    repeated: '01',
  },
  { timeZone: 'Europe/London', forward: '2027-03-28', skipped: '01:30', back: '2027-10-31', repeated: '01' },
])('in $timeZone', ({ timeZone, forward, skipped, back, repeated }) => {
  async function lengthOf(when) {
    const phone = await onboardedPhone({ timeZone, startAt });
    await typeIn(phone, when);
    expect(typedTimesOf(phone.snapshot().saved[0])).toEqual(times(when));
    return phone.snapshot().saved[0].durationMin;
  }

  test('a drive has its true length over midnight and over both changes of the clocks', async () => {
    expect(await lengthOf('2027-06-01 23:20-00:40')).toBe(80);
    expect(await lengthOf(`${forward} 00:30-04:00`)).toBe(150);
    expect(await lengthOf(`${back} 00:30-04:00`)).toBe(270);
  });

  test('the repeated hour is read the shorter way, and the skipped one is refused', async () => {
    expect(await lengthOf(`${back} ${repeated}:10-${repeated}:40`)).toBe(30);
    expect(await lengthOf(`${back} ${repeated}:45-${repeated}:15`)).toBe(30);
    await expect(lengthOf(`${forward} ${skipped}-05:00`)).rejects.toThrow('the clocks went forward');
  });

  test('from another zone, a drive keeps its times and is edited by its own clock', async () => {
    const database = openNodeDatabase();
    const id = await typeIn(await onboardedPhone({ timeZone, startAt, database }), `${back} 00:30-04:00`);
    const abroad = newPhone({ timeZone: 'Asia/Kolkata', startAt, database });
    await abroad.open();
    expect(typedTimesOf(abroad.snapshot().saved[0])).toEqual(times(`${back} 00:30-04:00`));

    await abroad.send(saveSession(id, { times: times(`${back} 00:30-04:20`) }));
    expect(abroad.snapshot().saved[0].durationMin).toBe(290);
  });
});

test.each([
  ['2027-03-01 10:00-10:00', 'The end must be after the start.'],
  ['2027-03-01 10:00-09:00', 'The end must be after the start.'],
  ['2027-03-01 06:00-18:01', 'A drive can last 12 hours at most.'],
  ['2027-03-02 09:30-10:01', 'That end time is still in the future.'],
])('%s is refused', async (when, message) => {
  await expect(typeIn(await onboardedPhone(), when)).rejects.toThrow(message);
});

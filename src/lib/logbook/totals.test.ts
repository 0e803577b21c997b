import fc from 'fast-check';
import { madeUpLogbook } from '../../../test/export/madeUp';
import { phoneIn, typeIn } from '../../../test/logbook';
import { formatHours, formatHoursLeft } from '../../utils/format';
import { dayFromIso } from '../../utils/localTime';
import { logbookOf } from '../backup/holdings';
import { goalsOf } from './goals';
import { requirementOf } from './requirement';
import { bringForward } from './settings';
import { computeTotals } from './totals';

const NONE = { totalMin: 0, nightMin: 0, highwayMin: 0, lessonMin: 0, badWeatherMin: 0, asOf: '2027-01-01' };
const hours = (phone, range?) => computeTotals(phone.snapshot(), range).counted.total / 60;
const goals = (phone) => goalsOf(computeTotals(phone.snapshot()), requirementOf(phone.snapshot()));
const nightOf = (nightMin) => ({ overrides: { nightMin, highwayMin: null } });

test('in New South Wales, 12 lesson hours count as 32', async () => {
  const phone = await phoneIn('AU-NSW');
  for (const day of ['01', '02', '03']) await typeIn(phone, `2027-02-${day} 09:00-13:00`, { lesson: true });
  expect(hours(phone)).toBe(32);

  const lastDay = dayFromIso('2027-02-03');
  expect(hours(phone, { from: lastDay, to: lastDay })).toBe(8);
});

test('lesson credit that was brought forward is not granted again', async () => {
  const phone = await phoneIn('AU-NSW');
  await phone.send(bringForward({ ...NONE, totalMin: 27 * 60, lessonMin: 9 * 60 }));
  await typeIn(phone, '2027-02-01 09:00-12:00', { lesson: true });
  expect(hours(phone)).toBe(32);
});

test('in Texas, a day of 3 hours counts as 2, and keeps its night hour', async () => {
  const phone = await phoneIn('US-TX', { timeZone: 'America/Chicago' });
  await typeIn(phone, '2027-02-01 09:00-11:00');
  await typeIn(phone, '2027-02-01 21:00-22:00');
  expect(computeTotals(phone.snapshot())).toMatchObject({
    counted: { total: 120, night: 60 },
    overCap: { total: 60 },
  });
});

test('in North Carolina, a week from Sunday counts 10 hours at most', async () => {
  const phone = await phoneIn('US-NC');
  for (const day of ['05', '06', '07']) await typeIn(phone, `2027-02-${day} 09:00-15:00`);
  expect(hours(phone)).toBe(16);
});

test('in Pennsylvania, the target is not met without 5 bad-weather hours', async () => {
  const phone = await phoneIn('US-PA');
  await phone.send(bringForward({ ...NONE, totalMin: 70 * 60, nightMin: 10 * 60 }));
  expect(goals(phone)).toMatchObject({ total: { progress: 1, leftMin: 0 }, leftMin: 300 });
  await typeIn(phone, '2027-02-01 09:00-14:00', { badWeather: true });
  expect(goals(phone).leftMin).toBe(0);
});

test('in Alaska, a wet night counts once towards the shared target', async () => {
  const phone = await phoneIn('US-AK');
  await typeIn(phone, '2027-02-01 09:00-10:00', { badWeather: true, ...nightOf(60) });
  await typeIn(phone, '2027-02-02 09:00-10:00', nightOf(30));
  expect(goals(phone).night).toMatchObject({ kind: 'nightOrBadWeather', doneMin: 90 });
});

test('progress never rounds up, and tenths add up exactly', async () => {
  const phone = await phoneIn('AU-NSW');
  await typeIn(phone, '2027-02-01 09:00-10:00');
  const { saved, ...setup } = phone.snapshot();
  const total = (count) =>
    computeTotals({ ...setup, saved: Array(count).fill({ ...saved[0], durationMin: 2.4 }) }).counted.total;
  expect([formatHours(total(2999)), formatHoursLeft(7200 - total(2999))]).toEqual(['119.9', '0.1']);
  expect(formatHours(total(3000))).toBe('120');
});

test.each(['US-TX', 'US-NC', 'AU-NSW'])(
  'in %s, the counted minutes of a drive equal its increase of the running total',
  (preset) => {
    const drive = fc.record({
      durationMin: fc.integer({ min: 1, max: 3000 }).map((tenths) => tenths / 10),
      lesson: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(drive, { maxLength: 30, size: 'max' }), (drives) => {
        const logbook = logbookOf(
          madeUpLogbook({ drives: drives.length, preset, each: (index) => drives[index] }),
        );
        const { adjustments } = computeTotals(logbook);
        const getRunningTotal = (index) =>
          computeTotals({ ...logbook, saved: logbook.saved.slice(index) }).counted.total;
        for (const [index, { id, durationMin }] of logbook.saved.entries()) {
          const countedMin = adjustments.get(id)?.counted.total ?? durationMin;
          expect(countedMin).toBeCloseTo(getRunningTotal(index) - getRunningTotal(index + 1));
        }
      }),
      { seed: 1, numRuns: 30 },
    );
  },
);

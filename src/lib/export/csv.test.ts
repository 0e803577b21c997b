import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { exported, madeUpLogbook } from '../../../test/export/madeUp';
import { dayFromIso } from '../../utils/localTime';
import { logbookOf } from '../backup/holdings';
import { computeTotals } from '../logbook/totals';

async function csv(recipe, options = {}) {
  const file = await exported(madeUpLogbook(recipe), { format: 'csv', ...options });
  return { ...file, rows: parse(Buffer.from(file.content), { bom: true, columns: true }) };
}

const rowOf = async (session) => (await csv({ drives: 1, each: () => session })).rows[0];

test('the file is quoted UTF-8 that Excel recognises, oldest drive first', async () => {
  const { content, name } = await csv({ drives: 2 });
  expect(name).toBe('roadtally-2023-01-01-to-2023-01-01-km.csv');
  expect(content).toBe(
    '\uFEFF"date","start","end","duration_h","distance","night_h","highway_h","supervisor","notes","source"\r\n' +
      '"2023-01-01","07:30","07:39","0.15","6.30","0","0","Mum","","auto"\r\n' +
      '"2023-01-01","19:30","19:52","0.378333","15.89","0.378333","0","Dad","","auto"\r\n',
  );
});

test('commas, quotes, line breaks and emoji are read back whole', async () => {
  const typed = { supervisorName: 'Mum, "the boss"', notes: 'Left, then "right";\n- parked 👨‍👩‍👧\r\n夜' };
  expect(await rowOf(typed)).toMatchObject({ supervisor: typed.supervisorName, notes: typed.notes });
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      expect((await rowOf({ notes: `a${text}` })).notes).toBe(`a${text}`);
    }),
    { seed: 1 },
  );
});

test.each([
  '=1+1',
  '+61 400',
  '- parking',
  '@home',
  '＝1+1',
  '＋1',
  '－1',
  '＠a',
  ' =1',
  '\t=1',
  '\u3000=1',
  '\u200b=1',
])('%j stays text', async (typed) => {
  const row = await rowOf({ supervisorName: typed, notes: typed });
  expect(row).toMatchObject({ supervisor: `'${typed}`, notes: `'${typed}` });
});

test.each(['de-DE', 'ar-EG', 'th-TH', 'en-US'])(
  'a phone set to %s writes the same file',
  async (languageTag) => {
    const locale = { languageTag, country: languageTag.slice(3), uses24HourClock: false };
    expect((await csv({ drives: 5 }, { locale })).content).toBe((await csv({ drives: 5 })).content);
  },
);

test('a year of hours adds up to no more than was driven, and to within a second of it', async () => {
  const { driven } = computeTotals(logbookOf(madeUpLogbook({ drives: 300 })));
  const { rows } = await csv({ drives: 300 });
  const columns = { duration_h: driven.total, night_h: driven.night, highway_h: driven.highway };
  for (const [column, minutes] of Object.entries(columns)) {
    const secondsLost = minutes * 60 - rows.reduce((sum, row) => sum + row[column] * 3600, 0);
    expect(secondsLost).toBeGreaterThanOrEqual(0);
    expect(secondsLost).toBeLessThan(1);
  }
});

test('distance is in the chosen unit, which the file name states', async () => {
  const { name, rows } = await csv({
    drives: 1,
    settings: { units: 'mi' },
    each: () => ({ distanceM: 16093 }),
  });
  expect(name).toMatch(/-mi\.csv$/);
  expect(rows[0].distance).toBe('10.00');
});

test('a drive over a change of the clocks keeps its local times and its length', async () => {
  const startAt = Date.parse('2026-04-05T02:30+11:00');
  const row = await rowOf({ startAt, durationMin: 45, startOffsetMin: 660, endOffsetMin: 600 });
  expect(row).toMatchObject({ date: '2026-04-05', start: '02:30', end: '02:15', duration_h: '0.75' });
});

test('a range includes both of its end days, and only saved drives', async () => {
  const range = { from: dayFromIso('2023-01-02'), to: dayFromIso('2023-01-03') };
  const { rows } = await csv(
    { drives: 8, each: (index) => (index === 3 ? { status: 'pending' } : {}) },
    { range },
  );
  expect(rows.map(({ date }) => date)).toEqual(['2023-01-02', '2023-01-03', '2023-01-03']);
});

test('without notes, the column stays and is empty', async () => {
  const { rows } = await csv({ drives: 1, each: () => ({ notes: 'Stalled twice' }) }, { withNotes: false });
  expect(rows[0].notes).toBe('');
});

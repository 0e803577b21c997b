import { exported, madeUpLogbook, PAPER_HOURS } from '../../../../test/export/madeUp';
import { dayFromIso } from '../../../utils/localTime';

async function pdf(recipe, options = {}) {
  const file = await exported(madeUpLogbook(recipe), options);
  const body = file.content.slice(file.content.indexOf('<body>'));
  return { ...file, words: body.replace(/(<[^>]*>|\s)+/g, ' ') };
}

test('it has the header, the table, the totals and a line to sign', async () => {
  const { words } = await pdf({ drives: 3, settings: { learnerName: 'Zoë' } });
  expect(words).toContain('Learner Zoë Requirement Custom target 50 hours');
  expect(words).toContain('2 1 Jan 2023 7:30 pm – 7:52 pm – 22.7 22.7 – 15.9 Dad');
  expect(words).toContain('Total of 3 drives 45.4 22.7 68.1 18.2 47.7');
  expect(words).toContain('Mum 12345678 2 45 min 0 min 45 min');
  expect(words).toContain('Highway time is an estimate');
  expect(words).toContain('Signature of parent or supervisor');
  expect(words).toContain('Page 1 of 1');
});

test.each([
  ['AU-NSW', 'US', 595],
  ['US-TX', 'AU', 612],
  ['', 'US', 612],
  ['', 'GB', 595],
])('for region %j on a phone from %s, the paper is %i points wide', async (preset, country, width) => {
  const locale = { languageTag: 'en', country, uses24HourClock: true };
  expect((await pdf({ drives: 1, preset }, { locale })).paper.width).toBe(width);
});

test('counted hours stand beside driven ones, with the hours brought forward', async () => {
  const recipe = { drives: 1, preset: 'US-TX', each: () => ({ durationMin: 180 }) };
  const { words } = await pdf({ ...recipe, settings: { broughtForward: PAPER_HOURS } });
  expect(words).toContain('Brought forward, Dec 20, 2022 1080.0 240.0 1320.0 60.0');
  expect(words).toMatch(
    /Driven 1 drive 3 h Over the daily cap .* − 1 h Brought forward .* \+ 22 h Counted 24 h/,
  );
  expect((await pdf({ drives: 1 })).words).not.toMatch(/Counted|Brought forward/);
});

test('a range says that it is only a part, and leaves out hours from before it', async () => {
  const range = { from: dayFromIso('2023-01-01'), to: dayFromIso('2023-01-31') };
  const { words } = await pdf({ drives: 2, settings: { broughtForward: PAPER_HOURS } }, { range });
  expect(words).toContain('2 drives, part of the logbook');
  expect(words).not.toContain('Brought forward');
});

test.each([
  [{ unchecked: true }, 'U'],
  [{ edited: true }, 'E'],
  [{ overridden: true }, 'E'],
  [{ typedIn: true }, 'T'],
  [{ lesson: true }, 'L'],
  [{ startOffsetMin: 660, endOffsetMin: 600 }, 'C'],
])('a drive with %j is marked %s, and the mark is explained', async (session, letter) => {
  const { words } = await pdf({ drives: 1, preset: 'AU-NSW', each: () => session });
  expect(words).toContain(`6.3 ${letter} Mum`);
  expect(words.match(/\b[A-Z]: /g)).toEqual([`${letter}: `]);
});

test.each([
  ['AU-QLD', 'Supervisor Licence number Signature 1'],
  ['AU-VIC', 'Supervisor Signature 1'],
  ['US-OH', 'Supervisor Licence number 1'],
  ['US-CO', 'Supervisor Initials 1'],
  ['US-CA', 'Supervisor 1'],
])('%s gets the columns that it asks for', async (preset, heads) => {
  expect((await pdf({ drives: 1, preset })).words).toContain(`Mark ${heads}`);
});

test('the official form is named only where nothing else is accepted', async () => {
  expect((await pdf({ drives: 1, preset: 'US-IN' })).words).toContain('State Form 54706');
  expect((await pdf({ drives: 1, preset: 'US-CA' })).words).not.toContain('accepts only');
});

test('names and notes stay text', async () => {
  const markup = '<u title="x">&amp;</u>';
  const each = () => ({ notes: markup, supervisorName: markup, supervisorLicence: markup });
  const { content } = await pdf({ drives: 40, preset: 'US-TX', settings: { learnerName: markup }, each });
  expect(content).not.toContain('<u');
  expect(content).toContain('&lt;u title=&quot;x&quot;&gt;&amp;amp;&lt;/u&gt;');
});

test('where a drive took place makes no difference to it', async () => {
  const elsewhere = { startPlace: { lat: 51.5, lon: -0.12 }, endPlace: null, outline: '' };
  expect((await pdf({ drives: 3, each: () => elsewhere })).content).toBe((await pdf({ drives: 3 })).content);
});

test('notes go out only when asked for', async () => {
  const recipe = { drives: 1, each: () => ({ notes: 'Stalled twice' }) };
  expect((await pdf(recipe)).words).toContain('Stalled twice');
  expect((await pdf(recipe, { withNotes: false })).words).not.toContain('Stalled');
});

test.each([
  ['AU-NSW', 'fa-IR', 'IR', '1 Jan 2023 7:30 am'],
  ['US-TX', 'th-TH', 'TH', 'Jan 1, 2023 7:30 AM'],
  ['', 'zh-Hans-US', 'US', 'Jan 1, 2023 7:30 AM'],
  ['', 'ar', null, '1 Jan 2023 7:30 am'],
])(
  'for region %j, a phone set to %s prints dates that the clerk can read',
  async (preset, languageTag, country, when) => {
    const locale = { languageTag, country, uses24HourClock: false };
    expect((await pdf({ drives: 1, preset }, { locale })).words).toContain(when);
  },
);

test('the signature covers the hours brought forward too', async () => {
  const { words } = await pdf({ drives: 1, settings: { broughtForward: PAPER_HOURS } });
  expect(words).toMatch(/I declare [^.]* 9 min in all[^.]* 22 h brought forward\./);
});

test('night hours that a cap took away are accounted for', async () => {
  const capped = (nightMin) =>
    pdf({ drives: 1, preset: 'US-TX', each: () => ({ durationMin: 180, nightMin }) });
  expect((await capped(150)).words).toContain('Of the time over the cap, 30 min comes off the night hours.');
  expect((await capped(120)).words).not.toContain('comes off');
});

describe('in a region with counting rules', () => {
  const texasDay = { drives: 2, preset: 'US-TX', each: () => ({ durationMin: 90 }) };
  const lessons = {
    drives: 3,
    preset: 'AU-NSW',
    each: () => ({ durationMin: 360, nightMin: 0, highwayMin: 0, lesson: true }),
  };

  test('only the drive that exceeds the cap is marked X', async () => {
    const { words } = await pdf(texasDay);
    expect(words.match(/ X \w+/g)).toEqual([' X Dad']);
    expect(words).toContain('X: exceeds the daily cap');
  });

  test('a capped drive shows its counted minutes', async () => {
    const { words } = await pdf(texasDay);
    expect(words).toContain('Counts as 30.0 min: 60.0 min is over the daily cap.');
  });

  test('each lesson shows its credit until the allowance is exhausted', async () => {
    const { words } = await pdf(lessons);
    expect(words.match(/Counts as .*? credit/g)).toEqual([
      'Counts as 1080.0 min: 720.0 min is lesson credit',
      'Counts as 840.0 min: 480.0 min is lesson credit',
    ]);
  });

  test('the sum rows subtract capped minutes and add hours brought forward', async () => {
    const { words } = await pdf({ ...texasDay, settings: { broughtForward: PAPER_HOURS } });
    const expectedRows = [
      'Total of 2 drives 90.0 90.0 180.0 – 126.0',
      'Minus time over the daily cap 60.0 – 60.0 –',
      'Plus hours brought forward 1080.0 240.0 1320.0 60.0',
      'Total counted 1110.0 330.0 1440.0 60.0',
    ];
    expect(words).toContain(expectedRows.join(' '));
  });

  test('the day column adds up when night minutes displace day minutes from before the range', async () => {
    const durationsMin = [600, 10, 10, 60];
    const monday = dayFromIso('2023-01-02');
    const { words } = await pdf(
      { drives: 4, preset: 'US-NC', each: (index) => ({ durationMin: durationsMin[index], highwayMin: 0 }) },
      { range: { from: monday, to: monday } },
    );
    const expectedRows = [
      'Total of 2 drives 10.0 60.0 70.0 – 49.0',
      'Minus time over the weekly cap 70.0 – 70.0 –',
      'Total counted -60.0 60.0 – –',
    ];
    expect(words).toContain(expectedRows.join(' '));
  });

  test('the sum rows add lesson credit to the counted total', async () => {
    const { words } = await pdf(lessons);
    expect(words).toContain('Plus lesson credit 1200.0 – 1200.0 – Total counted 2280.0 – 2280.0 –');
  });
});

test('in a region without counting rules, no cap or credit is mentioned', async () => {
  const { words } = await pdf({
    drives: 2,
    preset: 'US-CA',
    each: () => ({ durationMin: 360, lesson: true }),
  });
  expect(words).not.toMatch(/counts as|counted|\bcap\b|credit/i);
});

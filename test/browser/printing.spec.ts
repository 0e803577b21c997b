import type { Page } from '@playwright/test';
import { logbookOf } from '../../src/lib/backup/holdings';
import type { Holdings } from '../../src/lib/backup/types';
import { computeTotals } from '../../src/lib/logbook/totals';
import { formatHours } from '../../src/utils/format';
import { exported, madeUpLogbook, PAPER_HOURS } from '../export/madeUp';
import { printedPages } from './files';
import { expect, test } from './fixtures';

const filled = (words: string, length: number) => [...words.repeat(length)].slice(0, length).join('');

/** A drive's number, date and times, and then its day, night and total minutes. */
const ROW = /(\d+) \w+ \w+,? 20\d\d [\d:]+ [ap]m – [\d:]+ [ap]m \S+ \S+ (\S+)/gi;

const WIDE_FONTS = '"DejaVu Sans", Verdana,';

const numbersIn = (text: string, pattern: RegExp, group = 1) =>
  [...text.matchAll(pattern)].map((match) => Number(match[group]));

/** Checks what must hold of every page. A page that had run over would put the numbers out. */
async function print(page: Page, holdings: Holdings, font = '') {
  const { content } = await exported(holdings);
  const pages = await printedPages(page, content.replace('font-family:', `font-family: ${font}`));
  for (const [index, words] of pages.entries()) {
    expect(words).toContain(`Page ${index + 1} of ${pages.length}`);
    if (words.match(ROW)) expect(words).toContain('No. Date Start and end');
  }
  expect(numbersIn(pages.join(' '), ROW)).toEqual(holdings.sessions.map((_, index) => index + 1));
  return pages;
}

for (const drives of [1, 300, 3000]) {
  test(`a log of ${drives} prints each drive once and whole, and adds up to the total`, async ({ page }) => {
    const tag = (index: number) => String(index + 1).padStart(4, '0');
    const middle = filled('Roundabouts and a hill start. ', 982);
    const holdings = madeUpLogbook({
      drives,
      preset: 'AU-NSW',
      settings: { broughtForward: PAPER_HOURS },
      each: (index) => ({ notes: `from${tag(index)} ${middle} till${tag(index)}`, lesson: index % 7 === 0 }),
    });
    const pages = await print(page, holdings);
    for (const words of pages) {
      expect(numbersIn(words, /from(\d+)/g)).toEqual(numbersIn(words, ROW));
      expect(numbersIn(words, /till(\d+)/g)).toEqual(numbersIn(words, ROW));
    }
    const { driven, counted } = computeTotals(logbookOf(holdings));
    expect(numbersIn(pages.join(' '), ROW, 2).reduce((sum, minutes) => sum + minutes)).toBeCloseTo(
      driven.total,
    );
    expect(pages[0]).toContain(`${formatHours(counted.total)} of 120 hours`);
  });
}

const AWKWARD = [
  'W',
  'MUM WAS CALM ',
  'a\n',
  `${'wide '.repeat(10)}\n`,
  `${'m'.repeat(41)} `,
  '路边停车和坡道起步。',
  '평행 주차 ',
  'تدربنا على الركن ',
  'Жёлтый шлагбаум ',
  'வாகனம் நிறுத்துதல் ',
  '🚗',
];

// DejaVu Sans Condensed, where it is installed, stands for a phone whose fonts are not the ones asked for.
for (const [preset, font] of [
  ['AU-QLD', ''],
  ['US-TX', ''],
  ['US-CA', '"DejaVu Sans Condensed",'],
]) {
  test(`in ${preset}, the longest names and notes in any script stay within their pages`, async ({
    page,
  }) => {
    const each = (index: number) => {
      const words = AWKWARD[Math.floor(index / 6)];
      return { notes: filled(words, 1000), supervisorName: filled(words.replace('\n', ' '), 60) };
    };
    const settings = { learnerName: filled('W', 60) };
    await print(page, madeUpLogbook({ drives: AWKWARD.length * 6, preset, settings, each }), font);
    const tooWide = await page
      .locator('p')
      .evaluateAll((all) => all.filter((p) => p.scrollWidth > p.clientWidth).length);
    expect(tooWide).toBe(0);
  });
}

test('American times, which are wider, fit as many drives on a page', async ({ page }) => {
  const holdings = madeUpLogbook({ drives: 100, preset: 'US-TX' });
  const locale = { languageTag: 'en-US', country: 'US', uses24HourClock: false };
  const pages = await printedPages(page, (await exported(holdings, { locale })).content);
  expect(numbersIn(pages[1], ROW).length).toBeGreaterThanOrEqual(22);
});

test('a wide fallback font wraps no figure or column head', async ({ page }) => {
  const holdings = madeUpLogbook({ drives: 1, settings: { broughtForward: PAPER_HOURS } });
  const [firstPage] = await print(page, holdings, WIDE_FONTS);
  expect(firstPage).toContain('Highway est. min Distance km');
  expect(firstPage).toContain('1080.0 240.0 1320.0');
});

test('a wide fallback font wraps no date', async ({ page }) => {
  const startAt = Date.parse('2023-05-28T09:00+10:00');
  await print(page, madeUpLogbook({ drives: 1, preset: 'US-CA', each: () => ({ startAt }) }), WIDE_FONTS);
  const dateBox = await page.locator('.cell', { hasText: 'May 28, 2023' }).boundingBox();
  const supervisorBox = await page.locator('.cell', { hasText: 'Mum' }).first().boundingBox();
  expect(dateBox!.height).toBe(supervisorBox!.height);
});

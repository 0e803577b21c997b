import { expect, type Locator } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { downloadBy, exportPdf } from '../files';
import type { SimulatorPage } from '../simulatorPage';
import { dateOf, timeOf, type Calendar } from './calendar';
import { bySupervisor, figuresOf, goals, inOrder, getExpectedMarks, type Expected } from './expected';
import { inWords } from './figures';
import { minutesOf, type Drive } from './plan';
import { printedDrives } from './printedLog';

export function expectWords(place: Locator, words: string | RegExp) {
  return expect.poll(async () => (await place.innerText()).replace(/\s+/g, ' ')).toMatch(words);
}

/** Checks each figure against their own sums before signing. */
export class Parent {
  constructor(
    private readonly sim: SimulatorPage,
    private readonly calendar: Calendar,
    private readonly locale: string,
  ) {}

  async checkHome(expected: Expected) {
    await this.sim.openTab('Home');
    for (const [goal, figure] of Object.entries(goals(expected))) {
      await expect(this.sim.button(new RegExp(`^${goal}:`))).toHaveAccessibleName(`${goal}: ${figure}`);
    }
  }

  async checkProgress(expected: Expected) {
    const { app } = this.sim;
    await this.sim.openTab('Progress');
    for (const [goal, figure] of Object.entries(goals(expected))) {
      await expect(app.getByRole('img', { name: new RegExp(`^${goal}:`) })).toHaveAccessibleName(
        `${goal}: ${figure}`,
      );
    }
    for (const { name, count, total } of bySupervisor(expected)) {
      await expectWords(
        app,
        new RegExp(`${name || 'No supervisor named'} ${count} drives? ${total}(?! \\d)`),
      );
    }
  }

  async checkCsv(expected: Expected) {
    await this.chooseExport('CSV');
    const { name, text } = await downloadBy(this.sim, 'Export CSV');
    const rows = parse<Record<string, string>>(text, { bom: true, columns: true }).map(
      ({ duration_h, night_h, highway_h, distance, ...words }) => ({
        ...words,
        minutes: Number(duration_h) * 60,
        night: Number(night_h) * 60,
        highway: Number(highway_h) * 60,
        distance: Number(distance),
      }),
    );
    expect(name).toContain(`-${expected.unit}.csv`);
    expect(rows).toEqual(
      inOrder(expected.drives).map((drive) => ({
        ...figuresOf(drive, expected),
        date: dateOf(drive.at),
        start: timeOf(drive.at),
        end: timeOf(this.calendar.after(drive.at, drive.minutes)),
        supervisor: drive.supervisor,
        notes: drive.notes ?? '',
        source: { detection: 'auto', buttons: 'manual', typing: 'manual', voice: 'voice' }[drive.loggedBy],
      })),
    );
  }

  /** Resolves to the printed words, for what only one region's log has. */
  async checkPdf(expected: Expected) {
    const { drives } = expected;
    await this.chooseExport('PDF');
    const pages = await exportPdf(this.sim);
    const printed = pages.join(' ');

    for (const figure of Object.values(goals(expected))) expect(pages[0]).toContain(figure);
    expect(printedDrives(printed)).toEqual(
      inOrder(drives).map((drive) => ({
        ...figuresOf(drive, expected),
        when: this.whenWords(drive),
        rest: expect.stringMatching(
          `^${[...getExpectedMarks(drive), drive.supervisor].join(' ')}.*${drive.notes ?? ''}`,
        ),
      })),
    );
    expect(pages.at(-1)).toContain(
      `this log of ${drives.length} supervised drives, ${inWords(minutesOf(drives))} in all, is true`,
    );
    expect(pages.at(-1)).toContain('Signature of parent or supervisor');
    return printed;
  }

  private whenWords({ at, minutes }: Drive) {
    const write = (localTime: string, options: Intl.DateTimeFormatOptions) =>
      new Date(`${localTime}Z`).toLocaleString(this.locale, { ...options, timeZone: 'UTC' });
    const times = [at, this.calendar.after(at, minutes)].map((each) => write(each, { timeStyle: 'short' }));
    const date = write(at, { day: 'numeric', month: 'short', year: 'numeric' });
    return `${date} ${times.join(' – ')}`.replace(/\s/g, ' ');
  }

  private async chooseExport(format: string) {
    const { app } = this.sim;
    await this.sim.openTab('Export');
    await app.getByRole('radio', { name: new RegExp(`^${format}`) }).check();
    await app.getByRole('checkbox', { name: /^Include notes/ }).check();
  }
}

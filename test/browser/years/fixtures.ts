import { test as base } from '../fixtures';
import { calendarOf } from './calendar';
import { Learner } from './learner';
import { Parent } from './parent';
import type { Place } from './receiver';

const LONGEST_YEAR_MS = 15 * 60_000;

export const test = base.extend<{ home: Place; learner: Learner; parent: Parent }>({
  home: [{ lat: 0, lon: 0 }, { option: true }],

  // The usual context is a private window, where each of SQLite's writes goes through another process.
  async context({ playwright }, use) {
    const context = await playwright.chromium.launchPersistentContext('');
    await use(context);
    await context.close();
  },

  async learner({ sim, timezoneId, home }, use, testInfo) {
    testInfo.setTimeout(LONGEST_YEAR_MS);
    await use(new Learner(sim, calendarOf(timezoneId!), home));
  },

  async parent({ sim, timezoneId, locale }, use) {
    await use(new Parent(sim, calendarOf(timezoneId!), locale!));
  },
});

export { expect } from '../fixtures';

import { test as base, expect } from '@playwright/test';
import { MEMORY_KEY } from '../../dev/simulator/memory';
import { holdsCoordinate, isLocal } from './leaks';
import { SimulatorPage } from './simulatorPage';

interface Fixtures {
  /** What the phone's clock says when the test begins. */
  startAt: string;
  sim: SimulatorPage;
  watchdog: void;
}

export const test = base.extend<Fixtures>({
  startAt: ['2027-03-02T14:00+11:00', { option: true }],

  watchdog: [
    async ({ context }, use) => {
      const faults: string[] = [];
      await context.route(
        (url) => !isLocal(url),
        (route) => {
          faults.push(`A request left localhost: ${route.request().url()}`);
          return route.abort();
        },
      );
      context.on('weberror', (failure) => faults.push(`Page error: ${failure.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error') faults.push(`Console error: ${message.text()}`);
        if (holdsCoordinate(message.text())) faults.push(`A coordinate was logged: ${message.text()}`);
      });
      await use();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  async sim({ page, startAt }, use) {
    const memory = JSON.stringify({ version: 0, state: { clockAhead: Date.parse(startAt) - Date.now() } });
    await page.addInitScript(([key, value]) => void (localStorage[key] ??= value), [MEMORY_KEY, memory]);
    await page.goto('/');
    await use(new SimulatorPage(page));
  },
});

export { expect };

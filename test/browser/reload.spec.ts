import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';

const SAMPLE_TOTAL = /^Total: 3\d(\.\d)? of 120 hours/;

/** Resolves once the SQLite worker is in an infinite loop, so that it outlives its page. */
async function blockSqliteWorker(page: Page) {
  const [worker] = page.workers();
  const blocked = page.waitForEvent('console', (message) => message.text() === 'blocked');
  await worker.evaluate(() => {
    setTimeout(() => {
      console.log('blocked');
      while (true);
    });
  });
  await blocked;
}

test('the logbook, clock and permissions persist across a reload', async ({ sim }) => {
  await sim.loadSample();
  await sim.set('Clock', 'Move on to', '10:00 pm');
  await sim.set('Permissions', 'Motion', 'Denied');

  await sim.page.reload();

  await expect(sim.ring).toHaveAccessibleName(SAMPLE_TOTAL);
  await expect(sim.clock).toHaveText(/^10:0\d\spm$/);
  await expect(sim.button(/^Motion isn’t allowed/)).toBeVisible();
});

test('the database opens after a reload that interrupts the SQLite worker', async ({ sim }) => {
  await sim.loadSample();
  await blockSqliteWorker(sim.page);

  await sim.page.reload();

  await expect(sim.ring).toHaveAccessibleName(SAMPLE_TOTAL);
});

test('Start over resets the logbook, clock and permissions', async ({ sim }) => {
  await sim.loadSample();
  await sim.set('Clock', 'Move on to', '10:00 pm');

  await sim.startOver();

  await expect(sim.app.getByText('Where are you learning?')).toBeVisible();
  await expect(sim.clock).toHaveText(/^2:0\d\spm$/);
  await expect(sim.panelButton('Permissions')).toContainText('0 of 4 allowed');
});

import { expect, test } from './fixtures';
import { SimulatorPage } from './simulatorPage';

test('the app reopens on Home, whichever page it was loaded on', async ({ sim }) => {
  await sim.onboard();
  await sim.page.goto('/settings/privacy');
  await sim.panelButton('Close the app').click();
  await sim.tap('Open Roadtally');
  await expect(sim.ring).toBeVisible();
});

test('a second tab says why it waits, and carries on once the first is closed', async ({ sim, context }) => {
  await sim.onboard();
  const second = new SimulatorPage(await context.newPage());
  await second.page.goto('/');
  await expect(second.page.getByText('Roadtally is open in another tab')).toBeVisible();
  await sim.page.close();
  await expect(second.ring).toHaveAccessibleName('Total: 0 of 50 hours');
});

test.describe('just before the hour', () => {
  test.use({ startAt: '2027-03-02T13:59:50+11:00' });

  test('the clock runs by itself', async ({ sim }) => {
    await expect(sim.clock).toHaveText(/^2:00/);
  });
});

test.describe('in a phone-sized window', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test('the app fills the width, and the panel is behind a button', async ({ sim, page }) => {
    await expect(sim.app).toHaveCSS('width', '375px');
    await expect(sim.panel).toBeHidden();
    await page.getByRole('button', { name: 'Simulator' }).click();
    await sim.panelButton('Use a sample logbook').click();
    await expect(sim.ring).toBeVisible();
  });
});

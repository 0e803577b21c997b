import path from 'node:path';
import { chooseFile, downloadBy } from './files';
import { test as base, expect } from './fixtures';
import { accessFaults } from './inspection';

const LONGEST_NAME = 'A supervisor whose name runs to all of sixty long characters';

const test = base.extend<{ look(screen: string): Promise<void> }>({
  // Set SCREENSHOTS to a folder to keep a picture of every screen.
  async look({ sim }, use, { titlePath }) {
    await use(async (screen) => {
      await expect
        .configure({ soft: true })
        .poll(() => accessFaults(sim), { message: screen, timeout: 30_000 })
        .toEqual([]);
      const folder = process.env.SCREENSHOTS;
      if (folder) await sim.app.screenshot({ path: path.join(folder, titlePath[1], `${screen}.png`) });
    });
  },
});

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [width, textSize] of [
  ['390 pt', '100%'],
  ['320 pt', '100%'],
  ['320 pt', '200%'],
]) {
  test.describe(`${width} at ${textSize}`, () => {
    test.beforeEach(async ({ sim }) => {
      test.slow();
      await sim.set('Screen', 'Width', width);
      await sim.set('Screen', 'Text size', textSize);
      await sim.set('Playback', 'Speed', '5000×');
    });

    test('onboarding and the empty screens are accessible', async ({ sim, look }) => {
      await look('welcome');
      await sim.app.getByRole('radio', { name: 'Custom' }).click();
      await sim.type('Total hours', 'fifty');
      await sim.tap('Continue');
      await look('welcome-error');
      await sim.app.getByRole('radio', { name: 'Australia' }).click();
      await sim.tap(/^Queensland/);
      await look('welcome-region');
      await sim.tap('Continue');
      await sim.type('name', LONGEST_NAME);
      await look('welcome-name');
      await sim.tap('Continue');
      await sim.answerPrompt();
      await look('welcome-permissions');
      await sim.set('Permissions', 'Location', 'Denied');
      await expect(sim.app.getByRole('heading', { name: 'Notifications' })).toBeVisible();
      await sim.answerPrompts();

      for (const tab of ['Home', 'Sessions', 'Progress', 'Export', 'Settings']) {
        await sim.openTab(tab);
        await look(`empty-${tab}`);
      }
      for (const page of ['Supervisors', 'Recently removed', 'Detection status']) {
        await sim.tap(new RegExp(`^${page}`));
        await look(`empty-${page}`);
        await sim.tap('Back');
      }

      await sim.tap(/^Hours brought forward/);
      await sim.type('Total hours', '100,9');
      await sim.type('Night hours', '10.5');
      await look('brought-forward');
      await sim.tap('Save');
      for (const tab of ['Home', 'Progress']) {
        await sim.openTab(tab);
        await look(`reached-${tab}`);
      }
    });

    test('the screens of a drive are accessible', async ({ sim, look }) => {
      await sim.onboard({ region: 'Alaska' });
      await sim.play('Seat swap');
      await sim.tapNotification();
      await sim.type('Supervisor’s name', LONGEST_NAME);
      await look('review');
      await sim.tap('Discard');
      await look('review-discard');
      await sim.tap('Cancel');
      await sim.tap('I drove part of this');
      await sim.app.getByRole('checkbox').nth(1).click();
      await look('review-legs');
      await sim.tap(/^Save/);
      await look('home-saved');

      await sim.play('Bicycle');
      await sim.play('Bicycle');
      await sim.tapNotification();
      await expect(sim.button('Yes, I was driving')).toBeVisible();
      await look('review-doubt');
      await sim.tap('Close');
      await sim.tap(/^Were you driving/);
      await look('questions');
      await sim.button('Dismiss').last().click();
      await expect(sim.button('Dismiss')).toHaveCount(1);
      await sim.tap('Dismiss');
      await look('questions-done');
      await sim.tap('Done');
      await sim.set('Storage', 'Disk', 'Unwritable');
      await sim.tap('Start Drive');
      await look('home-driving-full-disk');
      await sim.openTab('Settings');
      for (const page of ['Recently removed', 'Detection status', 'Supervisors']) {
        await sim.tap(new RegExp(`^${page}`));
        await look(`settings-${page}`);
        if (page !== 'Supervisors') await sim.tap('Back');
      }
      await sim.tap(/^A supervisor/);
      await look('settings-supervisor');
    });

    test('the screens of a full logbook are accessible', async ({ sim, look }) => {
      await sim.loadSample();
      await sim.tap(/unchecked, /);
      await look('unchecked');
      await sim.tap('Back');
      await sim
        .button(/, (Mum|Dad), /)
        .first()
        .click();
      await expect(sim.button('Delete')).toBeVisible();
      await look('session');
      await sim.tap('Back');
      for (const tab of ['Home', 'Progress', 'Export', 'Sessions']) {
        await sim.openTab(tab);
        await look(`full-${tab}`);
      }
      await sim.tap('Add a drive');
      await sim.pick('End', '23:00');
      await look('session-new-error');
      await sim.tap('Close');
      await sim.tap('Leave');

      await sim.openTab('Settings');
      for (const page of ['Learner', 'Requirement', 'Night', 'Privacy', 'Delete all data']) {
        await sim.tap(new RegExp(`^${page}`));
        await look(`settings-${page}`);
        await sim.tap('Back');
      }
      await sim.tap('Backup and restore');
      await look('backup');
      const backup = await downloadBy(sim, 'Make a backup');
      await sim.tap(/^Restore/);
      await chooseFile(sim, 'not a backup');
      await look('restore-error');
      await chooseFile(sim, backup.text);
      await expect(sim.button('Done')).toBeVisible();
      await look('restore-preview');
    });
  });
}

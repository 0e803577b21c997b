import { expect, test } from './fixtures';

test('a refused prompt leads to a banner, which opens the permissions, where it is put right', async ({
  sim,
}) => {
  await sim.set('Permissions', 'When the app asks', 'Deny');
  await sim.panelButton('Permissions').click();
  await sim.onboard();
  await sim.tap(/^Location isn’t allowed/);
  await expect(sim.panelButton('Permissions')).toHaveAttribute('aria-expanded', 'true');

  await sim.set('Permissions', 'Location', 'Allowed');
  await expect(sim.button(/^Drives are detected only while the app is open/)).toBeVisible();
  await sim.set('Permissions', 'Accuracy', 'Approximate');
  await expect(sim.button(/^Location is only approximate/)).toBeVisible();
  await sim.set('Permissions', 'Location services', 'Off');
  await expect(sim.button(/^Location is off on this phone/)).toBeVisible();
});

test('a drive saved on an unwritable disk is written once the disk is free', async ({ sim }) => {
  const warning = sim.app.getByText('Your latest changes are held in memory');
  await sim.onboard();
  await sim.set('Storage', 'Disk', 'Unwritable');
  await sim.openTab('Sessions');
  await sim.typeInDrive('2027-03-01', '10:00', '11:00');
  await sim.openTab('Home');
  await expect(warning).toBeVisible();

  await sim.set('Storage', 'Disk', 'Free');
  await sim.moveClock('10 minutes');
  await expect(warning).toBeHidden();
  await sim.page.reload();
  await expect(sim.ring).toHaveAccessibleName('Total: 1 of 50 hours');
});

test('a sample logbook too large for a full disk says so', async ({ sim }) => {
  await sim.set('Storage', 'Disk', 'Full');
  await sim.loadSample(300);
  await expect(sim.panel.getByRole('alert')).toContainText("Couldn't save; free up space");
});

test('both voice phrases are answered', async ({ sim }) => {
  const spoken = sim.app.getByRole('log');
  await sim.onboard();
  await sim.panelButton('Close the app').click();
  await sim.set('Voice', 'Say', 'Check progress');
  await expect(spoken).toContainText('You have 0 of 50 hours, 0 at night.');
  await sim.set('Voice', 'Say', 'Log driving');
  await expect(spoken).toContainText('Drive started.');
  await expect(sim.app.getByText('Drive in progress')).toBeVisible();
});

test('the screen can be narrow, with large text and a keyboard', async ({ sim }) => {
  await sim.set('Screen', 'Width', '320 pt');
  await expect(sim.app).toHaveCSS('width', '320px');
  await sim.set('Screen', 'Text size', '200%');
  await expect(sim.app.getByText('This sets the hours you need.')).toHaveCSS('font-size', '32px');
  await sim.set('Screen', 'Keyboard', 'Showing');
  const keyboard = (await sim.app.getByRole('img', { name: 'Keyboard' }).boundingBox())!;
  const button = (await sim.button('Continue').boundingBox())!;
  expect(button.y + button.height).toBeLessThan(keyboard.y);
});

test('the picker holds out for a valid date, and Escape backs out of it', async ({ sim }) => {
  await sim.onboard();
  await sim.openTab('Sessions');
  await sim.tap('Add a drive');
  for (const date of ['', '2031-01-01']) {
    await sim.pick('Date', date);
    await expect(sim.app.getByRole('dialog')).toBeVisible();
    await sim.page.keyboard.press('Escape');
    await expect(sim.button('Date, 2 Mar 2027')).toBeVisible();
  }
});

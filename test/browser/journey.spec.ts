import { expect, test } from './fixtures';

test('a drive with the app closed is announced, reviewed and saved, and the ring moves', async ({ sim }) => {
  const arcLength = () => sim.ring.locator('path').evaluate((arc: SVGPathElement) => arc.getTotalLength());

  await sim.onboard({ hours: 2 });
  await expect(sim.ring).toHaveAccessibleName('Total: 0 of 2 hours');
  expect(await arcLength()).toBeCloseTo(0);

  await sim.panelButton('Close the app').click();
  await expect(sim.button('Open Roadtally')).toBeVisible();
  await sim.play('School run');
  await sim.tap(/^Notification: Drive finished: 22 min/);

  await expect(sim.app.getByRole('heading', { name: 'Review Drive' })).toBeVisible();
  await expect(sim.app.getByRole('group', { name: /^Distance: 14\.\d km/ })).toBeVisible();
  await sim.type('Supervisor’s name', 'Mum');
  await sim.tap('Save');

  await expect(sim.ring).toHaveAccessibleName('Total: 0.3 of 2 hours');
  await expect.poll(arcLength).toBeGreaterThan(50);
  await expect(sim.button(/^Today,.*Mum, 22 min/)).toBeVisible();
  await expect(sim.notifications).toHaveCount(0);
});

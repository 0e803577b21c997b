import { expect, test } from './fixtures';

test('acceptance check 8: an entry that overlaps a saved drive is blocked', async ({ sim }) => {
  await sim.onboard();
  await sim.openTab('Sessions');
  await sim.typeInDrive('2027-03-01', '10:00', '11:00');
  await sim.typeInDrive('2027-03-01', '10:30', '11:30');
  await expect(sim.app.getByText('Overlaps a drive on 1 Mar 2027')).toBeVisible();

  await sim.page.goto('/');
  await expect(sim.ring).toHaveAccessibleName('Total: 1 of 50 hours');
});

test('acceptance check 9: Undo brings back a drive that was swiped away', async ({ sim }) => {
  await sim.onboard();
  await sim.openTab('Sessions');
  await sim.typeInDrive('2027-03-01', '10:00', '11:00');
  const row = sim.button(/^Yesterday, 10:00/);
  await expect(sim.button('Add a drive')).toBeVisible();

  await sim.swipeAway(row);
  await expect(row).toBeHidden();
  await sim.tap('Undo');

  await expect(row).toBeInViewport({ ratio: 0.9 });
  await sim.openTab('Home');
  await expect(sim.ring).toHaveAccessibleName('Total: 1 of 50 hours');
});

test('acceptance check 12: Delete all data returns to onboarding with nothing left', async ({ sim }) => {
  await sim.loadSample();
  await sim.openTab('Settings');
  await sim.tap(/^Delete all data/);
  await sim.type('Type DELETE to confirm', 'DELETE');
  await sim.tap('Delete everything');
  await expect(sim.app.getByText('Where are you learning?')).toBeVisible();

  await sim.page.reload();
  await sim.onboard();
  await expect(sim.ring).toHaveAccessibleName('Total: 0 of 50 hours');
  await expect(sim.app.getByText("No drives yet. Just drive; we'll log it.")).toBeVisible();
  await sim.openTab('Settings');
  await sim.tap(/^Supervisors/);
  await expect(sim.app.getByText('No supervisors yet')).toBeVisible();
});

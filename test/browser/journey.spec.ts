import { expect, test } from './fixtures';

test('a fresh install is set up and shows an empty logbook', async ({ sim }) => {
  await sim.onboard({ name: 'Learner' });
  await expect(sim.app.getByText(/No drives yet/)).toBeVisible();
});

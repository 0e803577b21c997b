import { expect, test } from './fixtures';

const ROW = /\d:\d\d\s[ap]m, /;

test.beforeEach(async ({ sim }) => {
  await sim.loadSample();
  await sim.openTab('Sessions');
});

test('Sessions keeps its place, and mounts no more rows, while a drive is open over it', async ({ sim }) => {
  const mounted = sim.app.getByLabel(ROW);
  await sim.button(ROW).first().hover();
  await sim.page.mouse.wheel(0, 100_000);
  await expect(sim.button(/ Feb, /)).toHaveCount(0);
  const row = sim.button((await sim.button(ROW).first().getAttribute('aria-label'))!);
  await row.hover();
  const place = await row.boundingBox();

  await row.click();
  await sim.tap('Back');
  await expect.poll(() => row.boundingBox()).toEqual(place);
  expect(await mounted.count()).toBeLessThan(45);
});

test('a row that was swiped away is not reused half open', async ({ sim }) => {
  const rows = sim.button(ROW);
  await sim.swipeAway(rows.first());
  await expect(sim.button('Undo')).toBeVisible();
  await sim.page.mouse.wheel(0, 100_000);
  await expect(sim.button(/ Feb, /)).toHaveCount(0);

  const edges = await rows.evaluateAll((all) => all.map((row) => row.getBoundingClientRect().left));
  expect(new Set(edges).size).toBe(1);
});

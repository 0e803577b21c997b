import { parse } from 'csv-parse/sync';
import { chooseFile, downloadBy, exportPdf } from './files';
import { expect, test } from './fixtures';
import type { SimulatorPage } from './simulatorPage';

/** "35.2 of 120 hours" */
async function hoursOnHome(sim: SimulatorPage) {
  const label = await sim.button(/of 120 hours/).getAttribute('aria-label');
  return label!.match(/[\d.]+ of 120 hours/)![0];
}

test('the CSV downloads and the PDF opens for printing, with the same drives and Home’s total', async ({
  sim,
}) => {
  await sim.loadSample();
  const hours = await hoursOnHome(sim);
  await sim.openTab('Export');
  const pages = await exportPdf(sim);
  expect(pages[0]).toContain(hours);
  const [, drives, minutes] = pages.join(' ').match(/Total of (\d+) drives \S+ \S+ (\S+)/)!;

  await sim.app.getByRole('radio', { name: /^CSV/ }).click();
  const { name, text } = await downloadBy(sim, 'Export CSV');
  const rows = parse<{ duration_h: string }>(text, { bom: true, columns: true });
  expect(name).toMatch(/^roadtally-[\d-]+-to-[\d-]+-km\.csv$/);
  expect(rows).toHaveLength(Number(drives));
  expect(rows.reduce((sum, row) => sum + Number(row.duration_h) * 60, 0)).toBeCloseTo(Number(minutes), 1);
});

test('a backup takes the logbook to a new phone, which refuses a damaged copy first', async ({ sim }) => {
  await sim.loadSample();
  const hours = await hoursOnHome(sim);
  await sim.openTab('Settings');
  await sim.tap('Backup and restore');
  const { name, text } = await downloadBy(sim, 'Make a backup');
  expect(name).toBe('roadtally-backup-2027-03-02.jsonl');

  await sim.startOver();
  await sim.tap('Restore a backup');
  await chooseFile(sim, text.slice(0, -100));
  await expect(sim.app.getByRole('alert')).toContainText('its end is missing');
  await chooseFile(sim, text);
  await expect(sim.app.getByText('Add 90 drives')).toBeVisible();
  await sim.tap('Restore');
  await sim.answerPrompts();
  expect(await hoursOnHome(sim)).toBe(hours);
  await expect(sim.button('Watching for drives')).toBeVisible();
  await expect(sim.button('Back up')).toBeHidden();
});

import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import type { SimulatorPage } from './simulatorPage';

/** Taps a button that shares a CSV or a backup, which the browser downloads. */
export async function downloadBy(sim: SimulatorPage, button: string) {
  const [download] = await Promise.all([sim.page.waitForEvent('download'), sim.tap(button)]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

/** Answers the file picker of the Restore screen. */
export async function chooseFile(sim: SimulatorPage, text: string) {
  const [chooser] = await Promise.all([sim.page.waitForEvent('filechooser'), sim.tap(/^Choose \w+ file$/)]);
  await chooser.setFiles({ name: 'chosen', mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}

/** Has Chromium print HTML, and reads back the words on each page of the PDF. */
export async function printedPages(tab: Page, html: string) {
  await tab.setContent(html);
  const { text } = await extractText(new Uint8Array(await tab.pdf({ preferCSSPageSize: true })));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

/** Taps Export PDF, and resolves to the words on each page. */
export async function exportPdf(sim: SimulatorPage) {
  const [opened] = await Promise.all([sim.page.waitForEvent('popup'), sim.tap('Export PDF')]);
  await opened.getByText('Signature of learner').waitFor();
  // The tab that opened is taken up by its own print dialogue.
  const spare = await sim.page.context().newPage();
  const pages = await printedPages(spare, await opened.content());
  await Promise.all([opened.close(), spare.close()]);
  return pages;
}

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../../test/browser/chromium';

interface Picture {
  name: string;
  pixels: number;
  /** The share of the picture's width that the mark fills. */
  fill: number;
  style: string;
}

const ON_YELLOW = '--road: #0D0F12; --track: #E0A912';
const SILHOUETTE = '--road: white; --track: rgb(255 255 255 / 0.3)';

// Android shows the middle two thirds of an adaptive icon.
const PICTURES: Picture[] = [
  { name: 'icon', pixels: 1024, fill: 0.74, style: `${ON_YELLOW}; background: #FFC933` },
  { name: 'icon-dark', pixels: 1024, fill: 0.74, style: '' },
  { name: 'adaptive-icon', pixels: 1024, fill: 0.47, style: ON_YELLOW },
  { name: 'monochrome-icon', pixels: 1024, fill: 0.42, style: SILHOUETTE },
  { name: 'notification-icon', pixels: 96, fill: 0.92, style: SILHOUETTE },
  { name: 'mark', pixels: 512, fill: 1, style: '' },
];

async function main(): Promise<void> {
  const mark = readFileSync(path.join(__dirname, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, pixels, fill, style } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    const centred = `margin: 0; height: 100vh; display: grid; place-content: center; grid: auto / ${fill * 100}%`;
    await page.setContent(`<body style="${centred}; ${style}">${mark}</body>`);
    await page.screenshot({ path: path.join(__dirname, `../../assets/${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void main();

// Draws the app's icons from src/assets/mark.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { colors } from '@/theme/tokens';
import { chromiumOptions } from '../server/chromium';

const IMAGES = [
  { name: 'icon', size: 1024, style: `background:${colors.navy}` },
  { name: 'mark', size: 192, style: `background:${colors.navy}` },
  // Android shows only the middle two thirds of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, style: 'transform:scale(0.68)' },
  { name: 'splash', size: 600, style: '' },
];

async function main(): Promise<void> {
  const mark = readFileSync('src/assets/mark.svg', 'utf8');
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, size, style } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<div style="position:fixed;inset:0;${style}">${mark}</div>`);
    await page.screenshot({ path: `src/assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();

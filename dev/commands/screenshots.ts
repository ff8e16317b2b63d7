// Writes docs/screenshots from the exported browser build and the sample school.
import { type Browser, chromium } from '@playwright/test';
import { chromiumOptions } from '../server/chromium';
import { serveDirectory } from '../server/serveDirectory';

const PORT = 8381;
const RENDER_WAIT_MS = 2500;

async function captureScreens(browser: Browser, language: 'en' | 'tr'): Promise<void> {
  const page = await browser.newPage({
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: language,
    timezoneId: 'Europe/Istanbul',
  });
  await page.clock.setSystemTime(new Date('2026-12-09T10:00:00+03:00'));
  await page.goto('/?sample=school');
  await page.waitForFunction(() => 'sql' in window);
  const [row] = await page.evaluate(() => window.sql('select id from SchoolClass order by name limit 1', []));
  const classPath = `/class/${row?.[0]}`;
  const urls = {
    home: '/',
    assess: `${classPath}/assess`,
    notebook: `${classPath}/notebook`,
    export: `${classPath}/export`,
  };
  for (const [name, url] of Object.entries(urls)) {
    await page.goto(url);
    await page.waitForTimeout(RENDER_WAIT_MS);
    await page.screenshot({ path: `docs/screenshots/${language}/${name}.png` });
  }
}

async function main(): Promise<void> {
  const server = serveDirectory('dev/dist', PORT);
  const browser = await chromium.launch(chromiumOptions());
  await captureScreens(browser, 'en');
  await captureScreens(browser, 'tr');
  await browser.close();
  server.close();
}

void main();

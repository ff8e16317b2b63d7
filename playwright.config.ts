import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/server/chromium';

// With APP_URL set, the tests use an app that is already running, such as `npm run dev`.
const running = process.env.APP_URL;
const port = process.env.PORT ?? '8181';

export default defineConfig({
  testDir: 'test/browser',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: running ?? `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  webServer: running
    ? undefined
    : {
        command: 'npm run -s export:browser && tsx dev/server/serveExport.ts',
        env: { PORT: port },
        url: `http://localhost:${port}`,
        timeout: 400_000,
      },
});

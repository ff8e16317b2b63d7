import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Starts the Chromium named in CHROMIUM_PATH, or else the one on PATH. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found. Put it on PATH or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-quic', '--disable-gpu'] };
}

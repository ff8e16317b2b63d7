import { randomUUID } from 'node:crypto';
import { dump } from '../../support/backup/school';
import { button, dialog, expect, field, setToday, sql, tap, text, TODAY } from './app';

/** Returns an address at the stand-in Google that no other test uses. */
export const createAccount = () => `${randomUUID()}@example.test`;

export const dumpTables = (page) => dump((query) => sql(page, query));

export async function listDriveFiles(page, account) {
  const port = Number(new URL(page.url()).port) + 1;
  const response = await fetch(`http://localhost:${port}/google/control?account=${account}`, {
    method: 'POST',
  });
  return (await response.json()).files;
}

/** Opens Home in a new browser profile, as after a reinstall. The caller closes its context. */
export async function openFreshProfile(browser) {
  const page = await (await browser.newContext()).newPage();
  await setToday(page, TODAY);
  await page.goto('/');
  return page;
}

// The steps below start on /settings/backup.

export async function connectDrive(page, account, buttonName = 'Connect Google Drive') {
  const [consent] = await Promise.all([page.waitForEvent('popup'), tap(page, buttonName)]);
  await consent.getByLabel('Account').fill(account);
  await Promise.all([consent.waitForEvent('close'), button(consent, 'Allow').click({ noWaitAfter: true })]);
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
}

export async function backUpNow(page) {
  await tap(page, 'Back up now');
  await expect(text(page, 'Backed up to Google Drive')).toBeVisible({ timeout: 60_000 });
}

/** Answers the typed confirmation, and ends on Home. */
export async function confirmRestore(page) {
  await field(page, 'Type RESTORE to confirm').fill('restore');
  await tap(dialog(page), 'Restore');
  await page.waitForURL((url) => url.pathname === '/', { timeout: 60_000 });
}

/** Returns the saved file's path. */
export async function saveBackupFile(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Save a backup file')]);
  await tap(page, "Yes, it's saved");
  return download.path();
}

/** `file` is a path, or `{ name, mimeType, buffer }`. Continue with `confirmRestore`. */
export async function pickBackupFile(page, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Restore from a file')]);
  await chooser.setFiles(file);
}

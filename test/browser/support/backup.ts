import { randomUUID } from 'node:crypto';
import { button, dialog, expect, field, setToday, tap, text, TODAY } from './app';

/** An account at the stand-in Google that no other test uses. */
export const newAccount = () => `${randomUUID()}@example.test`;

/** Switches faults on, ends tokens or adds files; gives the account's files and the steps asked of it. */
export async function google(page, account, orders = {}) {
  const port = Number(new URL(page.url()).port) + 1;
  const reply = await fetch(`http://localhost:${port}/google/control?account=${account}`, {
    method: 'POST',
    body: JSON.stringify(orders),
  });
  return reply.json();
}

/** A fresh browser profile, on Home: the app as reinstalled. Close its context when done. */
export async function newPhone(browser, day = TODAY) {
  const page = await (await browser.newContext()).newPage();
  await setToday(page, day);
  await page.goto('/');
  return page;
}

// The steps below start on /settings/backup.

export async function connectDrive(page, account, { start = 'Connect Google Drive', answer = 'Allow' } = {}) {
  const [consent] = await Promise.all([page.waitForEvent('popup'), tap(page, start)]);
  await consent.getByLabel('Account').fill(account);
  await Promise.all([consent.waitForEvent('close'), button(consent, answer).click({ noWaitAfter: true })]);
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

/** On an empty app: connects, and takes the newest backup that it is offered. */
export async function restoreNewest(page, account) {
  await connectDrive(page, account);
  await tap(page.getByRole('dialog', { name: 'Backup found' }), 'Restore');
  await confirmRestore(page);
}

/** Gives the saved file's path. */
export async function saveBackupFile(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Save a backup file')]);
  await tap(page, "Yes, it's saved");
  return download.path();
}

/** `file` is a path, or `{ name, mimeType, buffer }`. Go on with `confirmRestore`. */
export async function pickBackupFile(page, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Restore from a file')]);
  await chooser.setFiles(file);
}

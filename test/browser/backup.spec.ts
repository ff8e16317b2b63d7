import { schoolStatements } from '../support/backup/school';
import { scaleOf } from '../support/classSeed';
import { button, control, dialog, expect, field, figure, openTab, sql, tap, test, text } from './support/app';
import {
  backUpNow,
  confirmRestore,
  connectDrive,
  dumpTables,
  listDriveFiles,
  openFreshProfile,
  pickBackupFile,
  saveBackupFile,
  createAccount,
} from './support/backup';

const SEED = {
  students: [
    { schoolNo: '7', firstName: 'Işıl', lastName: 'Çağlar' },
    { schoolNo: '15', firstName: 'Ali', lastName: 'Kaya' },
    { schoolNo: '40', firstName: 'Ece', lastName: 'Tan' },
  ],
  scales: [scaleOf(2)],
};

/** Seeds a class that has a row in every table, then opens `route`. */
async function openSeededApp(page, route) {
  await page.goto('/');
  await button(page, 'Restore a backup').waitFor();
  for (const [query, params] of schoolStatements(SEED)) await sql(page, query, params);
  await page.goto(route);
}

test('acceptance 10: offline, a rubric grade and a parent-meeting note save, and the backup is queued', async ({
  page,
  context,
}) => {
  await openSeededApp(page, '/');
  await button(page, '7-A Science').waitFor();
  await context.setOffline(true);

  await tap(page, '7-A Science');
  await openTab(page, 'Tasks');
  await tap(page, 'Volcano');
  await tap(page, 'Ali Kaya');
  await control(page, 'radio', 'Level 4').first().click();
  await control(page, 'radio', 'Level 3').last().click();
  await expect(figure(page, 'Score', 88)).toBeVisible();
  await tap(page, 'Done');
  await tap(page, 'Back');

  await openTab(page, 'Students');
  await tap(page, 'Ali Kaya');
  await tap(page, 'Add note');
  await control(dialog(page), 'radio', 'Parent meeting').click();
  await field(dialog(page), 'Note').fill('Babasıyla görüşüldü.');
  await tap(dialog(page), 'Save');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, 'Settings');
  await tap(page, 'Backup and restore');
  await tap(page, 'Back up now');
  await expect(text(page, 'Backup queued')).toBeVisible();

  // The browser needs the network to reload the app's own files.
  await context.setOffline(false);
  await page.goto('/student/class-student-1');
  await expect(figure(page, 'Volcano', 88)).toBeVisible();
  await openTab(page, 'Notes');
  await expect(text(page, 'Babasıyla görüşüldü.')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Backup queued')).toBeVisible();
});

test('a queued backup uploads once when the network returns', async ({ page, context }) => {
  const account = createAccount();
  await openSeededApp(page, '/settings/backup');
  await connectDrive(page, account);
  await control(page, 'switch', 'Automatic weekly backup').click();
  await backUpNow(page);

  await context.setOffline(true);
  await tap(page, 'Back up now');
  await expect(text(page, 'It will run as soon as you are online.')).toBeVisible();
  const fileCount = (await listDriveFiles(page, account)).length;
  await context.setOffline(false);

  await expect(button(page, /^Restore: /)).toHaveCount(fileCount + 1);
  await expect(button(page, 'Cancel backup')).toHaveCount(0);
});

test('acceptance 11: a Drive backup restores all classes, grades and notes into a fresh profile', async ({
  page,
  browser,
}) => {
  const account = createAccount();
  await openSeededApp(page, '/settings/backup');
  await connectDrive(page, account);
  await backUpNow(page);

  const freshPage = await openFreshProfile(browser);
  await tap(freshPage, 'Restore a backup');
  await connectDrive(freshPage, account, 'Restore from Google Drive');
  await tap(freshPage.getByRole('dialog', { name: 'Backup found' }), 'Restore');
  await expect(control(freshPage, 'group', 'Students: 0 on this phone, 3 in the backup')).toBeVisible();
  await confirmRestore(freshPage);

  await tap(freshPage, '7-A Science');
  await tap(freshPage, 'Işıl Çağlar');
  await expect(figure(freshPage, 'Lab work', 75)).toBeVisible();
  await openTab(freshPage, 'Notes');
  await expect(text(freshPage, 'Annesiyle görüşüldü.')).toBeVisible();
  expect(await dumpTables(freshPage)).toEqual(await dumpTables(page));
  await freshPage.context().close();
});

test('a restore from a saved file can be undone', async ({ page }) => {
  await openSeededApp(page, '/settings/backup');
  const savedTables = await dumpTables(page);
  const filePath = await saveBackupFile(page);
  await sql(page, `update Note set body = 'Edited after the backup'`);
  const editedTables = await dumpTables(page);

  await pickBackupFile(page, filePath);
  await confirmRestore(page);
  expect(await dumpTables(page)).toEqual(savedTables);

  await tap(page, 'Settings');
  await tap(page, 'Backup and restore');
  await tap(page, 'Undo');
  await confirmRestore(page);
  expect(await dumpTables(page)).toEqual(editedTables);
});

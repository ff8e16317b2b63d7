// The steps of a school year. Each starts and ends on Home.
import { control, dialog, expect, field, openTab, select, setToday, tap, text, waitForWrites } from './app';
import { backUpNow, confirmRestore, connectDrive, createAccount } from './backup';
import { shareAs, skipNames } from './export';
import { fillGrid, runScaleAction } from './grid';

export async function reopenOn(page, day) {
  await waitForWrites(page);
  await setToday(page, day);
  await page.goto('/');
}

/** Scrolls Home's virtualised list until the class's card is rendered, and opens its Students tab. */
export async function openClass(page, title) {
  const card = control(page, 'button', title);
  await control(page, 'button', 'Settings').waitFor();
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -5000);
  await control(page, 'button', 'Export the term').hover();
  await expect(async () => {
    await card.waitFor({ timeout: 1500 }).catch(() => page.mouse.wheel(0, 700));
    expect(await card.isVisible()).toBe(true);
  }).toPass({ timeout: 20_000 });
  await card.click();
}

export async function markClass(page, title, level, { inNewRound = false } = {}) {
  await openClass(page, title);
  await openTab(page, 'Assess');
  if (inNewRound) {
    await runScaleAction(page, 'New round');
    await tap(dialog(page), 'Save');
    await expect(control(page, 'group', 'Class average: —')).toBeVisible();
  }
  await fillGrid(page, level);
  await tap(page, 'Back');
}

/** `appliesToAllSubjects` accepts the offer to repeat the change in the class's other subjects. */
async function finishRollChange(page, appliesToAllSubjects) {
  if (appliesToAllSubjects) await tap(dialog(page), 'Apply');
  await tap(page, 'Back');
}

export async function addNewcomer(page, title, { appliesToAllSubjects = false } = {}) {
  await openClass(page, title);
  await tap(page, 'Add student');
  await field(page, 'School number').fill('9001');
  await field(page, 'First name').fill('YENİ');
  await field(page, 'Last name').fill('GELEN');
  await tap(page, 'Save');
  await finishRollChange(page, appliesToAllSubjects);
}

export async function markAsLeft(page, title, name, { appliesToAllSubjects = false } = {}) {
  await openClass(page, title);
  await tap(page, `Actions for ${name}`);
  await tap(page, 'Mark as left');
  await expect(dialog(page)).toContainText('Left on');
  await tap(page, 'Mark as left');
  await finishRollChange(page, appliesToAllSubjects);
}

export async function moveToClass(page, title, name, targetTitle, { appliesToAllSubjects = false } = {}) {
  await openClass(page, title);
  await tap(page, `Actions for ${name}`);
  await tap(page, 'Move to another class');
  await select(page, 'Move to', targetTitle);
  await tap(page, 'Move');
  await finishRollChange(page, appliesToAllSubjects);
}

/** Returns the text of each page of the current term's PDF. */
export async function exportTerm(page, { isFirstExport = false } = {}) {
  await waitForWrites(page);
  await page.goto('/');
  await tap(page, 'Export the term');
  if (isFirstExport) await skipNames(page);
  const { pages } = await shareAs(page, 'PDF');
  await tap(page, 'Back');
  return pages.map((pdfPage) => pdfPage.text);
}

/** Backs up to Drive, deletes the class, and restores the backup. */
export async function restoreAfterDeleting(page, title) {
  await page.goto('/settings/backup');
  await connectDrive(page, createAccount());
  await backUpNow(page);
  await page.goto('/');
  await openClass(page, title);
  await tap(page, 'Edit class');
  await tap(page, 'Delete class');
  await tap(dialog(page), 'Delete');
  await tap(page, 'Settings');
  await tap(page, 'Backup and restore');
  await control(page, 'button', /^Restore: /)
    .first()
    .click();
  await confirmRestore(page);
}

export async function startNextYear(page) {
  await reopenOn(page, '2027-09-06');
  await expect(text(page, '2026-2027 is over')).toBeVisible();
  await tap(page, 'New school year');
  await tap(page, 'Start 2027-2028');
  await tap(dialog(page), 'Start');
  await expect(control(page, 'button', 'School year: 2027-2028')).toBeVisible();
}

export async function openProfileBySearch(page, { schoolNo, firstName, lastName }) {
  await tap(page, 'Search');
  await page.getByRole('searchbox').fill(schoolNo);
  await tap(page, `${firstName} ${lastName}, No. ${schoolNo}`);
}

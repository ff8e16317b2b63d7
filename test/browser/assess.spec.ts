import { scaleOf, studentsOf } from '../support/classSeed';
import { SMALL_CLASS, STUDENTS } from '../support/smallClass';
import {
  button,
  control,
  dialog,
  expect,
  field,
  figure,
  openTab,
  sql,
  tap,
  test,
  text,
  TODAY,
} from './support/app';
import { seedClasses } from './support/seed';
import { chooseReadyScale, fillGrid, getCell, getScoreCell, runScaleAction } from './support/grid';
import { startTapCounter } from './support/taps';

async function openGrid(page, overrides = {}) {
  await seedClasses(page, { ...SMALL_CLASS, ...overrides });
  await page.goto('/class/class/assess');
}

const countMarks = async (page) => (await sql(page, 'select count(levelId) from Assessment'))[0][0];

test('acceptance 2: "Apply to all" gives every student level 3 on criterion 1', async ({ page }) => {
  await openGrid(page);
  await tap(page, 'Planning');
  await expect(dialog(page)).toContainText('Apply to all');
  await tap(dialog(page), 'Level 3');
  await expect(button(page, /, Planning, Level 3$/)).toHaveText(['3', '3', '3']);
});

test('acceptance 3: levels 4 and 2, with two criteria unassessed, score 75', async ({ page }) => {
  await openGrid(page);
  await getCell(page, 'Ali Kaya', 'Method').click({ clickCount: 2 });
  await control(page, 'radio', 'Level 4').click();
  await getCell(page, 'Ali Kaya', 'Planning').click();
  await expect(getScoreCell(page, 'Ali Kaya', 75)).toContainText('2/4');
});

test('acceptance 4: three pluses and a minus show 2 on the grid and in Reports', async ({
  page,
  context,
}) => {
  await openGrid(page);
  await button(page, 'Plus for Ali Kaya').waitFor();
  await context.setOffline(true);
  await button(page, 'Plus for Ali Kaya').click({ clickCount: 3 });
  await tap(page, 'Minus for Ali Kaya');
  await expect(figure(page, 'Participation of Ali Kaya', 2)).toBeVisible();
  await openTab(page, 'Reports');
  await expect(button(page, 'Ali Kaya')).toContainText('Participation 2 (+3 −1)');
});

test('23 of 40 points shows as 58', async ({ page }) => {
  await openGrid(page, { scales: [scaleOf(10)], rounds: [{ marks: [[3, 3, 3, 2, 2, 2, 2, 2, 2, 2]] }] });
  await expect(getScoreCell(page, 'Ali Kaya', 58)).toContainText('58');
});

test('36 taps without a pause, then leaving at once, store 36 marks', async ({ page }) => {
  await openGrid(page, { students: studentsOf(36) });
  const emptyCells = button(page, /not assessed$/);
  await emptyCells.nth(35).waitFor({ state: 'attached' });
  await emptyCells.evaluateAll((cells) => {
    cells.slice(0, 36).forEach((cell) => cell.click());
    document.querySelector('[aria-label=Back]').click();
  });
  await expect(button(page, '7-A Science')).toBeVisible();
  expect(await countMarks(page)).toBe(36);
});

test('a whole class gets a level on every criterion in three taps from Home', async ({ page }) => {
  await seedClasses(page, { students: studentsOf(36), scales: [scaleOf(20)] });
  const getTapCount = await startTapCounter(page);
  await page.goto('/');
  await tap(page, 'Assess');
  await fillGrid(page, 'Level 3');
  await expect.poll(() => countMarks(page)).toBe(36 * 20);
  expect(getTapCount()).toBe(3);
});

test('a ready participation scale opens on the grid in three taps from the Assess tab', async ({ page }) => {
  const getTapCount = await startTapCounter(page);
  await openGrid(page, { scales: [] });
  await chooseReadyScale(page, 'Class participation');
  await expect(button(page, 'Scale: Class participation')).toBeVisible();
  expect(getTapCount()).toBe(3);
});

test('a bulk mark asks before replacing, and Undo restores the replaced marks', async ({ page }) => {
  await openGrid(page, { rounds: [{ date: TODAY, marks: [[1, 1, 4]] }] });
  await fillGrid(page, 'Level 4');
  await expect(dialog(page)).toContainText('Replace 2 existing marks?');
  await tap(page, 'Replace');
  await expect(figure(page, 'Class average', 100)).toBeVisible();
  await tap(page, 'Undo');
  await expect(figure(page, 'Class average', 50)).toBeVisible();
  await expect.poll(() => countMarks(page)).toBe(3);
});

test("a tap on an earlier day's mark can start a new round, which keeps the old one", async ({ page }) => {
  await openGrid(page, { rounds: [{ date: '2026-11-04', marks: [[3]] }] });
  await getCell(page, 'Ali Kaya', 'Planning').click();
  await tap(page, 'Start a new round');
  await expect(getCell(page, 'Ali Kaya', 'Planning', 'Level 1')).toBeVisible();
  await tap(page, 'Round: 9 Dec 2026');
  await control(page, 'radio', '4 Nov 2026').click();
  await expect(getCell(page, 'Ali Kaya', 'Planning', 'Level 3')).toBeVisible();
});

test('a failed write restores the cell and shows an error', async ({ page }) => {
  await openGrid(page, { rounds: [{ date: TODAY, marks: [[3]] }] });
  await sql(
    page,
    `create trigger refuse before insert on Assessment begin select raise(abort, 'refused'); end`,
  );
  await getCell(page, 'Ali Kaya', 'Planning').click();
  await expect(text(page, "Couldn't save. That change was not made.")).toBeVisible();
  await expect(getCell(page, 'Ali Kaya', 'Planning', 'Level 3')).toBeVisible();
});

test('the last cell of a 200 × 20 grid marks its own student and criterion', async ({ page }) => {
  await openGrid(page, { students: [...studentsOf(199), STUDENTS[0]], scales: [scaleOf(20)] });
  await page.getByTestId('grid-rows').evaluate((rows) => (rows.scrollTop = rows.scrollHeight));
  await page.getByTestId('grid-columns').evaluate((columns) => (columns.scrollLeft = columns.scrollWidth));
  await tap(page, /^Ali Kaya, .*K19X/);
  await expect(button(page, /K19X, 20$/)).toBeInViewport({ ratio: 1 });
  await expect(getScoreCell(page, 'Ali Kaya', 25)).toBeInViewport({ ratio: 1 });
  await expect
    .poll(() => sql(page, 'select studentId, criterionId from Assessment'))
    .toEqual([['class-student-199', 'class-criterion-0-19']]);
});

test('at least ten students are in view at 390 × 844', async ({ page }) => {
  await openGrid(page, { students: studentsOf(36), scales: [scaleOf(20)] });
  await expect(button(page, /, score /).nth(9)).toBeInViewport({ ratio: 1 });
});

test('an edit that would change a score is saved as a new scale', async ({ page }) => {
  await openGrid(page, { rounds: [{ marks: [[4, 2]] }] });
  await runScaleAction(page, 'Edit scale');
  await field(page, 'Points of level 4').fill('7,5');
  await tap(page, 'Save');
  await expect(dialog(page)).toContainText('This edit would change 1 score');
  await tap(page, 'Save as a new scale');
  await tap(page, 'Scale: Lab work (2)');
  await control(page, 'radio', 'Lab work').click();
  await expect(getScoreCell(page, 'Ali Kaya', 75)).toBeVisible();
});

test('reordered criteria keep their marks', async ({ page }) => {
  await openGrid(page, { rounds: [{ marks: [[4, 2]] }] });
  await runScaleAction(page, 'Edit scale');
  await tap(page, 'Reorder');
  await tap(page, 'Move Planning down');
  await tap(page, 'Done');
  await tap(page, 'Save');
  await expect(button(page, 'Planning, 2')).toBeVisible();
  await expect(getCell(page, 'Ali Kaya', 'Planning', 'Level 4')).toBeVisible();
});

test("a criterion's details link a skill and adjust its own levels", async ({ page }) => {
  await openGrid(page);
  await runScaleAction(page, 'Edit scale');
  await tap(page, 'Details of criterion 1');
  await tap(page, 'Skill');
  await page.getByRole('searchbox').fill('Map reading');
  await control(page, 'radio', 'Use “Map reading”').click();
  await field(dialog(page), 'Points of level 4').fill('10');
  await field(dialog(page), 'Descriptor of level 4').fill('Plans every step');
  await tap(page, 'Done');
  await tap(page, 'Save');
  await tap(page, 'Planning');
  await expect(dialog(page)).toContainText('Map reading');
  await expect(button(page, 'Level 4, 10, Plans every step')).toBeVisible();
});

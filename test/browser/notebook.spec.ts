import { SMALL_CLASS } from '../support/smallClass';
import { button, control, dialog, expect, figure, openTab, tap, test, text, TODAY } from './support/app';
import { seedClasses } from './support/seed';
import { fillGrid, getCell, getScoreCell } from './support/grid';

const PLAN = [
  {
    weekNo: 11,
    startDate: '2026-11-30',
    endDate: '2026-12-04',
    unit: 'Light',
    topic: 'Shadows',
    outcomeCode: 'FB.7.4.1',
    outcomeText: 'Explains shadows',
    reachedOn: '2026-12-02',
  },
  {
    weekNo: 12,
    startDate: '2026-12-07',
    endDate: '2026-12-11',
    unit: 'Light',
    topic: 'Mirrors',
    outcomeCode: 'FB.7.4.2',
    outcomeText: 'Compares reflections',
  },
];

async function openHome(page, overrides = {}) {
  await seedClasses(page, { ...SMALL_CLASS, plan: PLAN, ...overrides });
  await page.goto('/');
}

test("acceptance 7: Notebook Mode shows week 12's topic and outcome", async ({ page }) => {
  await openHome(page);
  await tap(page, 'Notebook');
  await expect(control(page, 'heading', 'Week 12 · this week')).toBeVisible();
  await expect(text(page, 'Mirrors')).toBeVisible();
  await expect(text(page, 'FB.7.4.2 Compares reflections')).toBeVisible();
});

test('a long press on the class card opens Notebook Mode', async ({ page }) => {
  await openHome(page);
  await button(page, '7-A Science').hover();
  await page.mouse.down();
  await expect(page).toHaveURL('/class/class/notebook');
});

test('marking the week reached updates the last reached outcome', async ({ page }) => {
  await openHome(page);
  await tap(page, 'Notebook');
  await expect(text(page, 'Last reached (2 Dec): FB.7.4.1')).toBeVisible();
  await control(page, 'checkbox', 'Mark reached').click();
  await expect(text(page, 'Last reached (9 Dec): FB.7.4.2')).toBeVisible();
});

test('"Assess this outcome" opens a grid for the shown week with no typing', async ({ page }) => {
  await openHome(page);
  await tap(page, 'Notebook');
  await tap(page, 'Previous week');
  await tap(page, 'Assess this outcome');
  await expect(getCell(page, 'Ali Kaya', 'FB.7.4.1 Explains shadows')).toBeVisible();
});

test('a bulk mark skips a student marked absent in Notebook Mode, and says so', async ({ page }) => {
  await openHome(page);
  await tap(page, 'Notebook');
  await openTab(page, 'Who is here');
  await control(page, 'radio', 'Ali Kaya, Absent').click();
  await tap(page, 'Back');
  await tap(page, 'Assess');
  await fillGrid(page, 'Level 4');
  await expect(text(page, '1 absent student was skipped.')).toBeVisible();
  await expect(getScoreCell(page, 'Ali Kaya', '—')).toContainText('Absent');
});

test('a fair turn gives the plus to the picked student', async ({ page }) => {
  await openHome(page, { absences: [0, 2].map((student) => ({ student, status: 'absent', date: TODAY })) });
  await tap(page, 'Notebook');
  await tap(page, 'Pick a student');
  await expect(dialog(page)).toContainText('İpek Tan');
  await tap(page, 'Plus');
  await expect(figure(page, 'Participation of İpek Tan', 1)).toBeVisible();
});

test("a tapped timetable slot shows on Home as today's lesson, one tap from Notebook Mode", async ({
  page,
}) => {
  await openHome(page);
  await tap(page, 'Timetable');
  await tap(page, 'Wednesday, Lesson 3');
  await tap(page, 'Back');
  await tap(page, 'Lesson 3: 7-A Science, FB.7.4.2 Compares reflections');
  await expect(page).toHaveURL('/class/class/notebook');
});

import { SMALL_CLASS } from '../support/smallClass';
import { button, control, dialog, expect, field, figure, select, tap, test, text } from './support/app';
import { seedClasses } from './support/seed';

const TASK = { title: 'Volcano', steps: '["Draft","Final"]', progress: [{}, {}, {}] };

async function openTask(page, overrides = {}) {
  await seedClasses(page, { ...SMALL_CLASS, tasks: [{ ...TASK, ...overrides }] });
  await page.goto('/task/class-task-0');
}

test('a new task goes to the chosen students, with a ready rubric', async ({ page }) => {
  await seedClasses(page, SMALL_CLASS);
  await page.goto('/class/class/tasks');
  await tap(page, 'New task');
  await field(page, 'Title').fill('Solar system');
  await tap(page, 'Students');
  await control(page, 'checkbox', 'İpek Tan').click();
  await tap(page, 'Done');
  await tap(page, 'Rubric');
  await tap(dialog(page), 'Project');
  await tap(page, 'Use this scale');
  await expect(button(page, 'Rubric: Project')).toBeVisible();
  await tap(page, 'Save');
  await expect(figure(page, 'Handed in', '0/2')).toBeVisible();
  await expect(button(page, 'İpek Tan')).toHaveCount(0);
});

test('a profile describes an open task by its step alone', async ({ page }) => {
  await seedClasses(page, { ...SMALL_CLASS, tasks: [{ ...TASK, dueOn: '2027-01-20' }] });
  await page.goto('/student/class-student-0');
  await expect(text(page, '20 Jan 2027 · Not started')).toBeVisible();
});

test('finishing the last step hands the work in, so the student is no longer late', async ({ page }) => {
  await openTask(page);
  await expect(figure(page, 'Late', 3)).toBeVisible();
  await select(page, 'Step for all', 'Draft');
  await tap(page, 'Step of Ali Kaya: Draft');
  await expect(figure(page, 'Late', 2)).toBeVisible();
});

test('rubric grading moves to the next student without going back', async ({ page }) => {
  await openTask(page, { scale: 0 });
  await tap(page, 'Ali Kaya');
  await control(page, 'radio', 'Level 4').first().click();
  await tap(page, 'Next student');
  await control(page, 'radio', 'Level 2').first().click();
  await tap(page, 'Back');
  await expect(button(page, 'Ali Kaya')).toContainText('100');
  await expect(button(page, 'İpek Tan')).toContainText('50');
});

test('a task without a rubric takes a typed score, and "Not handed in" counts as 0', async ({ page }) => {
  await openTask(page);
  await tap(page, 'Ali Kaya');
  await field(page, 'Score').pressSequentially('85');
  await tap(page, 'Next student');
  await control(page, 'switch', 'Not handed in').click();
  await tap(page, 'Back');
  await expect(figure(page, 'Average', 42.5)).toBeVisible();
});

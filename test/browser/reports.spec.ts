import { scaleOf } from '../support/classSeed';
import { RUBRIC, SMALL_CLASS } from '../support/smallClass';
import { control, dialog, expect, figure, openTab, tap, test } from './support/app';
import { seedClasses } from './support/seed';

async function openReports(page, overrides = {}) {
  await seedClasses(page, { ...SMALL_CLASS, rounds: [{ marks: [[4, 2], [1]] }], ...overrides });
  await page.goto('/class/class/reports');
}

test('the charts draw 20 criteria and a single week', async ({ page }) => {
  await openReports(page, { scales: [scaleOf(20)] });
  await openTab(page, 'Charts');
  await expect(control(page, 'img', '2 Nov: 50%').locator('circle')).toHaveCount(1);
  await expect(control(page, 'img', '1: 63%, 2: 50%').getByText('19', { exact: true })).toBeVisible();
});

test('the skill map leads from a cell to the marks behind it', async ({ page }) => {
  const criteria = RUBRIC.criteria.map((criterion) => ({ ...criterion, skillCode: 'Measuring' }));
  await openReports(page, { scales: [{ ...RUBRIC, criteria }] });
  await openTab(page, 'Tables');
  await tap(page, 'Skill map');
  await tap(page, 'İpek Tan, Measuring, 25 !');
  await expect(figure(dialog(page), 'Planning', 'Level 1 1/4')).toBeVisible();
});

test('the e-Okul highlight steps down the list in school-number order', async ({ page }) => {
  await openReports(page);
  await tap(page, 'e-Okul entry');
  await expect(control(page, 'radio', 'İpek Tan, 7, 25')).toBeChecked();
  await tap(page, 'Next student');
  await expect(control(page, 'radio', 'Ali Kaya, 15, 75')).toBeChecked();
});

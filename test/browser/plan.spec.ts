import { planWorkbook, sampleWeek } from '../../dev/sample/planWorkbook';
import {
  button,
  control,
  createClass,
  dialog,
  expect,
  field,
  figure,
  openTab,
  pickDate,
  select,
  setToday,
  sql,
  tap,
  test,
  text,
} from './support/app';
import { importPlan, pickPlanFile, weekCard } from './support/plan';

async function openPlan(page) {
  const classId = await createClass(page);
  await openTab(page, 'Plan');
  return classId;
}

const startsOf = async (page) =>
  (await sql(page, 'select distinct startDate from PlanWeek order by 1')).flat();

test('acceptance 8: a week marked reached shows with its date after reopening', async ({ page }) => {
  await openPlan(page);
  await expect(text(page, 'Add your annual plan')).toBeVisible();
  await tap(page, 'Add a week');
  await expect(field(page, 'Week number')).toHaveValue('12');
  await field(page, 'Topic').fill('Mirrors');
  await field(page, 'Outcome code').fill('FB.7.4.1.');
  await field(page, 'Outcome text').fill('Compares kinds of mirror');
  await tap(page, 'Save');
  await control(weekCard(page, 12), 'checkbox', 'Mark reached').click();
  await expect.poll(() => sql(page, 'select reachedOn from PlanWeek')).toEqual([['2026-12-09']]);

  await page.reload();
  await expect(control(weekCard(page, 12), 'checkbox', 'Reached 9 Dec 2026')).toBeChecked();
  await expect(weekCard(page, 12)).toContainText('This week');
  await expect(weekCard(page, 12)).toContainText('FB.7.4.1 Compares kinds of mirror');
});

test('a ministry workbook is imported, copied, followed through the year and shifted', async ({ page }) => {
  await createClass(page, '6-B');
  await openPlan(page);
  await pickPlanFile(page);
  await expect(button(page, 'Sheet: 7. SINIF')).toBeVisible();
  await select(page, 'Sheet', '6. SINIF');
  await expect(text(page, 'This looks like a plan for grade 6.')).toBeVisible();
  await select(page, 'Sheet', '7. SINIF');
  await tap(page, 'Import 37 weeks');
  await tap(dialog(page), 'Copy');
  await expect(text(page, 'Plan copied to 1 class')).toBeVisible();
  const firstCodes = await sql(
    page,
    'select name, outcomeCode from PlanWeek join SchoolClass on SchoolClass.id = classId where weekNo = 1 order by 1',
  );
  expect(Object.fromEntries(firstCodes)).toEqual({ '6-B': 'FB.6.1.1', '7-A': 'FB.7.1.1' });

  await expect(weekCard(page, 12)).toBeInViewport({ ratio: 0.9 });
  await expect(weekCard(page, 12)).toContainText(sampleWeek(7, 12).topic);
  await expect(figure(page, 'Weeks behind', 11)).toBeVisible();
  await tap(page, 'More for Week 12');
  await tap(dialog(page), 'Mark reached up to here');
  await tap(dialog(page), 'Mark reached');
  await expect(figure(page, 'Weeks behind', 0)).toBeVisible();

  // Half past midnight in Istanbul is still Sunday in UTC.
  await setToday(page, '2026-12-28', '00:30');
  await page.reload();
  await expect(weekCard(page, 15)).toContainText('This week');
  await control(weekCard(page, 15), 'checkbox', /^FB\.7\.3\.3 /).click();
  await expect(figure(page, 'Reached', '12/37')).toBeVisible();
  await control(weekCard(page, 15), 'checkbox', /^FB\.7\.3\.9 /).click();
  await expect(control(weekCard(page, 15), 'checkbox', 'Reached 28 Dec 2026')).toBeChecked();

  await tap(page, 'More for Week 16');
  await tap(dialog(page), 'Shift the rest by a week');
  await expect(dialog(page)).toContainText('1 week no longer fits and joins the last week.');
  await tap(dialog(page), 'Shift');
  await expect(weekCard(page, 17)).toContainText(sampleWeek(7, 16).topic);
  await expect(figure(page, 'Reached', '13/36')).toBeVisible();

  await tap(page, 'Edit plan');
  await importPlan(page);
  await tap(dialog(page), 'Cancel');
  await expect(button(page, 'Delete plan')).toBeVisible();
  await tap(page, 'Back');
  await expect(figure(page, 'Reached', '13/37')).toBeVisible();
});

test('a file without a plan is explained, and red rows are fixed before anything is stored', async ({
  page,
}) => {
  await openPlan(page);
  await pickPlanFile(page, 'No,Name\n15,Ada Deniz', 'list.csv');
  await expect(text(page, 'No annual plan was found.')).toBeVisible();
  await tap(page, 'Back');

  const lines = [
    'Hafta;Konu',
    '19-23 Ekim;Kuvvet',
    '26 Ekim-31 Kasım;Sürtünme',
    '2-6 Kasım;Işık',
    '5-9 Ekim;Ses',
    '23-27 Kasım;Isı',
  ];
  await pickPlanFile(page, lines.join('\n'), 'plan.csv');
  await expect(button(page, 'Fix 2 red rows')).toBeVisible();
  await expect(text(page, 'There is no such date or week in the calendar.')).toBeVisible();
  await tap(page, 'Use 26 Oct – 30 Oct');
  await expect(text(page, 'This date is out of order.')).toBeVisible();
  await tap(page, 'Edit');
  await pickDate(dialog(page), 'First day', '2026-11-10');
  await tap(dialog(page), 'Save');
  expect(await startsOf(page)).toEqual([]);
  await tap(page, 'Import 5 weeks');
  await expect(text(page, 'Plan finished')).toBeVisible();
  expect(await startsOf(page)).toEqual([
    '2026-10-19',
    '2026-10-26',
    '2026-11-02',
    '2026-11-10',
    '2026-11-23',
  ]);
});

test("last year's plan is re-dated, and follows a corrected calendar", async ({ page }) => {
  await openPlan(page);
  await pickPlanFile(page, planWorkbook('2025-2026', [7]));
  await expect(control(page, 'switch', 'Re-date to 2026-2027')).toBeChecked();
  await expect(text(page, '1 week no longer fits and joins the last week.')).toBeVisible();
  await expect(weekCard(page, 1)).toContainText('14 Sep – 18 Sep');
  await tap(page, 'Import 37 weeks');

  await tap(page, 'Edit plan');
  await tap(page, 'School calendar');
  await pickDate(control(page, 'group', 'Term 1'), 'First day', '2027-03-01');
  await tap(page, 'Save');
  await expect(text(page, 'Choose a day after the one before it.')).toBeVisible();
  await pickDate(control(page, 'group', 'Term 1'), 'First day', '2026-09-07');
  await expect(text(page, '38 teaching weeks')).toBeVisible();
  await tap(page, 'Save');
  await tap(dialog(page), 'Re-date');
  await expect(button(page, 'Week 1, 7 Sep – 11 Sep')).toBeVisible();
});

test("the year's weeks are filled in, and a week cannot take another's dates", async ({ page }) => {
  await openPlan(page);
  await tap(page, "Fill with the year's weeks");
  await expect(figure(page, 'Reached', '0/37')).toBeVisible();
  await tap(page, 'Edit plan');
  await tap(page, 'Week 2');
  await pickDate(page, 'First day', '2026-09-28');
  await tap(page, 'Save');
  await expect(text(page, 'Week 3 already has these dates.')).toBeVisible();
  await tap(page, 'Delete week');
  await tap(dialog(page), 'Delete');
  await expect(text(page, '36 weeks')).toBeVisible();
});

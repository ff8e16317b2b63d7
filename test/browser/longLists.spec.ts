import { scaleOf, studentsOf, times } from '../support/classSeed';
import { SMALL_CLASS } from '../support/smallClass';
import { button, control, expect, field, figure, openTab, tap, test } from './support/app';
import { pasteList } from './support/classLists';
import { fillGrid } from './support/grid';
import { importPlan, weekCard } from './support/plan';
import { seedClasses } from './support/seed';

async function openClass(page, route, overrides = {}) {
  await seedClasses(page, { ...SMALL_CLASS, students: studentsOf(200), ...overrides });
  await page.goto(`/class/class/${route}`);
}

async function scrollUntilInViewport(page, target) {
  await page.mouse.move(200, 600);
  await expect(async () => {
    if (await target.count()) await target.scrollIntoViewIfNeeded({ timeout: 500 });
    else await page.mouse.wheel(0, 1200);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('the last of 200 students in Notebook Mode gets their own plus', async ({ page }) => {
  await openClass(page, 'notebook');
  const plusButton = button(page, /^Plus for .*199X/);
  await scrollUntilInViewport(page, plusButton);
  await plusButton.click();
  await expect(control(page, 'group', /199X: 1,/)).toBeInViewport();
});

test('a list of 200 students renders only those near the viewport', async ({ page }) => {
  await openClass(page, 'students');
  await scrollUntilInViewport(page, button(page, /^Actions for .*120X/));
  await expect.poll(() => button(page, /^Actions for /).count()).toBeLessThan(100);
});

test('a list keeps its scroll position under a profile and behind another tab', async ({ page }) => {
  await openClass(page, 'students');
  const studentLink = button(page, /120X, No\./);
  await scrollUntilInViewport(page, studentLink);
  await studentLink.click();
  await expect(figure(page, 'Days late', 0)).toBeVisible();
  await tap(page, 'Back');
  await expect(studentLink).toBeInViewport();

  await openTab(page, 'Tasks');
  await expect(button(page, 'New task')).toBeVisible();
  await openTab(page, 'Students');
  await expect(studentLink).toBeInViewport();
});

for (const [tabName, route, rowName] of [
  ['Students', 'students', /^Actions for .*120X/],
  ['Assess', 'assess', /^Plus for .*120X/],
])
  test(`the ${tabName} tab shows its rows again after it is left during a scroll`, async ({ page }) => {
    await openClass(page, route);
    const row = button(page, rowName);
    await scrollUntilInViewport(page, row);
    await row.evaluate(async (element) => {
      element.scrollIntoView({ block: 'start' });
      await new Promise((resolve) => addEventListener('scroll', resolve, { capture: true, once: true }));
      document.querySelector('[role=tab][aria-label=Tasks]').click();
    });
    // The last scroll event follows 100 ms after the scrolling stops.
    await page.waitForTimeout(300);
    await openTab(page, tabName);
    await expect(row).toBeInViewport();
  });

test('Confirm scrolls to a red row at the end of a list of 80', async ({ page }) => {
  await openClass(page, 'students', { students: [] });
  await tap(page, 'Import list');
  const letters = 'bcdfghklm';
  const lines = times(
    79,
    (index) => `${100 + 2 * index} A${letters[index % 9]}i Ka${letters[Math.floor(index / 9)]}a`,
  );
  await pasteList(page, [...lines, '900 B3rk Ay'].join('\n'));
  await tap(page, 'Confirm');
  await expect(field(page, 'First name, row 80')).toBeInViewport();
});

test('showing the earlier weeks keeps the plan beside the current week', async ({ page }) => {
  await openClass(page, 'plan', { students: [] });
  await importPlan(page);
  await tap(page, 'Show 11 earlier weeks');
  await expect(weekCard(page, 11)).toBeInViewport({ ratio: 0.9 });
});

test('a bulk mark reaches the cells outside the viewport', async ({ page }) => {
  await openClass(page, 'assess', { students: studentsOf(36), scales: [scaleOf(6)] });
  await expect(button(page, /not assessed$/)).toHaveCount(36 * 6);
  await fillGrid(page, 'Level 3');
  await expect(button(page, /, Level 3$/)).toHaveCount(36 * 6);
});

import { test as base, expect } from '@playwright/test';

export { expect };

/** A Wednesday in week 12 of the 2026-2027 school year. */
export const TODAY = '2026-12-09';

export const setToday = (page, day, time = '10:00') =>
  page.clock.setSystemTime(new Date(`${day}T${time}:00+03:00`));

/** Each test starts as a fresh install on TODAY, and fails on any uncaught error. */
export const test = base.extend({
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await setToday(page, TODAY);
    await use(page);
    expect(errors).toEqual([]);
  },
});

/** A control by its whole name, or by the part before its hint. Screens beneath the top one don't count. */
export function control(scope, role, name) {
  const pattern =
    typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}($|[,:] )`) : name;
  return scope.getByRole(role, { name: pattern });
}

export const button = (scope, name) => control(scope, 'button', name);
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const text = (scope, words) => scope.getByText(words).filter({ visible: true }).first();
export const dialog = (page) => page.getByRole('dialog');
export const figure = (scope, label, value) => control(scope, 'group', `${label}: ${value}`).first();

export const tap = (scope, name) => button(scope, name).click();
export const openTab = (page, name) => control(page, 'tab', name).click();

export async function select(scope, label, option) {
  await tap(scope, label);
  await control(scope, 'radio', option).click();
}

export async function pickDate(scope, label, day) {
  await tap(scope, label);
  await scope.locator('input[type=date]').fill(day);
}

/** Runs SQL on the app's own database. Reload afterwards to show what it wrote. */
export async function sql(page, query, params = []) {
  await page.waitForFunction(() => 'sql' in window);
  return page.evaluate(([query, params]) => window.sql(query, params), [query, params]);
}

/** Call before a reload, which would abort a write that has only just started. */
export const waitForWrites = (page) => page.waitForFunction(() => !window.runningStatementCount);

/** Ends on the new class's Students tab, and gives its id. */
export async function createClass(page, name = '7-A', subject = 'Science') {
  await page.goto('/class/new');
  await field(page, 'Class name').fill(name);
  await field(page, 'Subject').fill(subject);
  await tap(page, 'Save');
  await page.waitForURL(/students/);
  return new URL(page.url()).pathname.split('/')[2];
}

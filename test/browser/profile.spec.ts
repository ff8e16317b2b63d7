import { SMALL_CLASS } from '../support/smallClass';
import { control, dialog, expect, field, openTab, sql, tap, test, text } from './support/app';
import { seedClasses } from './support/seed';

test.beforeEach(async ({ page }) => {
  await seedClasses(page, { ...SMALL_CLASS, notes: [{ kind: 'guidance', body: 'A private matter' }] });
  await page.goto('/');
  await tap(page, '7-A Science');
});

async function openNotes(page) {
  await tap(page, 'Ali Kaya');
  await openTab(page, 'Notes');
}

test('a guidance note stays folded until it is tapped', async ({ page }) => {
  await openNotes(page);
  await expect(control(page, 'heading', 'Guidance')).toBeVisible();
  await expect(page.getByText('A private matter')).toHaveCount(0);
  await tap(page, 'Show the note');
  await expect(text(page, 'A private matter')).toBeVisible();
});

test('a half-written note survives a back gesture and a tap outside its dialog', async ({ page }) => {
  await openNotes(page);
  await tap(page, 'Note actions');
  await tap(page, 'Edit');
  await field(page, 'Note').fill('Edited');
  await page.mouse.click(5, 5);
  await page.goBack();
  await tap(dialog(page), 'Save');
  await expect
    .poll(() => sql(page, 'select studentId, body from Note'))
    .toEqual([['class-student-0', 'Edited']]);
});

test('one behaviour label is logged for several students at once', async ({ page }) => {
  await tap(page, 'Class list');
  await tap(page, 'Log behaviour');
  await control(page, 'checkbox', 'Ali Kaya').click();
  await control(page, 'checkbox', 'Çağrı Öz').click();
  await tap(page, 'Choose a label');
  await tap(page, 'Worked hard');
  await expect
    .poll(() => sql(page, 'select studentId, kind from BehaviourEntry order by 1'))
    .toEqual([
      ['class-student-0', 'positive'],
      ['class-student-2', 'positive'],
    ]);
});

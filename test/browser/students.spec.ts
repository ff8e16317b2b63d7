import { SMALL_CLASS } from '../support/smallClass';
import { button, control, dialog, expect, field, sql, tap, test, text } from './support/app';
import { seedClasses } from './support/seed';

test.beforeEach(async ({ page }) => {
  await seedClasses(page, {
    ...SMALL_CLASS,
    rounds: [{ marks: [[4, 2]] }],
    notes: [{ kind: 'parent', body: 'Met' }],
  });
  await page.goto('/class/class/students');
});

const readOrder = async (page) =>
  (await sql(page, 'select firstName from Student order by orderIndex')).flat();

test('dragging a handle reorders the students', async ({ page }) => {
  await tap(page, 'Class list');
  await tap(page, 'Reorder');
  const handle = control(page, 'img', 'Drag Ali Kaya');
  await handle.hover();
  const start = await handle.boundingBox();
  // The list ignores presses until it has measured its rows. A dragged row scales up.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect
      .poll(async () => (await handle.boundingBox()).width, { timeout: 2000 })
      .toBeGreaterThan(start.width);
  }).toPass({ timeout: 15_000 });
  await page.mouse.move(start.x + 22, start.y + 140, { steps: 15 });
  await expect
    .poll(async () => (await control(page, 'img', 'Drag Çağrı Öz').boundingBox()).y)
    .toBeLessThan(start.y + 80);
  await page.mouse.up();
  await expect.poll(() => readOrder(page)).toEqual(['İpek', 'Çağrı', 'Ali']);
});

test('sorting by number stores the order', async ({ page }) => {
  await tap(page, 'Class list');
  await tap(page, 'Sort by number');
  await expect.poll(() => readOrder(page)).toEqual(['İpek', 'Ali', 'Çağrı']);
});

test('a school number that is in use is refused beside its field', async ({ page }) => {
  await tap(page, 'Add student');
  await field(page, 'School number').fill('15');
  await field(page, 'First name').fill('Ece');
  await tap(page, 'Save');
  await expect(dialog(page).getByRole('alert')).toHaveText('Number 15 already belongs to Ali Kaya.');
});

test('deleting a class lists what goes with it', async ({ page }) => {
  await tap(page, 'Edit class');
  await tap(page, 'Delete class');
  await expect(dialog(page)).toContainText('3 students, 1 scale, 0 tasks, 2 marks, 1 note');
  await tap(dialog(page), 'Delete');
  await expect(text(page, 'Add your first class')).toBeVisible();
});

test('search from Home finds a student without Turkish letters and opens the profile', async ({ page }) => {
  await tap(page, 'Back');
  await tap(page, 'Search');
  await page.getByRole('searchbox').fill('cagri');
  await expect(button(page, 'Ali Kaya')).toHaveCount(0);
  await tap(page, 'Çağrı Öz');
  await expect(control(page, 'heading', 'Çağrı Öz')).toBeVisible();
});

test('the language setting changes screens that are already open', async ({ page }) => {
  await tap(page, 'Back');
  await tap(page, 'Settings');
  await control(page, 'radio', 'Türkçe').click();
  await tap(page, 'Geri');
  await expect(button(page, '7-A Science, 3 öğrenci')).toBeVisible();
});

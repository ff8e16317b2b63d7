import {
  button,
  control,
  createClass,
  dialog,
  expect,
  field,
  figure,
  openTab,
  tap,
  test,
  waitForWrites,
} from './support/app';
import { confirmList, pickList } from './support/classLists';
import { shareAs, skipNames } from './support/export';
import { fillGrid, getCell, getScoreCell } from './support/grid';

test('acceptance 1: a new class with three typed students shows 3 students on its card', async ({ page }) => {
  await page.goto('/');
  await expect(control(page, 'heading', 'Add your first class')).toBeVisible();
  await tap(page, 'Enter manually');
  await field(page, 'Class name').fill('7-A Science');
  await tap(page, 'Save');

  await tap(page, 'Add student');
  for (const [firstName, action] of [
    ['Ali', 'Save and add another'],
    ['Ece', 'Save and add another'],
    ['Can', 'Save'],
  ]) {
    await expect(field(page, 'First name')).toHaveValue('');
    await field(page, 'First name').fill(firstName);
    await tap(dialog(page), action);
  }
  await tap(page, 'Back');

  await expect(button(page, '7-A Science, 3 students')).toBeVisible();
});

test('an e-Okul list is imported, marked with a new rubric, reloaded and exported', async ({ page }) => {
  await createClass(page);
  await tap(page, 'Import list');
  await pickList(page, 'test/fixtures/classLists/eokul-middle-school.XLS');
  await confirmList(page);

  await openTab(page, 'Assess');
  await tap(page, 'New scale');
  await field(page, 'Scale name').fill('Lab work');
  await control(page, 'radio', 'Rubric').click();
  await field(page, 'Criterion 1').fill('Planning');
  await tap(page, 'Add criterion');
  await field(page, 'Criterion 2').fill('Method');
  await tap(page, 'Save');

  await fillGrid(page, 'Good');
  await getCell(page, 'ASLI TEMSİLİ', 'Planning').click();
  await expect(getScoreCell(page, 'ASLI TEMSİLİ', 88)).toBeVisible();
  await waitForWrites(page);
  await page.reload();
  await expect(figure(page, 'Class average', 75.5)).toBeVisible();

  await tap(page, 'Export');
  await skipNames(page);
  const pdf = await shareAs(page, 'PDF');
  const docx = await shareAs(page, 'DOCX');
  const expectedRows = expect.arrayContaining(['1 4 ASLI TEMSİLİ 4 3 88', '27 1031 ELİF KURGU 3 3 75']);
  expect(pdf.lines).toEqual(expectedRows);
  expect(docx.rows.map((cells) => cells.join(' '))).toEqual(expectedRows);
});

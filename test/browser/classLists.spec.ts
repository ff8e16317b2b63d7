import { schoolClasses } from '../../dev/sample/schoolList';
import { seedStatements } from '../support/classSeed';
import { button, control, dialog, expect, field, figure, select, sql, tap, test, text } from './support/app';
import {
  confirmList,
  createTickedClasses,
  pasteList,
  pdfFile,
  pickList,
  rollOf,
  xlsFile,
} from './support/classLists';

const student = (schoolNo, firstName, lastName) => ({ schoolNo, firstName, lastName });
const asRoll = (students) => students.map((own) => `${own.schoolNo} ${own.firstName}|${own.lastName}`);

async function importInto(page, seed, extraStatements = []) {
  await page.goto('/import');
  await expect(button(page, 'Paste text')).toBeVisible();
  for (const [query, params] of [...seedStatements(seed), ...extraStatements]) await sql(page, query, params);
  await page.goto('/class/class/students');
  await tap(page, 'Import list');
}

test('acceptance 6: an Excel list with an existing number updates that student', async ({ page }) => {
  await importInto(page, { students: [student('15', 'Ali', 'Kaya'), student('40', 'Ece', 'Tan')] });
  const students = [
    student('15', 'ALİ CAN', 'KAYA'),
    student('22', 'IŞIL', 'ÖZ'),
    student('40', 'Ece', 'Tan'),
  ];
  await pickList(page, xlsFile([{ name: '7-A', students }]));

  await expect(text(page, 'Updated: Ali Kaya → ALİ CAN KAYA')).toBeVisible();
  for (const label of ['New', 'Updated', 'Unchanged']) await expect(figure(page, label, 1)).toBeVisible();
  await confirmList(page);

  await expect(text(page, 'ALİ CAN KAYA')).toBeVisible();
  expect(await rollOf(page, 'class')).toEqual(asRoll(students));
  expect(await sql(page, `select id from Student where schoolNo = '15'`)).toEqual([['class-student-0']]);
});

test('a whole-school file creates the ticked classes, and a second import adds nothing', async ({ page }) => {
  const school = schoolClasses(30);
  for (const shown of ['New', 'Unchanged']) {
    await page.goto('/import');
    await pickList(page, xlsFile(school));
    await createTickedClasses(page, ['7-A', '5-B'], 'Science');
    const classes = await sql(page, 'select id, name, gradeLevel, subject from SchoolClass order by name');
    expect(
      classes.map((row) => row.slice(1).join()),
      shown,
    ).toEqual(['5-B,5,Science', '7-A,7,Science']);
    expect(await rollOf(page, classes[1][0])).toEqual(asRoll(school[2].students));
  }
});

test('a PDF is read with no network, and asks which class; a long read can be cancelled', async ({
  page,
  browser,
}) => {
  const school = schoolClasses(3, 12);
  await importInto(page, { students: [student('1', 'Ece', 'Tan')] });
  const hosts = new Set();
  page.on(
    'request',
    (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).hostname),
  );

  await pickList(page, await pdfFile(browser, Array(150).fill(schoolClasses(1, 2)[0])), 'PDF');
  await expect(page.getByRole('progressbar', { name: 'Reading the list' })).toBeVisible();
  await tap(page, 'Cancel');
  await expect(page.locator('iframe')).toHaveCount(0);

  const file = await pdfFile(browser, school);
  await pickList(page, { ...file, buffer: file.buffer.subarray(0, 400) }, 'PDF');
  await expect(page.getByRole('alert')).toContainText("Couldn't read this file");

  await pickList(page, file, 'Choose another file');
  await tap(page, '6-A');
  await confirmList(page);
  expect(await rollOf(page, 'class')).toEqual(['1 Ece|Tan', ...asRoll(school[1].students)]);
  expect([...hosts].filter((host) => host !== 'localhost')).toEqual([]);
});

test('red rows and questions hold Confirm back until they are settled', async ({ page }) => {
  await importInto(page, {
    students: [student('15', 'Ali', 'Kaya'), student('40', 'Ece', 'Tan'), student('41', 'Efe', 'Ak')],
    notes: [{ student: 0, kind: 'parent', body: 'Met his mother.' }],
  });
  await pasteList(page, '15 Zehra Demir\n20 Can Su\n20 Naz Er\n31 B3rk Ay');
  await expect(figure(page, 'To check', 4)).toBeVisible();
  await tap(page, 'Confirm');
  await expect(text(page, 'Check the coloured rows first.')).toBeVisible();

  await tap(page, 'Another child');
  await field(page, 'Number, row 3').fill('21');
  await tap(page, 'Drop row 4');
  await control(page, 'checkbox', 'Ece Tan').click();
  await confirmList(page);

  expect(await rollOf(page, 'class')).toEqual([
    '15 Ali|Kaya (left)',
    '15 Zehra|Demir',
    '20 Can|Su',
    '21 Naz|Er',
    '40 Ece|Tan (left)',
    '41 Efe|Ak',
  ]);
  expect(await sql(page, 'select studentId from Note')).toEqual([['class-student-0']]);
});

test("an import's newcomer, leaver and corrected name reach the class's other subject", async ({ page }) => {
  const students = [student('15', 'Ali', 'Kaya'), student('40', 'Ece', 'Tan'), student('41', 'Efe', 'Ak')];
  await importInto(page, { students }, [
    ...seedStatements({ id: 'maths', subject: 'Maths', students }),
    [`update Student set personId = schoolNo`],
  ]);
  await pasteList(page, '15 Ali Can Kaya\n41 Efe Ak\n52 Naz Er');
  await control(page, 'checkbox', 'Ece Tan').click();
  await confirmList(page);

  await expect(control(dialog(page), 'checkbox', '7-A Maths')).toBeChecked();
  await tap(dialog(page), 'Apply');
  await expect
    .poll(() => rollOf(page, 'maths'))
    .toEqual(['15 Ali Can|Kaya', '40 Ece|Tan (left)', '41 Efe|Ak', '52 Naz|Er']);
});

test('a list without a title asks for a name, and its columns can be corrected', async ({ page }) => {
  await page.goto('/import');
  await pasteList(page, '12\tKaya\tAli\n30\tTan\tEce');
  await tap(page, 'Columns');
  await select(dialog(page), 'Kaya, Tan…', 'Last name');
  await select(dialog(page), 'Ali, Ece…', 'First name');
  await tap(page, 'Apply');
  await tap(page, 'Confirm');
  await expect(button(page, 'Columns')).toBeVisible();
  await expect(text(page, 'Give the class a name and a grade.')).toBeVisible();

  await field(page, 'Class name').fill('3-C');
  await confirmList(page);
  const [[classId, grade]] = await sql(page, 'select id, gradeLevel from SchoolClass');
  await expect(page).toHaveURL(`/class/${classId}/students`);
  expect([grade, await rollOf(page, classId)]).toEqual([3, ['12 Ali|Kaya', '30 Ece|Tan']]);
});

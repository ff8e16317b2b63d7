import { scaleOf, studentsOf, times } from '../support/classSeed';
import { button, control, dialog, expect, field, select, tap, test, text } from './support/app';
import { preview, shareAs, skipNames } from './support/export';
import { seedClasses } from './support/seed';
import { startTapCounter } from './support/taps';

const A4 = [210, 297];

const SMALL = {
  students: [
    { schoolNo: '15', firstName: "<b>O'Neil &", lastName: 'Co' },
    { schoolNo: '7', firstName: 'Işıl', lastName: 'Çağlar' },
    { schoolNo: '120', firstName: '=1+1', lastName: '<script>' },
  ],
  scales: [scaleOf(10)],
  rounds: [
    { date: '2026-10-07', marks: [[4], [4], [4]] },
    // The first row is 23 of 40 points.
    { marks: [[3, 3, 3, 2, 2, 2, 2, 2, 2, 2], [4, 2], []] },
  ],
  notes: [
    { kind: 'development', body: 'Reads well' },
    { kind: 'guidance', body: 'A private matter' },
  ],
};

const marked = (students, criteria) => ({
  students: studentsOf(students),
  scales: [scaleOf(criteria)],
  rounds: [{ marks: times(students, () => times(criteria, () => 3)) }],
});

async function openExport(page, seed, query = '') {
  await seedClasses(page, { names: { schoolName: 'Atatürk Ortaokulu' }, ...seed });
  await page.goto(`/class/class/export${query}`);
}

const countOf = (pattern, words) => new Set(words.match(pattern)).size;

test('acceptance 9: a scale exports as DOCX and PDF, with every student, criterion and score', async ({
  page,
}) => {
  await openExport(page, { ...SMALL, names: {} });
  await field(dialog(page), 'School').fill('Atatürk Ortaokulu');
  await field(dialog(page), 'Principal').fill('Mehmet Çelik');
  await tap(dialog(page), 'Save');

  await expect(preview(page).getByText('Mehmet Çelik')).toBeAttached();
  await expect(preview(page).locator('tr', { hasText: "<b>O'Neil & Co" }).locator('td').last()).toHaveText(
    '58',
  );
  await expect(text(page, '1 student is partly assessed. 1 student has no score.')).toBeVisible();

  const [pdf, docx] = [await shareAs(page, 'PDF'), await shareAs(page, 'DOCX')];
  const rows = [
    '1 7 Işıl Çağlar 4 2 75',
    "2 15 <b>O'Neil & Co 3 3 3 2 2 2 2 2 2 2 58",
    '3 120 =1+1 <script> —',
  ];
  expect(pdf.lines).toEqual(expect.arrayContaining(rows));
  expect(docx.rows.map((cells) => cells.filter(Boolean).join(' '))).toEqual(expect.arrayContaining(rows));
  for (const file of [pdf, docx]) {
    expect(file.name).toMatch(/^7-A Science - Lab work - 2026-11-04\.(pdf|docx)$/);
    expect(file.text).toContain('2026-2027 SCHOOL YEAR ATATÜRK ORTAOKULU');
    expect(countOf(/K\d+X/g, file.text)).toBe(10);
  }

  await select(page, 'Round', '7 Oct 2026');
  await expect(preview(page).locator('tr', { hasText: 'Işıl' }).locator('td').last()).toHaveText('100');
  await tap(page, 'Print');
  await expect(page.frameLocator('#printed').getByText('07.10.2026')).toBeAttached();
});

test('36 students by 20 criteria fit one A4 page, and the names are asked for only once', async ({
  page,
}) => {
  await openExport(page, { ...marked(36, 20), names: {} });
  await skipNames(page);
  await page.reload();

  const { pages } = await shareAs(page, 'PDF');
  expect(pages.map(({ millimetres }) => millimetres)).toEqual([A4]);
  expect(pages[0].smallestType).toBeGreaterThan(6.99);
  expect(countOf(/ŞAHİNOĞLU\d+X/g, pages[0].text)).toBe(36);
});

for (const [students, criteria, paper] of [
  [200, 20, A4],
  [36, 40, [297, 210]],
])
  test(`${students} students by ${criteria} criteria lose nothing, and each page has the heading`, async ({
    page,
  }) => {
    await openExport(page, marked(students, criteria));
    const pdf = await shareAs(page, 'PDF');

    expect(countOf(/ŞAHİNOĞLU\d+X/g, pdf.text)).toBe(students);
    expect(countOf(/K\d+X/g, pdf.text)).toBe(criteria);
    expect(pdf.lines.filter((line) => line.endsWith(`${'3 '.repeat(criteria)}75`))).toHaveLength(students);
    pdf.pages.forEach(({ text: words, millimetres }, index) => {
      expect(millimetres).toEqual(paper);
      expect(words).toContain('CLASS 7-A SCIENCE COURSE TERM 1 LAB WORK');
      expect(words).toContain(`Page ${index + 1} of ${pdf.pages.length}`);
    });
  });

test("the parents' summary takes a note only when it is ticked, and only for its own child", async ({
  page,
}) => {
  await openExport(page, SMALL, '?kind=student&studentId=class-student-0');
  const sheet = preview(page).locator('body');
  await expect(sheet).toContainText("O'Neil");
  await expect(sheet).not.toContainText(/Reads well|private|Işıl/);
  await expect(page.getByText('A private matter')).toHaveCount(0);

  await control(page, 'checkbox', /Reads well/).click();
  await expect(sheet).toContainText('Reads well');
  await select(page, 'Student', 'Işıl Çağlar');
  await expect(sheet).toContainText('Işıl');
  await expect(sheet).not.toContainText(/Reads well|O'Neil/);
});

test('a missing task and a file that cannot be made each say what to do', async ({ page }) => {
  await openExport(page, SMALL, '?kind=task');
  await expect(text(page, 'Add a task on the Tasks tab first.')).toBeVisible();
  await expect(button(page, 'Share')).toHaveCount(0);

  await select(page, 'Document', 'Blank scale');
  await page.route('**/pdf/portrait', (route) => route.abort(), { times: 1 });
  await tap(page, 'Share');
  await expect(text(page, "Couldn't make the file. Try again.")).toBeVisible();
  expect((await shareAs(page, 'PDF')).lines).toContain('1 7 Işıl Çağlar');
});

test("eight classes' term paperwork takes six taps or fewer from Home", async ({ page }) => {
  const classNames = [...'ABCDEFGH'].map((letter) => `7-${letter}`);
  const tasks = [{ title: 'Volcano', scale: 0, marks: [[4, 4]], progress: [{}] }];
  await seedClasses(page, ...classNames.map((name) => ({ ...marked(2, 2), id: name, name, tasks })));
  const getTapCount = await startTapCounter(page);
  await page.goto('/');

  await tap(page, 'Export the term');
  await skipNames(page);
  const { lines } = await shareAs(page, 'PDF');

  expect(lines.filter((line) => line.startsWith('CLASS '))).toEqual(
    classNames.flatMap((name) =>
      ['LAB WORK', 'VOLCANO'].map((title) => `CLASS ${name} SCIENCE COURSE TERM 1 ${title}`),
    ),
  );
  expect(getTapCount()).toBe(4);
});

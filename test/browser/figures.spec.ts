// Every expected figure is a literal, calculated without the app's code.
import { levelsOf, scaleOf } from '../support/classSeed';
import { button, dialog, expect, figure, openTab, select, tap, test } from './support/app';
import { shareAs } from './support/export';
import { seedClasses } from './support/seed';

const SEED = {
  names: { schoolName: 'Atatürk Ortaokulu' },
  students: [
    { schoolNo: '3', firstName: 'Ada', lastName: 'Ak' },
    { schoolNo: '12', firstName: 'Berk', lastName: 'Bal' },
    { schoolNo: '25', firstName: 'Cem', lastName: 'Can' },
    { schoolNo: '140', firstName: 'Deniz', lastName: 'Dal' },
  ],
  scales: [scaleOf(4), { ...scaleOf(2, levelsOf(0, 2.5, 4)), name: 'Homework', maxScore: 20 }],
  // prettier-ignore
  rounds: [
    // 6.5/8, 5/8 and 8/8 of 20 are 16, 13 and 20.
    { scale: 1, date: '2026-11-04', marks: [[3, 2], [2, 2], [], [3, 3]] },
    { scale: 0, date: '2026-12-09', createdAt: 9, marks: [[4, 3, 2, 1], [4, 1, null, 4], [null, null, null, 2], [4, 4, 3, 4]] },
  ],
  tasks: [
    {
      title: 'Volcano',
      scale: 0,
      dueOn: '2026-12-18',
      // prettier-ignore
      marks: [[4, 4, 3, 3], [2, 2, 1, 4], [3, 3, 3, 1]],
      progress: [{}, {}, {}, { notHandedIn: true }],
    },
  ],
};

// `points` are the Lab work cells. A score of '—' is unassessed; a missing one means that the student is not listed.
const EXPECTED_BEFORE = {
  students: [
    { name: 'Ada Ak', homework: 16, points: '4 3 2 1', lab: 63, task: 88, average: 77 },
    { name: 'Berk Bal', homework: 13, points: '4 1 4', lab: 75, task: 56, average: 65.3 },
    { name: 'Cem Can', homework: '—', points: '2', lab: 50, task: 63, average: 56.5 },
    { name: 'Deniz Dal', homework: 20, points: '4 4 3 4', lab: 94, task: 0, average: 64.7 },
  ],
  classAverages: { homework: 16.3, lab: 70.5, task: 51.8, average: 65.9 },
};

// Criterion 4 of Lab work is removed, and Deniz leaves on 9 December.
const EXPECTED_AFTER = {
  students: [
    { name: 'Ada Ak', homework: 16, points: '4 3 2', lab: 75, task: 92, average: 82.3 },
    { name: 'Berk Bal', homework: 13, points: '4 1', lab: 63, task: 42, average: 56.7 },
    { name: 'Cem Can', homework: '—', points: '', lab: '—', task: 75, average: 75 },
    // Only the profile still shows the score given on the day of leaving.
    { name: 'Deniz Dal', homework: 20, uncountedLab: 92, average: 100 },
  ],
  classAverages: { homework: 16.3, lab: 69, task: 69.7, average: 78.5 },
};

const joinCells = (cells) => cells.filter((cell) => cell || cell === 0).join(' ');
const filterListed = (students, column) => students.filter((student) => column in student);

async function expectScoreLabels(page, students, column) {
  const listed = filterListed(students, column);
  await expect(button(page, /, score /)).toHaveCount(listed.length);
  for (const student of listed)
    await expect(button(page, new RegExp(`^${student.name}, .*score ${student[column]}($|,)`))).toBeVisible();
}

async function expectGrid(page, { students, classAverages }) {
  await openTab(page, 'Assess');
  await expect(figure(page, 'Class average', classAverages.lab)).toBeVisible();
  await expectScoreLabels(page, students, 'lab');
}

async function expectTask(page, { students, classAverages }) {
  await openTab(page, 'Tasks');
  await tap(page, 'Volcano');
  await expect(figure(page, 'Average', classAverages.task)).toBeVisible();
  await expectScoreLabels(page, students, 'task');
  await tap(page, 'Back');
}

async function expectReportsAndProfiles(page, { students, classAverages }) {
  await openTab(page, 'Reports');
  await expect(figure(page, 'Class average', classAverages.average)).toBeVisible();
  for (const { name, homework, lab, uncountedLab, task, average } of students) {
    await tap(page, new RegExp(`^${name}, .*average ${average}, rank`));
    await expect(figure(page, 'Average', average)).toBeVisible();
    for (const [title, score, suffix] of [
      ['Homework', homework, ' / 20'],
      ['Lab work', lab ?? uncountedLab, ''],
      ['Volcano', task, ''],
    ])
      if (typeof score === 'number') await expect(figure(page, title, score + suffix)).toBeVisible();
      else await expect(page.getByRole('group', { name: `${title}:` })).toHaveCount(0);
    await tap(page, 'Back');
  }
}

/** Shares the open document, and returns its student and average rows without the two number columns. */
async function readTableRows(page, format) {
  const { lines, rows } = await shareAs(page, format);
  return (lines ?? rows.map(joinCells))
    .filter((line) => /^(\d+ \d+ [A-Z]|Class average)/.test(line))
    .map((line) => line.replace(/^\d+ \d+ /, ''));
}

async function expectDocuments(page, { students, classAverages }) {
  await openTab(page, 'Students');
  await tap(page, 'Export');
  for (const format of ['PDF', 'DOCX'])
    expect(await readTableRows(page, format)).toEqual([
      ...filterListed(students, 'lab').map(({ name, points, lab }) => joinCells([name, points, lab])),
      `Class average ${classAverages.lab}`,
    ]);

  await select(page, 'Document', 'Class summary');
  const formatScores = ({ homework, lab, task, average }) =>
    joinCells([homework, lab, task, average].filter((cell) => cell !== '—'));
  const expectedRows = [
    // The zeros are participation, days absent and days late.
    ...students.map((student) => `${student.name} ${formatScores(student)} 0 0 0`),
    `Class average ${formatScores(classAverages)}`,
  ];
  for (const format of ['PDF', 'DOCX', 'XLSX'])
    expect(await readTableRows(page, format)).toEqual(expectedRows);
  await tap(page, 'Back');
}

async function expectFigures(page, expected) {
  await expectGrid(page, expected);
  await expectTask(page, expected);
  await expectReportsAndProfiles(page, expected);
  await expectDocuments(page, expected);
}

test('screens and files show the same figures, also after a criterion is removed and a student leaves', async ({
  page,
}) => {
  test.slow();
  await seedClasses(page, SEED);
  await page.goto('/class/class/students');
  await expectFigures(page, EXPECTED_BEFORE);

  await tap(page, 'Actions for Deniz Dal');
  await tap(dialog(page), 'Mark as left');
  await tap(dialog(page).filter({ hasText: 'Left on' }), 'Mark as left');
  await openTab(page, 'Assess');
  await tap(page, 'Scale and round actions');
  await tap(dialog(page), 'Edit scale');
  await tap(page, 'Remove criterion 4');
  await tap(page, 'Save');
  await tap(dialog(page), 'Change this scale and rescore');

  await expectFigures(page, EXPECTED_AFTER);
});

import { KINDS } from '@/features/export/choice';
import { termDocument } from '@/features/export/documents';
import { loadYearRecords } from '@/features/export/repository';
import { summarise } from '@/features/reports/summary';
import { toXlsx } from '@/lib/documents/xlsx';
import { scaleOf, studentsOf, times } from '../../support/classSeed';
import { readXlsx } from '../../support/readDocuments';
import { createSeededDatabase } from '../../support/seededDatabase';
import { documentOf, materialOf, pagesOf, throughDocx } from './support';

const levels = ['Weak', 'Fair', 'Good', 'Great'].map((label, index) => ({
  label,
  points: index + 1,
  description: `${label} work`,
}));
const week = { weekNo: 1, startDate: '2026-09-14', endDate: '2026-09-18', unit: 'Space', topic: 'The Sun' };

const CLASS = {
  students: ['Ada', 'Bora', 'Cem'].map((firstName, index) => ({
    schoolNo: `${index + 11}`,
    firstName,
    lastName: 'Er',
  })),
  plan: [
    { ...week, outcomeCode: 'FB.1', outcomeText: 'Observes', reachedOn: '2026-09-17' },
    { ...week, outcomeCode: 'FB.2', outcomeText: 'Models' },
  ],
  scales: [
    {
      name: 'Lab',
      criteria: [
        { title: 'Plans', levels, outcomeId: 'class-week-0' },
        { title: 'Reports', levels },
      ],
    },
  ],
  rounds: [
    {
      marks: [
        [3, 3],
        [1, 2],
        [4, 4],
      ],
    },
  ],
  tasks: [
    {
      title: 'Volcano',
      scale: 0,
      marks: [
        [4, 3],
        [4, 4],
      ],
      progress: [{ topic: 'Etna, with Bora' }, { notHandedIn: true }],
    },
  ],
  taps: [1, 1, 1, -1].map((delta) => ({ delta })),
  absences: [
    { status: 'absent' },
    { status: 'late', date: '2026-11-11' },
    { status: 'absent', date: '2027-03-01' },
  ],
  notes: [
    { kind: 'parent', body: 'Met her mother.\nAgreed on reading.' },
    { kind: 'guidance', body: 'A private matter' },
    { kind: 'parent', body: 'Met his father', student: 1 },
  ],
};

const read = async (wish, ticked, seed = CLASS) =>
  throughDocx(documentOf(await materialOf(seed), wish, ticked));

test("a task's sheet lists those who were given it, with topics, and work not handed in as 0", async () => {
  const { rows } = await read({ taskId: 'class-task-0' });
  expect(rows.slice(1, -1)).toEqual([
    ['1', '11', 'Ada Er', 'Etna, with Bora', '4', '3', '88'],
    ['2', '12', 'Bora Er', 'Not handed in', '', '', '0'],
    ['', '', 'Class average', '', '', '', '44'],
  ]);
});

test('each student has a rubric page with their own levels ticked', async () => {
  const document = documentOf(await materialOf(CLASS), { kind: 'rubrics', roundId: 'class-round-0' });
  const { text, rows } = await throughDocx({ ...document, sheets: [document.sheets[1]] });

  expect(pagesOf(document)).toHaveLength(3);
  expect(rows[2]).toEqual(['2. Reports', 'Weak work', '✓ Fair work', 'Good work', 'Great work', '2']);
  expect(text).toMatch(/Bora Er[^]*Score: 38 \/ 100/);
  expect(text).not.toMatch(/Ada|Cem/);
});

test("the spreadsheet holds figures as numbers, school numbers as text, and the period's absences", async () => {
  const material = await materialOf(CLASS);
  const rowsIn = (period) => readXlsx(toXlsx(documentOf(material, { kind: 'summary', period }))).rows;
  expect(rowsIn('1')).toContainEqual([1, '11', 'Ada Er', 75, 88, 81.5, 2, 1, 1]);
  expect(rowsIn('1')).toContainEqual([3, '13', 'Cem Er', 100, null, 100, 0, 0, 0]);
  expect(rowsIn('year')).toContainEqual([1, '11', 'Ada Er', 75, 88, 81.5, 2, 2, 1]);
});

test('in grades 1 to 4 both summaries lead with level labels', async () => {
  const primary = { ...CLASS, gradeLevel: 3 };
  expect((await read({ kind: 'summary' }, [], primary)).rows[1].slice(2, 5)).toEqual([
    'Ada Er',
    'Good',
    '75',
  ]);
  const { rows } = await read({ kind: 'student' }, [], primary);
  expect(rows[0]).toEqual(['Level', 'Good']);
  expect(rows).toContainEqual(['04.11.2026', 'Lab', 'Good', '75 / 100']);
});

test('the plan gives the day on which each outcome was reached', async () => {
  const { rows } = await read({ kind: 'plan' });
  expect(rows.slice(1, 3).map((row) => row.slice(4))).toEqual([
    ['FB.1 Observes', '17.09.2026'],
    ['FB.2 Models', ''],
  ]);
});

test("a meeting record holds that one note, under its own child's name", async () => {
  const { text } = await read({ noteId: 'class-note-2' });
  expect(text).toMatch(/Bora Er[^]*10\.11\.2026[^]*Met his father/);
  expect(text).not.toMatch(/Ada|mother/);

  for (const noteId of ['class-note-1', 'class-note-2', ''])
    expect((await read({ kind: 'meeting', studentId: 'class-student-0', noteId })).text).not.toMatch(
      /Met h|private/,
    );
});

test("the parents' summary names no other child, and holds only this child's ticked notes", async () => {
  const wish = { studentId: 'class-student-0' };
  const plain = await read(wish);
  expect(plain.rows).toEqual(
    expect.arrayContaining([
      ['Average', '81.5'],
      ['FB.1 Observes', '88%'],
    ]),
  );
  expect(plain.text).not.toMatch(/Bora|Cem|mother|private|father/);

  const { text } = await read(wish, ['class-note-0', 'class-note-2']);
  expect(text).toContain('Met her mother.\nAgreed on reading.');
  expect(text).not.toMatch(/private|father/);
});

test("the parents' summary of a very full term stays on one page, and says what it leaves out", async () => {
  const material = await materialOf({ ...CLASS, rounds: times(90, () => ({ marks: [[3, 3]] })) });
  const document = documentOf(material, { kind: 'student' });
  expect(pagesOf(document)).toHaveLength(1);
  expect((await throughDocx(document)).text).toMatch(/Rows left out for space: \d+/);
});

test('a student, round or task that is gone is not replaced by another', async () => {
  const material = await materialOf(CLASS);
  for (const name of ['studentId', 'roundId', 'taskId'])
    expect(documentOf(material, { [name]: 'gone' })).toBeUndefined();
});

test('an empty class has no documents', async () => {
  const material = await materialOf({ students: [] });
  expect(KINDS.filter((kind) => documentOf(material, { kind }))).toEqual([]);
});

test("an archived year's term has each class's scored sheets of that term, under that year's names", async () => {
  const archived = (id) => ({
    id,
    name: id,
    year: '2025-2026',
    names: { principalName: 'Earlier Principal' },
    students: studentsOf(2),
    scales: [scaleOf(2)],
    rounds: [
      { date: '2025-10-01', marks: [[1, 2]] },
      { date: '2025-10-08' },
      { date: '2026-03-02', marks: [[1, 2]] },
    ],
    tasks: [{ title: 'Poster', dueOn: '2025-12-01', progress: [{ score: 90 }] }],
  });
  const database = await createSeededDatabase(CLASS, archived('6-B'), archived('6-A'));
  const { records } = await database.read((db) => loadYearRecords(db, '2025-2026'));
  const terms = records.map((record) => ({ ...record, summary: summarise(record, 1) }));
  const document = termDocument(terms, 1, true);

  expect(document.sheets.map(({ heading }) => heading[1])).toEqual(
    ['6-A', '6-B'].flatMap((name) =>
      ['LAB WORK', 'POSTER', 'CLASS SUMMARY'].map((title) => `CLASS ${name} SCIENCE COURSE TERM 1 ${title}`),
    ),
  );
  expect((await throughDocx(document)).text.match(/Earlier Principal/g)).toHaveLength(6);
});

import fc from 'fast-check';
import { shownTotal } from '@/features/participation/counts';
import { loadProfile } from '@/features/profile/profile';
import { loadClassRecord } from '@/features/reports/classRecord';
import { entryRows } from '@/features/reports/entryRows';
import { bySkill, masteryOf } from '@/features/reports/mastery';
import { marksOf, summarise, usualLevel } from '@/features/reports/summary';
import { weeklyTrend } from '@/features/reports/trend';
import { levelsOf } from '../../support/classSeed';
import { createSeededDatabase } from '../../support/seededDatabase';
import { RUBRIC, SMALL_CLASS, STUDENTS } from '../../support/smallClass';

async function loadSummary(overrides, period = 'year', studentId = undefined) {
  const database = await createSeededDatabase({ ...SMALL_CLASS, ...overrides });
  const record = await database.read(async (db) =>
    studentId ? (await loadProfile(db, studentId)).record : loadClassRecord(db, 'class'),
  );
  return summarise(record, period);
}

test('an average counts each round and task once, as a percentage', async () => {
  const outOfTwenty = { name: 'Quiz', maxScore: 20, criteria: [{ title: 'Answer', levels: levelsOf(4, 5) }] };
  const { rows } = await loadSummary({
    scales: [RUBRIC, outOfTwenty],
    rounds: [{ marks: [[4, 2]] }],
    tasks: [
      { title: 'Graded', scale: 1, marks: [[1]], progress: [{}] },
      { title: 'Missing', progress: [{ notHandedIn: true }] },
    ],
  });
  expect(rows.map((row) => row.average)).toEqual([51.7, null, null]);
});

test('tied students share a rank', async () => {
  const { rows } = await loadSummary({ rounds: [{ marks: [[4], [2], [4]] }] });
  expect(rows.map((row) => row.rank)).toEqual([1, 3, 1]);
});

test.each([
  [1, 3, 50],
  [2, 2, 25],
])('with a March leaver, term %d has %d students and averages %d', async (term, rowCount, average) => {
  const marks = [[4], [1], [1]];
  const students = [{ ...STUDENTS[0], leftOn: '2027-03-01' }, ...STUDENTS.slice(1)];
  const summary = await loadSummary({ students, rounds: [{ marks }, { marks, date: '2027-04-05' }] }, term);
  expect(summary.rows).toHaveLength(rowCount);
  expect(summary.average).toBe(average);
});

test.each([
  [1, 0],
  [2, 3],
  ['year', 1],
])('participation in period %s is floored only for display, at %d', async (period, expected) => {
  const firstTermTap = { delta: -1, date: '2027-01-31' };
  const secondTermTap = { delta: 1, date: '2027-02-01' };
  const taps = [firstTermTap, firstTermTap, secondTermTap, secondTermTap, secondTermTap];
  expect(shownTotal((await loadSummary({ taps }, period)).rows[0].participation)).toBe(expected);
});

test('a skill figure divides the sum of points by the sum of maximum points', async () => {
  const criteria = [
    { title: 'Out of four', skillCode: 'KB2.2', levels: levelsOf(3, 4) },
    { title: 'Out of five', skillCode: 'KB2.2', levels: levelsOf(2, 5) },
  ];
  const summary = await loadSummary({
    scales: [{ name: 'Skills', criteria }],
    rounds: [{ marks: [[1, 1]] }],
  });
  expect(masteryOf(marksOf(summary, summary.rows[0]), bySkill)).toMatchObject([{ percent: 56 }]);
});

test('a week without marks is a gap in the trend', async () => {
  const rounds = [
    { date: '2026-12-23', marks: [[4], [2]] },
    { date: '2027-01-10', marks: [[1]] },
  ];
  expect(weeklyTrend((await loadSummary({ rounds })).items)).toEqual([
    { monday: '2026-12-21', percent: 75 },
    { monday: '2026-12-28', percent: null },
    { monday: '2027-01-04', percent: 25 },
  ]);
});

test('e-Okul entry lists scores out of 100 in school-number order', async () => {
  const { items } = await loadSummary({
    scales: [{ ...RUBRIC, maxScore: 20 }],
    rounds: [{ marks: [[4, 2], [1]] }],
  });
  const entries = entryRows(items, false).map(({ student, values }) => [student.schoolNo, ...values]);
  expect(entries).toEqual([
    ['7', 25],
    ['15', 75],
    ['120', null],
  ]);
});

test("the usual level is the label of a student's median mark", async () => {
  const summary = await loadSummary({ rounds: [{ marks: [[1, 4, 3]] }] });
  expect(usualLevel(summary, summary.rows[0])).toBe('Level 3');
});

test("a profile's average equals that student's average in the class summary", async () => {
  const markRow = fc.array(fc.nat(4), { maxLength: 4 });
  const roundsArbitrary = fc.array(fc.record({ marks: fc.array(markRow, { maxLength: 3 }) }), {
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(roundsArbitrary, fc.nat(2), async (rounds, studentIndex) => {
      const classSummary = await loadSummary({ rounds });
      const profileSummary = await loadSummary({ rounds }, 'year', `class-student-${studentIndex}`);
      expect(profileSummary.average).toBe(classSummary.rows[studentIndex].average);
    }),
  );
});

import { getClass } from '@/features/classes/repository';
import { loadHome } from '@/features/home/home';
import { startYear } from '@/features/newYear/rollOver';
import { listPlanRows } from '@/features/plan/repository';
import { loadClassRecord } from '@/features/reports/classRecord';
import { createSeededDatabase } from '../../support/seededDatabase';
import { RUBRIC, STUDENTS } from '../../support/smallClass';

const WEEK = {
  weekNo: 1,
  startDate: '2026-09-14',
  endDate: '2026-09-18',
  unit: 'Space',
  topic: 'Stars',
  outcomeCode: 'FB.7.1.1',
  outcomeText: 'Compares stars',
  reachedOn: '2026-09-18',
};

async function startNextYear(fate) {
  const [first, ...rest] = RUBRIC.criteria;
  const database = await createSeededDatabase({
    students: [{ ...STUDENTS[0], leftOn: '2027-03-01' }, ...STUDENTS.slice(1)],
    plan: [WEEK],
    scales: [{ ...RUBRIC, criteria: [{ ...first, outcomeId: 'class-week-0' }, ...rest] }],
    rounds: [{ marks: [[4], [2]] }],
  });
  await database.write(async (db) =>
    startYear(db, '2027-2028', [{ source: await getClass(db, 'class'), fate }]),
  );
  return database.read(async (db) => {
    const home = await loadHome(db, undefined, '2027-09-15');
    const newClassId = home.classes[0].id;
    return {
      home,
      oldRecord: await loadClassRecord(db, 'class'),
      newRecord: await loadClassRecord(db, newClassId),
      newPlan: await listPlanRows(db, newClassId),
    };
  });
}

test('a class that moves up takes its active students into the next grade', async () => {
  const { newRecord } = await startNextYear('moveUp');
  expect(newRecord.schoolClass).toMatchObject({ name: '8-A', gradeLevel: 8, schoolYear: '2027-2028' });
  expect(newRecord.students.map((student) => student.personId)).toEqual([
    'class-student-1',
    'class-student-2',
  ]);
});

test.each(['moveUp', 'newStudents'])('%s carries the scales and no marks', async (fate) => {
  expect((await startNextYear(fate)).newRecord).toMatchObject({ scales: [{ name: 'Lab work' }], items: [] });
});

test('a class for new students gets the plan re-dated and unreached', async () => {
  const { newPlan } = await startNextYear('newStudents');
  expect(newPlan).toMatchObject([
    { topic: 'Stars', startDate: expect.stringMatching(/^2027-09/), reached: false },
  ]);
});

test("a carried criterion links to the new year's outcome", async () => {
  const { newRecord, newPlan } = await startNextYear('newStudents');
  expect(newRecord.scales[0].criteria[0].outcomeId).toBe(newPlan[0].id);
});

test('the archived year stays readable, with its scores', async () => {
  const { home, oldRecord } = await startNextYear('moveUp');
  expect(home.years).toEqual(['2027-2028', '2026-2027']);
  expect(oldRecord.items[0].results.map((result) => result.score)).toEqual([100, 50, null]);
});

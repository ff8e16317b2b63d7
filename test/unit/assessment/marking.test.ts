import fc from 'fast-check';
import { brushesOf } from '@/features/assessment/brushes';
import { planStroke, reversed, withCells } from '@/features/assessment/marking';
import { saveCells } from '@/features/assessment/repository';
import { loadSheet } from '@/features/assessment/sheet';
import { levelsOf } from '../../support/classSeed';
import { createSeededDatabase } from '../../support/seededDatabase';
import { SMALL_CLASS, STUDENTS } from '../../support/smallClass';

const TODAY = '2026-12-09';
const FIRST_CELL = { studentId: 'class-student-0', criterionId: 'class-criterion-0-0' };

async function openSheet(overrides = {}, selection = {}) {
  const database = await createSeededDatabase({ ...SMALL_CLASS, rounds: [{ date: TODAY }], ...overrides });
  const readSheet = () => database.read((db) => loadSheet(db, 'class', selection, TODAY));
  return { database, readSheet, sheet: await readSheet() };
}

const listScores = (sheet) => sheet.rows.map((row) => row.score);

test('tapping a cell cycles through its levels and ends at blank', async () => {
  let { sheet } = await openSheet();
  const scores = [];
  for (let tapCount = 0; tapCount < 5; tapCount++) {
    sheet = withCells(sheet, planStroke(sheet, { ...FIRST_CELL, brush: null }).changes);
    scores.push(sheet.rows[0].score);
  }
  expect(scores).toEqual([25, 50, 75, 100, null]);
});

test('a bulk mark leaves out cells that already have the level', async () => {
  const { sheet } = await openSheet({ rounds: [{ marks: [[3], [2]] }] });
  const brush = brushesOf(sheet.scale.criteria)[2];
  const { changes } = planStroke(sheet, { criterionId: FIRST_CELL.criterionId, brush });
  expect(changes.map((change) => change.studentId)).toEqual(['class-student-1', 'class-student-2']);
});

test("a bulk mark skips only students who are absent on the round's date", async () => {
  const absences = [
    { student: 0, status: 'absent', date: TODAY },
    { student: 1, status: 'late', date: TODAY },
    { student: 2, status: 'absent', date: '2026-12-08' },
  ];
  const { sheet } = await openSheet({ absences });
  const plan = planStroke(sheet, { brush: brushesOf(sheet.scale.criteria)[3] });
  expect(plan.absent).toBe(1);
  expect(listScores(withCells(sheet, plan.changes))).toEqual([null, 100, 100]);
});

test("a bulk mark skips criteria that lack the brush's level", async () => {
  const criteria = [
    { title: 'Three levels', levels: levelsOf(1, 2, 3) },
    { title: 'Two levels', levels: levelsOf(1, 2) },
  ];
  const { sheet } = await openSheet({ scales: [{ name: 'Uneven', criteria }] });
  const plan = planStroke(sheet, { brush: brushesOf(sheet.scale.criteria)[2] });
  expect(plan.unmatched).toBe(1);
  expect(plan.changes).toHaveLength(3);
});

test.each([
  ['2026-12-08', 3],
  [TODAY, 2],
])('with a student who left on 2026-12-09, the round of %s has %d rows', async (date, expectedCount) => {
  const students = [{ ...STUDENTS[0], leftOn: TODAY }, ...STUDENTS.slice(1)];
  const { sheet } = await openSheet({ students, rounds: [{ date }] });
  expect(sheet.rows).toHaveLength(expectedCount);
});

test('the database refuses a level of another criterion', async () => {
  const { database, sheet } = await openSheet();
  const cell = { ...FIRST_CELL, levelId: 'class-level-0-1-0' };
  await expect(database.writeOne((db) => saveCells(db, sheet.round, [cell]))).rejects.toThrow();
});

describe('any sequence of marks', () => {
  // An index past the end selects every student, every criterion or no brush.
  const strokeIndexes = fc.array(fc.tuple(fc.nat(3), fc.nat(4), fc.nat(4)), { maxLength: 12 });

  function planChanges(sheet, [studentIndex, criterionIndex, brushIndex]) {
    return planStroke(sheet, {
      studentId: sheet.rows[studentIndex]?.student.id,
      criterionId: sheet.scale.criteria[criterionIndex]?.id,
      brush: brushesOf(sheet.scale.criteria)[brushIndex] ?? null,
    }).changes;
  }

  const listLevelIds = ({ rows, scale }) =>
    rows.map(({ marks }) => scale.criteria.map(({ id }) => marks[id] ?? null));

  test('shows the same cells that it stores', async () => {
    await fc.assert(
      fc.asyncProperty(strokeIndexes, async (strokes) => {
        const { database, readSheet, sheet: initial } = await openSheet();
        let sheet = initial;
        for (const stroke of strokes) {
          const changes = planChanges(sheet, stroke);
          sheet = withCells(sheet, changes);
          await database.writeOne((db) => saveCells(db, initial.round, changes));
        }
        expect(listLevelIds(await readSheet())).toEqual(listLevelIds(sheet));
      }),
    );
  });

  test('is undone back to the starting cells', async () => {
    const { sheet: initial } = await openSheet({ rounds: [{ marks: [[4, 2], [1]] }] });
    fc.assert(
      fc.property(strokeIndexes, (strokes) => {
        let sheet = initial;
        const undoStack = [];
        for (const stroke of strokes) {
          undoStack.push(planChanges(sheet, stroke));
          sheet = withCells(sheet, undoStack.at(-1));
        }
        while (undoStack.length > 0) sheet = withCells(sheet, reversed(undoStack.pop()));
        expect(listLevelIds(sheet)).toEqual(listLevelIds(initial));
      }),
    );
  });
});

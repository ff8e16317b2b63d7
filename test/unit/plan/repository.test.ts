import { changePlan, fillWeeks, lossOf } from '@/features/plan/editing';
import { toWeeks } from '@/features/plan/plan';
import {
  copyPlan,
  listPlanRows,
  loadCurrentWeeks,
  replacePlan,
  setReached,
} from '@/features/plan/repository';
import { moveWeeks, shiftedSlots } from '@/features/plan/schedule';
import { saveYear } from '@/features/schoolYear/repository';
import { scaleOf } from '../../support/classSeed';
import { createSeededDatabase } from '../../support/seededDatabase';
import { buildRows, CALENDAR, pluck, PREVIOUS_CALENDAR, SLOTS } from './support';

const REACHED_ON = '2026-10-01';
let database;

const listRows = (classId = 'class') => database.read((db) => listPlanRows(db, classId));
const importRows = (rows, classId = 'class') => database.write((db) => replacePlan(db, classId, rows));
const listReached = async (classId = 'class') => (await listRows(classId)).filter((row) => row.reached);
const deleteWeek3 = (rows) => rows.filter((row) => row.weekNo !== 3);

async function markWeekReached(weekNo, classId = 'class') {
  const { id } = (await listRows(classId)).find((row) => row.weekNo === weekNo);
  await database.write(async (db) => await setReached(db, [id], REACHED_ON));
}

async function findLinkedRow() {
  const [[outcomeId]] = await database.driver.all('select outcomeId from Criterion');
  return outcomeId && (await listRows()).find((row) => row.id === outcomeId);
}

/** Imports `rows`, marks week 3 reached and links the criterion to it. */
async function setUpPlan(rows = buildRows()) {
  await importRows(rows);
  await markWeekReached(3);
  await database.driver.exec('update Criterion set outcomeId = (select id from PlanWeek where weekNo = 3)');
}

beforeEach(async () => {
  database = await createSeededDatabase(
    { id: 'class', students: [], scales: [scaleOf(1)] },
    { id: 'other', students: [] },
    { id: 'previous', students: [], year: '2025-2026' },
  );
  for (const calendar of [CALENDAR, PREVIOUS_CALENDAR])
    await database.write((db) => saveYear(db, calendar.name, calendar));
});

describe('importing again', () => {
  test('changes nothing when the file is the same', async () => {
    await setUpPlan();
    const expected = await listRows();
    await importRows(buildRows());
    expect(await listRows()).toEqual(expected);
  });

  test('moves the mark and the link with an outcome that changed week', async () => {
    await setUpPlan();
    await importRows(buildRows(SLOTS, (weekNo) => [`FB.${weekNo - 2}`]));
    expect(await listReached()).toMatchObject([{ weekNo: 5, outcomeCode: 'FB.3', reachedOn: REACHED_ON }]);
    expect(await findLinkedRow()).toMatchObject({ weekNo: 5 });
  });

  test('matches a reworded outcome by code', async () => {
    await setUpPlan();
    await importRows(buildRows().map((row) => ({ ...row, outcomeText: 'Reworded' })));
    expect(await findLinkedRow()).toMatchObject({
      outcomeCode: 'FB.3',
      outcomeText: 'Reworded',
      reached: true,
    });
  });

  test('matches an outcome without a code by text', async () => {
    await setUpPlan(buildRows().map((row) => ({ ...row, outcomeCode: '' })));
    await importRows(buildRows());
    expect(await findLinkedRow()).toMatchObject({ outcomeCode: 'FB.3', reached: true });
  });

  test('marks only the reached week of an outcome that runs for several', async () => {
    await setUpPlan(buildRows(SLOTS.slice(0, 4), () => ['FB.1']));
    await importRows(buildRows(SLOTS.slice(0, 6), () => ['FB.1']));
    expect(pluck(await listReached(), 'weekNo')).toEqual([3]);
  });

  test('leaves the plan as it was when the write fails', async () => {
    await setUpPlan();
    const expected = await listRows();
    database.driver.fail = (sql) => sql.startsWith('delete');
    await expect(importRows(buildRows(SLOTS, () => ['NEW.1']))).rejects.toThrow();
    expect(await listRows()).toEqual(expected);
  });
});

describe('deleting a week', () => {
  test('reports the marks and links that would be lost', async () => {
    await setUpPlan();
    expect(await database.read((db) => lossOf(db, 'class', deleteWeek3))).toEqual({ reached: 1, links: 1 });
  });

  test('clears the link and keeps the criterion', async () => {
    await setUpPlan();
    await database.write((db) => changePlan(db, 'class', deleteWeek3));
    expect(await findLinkedRow()).toBeNull();
  });

  test('moves the link to another week of the same outcome', async () => {
    await setUpPlan(buildRows(SLOTS.slice(2, 4), () => ['FB.1']));
    await database.write((db) => changePlan(db, 'class', deleteWeek3));
    expect(await findLinkedRow()).toMatchObject({ weekNo: 4, outcomeCode: 'FB.1' });
  });
});

test('a shifted outcome keeps its mark and its link', async () => {
  await setUpPlan();
  const shiftRows = (rows) => moveWeeks(toWeeks(rows), shiftedSlots(toWeeks(rows), 2, CALENDAR));
  await database.write((db) => changePlan(db, 'class', shiftRows));
  expect(await findLinkedRow()).toMatchObject({ weekNo: 4, outcomeCode: 'FB.3', reachedOn: REACHED_ON });
});

describe('copying', () => {
  const copyTo = (classId) => database.write((db) => copyPlan(db, 'class', classId));
  beforeEach(() => setUpPlan());

  test("gives the target the same weeks without the source's marks", async () => {
    await copyTo('other');
    const expected = buildRows().map((row) => ({ ...row, id: expect.any(String), classId: 'other' }));
    expect(await listRows('other')).toEqual(expected);
  });

  test('leaves the source unchanged', async () => {
    const expected = await listRows();
    await copyTo('other');
    expect(await listRows()).toEqual(expected);
  });

  test("keeps the target's own marks", async () => {
    await copyTo('other');
    await markWeekReached(7, 'other');
    await copyTo('other');
    expect(pluck(await listReached('other'), 'weekNo')).toEqual([7]);
  });

  test("re-dates the weeks to the target's year", async () => {
    await copyTo('previous');
    expect((await listRows('previous'))[9]).toMatchObject({ outcomeCode: 'FB.10', startDate: '2025-11-17' });
  });
});

describe("filling with the year's weeks", () => {
  test('gives an empty plan every teaching week', async () => {
    await database.write((db) => fillWeeks(db, 'class'));
    expect(await listRows()).toMatchObject(SLOTS);
  });

  test('leaves an existing plan alone', async () => {
    await importRows(buildRows([SLOTS[0]]));
    await database.write((db) => fillWeeks(db, 'class'));
    expect(pluck(await listRows(), 'topic')).toEqual(['Topic 1']);
  });
});

test.each([
  ['2026-12-09', { kind: 'current', week: { topic: 'Topic 12' } }],
  ['2026-11-18', { kind: 'next', week: { topic: 'Topic 10' } }],
  ['2027-07-01', { kind: 'finished' }],
])("loads each class's current week on %s", async (day, expected) => {
  await importRows(buildRows());
  const weeks = await database.read((db) => loadCurrentWeeks(db, ['class', 'other'], day));
  expect(Object.fromEntries(weeks)).toMatchObject({ class: expected, other: { kind: 'empty' } });
});

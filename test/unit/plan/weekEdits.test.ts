import { weekSchema } from '@/features/plan/editor/weekSchema';
import { toWeeks } from '@/features/plan/plan';
import { nextSlot, withWeek } from '@/features/plan/weekEdits';
import { buildRows, CALENDAR, markReached, pluck, SLOTS } from './support';

const CONTENT = {
  unit: '',
  topic: 'Mirrors',
  outcomes: [{ outcomeCode: 'FB.7.4.1', outcomeText: 'Compares' }],
};

test.each([
  [{ weekNo: '41' }, 'Enter a whole number from 1 to 40.'],
  [{ weekNo: '' }, 'Enter a whole number from 1 to 40.'],
  [{ weekNo: '1' }, 'These dates come after week 1. Use a higher number.'],
  [{ weekNo: '40' }, 'A plan can have at most 40 weeks.'],
  [{ endDate: '2026-09-20' }, 'These dates are not one week.'],
  [{ startDate: '2026-09-28', endDate: '2026-10-02' }, 'Week 3 already has these dates.'],
])('the week form rejects %j', (fields, message) => {
  const { error } = weekSchema([SLOTS[0], SLOTS[2]]).safeParse({
    ...SLOTS[1],
    ...CONTENT,
    weekNo: '2',
    ...fields,
  });
  expect(error.issues[0].message).toBe(message);
});

test('an inserted week renumbers the later weeks that it collides with', () => {
  const rows = buildRows([SLOTS[0], { ...SLOTS[2], weekNo: 2 }, SLOTS[9]]);
  const weeks = toWeeks(withWeek(rows, 'class', { ...SLOTS[1], ...CONTENT }));
  expect(pluck(weeks, 'weekNo')).toEqual([1, 2, 3, 10]);
});

test('a reworded outcome keeps its id and reached mark', () => {
  const rows = markReached(buildRows([SLOTS[0]]), () => true);
  const outcomes = [{ ...CONTENT.outcomes[0], rowId: rows[0].id }];
  expect(withWeek(rows, 'class', { ...SLOTS[0], ...CONTENT, outcomes }, 1)).toMatchObject([
    { id: rows[0].id, outcomeCode: 'FB.7.4.1', reached: true },
  ]);
});

test('a reached week stays reached when it gets its first outcome', () => {
  const rows = markReached(
    buildRows([SLOTS[0]], () => []),
    () => true,
  );
  expect(withWeek(rows, 'class', { ...SLOTS[0], ...CONTENT }, 1)).toMatchObject([{ reached: true }]);
});

test("an empty plan's first week defaults to the current one", () => {
  expect(nextSlot([], CALENDAR, '2026-12-09')).toEqual({
    weekNo: 12,
    startDate: '2026-12-07',
    endDate: '2026-12-11',
  });
});

test('a new week defaults to the teaching week after the last one', () => {
  expect(nextSlot([SLOTS[8]], CALENDAR, '2026-09-01')).toMatchObject({ weekNo: 10, startDate: '2026-11-23' });
});

import { currentWeek, lastReached, toWeeks } from '@/features/plan/plan';
import { progressOf } from '@/features/plan/progress';
import { today } from '@/lib/dates';
import { buildRows, buildWeeks, markReached, SLOTS } from './support';

const WEEKS = buildWeeks();

afterEach(() => jest.useRealTimers());

test.each([
  ['before the first week', '2026-09-01', 'next', 1],
  ['on a Monday', '2026-12-07', 'current', 12],
  ['on a Friday', '2026-12-11', 'current', 12],
  ['on a Sunday', '2026-12-13', 'next', 13],
  ['in a midterm break', '2026-11-18', 'next', 10],
  ['between the terms', '2027-01-27', 'next', 19],
  ["on New Year's Eve", '2026-12-31', 'current', 15],
  ["on New Year's Day", '2027-01-01', 'current', 15],
  ['on the last day', '2027-06-25', 'current', 37],
])('finds the week %s', (_, day, kind, weekNo) => {
  expect(currentWeek(WEEKS, day)).toMatchObject({ kind, week: { weekNo } });
});

test('the plan is finished after the last week', () => {
  expect(currentWeek(WEEKS, '2027-06-26')).toEqual({ kind: 'finished' });
});

test('a plan without weeks is empty', () => {
  expect(currentWeek([], '2026-12-07')).toEqual({ kind: 'empty' });
});

test('the week has begun on Monday at 00:30 in Istanbul, while UTC is still on Sunday', () => {
  jest.useFakeTimers({ now: new Date('2026-12-13T21:30:00Z') });
  expect(currentWeek(WEEKS, today())).toMatchObject({ kind: 'current', week: { weekNo: 13 } });
});

test('progress counts ended, unreached weeks as behind', () => {
  const weeks = toWeeks(markReached(buildRows(), (row) => row.weekNo <= 9));
  expect(progressOf(weeks, '2026-12-09')).toEqual({ total: 37, reached: 9, behind: 2, left: 26 });
});

test('a week with nothing planned is never behind', () => {
  const rows = buildRows(SLOTS, () => []).map((row) => ({ ...row, unit: '', topic: '' }));
  expect(progressOf(toWeeks(rows), '2026-12-09').behind).toBe(0);
});

test('a week is not reached while one of its outcomes is not', () => {
  const rows = markReached(
    buildRows([SLOTS[0]], () => ['A', 'B']),
    (row) => row.outcomeCode === 'A',
  );
  expect(toWeeks(rows)[0].reached).toBe(false);
});

test('the last reached outcome is the furthest in the plan, skipping weeks without outcomes', () => {
  const rows = buildRows(SLOTS, (weekNo) => (weekNo === 9 ? [] : [`FB.${weekNo}`]));
  const marked = markReached(rows, (row) => [2, 7, 9].includes(row.weekNo));
  expect(lastReached(marked.reverse()).outcomeCode).toBe('FB.7');
});

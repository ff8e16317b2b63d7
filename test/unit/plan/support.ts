import { readFileSync } from 'node:fs';
import path from 'node:path';
import { finalWeeks, previewWeeks } from '@/features/plan/import/draft';
import { toWeeks } from '@/features/plan/plan';
import { readSheet } from '@/features/plan/reading/readPlans';
import { slotsOf } from '@/features/plan/schedule';
import { rowsOfWeek } from '@/features/plan/weekEdits';
import { bundledCalendar } from '@/features/schoolYear/calendar';
import { isDay } from '@/lib/dates';

export const CALENDAR = bundledCalendar('2026-2027');
export const PREVIOUS_CALENDAR = bundledCalendar('2025-2026');
export const SLOTS = slotsOf(CALENDAR);

export const readFixture = (fileName) =>
  new Uint8Array(readFileSync(path.join(__dirname, '../../fixtures/plans', fileName)));

/** Builds a sheet from `|`-separated lines. A `<` cell merges with its left neighbour, a `^` cell with the one above. */
export function buildSheet(lines, name = 'Sayfa1') {
  const grid = lines.map((line) => line.split('|'));
  const isMarker = (text) => text === '<' || text === '^';
  const merges = grid.flatMap((row, top) =>
    row.flatMap((text, left) => {
      let [right, bottom] = [left, top];
      while (row[right + 1] === '<') right += 1;
      while (grid[bottom + 1]?.[left] === '^') bottom += 1;
      return !isMarker(text) && (right > left || bottom > top) ? { top, left, bottom, right } : [];
    }),
  );
  return { name, merges, rows: grid.map((row) => row.map((text) => (isMarker(text) ? '' : text))) };
}

export const readDrafts = (...lines) => readSheet(buildSheet(lines), CALENDAR);
export const readPreview = (...lines) => previewWeeks(readDrafts(...lines)[0], CALENDAR);

/** The weeks that `lines` import as. Fails the test on a red row. */
export function readWeeks(...lines) {
  const preview = readPreview(...lines);
  expect(preview.filter((week) => week.problem)).toEqual([]);
  return finalWeeks(preview);
}

/** Plan rows with one week per slot. `getCodes` maps a week number to its outcome codes. */
export function buildRows(slots = SLOTS, getCodes = (weekNo) => [`FB.${weekNo}`]) {
  return slots.flatMap((slot) =>
    rowsOfWeek('class', {
      ...slot,
      unit: 'Unit',
      topic: `Topic ${slot.weekNo}`,
      outcomes: getCodes(slot.weekNo).map((code) => ({ outcomeCode: code, outcomeText: `Text of ${code}` })),
    }),
  );
}

export const buildWeeks = (...args) => toWeeks(buildRows(...args));
export const pluck = (items, property) => items.map((item) => item[property]);

export const markReached = (rows, predicate) =>
  rows.map((row) => (predicate(row) ? { ...row, reached: true, reachedOn: row.endDate } : row));

/** Asserts that week numbers ascend from 1 to 40, and that dates are valid, ascend and do not overlap. */
export function expectValidSchedule(weeks) {
  const invalidWeeks = weeks.filter(({ weekNo, startDate, endDate }, index) => {
    const previous = weeks[index - 1] ?? { weekNo: 0, endDate: '' };
    const hasValidDates =
      isDay(startDate) && isDay(endDate) && previous.endDate < startDate && startDate <= endDate;
    return !(hasValidDates && previous.weekNo < weekNo && weekNo <= 40);
  });
  expect(invalidWeeks).toEqual([]);
}

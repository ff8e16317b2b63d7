import { type Calendar, termOf, yearOfDay } from '@/features/schoolYear/calendar';
import { expectedWeeks } from '@/features/schoolYear/estimate';
import { addDays, type Day, type DayRange, mondayOf } from '@/lib/dates';
import { dayOf } from './dates';
import type { Entry } from './tables';

const WEEKS_IN_A_MONTH = 5;
const MAX_TERM_WEEKS = 22;

export function isBreakEntry({ lines }: Entry): boolean {
  return lines.some((line) => line.isBreak) && !lines.some((line) => line.hasContent);
}

/** The Monday of a month's week `weekNumber`. A week belongs to the month of its Thursday. */
function getMondayInMonth(schoolYear: string, month: number, weekNumber: number): Day {
  return addDays(mondayOf(dayOf({ day: 4 }, month, schoolYear)), 7 * (weekNumber - 1));
}

/** Teaching-week numbers for entries that count weeks within each month. An occupied week yields to the next. */
function numberByMonth(entries: Entry[], weeks: readonly DayRange[]): Map<Entry, number[]> {
  const schoolYear = yearOfDay(weeks[0]?.start ?? '');
  let weekNo = 0;
  return new Map(
    entries.map((entry, index) => {
      const {
        month,
        numbers: [weekInMonth = 1],
      } = entry;
      const previous = entries[index - 1];
      if (previous?.month !== month || previous?.numbers[0] !== weekInMonth) {
        const monday = month ? getMondayInMonth(schoolYear, month, weekInMonth) : '';
        weekNo = Math.max(weekNo, weeks.filter(({ end }) => end < monday).length) + 1;
      }
      return [entry, [weekNo]];
    }),
  );
}

/** The index of the entry at which week numbers restart from 1 for the second term, or -1. */
function findTermRestart(entries: Entry[]): number {
  const numbers = entries.map((entry) => entry.numbers[0] ?? 0);
  return numbers.findIndex((number, index) => {
    const previous = numbers[index - 1] ?? 0;
    if (number !== 1 || previous <= WEEKS_IN_A_MONTH || previous > MAX_TERM_WEEKS) return false;
    return numbers.slice(index).find((later) => later !== 1) === 2;
  });
}

/** Each entry's place among the teaching weeks. Some plans give their breaks numbers too. */
function teachingNumbers(entries: Entry[], weeks: readonly DayRange[]): Map<Entry, number[]> {
  const taught = entries.filter((entry) => !isBreakEntry(entry));
  const numbers = taught.flatMap((entry) => entry.numbers);
  const highest = Math.max(...numbers);
  const restarts = taught.some(
    ({ month, numbers: [own = 0] }, index) =>
      month !== taught[index - 1]?.month && own < (taught[index - 1]?.numbers[0] ?? 0),
  );
  if (highest <= WEEKS_IN_A_MONTH && restarts) return numberByMonth(taught, weeks);

  const mondays = weeks.map(({ start }) => mondayOf(start));
  const sinceOpening = (number: number): number =>
    mondays.indexOf(addDays(mondays[0] ?? '', 7 * (number - 1))) + 1;
  if (highest > weeks.length && numbers.every(sinceOpening))
    return new Map(taught.map((entry) => [entry, entry.numbers.map(sinceOpening)]));

  const rests = [...new Set(entries.filter(isBreakEntry).flatMap((entry) => entry.numbers))].filter(
    (rest) => !numbers.includes(rest),
  );
  return new Map(
    taught.map((entry) => [
      entry,
      entry.numbers.map((number) => number - rests.filter((rest) => rest < number).length),
    ]),
  );
}

function assignRanges(entries: Entry[], weeks: readonly DayRange[]): Map<Entry, DayRange> {
  const ranges = new Map<Entry, DayRange>();
  for (const [entry, [from = 0, to = from]] of teachingNumbers(entries, weeks)) {
    const [first, last] = [weeks[from - 1], weeks[to - 1]];
    if (first && last) ranges.set(entry, { start: first.start, end: last.end });
  }
  return ranges;
}

/** The calendar's dates for the entries that have a week number. */
export function getRangesByNumber(entries: Entry[], calendar: Calendar): Map<Entry, DayRange> {
  const weeks = expectedWeeks(calendar);
  const numbered = entries.filter(({ numbers }) => numbers.length > 0);
  const restartIndex = findTermRestart(numbered);
  if (restartIndex < 0) return assignRanges(numbered, weeks);

  const secondTermWeeks = weeks.filter(({ start }) => termOf(calendar, start) === 2);
  return new Map([
    ...assignRanges(numbered.slice(0, restartIndex), weeks),
    ...assignRanges(numbered.slice(restartIndex), secondTermWeeks),
  ]);
}

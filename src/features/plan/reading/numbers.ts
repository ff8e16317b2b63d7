import { addDays, type DayRange, mondayOf } from '@/lib/dates';
import type { Entry } from './tables';

const WEEKS_IN_A_MONTH = 5;

export function isBreakEntry({ lines }: Entry): boolean {
  return lines.some((line) => line.isBreak) && !lines.some((line) => line.hasContent);
}

/** Weeks counted afresh in each month run on from the first month's first teaching week. */
function countedByMonth(entries: Entry[], weeks: DayRange[]): Map<Entry, number[]> {
  let count = Math.max(
    0,
    weeks.findIndex(({ start }) => Number(start.slice(5, 7)) === entries[0]?.month),
  );
  return new Map(
    entries.map((entry, index) => {
      const above = entries[index - 1];
      if (above?.month !== entry.month || above?.numbers[0] !== entry.numbers[0]) count += 1;
      return [entry, [count]];
    }),
  );
}

/** Each entry's place among the teaching weeks. Some plans give their breaks numbers too. */
function teachingNumbers(entries: Entry[], weeks: DayRange[]): Map<Entry, number[]> {
  const taught = entries.filter((entry) => !isBreakEntry(entry));
  const numbers = taught.flatMap((entry) => entry.numbers);
  const highest = Math.max(...numbers);
  const restarts = taught.some(
    ({ month, numbers: [own = 0] }, index) =>
      month !== taught[index - 1]?.month && own < (taught[index - 1]?.numbers[0] ?? 0),
  );
  if (highest <= WEEKS_IN_A_MONTH && restarts) return countedByMonth(taught, weeks);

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

/** The calendar's dates for the entries that have a week number. */
export function rangesByNumber(entries: Entry[], weeks: DayRange[]): Map<Entry, DayRange> {
  const ranges = new Map<Entry, DayRange>();
  const numbered = entries.filter(({ numbers }) => numbers.length > 0);
  for (const [entry, [from = 0, to = from]] of teachingNumbers(numbered, weeks)) {
    const [first, last] = [weeks[from - 1], weeks[to - 1]];
    if (first && last) ranges.set(entry, { start: first.start, end: last.end });
  }
  return ranges;
}

import { firstYearOf, yearOfDay, yearStartingIn } from '@/features/schoolYear/calendar';
import { groupBy } from '@/lib/collections';
import { addDays, type Day, type DayRange, daysBetween, isDay, mondayOf, weekdayOf } from '@/lib/dates';
import { wordsOf } from './phrases';
import type { Entry } from './tables';
import type { WrittenDate } from './when';

type Dated = Pick<Entry, 'dates' | 'month' | 'written'>;

const AUGUST = 8;
const twoDigits = (value: number): string => String(value).padStart(2, '0');
const monthAfter = (month: number, count: number): number => ((month + count + 11) % 12) + 1;

export function dayOf({ day, year }: WrittenDate, month: number, schoolYear: string): Day {
  return `${year ?? firstYearOf(schoolYear) + (month < AUGUST ? 1 : 0)}-${twoDigits(month)}-${twoDigits(day)}`;
}

/** The months that a range may start and end in, the likeliest first. */
function possibleMonths(first: WrittenDate, last: WrittenDate, entry: Dated): [number, number][] {
  if (first.month !== undefined && last.month !== undefined) return [[first.month, last.month]];
  const named = first.month ?? last.month;
  // The month column counts only for bare days, never in place of a misspelt month.
  const month = named ?? (/^(hafta|week)?$/.test(wordsOf(entry.written)) ? entry.month : undefined);
  if (!month || month > 12) return [];
  if (first.day > last.day)
    return [-1, 0].map((offset) => [monthAfter(month, offset), monthAfter(month, offset + 1)]);
  return (named || first === last ? [0] : [0, 1, -1]).map((offset) => [
    monthAfter(month, offset),
    monthAfter(month, offset),
  ]);
}

/** One date stands for its Monday to Friday. Undefined when there is no date or no such day. */
export function rangeOf(entry: Dated, schoolYear: string): DayRange | undefined {
  const [first, last] = [entry.dates[0], entry.dates.at(-1)];
  if (!first || !last) return undefined;
  const ranges = possibleMonths(first, last, entry)
    .map(([from, to]) => ({ start: dayOf(first, from, schoolYear), end: dayOf(last, to, schoolYear) }))
    .filter(({ start, end }) => [start, end].every((day) => day.startsWith('20') && isDay(day)));
  const range = ranges.find(({ start }) => weekdayOf(start) === 1) ?? ranges[0];
  if (!range || first !== last) return range;
  return { start: mondayOf(range.start), end: addDays(mondayOf(range.start), 4) };
}

/** Day comes before month, unless the plan as a whole only makes sense the American way. */
export function inDayMonthOrder(entries: Entry[]): Entry[] {
  const dates = entries.flatMap((entry) => entry.dates).filter((date) => date.swappable);
  const pastTwelve = (part: 'day' | 'month'): number => dates.filter((date) => (date[part] ?? 0) > 12).length;
  if (pastTwelve('month') <= pastTwelve('day')) return entries;
  const swap = (date: WrittenDate): WrittenDate =>
    date.swappable ? { ...date, day: date.month ?? 0, month: date.day } : date;
  return entries.map((entry) => ({ ...entry, dates: entry.dates.map(swap) }));
}

function yearInTitles(titles: string[]): string | undefined {
  const pairs = [...titles.join(' ').matchAll(/(20\d\d) ?[-–—/_ ] ?(20\d\d)/g)];
  const pair = pairs.findLast(([, first, second]) => Number(second) === Number(first) + 1);
  return pair && yearStartingIn(Number(pair[1]));
}

/**
 * The school year that a plan was written for: the one in its dates, else the one in which its weeks
 * start on Mondays. Titles are often left over from an earlier year, so they only break a tie.
 */
export function findYear(entries: Entry[], titles: string[], classYear: string): string {
  const dated = entries.filter(({ dates }) => dates.length > 0);
  if (dated.length === 0) return classYear;

  const stated = dated.flatMap(({ dates }) => {
    const date = dates.find(({ year = 0, month }) => year > 2000 && year < 2099 && month);
    return date ? [yearOfDay(dayOf(date, date.month ?? 1, classYear))] : [];
  });
  const [commonest = []] = [...groupBy(stated, (year) => year).values()].sort((a, b) => b.length - a.length);
  if (commonest[0] && commonest.length * 2 >= dated.length) return commonest[0];

  const likeliest = yearInTitles(titles) ?? classYear;
  // Shorter ranges, such as a weekend course's, need not start on a Monday.
  const ranges = dated.filter((entry) => {
    const range = entry.dates.length > 1 && rangeOf(entry, classYear);
    return range && daysBetween(range.start, range.end) >= 4;
  });
  const nearby = (ranges.length < 3 ? [0] : [0, -1, 1, -2, -3, -4, -5]).map((offset) =>
    yearStartingIn(firstYearOf(classYear) + offset),
  );
  const fits = (year: string): boolean =>
    ranges.map((entry) => rangeOf(entry, year)).filter((range) => range && weekdayOf(range.start) === 1)
      .length *
      2 >
    ranges.length;
  return [likeliest, ...nearby].find(fits) ?? likeliest;
}

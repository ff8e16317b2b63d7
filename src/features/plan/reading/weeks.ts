import type { Calendar } from '@/features/schoolYear/calendar';
import { expectedWeeks } from '@/features/schoolYear/estimate';
import { type DayRange, daysBetween, mondayOf, weekdayOf } from '@/lib/dates';
import { tidyLine } from '@/lib/text';
import type { DraftWeek } from '../import/draft';
import type { WeekContent } from '../plan';
import { joinDistinct } from '../schedule';
import { rangeOf } from './dates';
import { getRangesByNumber, isBreakEntry } from './numbers';
import { distinctOutcomes, readOutcomes } from './outcomes';
import type { Entry } from './tables';

type DatedEntry = Entry & { range: DayRange | undefined };

/** From this many on, rows that share a week are how the plan is laid out, not slips. */
const HABIT = 3;

const overlaps = (a: DayRange, b: DayRange): boolean => a.start <= b.end && b.start <= a.end;
const isUntimed = (entry: Entry): boolean => entry.written === '';
const sameDates = (a: DatedEntry, b: DatedEntry): boolean =>
  a.range && b.range
    ? a.range.start === b.range.start && a.range.end === b.range.end
    : a.written === b.written;

/** The union of two parts of one calendar week, such as "28-30 Eylül" and "1-2 Ekim". Otherwise undefined. */
function mergeWeekParts({ range: first }: DatedEntry, { range: second }: DatedEntry): DayRange | undefined {
  if (!first || !second) return undefined;
  const isPartial = ({ start, end }: DayRange): boolean => start <= end && daysBetween(start, end) < 4;
  const mondays = new Set([first.start, first.end, second.start, second.end].map(mondayOf));
  const isInOrder = first.start <= second.start && first.end <= second.end;
  const isRepeat = first.start === second.start && first.end === second.end;
  return mondays.size === 1 && isInOrder && !isRepeat && [first, second].some(isPartial)
    ? { start: first.start, end: second.end }
    : undefined;
}

/** Joins the rows of one week: those that leave its cell blank, repeat it, or hold a part of its dates. */
function joinRows(entries: DatedEntry[], weeks: readonly DayRange[]): DatedEntry[] {
  const blanks = entries.filter(isUntimed).length;
  const repeats = entries.filter(
    (entry, index) => entry.written && entry.written === entries[index - 1]?.written,
  ).length;

  function belongs(entry: DatedEntry, above: DatedEntry, below: DatedEntry | undefined): boolean {
    if (isUntimed(entry)) {
      const [from, to] = [above.range?.end, below?.range?.start];
      const fillsAGap = from && to && weeks.some(({ start, end }) => from < start && end < to);
      return blanks >= HABIT || !fillsAGap;
    }
    if (!sameDates(entry, above))
      return (
        entry.dates.length === 0 &&
        entry.numbers.length > 0 &&
        entry.numbers[0] === above.numbers[0] &&
        entry.month === above.month
      );
    if (above.numbers.length > 0) return (entry.numbers[0] ?? above.numbers[0]) === above.numbers[0];
    return repeats >= HABIT || entry.dates[0]?.day !== above.dates[0]?.day;
  }

  const joined: DatedEntry[] = [];
  entries.forEach((entry, index) => {
    const above = joined.at(-1);
    const mergedRange = above && mergeWeekParts(above, entry);
    if (above && (mergedRange || belongs(entry, above, entries[index + 1]))) {
      above.lines = above.lines.concat(entry.lines);
      above.range = mergedRange ?? above.range;
    } else joined.push({ ...entry });
  });
  return joined;
}

/** "14-25 Eylül" is two weeks where its neighbours leave room for both. Otherwise it is left to be a red row. */
function rangesOf(
  entries: DatedEntry[],
  index: number,
  weeks: readonly DayRange[],
): (DayRange | undefined)[] {
  const [above, range, below] = [-1, 0, 1].map((offset) => entries[index + offset]?.range);
  if (!range || daysBetween(range.start, range.end) < 7) return [range];
  const isWhole = weekdayOf(range.start) === 1 && weekdayOf(range.end) === 5;
  const hasRoom = (!above || above.end < range.start) && (!below || range.end < below.start);
  const covered = weeks.filter((week) => overlaps(week, range));
  return isWhole && hasRoom && covered.length > 1 ? covered : [range];
}

function contentOf({ lines, unit }: Entry): WeekContent {
  const joined = (texts: string[]): string =>
    joinDistinct([...new Set(texts)].map(tidyLine).filter((text) => !/^[–—"-]+$/.test(text)));
  const changing = lines.filter((line, index) => index === 0 || line.hasContent);
  const outcomes = distinctOutcomes(changing.flatMap((line) => readOutcomes(line.code, line.outcomes)));
  const topic = joined(lines.flatMap((line) => line.topics));
  return {
    unit: joined(lines.flatMap((line) => line.units)) || unit,
    topic: topic || outcomes.length > 0 ? topic : joined(lines.map((line) => line.band)),
    outcomes,
  };
}

/** A unit that is named only in its first week runs until the next one. */
function withUnitsFilled(weeks: DraftWeek[]): DraftWeek[] {
  const isRepeated = weeks.some(({ unit }, index) => unit && unit === weeks[index - 1]?.unit);
  let running = '';
  return weeks.map((week) => {
    running = week.unit || running;
    return isRepeated || week.outcomes.length === 0 ? week : { ...week, unit: running };
  });
}

/** A plan's teaching weeks in the file's order, dated in its own year. */
export function toDraftWeeks(entries: Entry[], calendar: Calendar): DraftWeek[] {
  const weeks = expectedWeeks(calendar);
  const byNumber = getRangesByNumber(entries, calendar);
  // A break's band may stand in the row of the week after it, above that week's outcomes.
  const isTaught = ({ range, dates }: DatedEntry, below: Entry | undefined): boolean =>
    !!below && isUntimed(below) && dates.length > 0 && weeks.some((week) => range && overlaps(week, range));
  const dated = entries
    .map((entry) => ({
      ...entry,
      range: entry.dates.length > 0 ? rangeOf(entry, calendar.name) : byNumber.get(entry),
    }))
    .filter((entry, index) => !isBreakEntry(entry) || isTaught(entry, entries[index + 1]));
  const joined = joinRows(dated, weeks);

  return withUnitsFilled(
    joined.flatMap((entry, index) => {
      const content = contentOf(entry);
      return rangesOf(joined, index, weeks).map((range, part) => ({
        id: `${index}.${part}`,
        written: entry.written,
        range,
        ...content,
      }));
    }),
  );
}

import { addDays, type Day, type DayRange, mondayOf } from '@/lib/dates';
import { type Calendar, firstYearOf, teachingWeeks } from './calendar';

export type DatedCalendar = { [Key in keyof Calendar]: NonNullable<Calendar[Key]> };

export function hasDates(calendar: Calendar): calendar is DatedCalendar {
  return Boolean(calendar.term1Start && calendar.term1End && calendar.term2Start && calendar.term2End);
}

/** The calendar itself, or for one without dates the usual year from September's second Monday. */
export function orEstimate(calendar: Calendar): DatedCalendar {
  if (hasDates(calendar)) return calendar;
  const opening = mondayOf(`${firstYearOf(calendar.name)}-09-14`);
  const monday = (week: number): Day => addDays(opening, 7 * (week - 1));
  const friday = (week: number): Day => addDays(monday(week), 4);
  return {
    name: calendar.name,
    term1Start: opening,
    term1End: friday(19),
    term2Start: monday(22),
    term2End: friday(41),
    breaks: [
      { start: monday(10), end: friday(10) },
      { start: monday(20), end: friday(21) },
      { start: monday(28), end: friday(28) },
    ],
  };
}

// One import needs the same calendar's weeks dozens of times.
const weeksCache = new WeakMap<Calendar, readonly DayRange[]>();

/** The year's teaching weeks, estimated while its calendar has no dates. */
export function expectedWeeks(calendar: Calendar): DayRange[] {
  const weeks = weeksCache.get(calendar) ?? teachingWeeks(orEstimate(calendar));
  weeksCache.set(calendar, weeks);
  return [...weeks];
}

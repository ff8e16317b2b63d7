import { addDays, type Day, type DayRange, isWithin, mondayOf } from '@/lib/dates';
import type { schoolYears } from '@/lib/db/schema';
import BUNDLED from './calendars.json';

export type SchoolYear = typeof schoolYears.$inferSelect;
export type Calendar = Pick<
  SchoolYear,
  'name' | 'term1Start' | 'term1End' | 'term2Start' | 'term2End' | 'breaks'
>;
export type Term = 1 | 2;
export type Period = Term | 'year';

const UNKNOWN = { term1Start: null, term1End: null, term2Start: null, term2End: null, breaks: [] };

/** 2026 for "2026-2027". */
export function firstYearOf(name: string): number {
  return Number(name.slice(0, 4));
}

export function yearStartingIn(firstYear: number): string {
  return `${firstYear}-${firstYear + 1}`;
}

/** From August on, a day belongs to the coming school year. */
export function yearOfDay(day: Day): string {
  return yearStartingIn(firstYearOf(day) - (day.slice(5) < '08-01' ? 1 : 0));
}

/** The ministry's calendar where the app has it; otherwise one without dates. */
export function bundledCalendar(name: string): Calendar {
  return { name, ...((BUNDLED as Record<string, Omit<Calendar, 'name'>>)[name] ?? UNKNOWN) };
}

function secondTermStart(calendar: Calendar): Day {
  return calendar.term2Start ?? `${firstYearOf(calendar.name) + 1}-02-01`;
}

/** Every day has a term, so no mark falls outside the reports. */
export function termOf(calendar: Calendar, day: Day): Term {
  return day < secondTermStart(calendar) ? 1 : 2;
}

export function rangeOf(calendar: Calendar, period: Period): DayRange {
  const turn = secondTermStart(calendar);
  return { start: period === 2 ? turn : '0001-01-01', end: period === 1 ? addDays(turn, -1) : '9999-12-31' };
}

/** Whether the day is in a term and in no break. While the terms have no dates, any day of the year is. */
export function isInSession(
  { name, term1Start, term1End, term2Start, term2End, breaks }: Calendar,
  day: Day,
): boolean {
  if (!term1Start || !term1End || !term2Start || !term2End) return yearOfDay(day) === name;
  const terms = [
    { start: term1Start, end: term1End },
    { start: term2Start, end: term2End },
  ];
  return terms.some((term) => isWithin(day, term)) && !breaks.some((rest) => isWithin(day, rest));
}

/** The year's weeks that have a school day, in order. Empty while the terms have no dates. */
export function teachingWeeks(calendar: Calendar): DayRange[] {
  const { term1Start, term2End } = calendar;
  if (!term1Start || !term2End) return [];
  const isSchoolDay = (day: Day): boolean => isInSession(calendar, day);

  const weeks: DayRange[] = [];
  for (let monday = mondayOf(term1Start); monday <= term2End; monday = addDays(monday, 7)) {
    const days = [0, 1, 2, 3, 4].map((offset) => addDays(monday, offset)).filter(isSchoolDay);
    const [start, end] = [days[0], days.at(-1)];
    if (start && end) weeks.push({ start, end });
  }
  return weeks;
}

import { i18n } from '@lingui/core';
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { isValid } from 'date-fns/isValid';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar day, such as 2027-01-07. Days compare as text. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  start: Day;
  end: Day;
}

export function toDay(moment: Date | number): Day {
  return formatISO(moment, { representation: 'date' });
}

export function toDate(day: Day): Date {
  return parseISO(day);
}

export function today(): Day {
  return toDay(Date.now());
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}

export function addDays(day: Day, count: number): Day {
  return toDay(addDaysToDate(toDate(day), count));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(toDate(to), toDate(from));
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: Day): number {
  return getISODay(toDate(day));
}

export function mondayOf(day: Day): Day {
  return addDays(day, 1 - weekdayOf(day));
}

export function isWithin(day: Day, { start, end }: DayRange): boolean {
  return start <= day && day <= end;
}

const PATTERNS = {
  short: 'd MMM',
  medium: 'd MMM yyyy',
  full: 'd MMMM yyyy, EEEE',
  numeric: 'dd.MM.yyyy',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
} as const;

function formatInLanguage(moment: Date | number, pattern: string): string {
  return format(moment, pattern, i18n.locale === 'tr' ? { locale: tr } : undefined);
}

export function formatDay(day: Day, style: keyof typeof PATTERNS = 'medium'): string {
  return formatInLanguage(toDate(day), PATTERNS[style]);
}

export function formatRange({ start, end }: DayRange): string {
  return `${formatDay(start, 'short')} – ${formatDay(end, 'short')}`;
}

export function formatMoment(moment: number): string {
  return formatInLanguage(moment, 'd MMM yyyy, HH:mm');
}

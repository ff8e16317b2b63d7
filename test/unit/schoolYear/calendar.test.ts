import {
  bundledCalendar,
  isInSession,
  teachingWeeks,
  termOf,
  yearOfDay,
} from '@/features/schoolYear/calendar';
import { calendarSchema } from '@/features/schoolYear/calendarSchema';
import { orEstimate } from '@/features/schoolYear/estimate';
import { activateYear, getActiveYear, getYear, saveYear } from '@/features/schoolYear/repository';
import { testDatabase } from '../../support/database';

const CALENDAR = bundledCalendar('2026-2027');

test.each([
  ['2025-2026', 38, '2025-09-08', '2026-06-26'],
  ['2026-2027', 37, '2026-09-14', '2027-06-25'],
])('%s has %i teaching weeks from %s to %s', (name, ...expected) => {
  const weeks = teachingWeeks(bundledCalendar(name));
  expect([weeks.length, weeks[0].start, weeks.at(-1).end]).toEqual(expected);
});

test('a break of a few days shortens its week', () => {
  const calendar = { ...CALENDAR, breaks: [{ start: '2026-09-14', end: '2026-09-15' }] };
  expect(teachingWeeks(calendar)[0]).toEqual({ start: '2026-09-16', end: '2026-09-18' });
});

test.each([
  ['2026-2027', '2026-08-15', 1],
  ['2026-2027', '2027-02-07', 1],
  ['2026-2027', '2027-02-08', 2],
  ['2026-2027', '2027-07-15', 2],
  ['2030-2031', '2031-01-31', 1],
  ['2030-2031', '2031-02-01', 2],
])('in %s, %s belongs to term %i', (name, day, expected) => {
  expect(termOf(bundledCalendar(name), day)).toBe(expected);
});

test.each([
  ['2026-07-31', '2025-2026'],
  ['2026-08-01', '2026-2027'],
  ['2027-01-01', '2026-2027'],
])('%s belongs to the school year %s', (day, expected) => {
  expect(yearOfDay(day)).toBe(expected);
});

test.each([
  ['2026-09-13', false],
  ['2026-09-14', true],
  ['2026-11-16', false],
  ['2027-06-25', true],
  ['2027-06-26', false],
])('on %s, being in session is %s', (day, expected) => {
  expect(isInSession(CALENDAR, day)).toBe(expected);
});

test("an unknown year gets a valid estimate from September's second Monday", () => {
  expect(calendarSchema.parse(orEstimate(bundledCalendar('2027-2028'))).term1Start).toBe('2027-09-13');
});

test.each([
  [{ term2Start: '2027-01-20' }, 'term2Start', 'Choose a day after the one before it.'],
  [{ term1Start: '2025-09-08' }, 'term1Start', 'Choose a day in the 2026-2027 school year.'],
  [
    { breaks: [{ start: '2026-11-20', end: '2026-11-16' }] },
    'breaks.0.end',
    'A break cannot end before it starts.',
  ],
  [{ term2End: '2027-07-30' }, 'term2End', 'These dates give 42 teaching weeks. A year has from 1 to 40.'],
])('the calendar form rejects %j', (fields, fieldName, message) => {
  const { issues } = calendarSchema.safeParse({ ...CALENDAR, ...fields }).error;
  expect(issues.map((issue) => [issue.path.join('.'), issue.message])).toEqual([[fieldName, message]]);
});

test('a corrected date survives a later change to the year', async () => {
  const { read, write } = await testDatabase();
  await write((db) => saveYear(db, '2026-2027', { term2End: '2027-06-18' }));
  await write((db) => saveYear(db, '2026-2027', { schoolName: 'Örnek Ortaokulu' }));
  expect(await read((db) => getYear(db, '2026-2027'))).toMatchObject({ ...CALENDAR, term2End: '2027-06-18' });
});

test('adding a year does not change the active year', async () => {
  const { read, write } = await testDatabase();
  await write((db) => activateYear(db, '2025-2026'));
  await write((db) => saveYear(db, '2027-2028', orEstimate(bundledCalendar('2027-2028'))));
  expect((await read(getActiveYear)).name).toBe('2025-2026');
});

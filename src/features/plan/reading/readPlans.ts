import { t } from '@lingui/core/macro';
import { LIMITS } from '@/config/limits';
import { bundledCalendar, type Calendar } from '@/features/schoolYear/calendar';
import { daysBetween, isWithin } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import type { Sheet } from '@/lib/tables/sheet';
import { fold, tidyLine } from '@/lib/text';
import type { DraftWeek, PlanDraft } from '../import/draft';
import { findProblems } from '../import/problems';
import { isBlank } from '../plan';
import { findYear, inDayMonthOrder, rangeOf } from './dates';
import { type Entry, findTables, type Table } from './tables';
import { toDraftWeeks } from './weeks';

// A few weeks too many are red rows to remove. Far too many are no annual plan.
const MOST_WEEKS = 3 * LIMITS.planWeeks;
const MOST_ENTRIES = LIMITS.planWeeks * LIMITS.outcomesPerWeek;

const MAX_TABLES_PER_SHEET = 200;

const SECOND_TERM = /\b(2|ii|ikinci)\.? ?(donem|yariyil)|\bterm 2|\b(second|2nd) term/;

function tooManyWeeks(): UserError {
  const limit = LIMITS.planWeeks;
  return new UserError(t`A plan can have at most ${limit} weeks. Put each plan on a sheet of its own.`);
}

/** Grows through a school year. */
function orderOf({ dates: [date], numbers, month }: Entry): number {
  return (((date?.month ?? month ?? 8) + 4) % 12) * 100 + (date?.day ?? numbers[0] ?? Infinity);
}

/** A header that is repeated on each page continues a plan. Weeks that start over begin another. */
function joinTables(tables: Table[]): Table[] {
  const plans: Table[] = [];
  for (const { titles, entries } of tables) {
    const plan = plans.at(-1);
    const [opening, next] = [plan?.entries[0], entries[0]];
    const startsOver = opening && next && orderOf(next) <= orderOf(opening);
    const isSecondTerm = next?.dates.length === 0 && SECOND_TERM.test(fold(titles.at(-1) ?? ''));
    if (!plan || (startsOver && !isSecondTerm)) plans.push({ titles, entries: [...entries] });
    else entries.forEach((entry) => plan.entries.push(entry));
  }
  return plans;
}

/** A table of the units' first and last days, as some plans have beside their weeks. */
function isOverview({ entries }: Table, year: string): boolean {
  if (entries.length > LIMITS.planWeeks) return false;
  const long = inDayMonthOrder(entries)
    .map((entry) => rangeOf({ ...entry, dates: entry.dates.map(({ day, month }) => ({ day, month })) }, year))
    .filter((range) => range && daysBetween(range.start, range.end) > 14);
  return long.length > 1 && long.length * 2 > entries.length;
}

/** An empty row is kept only as a teaching week. */
function withoutStrayRows(weeks: DraftWeek[], calendar: Calendar): DraftWeek[] {
  const problems = findProblems(weeks, calendar.name);
  const isInBreak = ({ range }: DraftWeek): boolean =>
    calendar.breaks.some((rest) => range && isWithin(range.start, rest) && isWithin(range.end, rest));
  return weeks.filter(
    (week) =>
      !isBlank({ ...week, unit: '' }) ||
      !(isInBreak(week) || (problems.has(week.id) && !week.unit && !/hafta|week/i.test(week.written))),
  );
}

/** The grade in "7. Sınıf", "Grade 7" or a sheet name such as "Kimya 9". */
function parseGrade(sheetName: string, titles: string[]): number | undefined {
  const match =
    /(?<!\d)(\d\d?) ?(?:\.|th)? ?(?:sinif|grade)|grade (\d\d?)/.exec(
      fold([sheetName, ...titles].join('\n')),
    ) ?? /^(?!sayfa|sheet|tabl[oe]|plan|calisma)\D*(\d\d?)$/.exec(fold(sheetName));
  return match ? Number(match[1] ?? match[2]) : undefined;
}

function toDraft(table: Table, name: string, classCalendar: Calendar): PlanDraft {
  if (table.entries.length > MOST_ENTRIES) throw tooManyWeeks();
  const entries = inDayMonthOrder(table.entries);
  const year = findYear(entries, [name, ...table.titles], classCalendar.name);
  const calendar = year === classCalendar.name ? classCalendar : bundledCalendar(year);
  const weeks = toDraftWeeks(entries, calendar);
  if (weeks.length > MOST_WEEKS) throw tooManyWeeks();

  return {
    name,
    grade: parseGrade(name, table.titles),
    calendar,
    weeks: withoutStrayRows(weeks, calendar),
  };
}

/** The plans on one sheet. Usually there is one. */
export function readSheet(sheet: Sheet, classCalendar: Calendar): PlanDraft[] {
  const all = findTables(sheet);
  const limit = MAX_TABLES_PER_SHEET;
  if (all.length > limit)
    throw new UserError(t`A sheet can have at most ${limit} tables. Put each plan on a sheet of its own.`);
  const weekly = all.filter((table) => !isOverview(table, classCalendar.name));
  const tables = joinTables(weekly.length > 0 ? weekly : all);
  return tables
    .map((table) => {
      const title = table.titles.findLast((line) => /plan|sinif|grade/.test(fold(line))) ?? '';
      return toDraft(
        table,
        tidyLine(tables.length > 1 ? title || sheet.name : sheet.name || title),
        classCalendar,
      );
    })
    .filter(
      ({ weeks }) =>
        weeks.some((week) => !isBlank(week)) && weeks.some((week) => /\d/.test(week.written) || week.range),
    );
}

/** Every plan in a file's sheets, or a message that says what is missing. `onSheet` runs before each sheet. */
export async function readPlans(
  sheets: Sheet[],
  classCalendar: Calendar,
  onSheet?: (fraction: number) => Promise<void>,
): Promise<PlanDraft[]> {
  const plans: PlanDraft[][] = [];
  for (const sheet of sheets) {
    await onSheet?.(plans.length / sheets.length);
    plans.push(readSheet(sheet, classCalendar));
  }
  if (plans.some((found) => found.length > 0)) return plans.flat();
  throw new UserError(
    t`No annual plan was found. It needs a header row with a Week or Date column and a Topic or Outcome column, and a row for each week.`,
  );
}

import { t } from '@lingui/core/macro';
import { LIMITS } from '@/config/limits';
import { firstYearOf } from '@/features/schoolYear/calendar';
import { type DayRange, daysBetween, mondayOf, weekdayOf } from '@/lib/dates';
import type { DraftWeek } from './draft';

export type Problem =
  'noDate' | 'impossible' | 'notAWeek' | 'outsideYear' | 'repeated' | 'outOfOrder' | 'tooMany' | 'tooLong';

export function describeProblem(problem: Problem): string {
  const { planWeeks, planText, outcomesPerWeek } = LIMITS;
  switch (problem) {
    case 'noDate':
      return t`This row has no week or date.`;
    case 'impossible':
      return t`There is no such date or week in the calendar.`;
    case 'notAWeek':
      return t`These dates are not one week.`;
    case 'outsideYear':
      return t`This date is outside the plan's school year.`;
    case 'repeated':
      return t`Another week has these dates.`;
    case 'outOfOrder':
      return t`This date is out of order.`;
    case 'tooMany':
      return t`A plan can have at most ${planWeeks} weeks.`;
    case 'tooLong':
      return t`A week can have at most ${outcomesPerWeek} outcomes, and a text at most ${planText} characters.`;
  }
}

export function isOneWeek({ start, end }: DayRange): boolean {
  return start <= end && daysBetween(start, end) < 7;
}

/** Whether `range` has school days in two calendar weeks, as a range with a wrong month usually does. */
function spansWeekend(range: DayRange | undefined): boolean {
  return !!range && weekdayOf(range.start) <= 5 && mondayOf(range.start) !== mondayOf(range.end);
}

function findDateProblem(
  { range, written }: DraftWeek,
  year: string,
  allowsWeekendSpan: boolean,
): Problem | undefined {
  if (!range) return written ? 'impossible' : 'noDate';
  if (!isOneWeek(range) || (spansWeekend(range) && !allowsWeekendSpan)) return 'notAWeek';
  const first = firstYearOf(year);
  return range.end < `${first}-09-01` || range.start > `${first + 1}-06-30` ? 'outsideYear' : undefined;
}

function isTooLong({ unit, topic, outcomes }: DraftWeek): boolean {
  const texts = [unit, topic, ...outcomes.map((outcome) => outcome.outcomeText)];
  return (
    outcomes.length > LIMITS.outcomesPerWeek ||
    texts.some((text) => text.length > LIMITS.planText) ||
    outcomes.some((outcome) => outcome.outcomeCode.length > LIMITS.outcomeCode)
  );
}

interface Link extends DayRange {
  id: string;
  row: number;
}

/**
 * The longest run of weeks in date order, so that one typo blames one row. Of two equally long runs,
 * the one wins whose weeks start on Mondays and are as many weeks apart as rows.
 */
function longestRun(links: Link[]): Link[] {
  const runs: { links: Link[]; score: number; end: string; drift: number }[] = [];
  for (const link of links) {
    const drift = daysBetween('2000-01-01', link.start) - 7 * link.row;
    let best = { links: [] as Link[], score: 0 };
    for (const run of runs) {
      const score = run.score + (run.drift === drift ? 1 : 0);
      if (run.end < link.start && score > best.score) best = { links: run.links, score };
    }
    const score = best.score + 1000 + (weekdayOf(link.start) === 1 ? 2 : 0);
    runs.push({ links: [...best.links, link], score, end: link.end, drift });
  }
  return runs.sort((a, b) => b.score - a.score)[0]?.links ?? [];
}

/** The red rows, by id. */
export function findProblems(weeks: readonly DraftWeek[], year: string): Map<string, Problem> {
  const problems = new Map<string, Problem>();
  const links: Link[] = [];
  const allowsWeekendSpan = weeks.filter(({ range }) => spansWeekend(range)).length * 2 > weeks.length;
  weeks.forEach((week, row) => {
    const problem = findDateProblem(week, year, allowsWeekendSpan);
    if (problem) problems.set(week.id, problem);
    else if (week.range) links.push({ ...week.range, id: week.id, row });
    if (!problem && isTooLong(week)) problems.set(week.id, 'tooLong');
  });

  const run = longestRun(links);
  for (const link of links.filter((other) => !run.includes(other)))
    problems.set(link.id, run.some(({ start }) => start === link.start) ? 'repeated' : 'outOfOrder');
  for (const { id } of run.slice(LIMITS.planWeeks)) problems.set(id, 'tooMany');
  return problems;
}

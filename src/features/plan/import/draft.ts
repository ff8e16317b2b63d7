import type { Calendar } from '@/features/schoolYear/calendar';
import { expectedWeeks } from '@/features/schoolYear/estimate';
import { groupBy } from '@/lib/collections';
import type { DayRange } from '@/lib/dates';
import type { Slot, WeekContent } from '../plan';
import { distinctOutcomes } from '../reading/outcomes';
import { joinDistinct, numberedSlots, redatedSlots } from '../schedule';
import { findProblems, type Problem } from './problems';

export interface DraftWeek extends WeekContent {
  id: string;
  /** The file's own words for the week. */
  written: string;
  range: DayRange | undefined;
}

/** A plan that was read and is not stored yet. Its dates are those of its own calendar. */
export interface PlanDraft {
  name: string;
  grade: number | undefined;
  calendar: Calendar;
  weeks: DraftWeek[];
}

/** A row of the preview: red, or with the place that it will get. */
export interface PreviewWeek extends DraftWeek {
  problem?: Problem;
  /** A teaching week that is free between a red row's neighbours, to offer as its fix. */
  free?: DayRange;
  slot?: Slot;
}

function withProblems({ weeks, calendar }: PlanDraft): PreviewWeek[] {
  const problems = findProblems(weeks, calendar.name);
  const teaching = expectedWeeks(calendar);
  let taken = '';
  return weeks.map((week, index) => {
    const problem = problems.get(week.id);
    const below = weeks.slice(index + 1).find(({ id }) => !problems.has(id))?.range;
    const room =
      problem && problem !== 'tooLong'
        ? teaching.filter(({ start, end }) => taken < start && (!below || end < below.start))
        : [];
    const free = taken || !below ? room[0] : room.at(-1);
    taken = (problem ? free : week.range)?.end ?? taken;
    return { ...week, problem, free };
  });
}

/** The draft's rows, dated in `calendar`: its own, or another year's. A red row holds its free week. */
export function previewWeeks(draft: PlanDraft, calendar: Calendar): PreviewWeek[] {
  const weeks = withProblems(draft);
  const placed = weeks.flatMap(({ id, problem, free, range }) => {
    const own = problem ? free : range;
    return own ? { id, startDate: own.start, endDate: own.end } : [];
  });
  const slots =
    calendar.name === draft.calendar.name
      ? numberedSlots(placed, calendar)
      : redatedSlots(placed, draft.calendar, calendar);
  const slotOf = new Map(placed.map(({ id }, index) => [id, slots[index]]));
  return weeks.map((week) => (week.problem ? week : { ...week, slot: slotOf.get(week.id) }));
}

function joinContent(weeks: readonly WeekContent[]): WeekContent {
  return {
    unit: joinDistinct(weeks.map((week) => week.unit)),
    topic: joinDistinct(weeks.map((week) => week.topic)),
    outcomes: distinctOutcomes(weeks.flatMap((week) => week.outcomes)),
  };
}

/** The weeks that would be stored. */
export function finalWeeks(preview: readonly PreviewWeek[]): (Slot & WeekContent)[] {
  return [...groupBy(preview, (week) => week.slot?.weekNo).values()].flatMap((same) =>
    same[0]?.slot ? { ...same[0].slot, ...joinContent(same) } : [],
  );
}

export function joinedToPrevious(weeks: readonly DraftWeek[], id: string): DraftWeek[] {
  return weeks.flatMap((week, index) => {
    const below = weeks[index + 1];
    if (below?.id === id) return { ...week, ...joinContent([week, below]) };
    return week.id === id && index > 0 ? [] : week;
  });
}

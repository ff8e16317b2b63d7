import { LIMITS } from '@/config/limits';
import type { Calendar } from '@/features/schoolYear/calendar';
import { expectedWeeks, hasDates } from '@/features/schoolYear/estimate';
import { groupBy } from '@/lib/collections';
import { dotted } from '@/lib/text';
import { hasOutcome, outcomeLabel, type PlanRow, type Slot, type Week } from './plan';

type Dated = Pick<Slot, 'startDate' | 'endDate'>;

/** A plan that fills this much of its span has no gaps on purpose: they are holidays or lost weeks. */
const CONTINUOUS = 0.75;

/** The year's teaching weeks, numbered. */
export function slotsOf(calendar: Calendar): Slot[] {
  return expectedWeeks(calendar)
    .slice(0, LIMITS.planWeeks)
    .map(({ start, end }, index) => ({ weekNo: index + 1, startDate: start, endDate: end }));
}

function calendarNumbers(weeks: readonly Dated[], slots: Slot[]): number[] {
  return weeks.map(
    (week) => slots.find((slot) => week.startDate <= slot.endDate)?.weekNo ?? slots.length + 1,
  );
}

function isContinuous(numbers: number[]): boolean {
  return numbers.length >= CONTINUOUS * ((numbers.at(-1) ?? 0) - (numbers[0] ?? 0) + 1);
}

/** Which teaching week of their year each of these weeks is. They are in date order. */
function numberWeeks(weeks: readonly Dated[], calendar: Calendar): number[] {
  const numbers = calendarNumbers(weeks, slotsOf(calendar));
  if (isContinuous(numbers)) {
    // An estimated opening day may be a week early.
    const first = numbers[0] === 2 && !hasDates(calendar) ? 1 : (numbers[0] ?? 1);
    return numbers.map((_, index) => first + index);
  }
  let last = 0;
  return numbers.map((number) => (last = Math.max(number, last + 1)));
}

/** The weeks on their own dates, numbered within the limit. */
export function numberedSlots(weeks: readonly Dated[], calendar: Calendar): Slot[] {
  const numbers = numberWeeks(weeks, calendar);
  return weeks.map(({ startDate, endDate }, index) => {
    const highest = Math.max(LIMITS.planWeeks - weeks.length, 0) + index + 1;
    return { weekNo: Math.min(numbers[index] ?? highest, highest), startDate, endDate };
  });
}

export function overlaps(a: Dated, b: Dated): boolean {
  return a.startDate <= b.endDate && b.startDate <= a.endDate;
}

/** The teaching weeks that a continuous plan skips: lost weeks, and holidays that `slots` does not exclude. */
function findSkippedSlots(weeks: readonly Dated[], slots: Slot[]): Slot[] {
  const numbers = calendarNumbers(weeks, slots);
  if (!isContinuous(numbers)) return [];
  return slots.slice(numbers[0], numbers.at(-1)).filter(({ weekNo }) => !numbers.includes(weekNo));
}

/**
 * Maps each week from calendar `from` to calendar `to`. Weeks that no longer fit share the last slot.
 * Skipped weeks stay empty on their own dates, so they survive a corrected calendar but not a new year.
 */
export function redatedSlots(weeks: readonly Dated[], from: Calendar, to: Calendar): Slot[] {
  const skipped = findSkippedSlots(weeks, slotsOf(from));
  const slots = slotsOf(to).filter(
    (slot, index, all) => index === all.length - 1 || !skipped.some((other) => overlaps(slot, other)),
  );
  return numberWeeks(weeks, from).map((weekNo) => slots[Math.min(weekNo, slots.length) - 1] as Slot);
}

/** Where each week falls once those from `weekNo` on are taught a week later. */
export function shiftedSlots(weeks: readonly Slot[], weekNo: number, calendar: Calendar): Slot[] {
  const slots = slotsOf(calendar);
  const keepsGaps = isContinuous(calendarNumbers(weeks, slots));
  return weeks.map((week, index) => {
    if (week.weekNo < weekNo) return week;
    const following = weeks[index + 1];
    const free = slots.find((slot) => slot.startDate > week.endDate);
    if (following && (keepsGaps || !free || free.endDate >= following.startDate)) return following;
    return free && week.weekNo < LIMITS.planWeeks ? { ...free, weekNo: week.weekNo + 1 } : week;
  });
}

/** The opposite of a shift. Undefined unless the teaching week before `weekNo` is free. */
export function pulledSlots(weeks: readonly Slot[], weekNo: number, calendar: Calendar): Slot[] | undefined {
  const slots = slotsOf(calendar);
  const keepsGaps = isContinuous(calendarNumbers(weeks, slots));
  const freeBefore = (week: Slot, above: Slot | undefined): Slot | undefined => {
    const free = slots.findLast(
      (slot) => slot.endDate < week.startDate && slot.startDate > (above?.endDate ?? ''),
    );
    return free && week.weekNo - 1 > (above?.weekNo ?? 0) ? { ...free, weekNo: week.weekNo - 1 } : undefined;
  };
  const pulled = weeks.map((week, index) => {
    const above = weeks[index - 1];
    if (week.weekNo < weekNo) return week;
    if (week.weekNo === weekNo) return freeBefore(week, above);
    return keepsGaps ? above : (freeBefore(week, above) ?? above);
  });
  return pulled.every((slot) => slot !== undefined) ? pulled : undefined;
}

/** How many weeks join another one. */
export function countJoined(slots: readonly Slot[]): number {
  return slots.length - new Set(slots.map((slot) => slot.weekNo)).size;
}

export function joinDistinct(texts: readonly string[]): string {
  return dotted(...new Set(texts.flatMap((text) => text.split(' · '))));
}

/** One row per distinct outcome, or one blank row. Of duplicate rows, an unreached one is kept. */
function mergeRows(rows: PlanRow[]): PlanRow[] {
  const candidates = rows.some(hasOutcome) ? rows.filter(hasOutcome) : rows;
  return [...groupBy(candidates, outcomeLabel).values()].map(
    (duplicates) => duplicates.find((row) => !row.reached) ?? (duplicates[0] as PlanRow),
  );
}

/** The rows of each week in its new slot. Weeks that share a slot become one, and keep every outcome. */
export function moveWeeks(weeks: readonly Week[], slots: readonly Slot[]): PlanRow[] {
  const moves = weeks.map((week, index) => ({ ...week, slot: slots[index] as Slot }));
  return [...groupBy(moves, ({ slot }) => slot.weekNo).values()].flatMap((joined) => {
    const { weekNo, startDate, endDate } = (joined[0] as (typeof moves)[number]).slot;
    const unit = joinDistinct(joined.map((week) => week.unit));
    const topic = joinDistinct(joined.map((week) => week.topic));
    const rows = joined.flatMap((week) => week.rows);
    return (joined.length > 1 ? mergeRows(rows) : rows).map((row, orderIndex) => ({
      ...row,
      ...{ weekNo, startDate, endDate, unit, topic, orderIndex },
    }));
  });
}

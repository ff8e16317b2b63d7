import { LIMITS } from '@/config/limits';
import type { Calendar } from '@/features/schoolYear/calendar';
import { expectedWeeks, hasDates } from '@/features/schoolYear/estimate';
import { groupBy } from '@/lib/collections';
import { dotted } from '@/lib/text';
import { hasOutcome, type PlanRow, type Slot, type Week } from './plan';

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
export function numberWeeks(weeks: readonly Dated[], calendar: Calendar): number[] {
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

/** Where each week of one calendar falls in another. Those that no longer fit share the last week. */
export function redatedSlots(weeks: readonly Dated[], from: Calendar, to: Calendar): Slot[] {
  const slots = slotsOf(to);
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

/** The rows of each week in its new slot. Weeks that share a slot become one, and keep every outcome. */
export function moveWeeks(weeks: readonly Week[], slots: readonly Slot[]): PlanRow[] {
  const moves = weeks.map((week, index) => ({ ...week, slot: slots[index] as Slot }));
  return [...groupBy(moves, ({ slot }) => slot.weekNo).values()].flatMap((joined) => {
    const { weekNo, startDate, endDate } = (joined[0] as (typeof moves)[number]).slot;
    const unit = joinDistinct(joined.map((week) => week.unit));
    const topic = joinDistinct(joined.map((week) => week.topic));
    const rows = joined.flatMap((week) => week.rows);
    const blank = rows.find((row) => !row.reached) ?? (rows[0] as PlanRow);
    return (rows.some(hasOutcome) ? rows.filter(hasOutcome) : [blank]).map((row, orderIndex) => ({
      ...row,
      ...{ weekNo, startDate, endDate, unit, topic, orderIndex },
    }));
  });
}

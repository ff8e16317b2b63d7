import { LIMITS } from '@/config/limits';
import type { Calendar } from '@/features/schoolYear/calendar';
import { byId } from '@/lib/collections';
import { addDays, type Day, mondayOf } from '@/lib/dates';
import { newId } from '@/lib/ids';
import { hasOutcome, type Outcome, type PlanRow, type Slot, toWeeks, type WeekContent } from './plan';
import { overlaps, slotsOf } from './schedule';

/** A week as it is typed or imported. An outcome with a `rowId` is a stored one. */
export interface WeekFields extends Slot, WeekContent {
  outcomes: (Outcome & { rowId?: string })[];
}

/** `stored` are the week's rows so far, which keep their ids and reached marks. */
export function rowsOfWeek(classId: string, week: WeekFields, stored: readonly PlanRow[] = []): PlanRow[] {
  const { weekNo, startDate, endDate, unit, topic } = week;
  const outcomes = week.outcomes.filter(hasOutcome);
  const blank = { outcomeCode: '', outcomeText: '', rowId: undefined };
  const blankRow = stored.find((row) => !hasOutcome(row));
  const storedById = byId(stored);
  return (outcomes.length > 0 ? outcomes : [blank]).map(
    ({ rowId = '', outcomeCode, outcomeText }, orderIndex) => {
      // The first outcome of a week that had none takes over the blank row and its reached mark.
      const storedRow = storedById.get(rowId) ?? (orderIndex === 0 ? blankRow : undefined);
      const { id = newId(), reached = false, reachedOn = null } = storedRow ?? {};
      return {
        id,
        classId,
        weekNo,
        orderIndex,
        startDate,
        endDate,
        unit,
        topic,
        outcomeCode,
        outcomeText,
        reached,
        reachedOn,
      };
    },
  );
}

/** The plan with a new week, or with week `replacing` changed. Later weeks are renumbered to make room. */
export function withWeek(
  rows: readonly PlanRow[],
  classId: string,
  week: WeekFields,
  replacing?: number,
): PlanRow[] {
  let last = week.weekNo;
  const others = toWeeks(rows.filter((row) => row.weekNo !== replacing)).flatMap((other) => {
    if (other.startDate < week.startDate) return other.rows;
    last = Math.max(other.weekNo, last + 1);
    return other.rows.map((row) => ({ ...row, weekNo: last }));
  });
  return [
    ...others,
    ...rowsOfWeek(
      classId,
      week,
      rows.filter((row) => row.weekNo === replacing),
    ),
  ];
}

export type Clash = { kind: 'overlap' | 'earlier'; weekNo: number } | { kind: 'full' };

/** Why a week cannot stand among the others: numbers rise with dates, and no day is in two weeks. */
export function findClash(week: Slot, others: readonly Slot[]): Clash | undefined {
  const overlapped = others.find((other) => overlaps(other, week));
  if (overlapped) return { kind: 'overlap', weekNo: overlapped.weekNo };
  const above = others.findLast((other) => other.startDate < week.startDate);
  if (above && above.weekNo >= week.weekNo) return { kind: 'earlier', weekNo: above.weekNo };
  const later = others.filter((other) => other.startDate > week.startDate);
  return week.weekNo + later.length > LIMITS.planWeeks ? { kind: 'full' } : undefined;
}

/** Where a new week starts out: after the plan's last one, or for an empty plan at today. */
export function nextSlot(weeks: readonly Slot[], calendar: Calendar, today: Day): Slot {
  const slots = slotsOf(calendar);
  const last = weeks.at(-1);
  if (!last) return slots.find((slot) => today <= slot.endDate) ?? (slots[0] as Slot);
  const monday = addDays(mondayOf(last.endDate), 7);
  const dates = slots.find((slot) => slot.startDate > last.endDate) ?? {
    startDate: monday,
    endDate: addDays(monday, 4),
  };
  return { ...dates, weekNo: last.weekNo + 1 };
}

import { groupBy } from '@/lib/collections';
import type { Day } from '@/lib/dates';
import type { planWeeks } from '@/lib/db/schema';
import { fold, tidyLine } from '@/lib/text';

export type PlanRow = typeof planWeeks.$inferSelect;
export type Outcome = Pick<PlanRow, 'outcomeCode' | 'outcomeText'>;

/** A week's place in the year. */
export type Slot = Pick<PlanRow, 'weekNo' | 'startDate' | 'endDate'>;

export interface WeekContent extends Pick<PlanRow, 'unit' | 'topic'> {
  outcomes: Outcome[];
}

export interface Week extends Slot, WeekContent {
  /** Whether every row is. */
  reached: boolean;
  /** Never empty: a week without outcomes has one blank row. */
  rows: PlanRow[];
  /** The rows with a code or text. */
  outcomes: PlanRow[];
}

export type CurrentWeek = { kind: 'current' | 'next'; week: Week } | { kind: 'finished' } | { kind: 'empty' };

export function hasOutcome({ outcomeCode, outcomeText }: Outcome): boolean {
  return outcomeCode !== '' || outcomeText !== '';
}

export function isBlank({ unit, topic, outcomes }: WeekContent): boolean {
  return !unit && !topic && outcomes.length === 0;
}

/** What makes two rows the same outcome: the code, else the text. Empty for a blank row. */
export function outcomeKey({ outcomeCode, outcomeText }: Outcome): string {
  return outcomeCode || fold(tidyLine(outcomeText));
}

export function outcomeLabel({ outcomeCode, outcomeText }: Outcome): string {
  return `${outcomeCode} ${outcomeText}`.trim();
}

function inPlanOrder(rows: readonly PlanRow[]): PlanRow[] {
  return [...rows].sort((a, b) => a.weekNo - b.weekNo || a.orderIndex - b.orderIndex);
}

export function toWeeks(rows: readonly PlanRow[]): Week[] {
  return [...groupBy(inPlanOrder(rows), (row) => row.weekNo).values()].map((own) => {
    const { weekNo, startDate, endDate, unit, topic } = own[0] as PlanRow;
    const reached = own.every((row) => row.reached);
    return { weekNo, startDate, endDate, unit, topic, reached, rows: own, outcomes: own.filter(hasOutcome) };
  });
}

/** The week that holds today, both ends included; else the nearest one to come. */
export function currentWeek(weeks: readonly Week[], today: Day): CurrentWeek {
  if (weeks.length === 0) return { kind: 'empty' };
  const week = weeks.find(({ endDate }) => today <= endDate);
  if (!week) return { kind: 'finished' };
  return { kind: week.startDate <= today ? 'current' : 'next', week };
}

/** The furthest reached row that has an outcome, or at least a topic or unit. */
export function lastReached(rows: readonly PlanRow[]): PlanRow | undefined {
  const reached = inPlanOrder(rows.filter((row) => row.reached)).reverse();
  return reached.find(hasOutcome) ?? reached.find((row) => row.topic || row.unit);
}

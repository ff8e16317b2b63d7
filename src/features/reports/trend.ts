import { meanPercent } from '@/features/scales/score';
import { groupBy } from '@/lib/collections';
import { addDays, type Day, mondayOf } from '@/lib/dates';
import type { ScoredItem } from './classRecord';

export interface TrendPoint {
  monday: Day;
  /** Null for a week without marks: a gap, not 0. */
  percent: number | null;
}

/** The weekly mean of round scores, from the first marked week to the last. */
export function weeklyTrend(items: ScoredItem[]): TrendPoint[] {
  const weeks = groupBy(
    items.filter(({ task }) => !task),
    ({ date }) => mondayOf(date),
  );
  const mondays = [...weeks.keys()].sort();
  const last = mondays.at(-1) ?? '';
  const points: TrendPoint[] = [];
  for (let monday = mondays[0]; monday && monday <= last; monday = addDays(monday, 7)) {
    const scores = (weeks.get(monday) ?? []).flatMap(({ results, outOf }) =>
      results.flatMap(({ score }) => (score === null ? [] : [{ value: score, outOf }])),
    );
    points.push({ monday, percent: meanPercent(scores) });
  }
  return points;
}

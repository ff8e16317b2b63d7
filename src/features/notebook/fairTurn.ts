import { sum } from '@/lib/collections';
import type { LessonRow } from './lesson';

const timesHeard = ({ counts }: LessonRow): number => counts.plus + counts.minus;

/**
 * Picks a present student for a `chance` from 0 up to 1, favouring those heard least.
 * Nobody is picked again before everyone present has been; `picked` lists the turns so far.
 */
export function pickTurn(rows: LessonRow[], picked: string[], chance: number): LessonRow | undefined {
  const turnsOf = ({ student }: LessonRow): number => picked.filter((id) => id === student.id).length;
  const present = rows.filter(({ presence }) => presence !== 'absent');
  const fewestTurns = Math.min(...present.map(turnsOf));
  const waiting = present.filter((row) => turnsOf(row) === fewestTurns);

  const least = Math.min(...waiting.map(timesHeard));
  const weightOf = (row: LessonRow): number => 1 / (1 + timesHeard(row) - least) ** 2;
  let left = chance * sum(waiting.map(weightOf));
  return waiting.find((row) => (left -= weightOf(row)) < 0) ?? waiting.at(-1);
}

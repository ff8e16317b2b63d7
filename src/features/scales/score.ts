import { sum } from '@/lib/collections';
import { divideRounded } from '@/lib/numbers';
import type { Criterion, Level, Scale } from './scale';

// Points have two decimals at most, so sums are kept in whole hundredths and rounded exactly.

/** One student's marks in one round: the chosen level's id under each criterion's id. */
export type Marks = Readonly<Record<string, string | null | undefined>>;

/** Points earned, out of those possible, in hundredths. */
export interface Tally {
  earned: number;
  possible: number;
}

/** A score as it is shown, with what it is out of. */
export interface Score {
  value: number;
  outOf: number;
}

const hundredths = (points: number): number => Math.round(points * 100);

export function topPoints({ levels }: { levels: Pick<Level, 'points'>[] }): number {
  return Math.max(0, ...levels.map((level) => level.points));
}

export function levelOf(criterion: Criterion, marks: Marks): Level | undefined {
  const levelId = marks[criterion.id];
  return levelId ? criterion.levels.find(({ id }) => id === levelId) : undefined;
}

export function tallyOfMark(criterion: Criterion, level: Level): Tally {
  return { earned: hundredths(level.points), possible: hundredths(topPoints(criterion)) };
}

export function addTallies(tallies: readonly Tally[]): Tally {
  return {
    earned: sum(tallies.map(({ earned }) => earned)),
    possible: sum(tallies.map(({ possible }) => possible)),
  };
}

export function countAssessed({ criteria }: Pick<Scale, 'criteria'>, marks: Marks): number {
  return criteria.filter((criterion) => levelOf(criterion, marks)).length;
}

/** Points ÷ maximum points × maxScore over the assessed criteria, rounded half up. Null if there are none. */
export function scoreOf(
  { criteria, maxScore }: Pick<Scale, 'criteria' | 'maxScore'>,
  marks: Marks,
): number | null {
  let [earned, possible] = [0, 0];
  for (const criterion of criteria) {
    const level = levelOf(criterion, marks);
    if (!level) continue;
    const tally = tallyOfMark(criterion, level);
    earned += tally.earned;
    possible += tally.possible;
  }
  return possible ? divideRounded(earned * maxScore, possible) : null;
}

/** A whole percentage: the figure for a criterion, an outcome or a skill. */
export function percentOf({ earned, possible }: Tally): number | null {
  return possible ? divideRounded(earned * 100, possible) : null;
}

/** The mean of the figures that exist, to one decimal. */
export function meanOf(figures: readonly (number | null)[]): number | null {
  const given = figures.filter((figure) => figure !== null);
  return given.length ? divideRounded(sum(given.map(hundredths)), given.length * 10) / 10 : null;
}

/** The mean of scores taken as percentages, rounded once, to one part in `parts`. */
function roundedMean(scores: readonly Score[], parts: number): number | null {
  if (scores.length === 0) return null;
  const common = [...new Set(scores.map(({ outOf }) => outOf))].reduce(
    (product, outOf) => product * BigInt(outOf),
    1n,
  );
  const total = scores.reduce(
    (all, { value, outOf }) => all + (BigInt(hundredths(value)) * common) / BigInt(outOf),
    0n,
  );
  const whole = common * BigInt(scores.length);
  return Number((2n * BigInt(parts) * total + whole) / (2n * whole)) / parts;
}

/** An average, to one decimal. */
export function meanPercent(scores: readonly Score[]): number | null {
  return roundedMean(scores, 10);
}

/** The whole number that e-Okul takes. */
export function wholePercent(scores: readonly Score[]): number | null {
  return roundedMean(scores, 1);
}

import { outcomeKey, outcomeLabel, type PlanRow } from '@/features/plan/plan';
import { skillLabel } from '@/features/scales/library/skills';
import type { Criterion } from '@/features/scales/scale';
import { addTallies, percentOf, tallyOfMark } from '@/features/scales/score';
import { groupBy } from '@/lib/collections';
import { compareText, fold } from '@/lib/text';
import type { GivenMark } from './summary';

/** What marks are gathered under: a criterion, an outcome or a skill. */
export interface Strand {
  key: string;
  label: string;
}

export interface Mastery extends Strand {
  percent: number;
  marks: GivenMark[];
}

export type StrandOf = (criterion: Criterion) => Strand | undefined;

/** Below this percentage, a student has not got it yet. */
export const MASTERY_PERCENT = 60;

export const byCriterion: StrandOf = ({ id, title }) => ({ key: id, label: title });

export const bySkill: StrandOf = ({ skillCode }) =>
  skillCode ? { key: fold(skillCode), label: skillLabel(skillCode) } : undefined;

export function byOutcome(plan: PlanRow[]): StrandOf {
  return ({ outcomeId }) => {
    const row = plan.find(({ id }) => id === outcomeId);
    return row && outcomeKey(row) ? { key: outcomeKey(row), label: outcomeLabel(row) } : undefined;
  };
}

/** Σ points ÷ Σ maximum points under each strand that has a mark, in the order of their labels. */
export function masteryOf(given: GivenMark[], strandOf: StrandOf): Mastery[] {
  const strands = new Map<string, Strand & { marks: GivenMark[] }>();
  for (const [criterion, marks] of groupBy(given, (mark) => mark.criterion)) {
    const strand = strandOf(criterion);
    if (strand)
      strands.set(strand.key, { ...strand, marks: [...(strands.get(strand.key)?.marks ?? []), ...marks] });
  }
  return [...strands.values()]
    .map((strand) => ({
      ...strand,
      percent:
        percentOf(addTallies(strand.marks.map((mark) => tallyOfMark(mark.criterion, mark.level)))) ?? 0,
    }))
    .sort((a, b) => compareText(a.label, b.label));
}

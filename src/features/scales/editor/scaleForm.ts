// The editor's values: levels are typed once, and a criterion has its own only where they differ.
import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { LIMITS } from '@/config/limits';
import { groupBy } from '@/lib/collections';
import { optionalLine, requiredLine } from '@/lib/fields';
import { newId } from '@/lib/ids';
import { formatNumber, parseDecimal } from '@/lib/numbers';
import type { ScaleDraft, ScaleType } from '../scale';
import { usualLevels } from '../wording';

const { points: mostPoints, maxScore: mostScore } = LIMITS;

const levelSchema = z.object({
  /** Ties a criterion's level to the shared one that it follows. */
  key: z.string(),
  levelId: z.string().optional(),
  label: requiredLine(LIMITS.className),
  points: z.string().refine((text) => parseDecimal(text) <= mostPoints, { error: () => `0–${mostPoints}` }),
  description: optionalLine(LIMITS.description),
});

const levelsSchema = z
  .array(levelSchema)
  .max(LIMITS.levels)
  .refine((levels) => levels.some(({ points }) => parseDecimal(points) > 0), {
    error: () => t`One level must be worth more than 0 points.`,
  })
  .refine((levels) => new Set(levels.map(({ label }) => label)).size === levels.length, {
    error: () => t`Give each level a label of its own.`,
  });

export const criterionSchema = z.object({
  criterionId: z.string().optional(),
  title: requiredLine(LIMITS.description),
  groupTitle: optionalLine(LIMITS.subject),
  outcomeId: z.string().nullable(),
  skillCode: z.string().nullable(),
  hasOwnLevels: z.boolean(),
  levels: levelsSchema,
});

export const scaleSchema = z.object({
  name: requiredLine(LIMITS.title),
  type: z.enum(['checklist', 'rating', 'rubric']),
  maxScore: z
    .string()
    .trim()
    .refine((text) => /^[1-9]\d*$/.test(text) && Number(text) <= mostScore, {
      error: () => t`Enter a whole number from 1 to ${mostScore}.`,
    }),
  levels: levelsSchema,
  criteria: z
    .array(criterionSchema.extend({ levels: z.array(levelSchema) }))
    .min(1)
    .max(LIMITS.criteria),
});

export type ScaleValues = z.infer<typeof scaleSchema>;
export type CriterionValues = z.infer<typeof criterionSchema>;
export type LevelValues = z.infer<typeof levelSchema>;

const shapeOf = (levels: { label: string; points: string | number }[]): string =>
  JSON.stringify(levels.map(({ label, points }) => [label, points]));

export function newLevel(label: string, points: number): LevelValues {
  return { key: newId(), label, points: formatNumber(points), description: '' };
}

export function startingLevels(type: ScaleType): LevelValues[] {
  return usualLevels(type).map(({ label, points }) => newLevel(label, points));
}

export function newCriterion(groupTitle = ''): CriterionValues {
  return { title: '', groupTitle, outcomeId: null, skillCode: null, hasOwnLevels: false, levels: [] };
}

export function blankScale(): ScaleValues {
  return {
    name: '',
    type: 'rating',
    maxScore: '100',
    levels: startingLevels('rating'),
    criteria: [newCriterion()],
  };
}

/** A criterion's levels as they now stand: its own, or the shared ones with its ids and descriptors. */
export function levelsFor(criterion: CriterionValues, shared: LevelValues[]): LevelValues[] {
  if (criterion.hasOwnLevels) return criterion.levels;
  return shared.map((level) => {
    const own = criterion.levels.find(({ key }) => key === level.key);
    return { ...level, levelId: own?.levelId, description: own?.description ?? '' };
  });
}

export function differsFromShared(levels: LevelValues[], shared: LevelValues[]): boolean {
  return shapeOf(levels) !== shapeOf(shared) || levels.some(({ key }, index) => key !== shared[index]?.key);
}

export function toValues({ name, type, maxScore, criteria }: ScaleDraft): ScaleValues {
  const parts = criteria.map((criterion) => ({
    criterionId: criterion.id,
    title: criterion.title,
    groupTitle: criterion.groupTitle ?? '',
    outcomeId: criterion.outcomeId,
    skillCode: criterion.skillCode,
    levels: criterion.levels.map(({ id, label, points, description }, index) => ({
      key: String(index),
      levelId: id,
      label,
      points: formatNumber(points),
      description: description ?? '',
    })),
  }));
  const [commonest] = [...groupBy(parts, ({ levels }) => shapeOf(levels)).values()].sort(
    (a, b) => b.length - a.length,
  );
  const shared = (commonest?.[0]?.levels ?? []).map(({ key, label, points }) => ({
    key,
    label,
    points,
    description: '',
  }));
  return {
    name,
    type,
    maxScore: String(maxScore),
    levels: shared,
    criteria: parts.map((part) => ({ ...part, hasOwnLevels: differsFromShared(part.levels, shared) })),
  };
}

export function toDraft({ name, type, maxScore, levels, criteria }: ScaleValues): ScaleDraft {
  return {
    name,
    type,
    maxScore: Number(maxScore),
    criteria: criteria.map((criterion) => ({
      id: criterion.criterionId,
      title: criterion.title,
      groupTitle: criterion.groupTitle || null,
      outcomeId: criterion.outcomeId,
      skillCode: criterion.skillCode,
      levels: levelsFor(criterion, levels).map((level) => ({
        id: level.levelId,
        label: level.label,
        points: parseDecimal(level.points),
        description: level.description || null,
      })),
    })),
  };
}

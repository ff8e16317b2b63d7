import type { criteria, levels, scales } from '@/lib/db/schema';

export type Level = typeof levels.$inferSelect;

export type Criterion = typeof criteria.$inferSelect & { levels: Level[] };

/** Criteria and levels are in the teacher's order. */
export type Scale = typeof scales.$inferSelect & { criteria: Criterion[] };

export type ScaleType = Scale['type'];

/** A scale's content. Parts with an id are stored ones; those without are new. */
export interface ScaleDraft extends Pick<Scale, 'name' | 'type' | 'maxScore'> {
  criteria: CriterionDraft[];
}

export interface CriterionDraft extends Pick<Criterion, 'title' | 'groupTitle' | 'outcomeId' | 'skillCode'> {
  id?: string;
  levels: LevelDraft[];
}

export interface LevelDraft extends Pick<Level, 'label' | 'points' | 'description'> {
  id?: string;
}

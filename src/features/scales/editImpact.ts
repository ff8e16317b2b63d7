import { sum } from '@/lib/collections';
import type { Db } from '@/lib/db/database';
import { listMarks } from './marks';
import { criteriaOf, getScale } from './repository';
import type { ScaleDraft } from './scale';
import { countAssessed, scoreOf } from './score';

export interface EditImpact {
  changedScores: number;
  lostMarks: number;
}

/** What saving the draft over a scale would do to what has been given with it. */
export async function measureEdit(db: Db, scaleId: string, draft: ScaleDraft): Promise<EditImpact> {
  const [before, given] = await Promise.all([getScale(db, scaleId), listMarks(db, { scaleId })]);
  const after = { maxScore: draft.maxScore, criteria: criteriaOf(scaleId, draft) };
  return {
    changedScores: given.filter(
      ({ marks }) => before.maxScore !== after.maxScore || scoreOf(before, marks) !== scoreOf(after, marks),
    ).length,
    lostMarks: sum(given.map(({ marks }) => countAssessed(before, marks) - countAssessed(after, marks))),
  };
}

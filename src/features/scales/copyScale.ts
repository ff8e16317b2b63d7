import { outcomeKey } from '@/features/plan/plan';
import { listPlanRows } from '@/features/plan/repository';
import { byId } from '@/lib/collections';
import type { Db } from '@/lib/db/database';
import { createScale, listScales } from './repository';
import type { Scale } from './scale';

function contentOf({ name, type, maxScore, criteria }: Scale): string {
  const parts = criteria.map(({ title, groupTitle, skillCode, levels }) => [
    title,
    groupTitle,
    skillCode,
    levels.map(({ label, points, description }) => [label, points, description]),
  ]);
  return JSON.stringify([name, type, maxScore, parts]);
}

/** Gives another class this scale, without marks and linked to its own plan. One that it already has is used as it is. */
export async function copyScale(db: Db, scale: Scale, toClassId: string): Promise<string> {
  const content = contentOf(scale);
  const twin = (await listScales(db, toClassId)).find((other) => contentOf(other) === content);
  if (twin) return twin.id;

  const [source, target] = [byId(await listPlanRows(db, scale.classId)), await listPlanRows(db, toClassId)];
  const criteria = scale.criteria.map((criterion) => {
    const outcome = source.get(criterion.outcomeId ?? '');
    const key = outcome && outcomeKey(outcome);
    return { ...criterion, outcomeId: (key && target.find((row) => outcomeKey(row) === key)?.id) || null };
  });
  return createScale(db, toClassId, { ...scale, criteria });
}

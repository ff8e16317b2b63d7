import { t } from '@lingui/core/macro';
import { outcomeKey, outcomeLabel, toWeeks } from '@/features/plan/plan';
import { listPlanRows } from '@/features/plan/repository';
import { createScale, listScales } from '@/features/scales/repository';
import { usualLevels } from '@/features/scales/wording';
import { byId } from '@/lib/collections';
import type { Db } from '@/lib/db/database';
import { UserError } from '@/lib/errors';

/** The scale that has one criterion for each of a week's outcomes. It is made on first use. */
export async function scaleForWeek(db: Db, classId: string, weekNo: number): Promise<string> {
  const [plan, scales] = await Promise.all([listPlanRows(db, classId), listScales(db, classId)]);
  const outcomes = toWeeks(plan).find((week) => week.weekNo === weekNo)?.outcomes ?? [];
  if (outcomes.length === 0) throw new UserError(t`This week has no outcome.`);

  const rowOf = byId(plan);
  const keysOf = (ids: (string | null)[]): string =>
    JSON.stringify(
      ids
        .map((id) => rowOf.get(id ?? ''))
        .map((row) => row && outcomeKey(row))
        .sort(),
    );
  const wanted = keysOf(outcomes.map(({ id }) => id));
  const existing = scales.find(
    ({ criteria }) => keysOf(criteria.map(({ outcomeId }) => outcomeId)) === wanted,
  );
  if (existing) return existing.id;

  const codes = outcomes.map(({ outcomeCode }) => outcomeCode);
  const levels = usualLevels('rating').map((level) => ({ ...level, description: null }));
  return createScale(db, classId, {
    name:
      codes.length <= 3 && codes.every(Boolean)
        ? `${t`Outcome`} ${codes.join(', ')}`
        : t`Outcomes of week ${weekNo}`,
    type: 'rating',
    maxScore: 100,
    criteria: outcomes.map((row) => ({
      title: outcomeLabel(row),
      groupTitle: null,
      outcomeId: row.id,
      skillCode: null,
      levels,
    })),
  });
}

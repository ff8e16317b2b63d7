import { eq, sql } from 'drizzle-orm';
import { getClass } from '@/features/classes/repository';
import { groupBy } from '@/lib/collections';
import type { Day } from '@/lib/dates';
import { isAmong, upsertRows } from '@/lib/db/bulk';
import type { Db, Statement } from '@/lib/db/database';
import { criteria, planWeeks } from '@/lib/db/schema';
import { newId } from '@/lib/ids';
import { carryOver, goneRows } from './carryOver';
import { type CurrentWeek, currentWeek, type PlanRow, toWeeks } from './plan';
import { moveWeeks, redatedSlots } from './schedule';

export async function listPlanRows(db: Db, classId: string): Promise<PlanRow[]> {
  return db
    .select()
    .from(planWeeks)
    .where(eq(planWeeks.classId, classId))
    .orderBy(planWeeks.weekNo, planWeeks.orderIndex);
}

/** One statement, for `useQuickWrite` or to await. A null day takes the mark back. */
export function setReached(db: Db, rowIds: readonly string[], day: Day | null): Statement & Promise<unknown> {
  return db
    .update(planWeeks)
    .set({ reached: day !== null, reachedOn: day })
    .where(isAmong(planWeeks.id, rowIds));
}

/** Reads one week a class: the first that has not ended, or else the last. */
export async function loadCurrentWeeks(
  db: Db,
  classIds: readonly string[],
  today: Day,
): Promise<Map<string, CurrentWeek>> {
  const rows = await db
    .select()
    .from(planWeeks)
    .where(
      sql`(${planWeeks.classId}, ${planWeeks.weekNo}) in (
        select value, (
          select coalesce(min(weekNo) filter (where endDate >= ${today}), max(weekNo))
          from PlanWeek own where own.classId = value
        ) from json_each(${JSON.stringify(classIds)}))`,
    );
  const byClass = groupBy(rows, (row) => row.classId);
  return new Map(classIds.map((id) => [id, currentWeek(toWeeks(byClass.get(id) ?? []), today)]));
}

/** Stores `after` as the plan that was `before`. Criteria stay linked wherever their outcome remains. */
export async function savePlan(db: Db, before: PlanRow[], after: PlanRow[]): Promise<void> {
  await upsertRows(db, planWeeks, [planWeeks.id], after);
  const gone = goneRows(before, after);
  if (gone.length === 0) return;
  const goneIds = gone.map(({ row }) => row.id);
  const heirs = JSON.stringify(Object.fromEntries(gone.map(({ row, heirId }) => [row.id, heirId])));
  await db
    .update(criteria)
    .set({ outcomeId: sql`(select value from json_each(${heirs}) where key = ${criteria.outcomeId})` })
    .where(isAmong(criteria.outcomeId, goneIds));
  await db.delete(planWeeks).where(isAmong(planWeeks.id, goneIds));
}

/** Gives the class these weeks. Outcomes that it already had keep their reached marks and criteria. */
export async function replacePlan(db: Db, classId: string, rows: readonly PlanRow[]): Promise<void> {
  const before = await listPlanRows(db, classId);
  const fresh = rows.map((row) => ({ ...row, id: newId(), classId, reached: false, reachedOn: null }));
  await savePlan(db, before, carryOver(before, fresh));
}

/** Re-dates the copy when the classes' years differ. The source's reached marks stay behind. */
export async function copyPlan(db: Db, fromClassId: string, toClassId: string): Promise<void> {
  const rows = await listPlanRows(db, fromClassId);
  if (rows.length === 0) return;
  const [from, to] = [(await getClass(db, fromClassId)).year, (await getClass(db, toClassId)).year];
  const weeks = toWeeks(rows);
  await replacePlan(
    db,
    toClassId,
    from.name === to.name ? rows : moveWeeks(weeks, redatedSlots(weeks, from, to)),
  );
}

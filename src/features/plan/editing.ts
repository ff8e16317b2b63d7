import { eq } from 'drizzle-orm';
import { getClass } from '@/features/classes/repository';
import type { Calendar } from '@/features/schoolYear/calendar';
import { groupBy, idsOf } from '@/lib/collections';
import { isAmong } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import { classes, criteria, planWeeks } from '@/lib/db/schema';
import { goneRows } from './carryOver';
import { type PlanRow, toWeeks } from './plan';
import { listPlanRows, savePlan } from './repository';
import { moveWeeks, redatedSlots, slotsOf } from './schedule';
import { rowsOfWeek } from './weekEdits';

export type PlanChange = (rows: PlanRow[]) => PlanRow[];

export async function changePlan(db: Db, classId: string, change: PlanChange): Promise<void> {
  const before = await listPlanRows(db, classId);
  await savePlan(db, before, change(before));
}

/** What a change would take with it. */
export interface Loss {
  reached: number;
  links: number;
}

export async function lossOf(db: Db, classId: string, change: PlanChange): Promise<Loss> {
  const before = await listPlanRows(db, classId);
  const gone = goneRows(before, change(before));
  const unlinked = gone.filter(({ heirId }) => !heirId).map(({ row }) => row);
  return {
    reached: gone.filter(({ row }) => row.reached).length,
    links: await db.$count(criteria, isAmong(criteria.outcomeId, idsOf(unlinked))),
  };
}

/** Gives an empty plan the year's dated weeks. */
export async function fillWeeks(db: Db, classId: string): Promise<void> {
  const slots = slotsOf((await getClass(db, classId)).year);
  await changePlan(db, classId, (rows) =>
    rows.length > 0
      ? rows
      : slots.flatMap((slot) => rowsOfWeek(classId, { ...slot, unit: '', topic: '', outcomes: [] })),
  );
}

export async function redatePlans(
  db: Db,
  classIds: readonly string[],
  from: Calendar,
  to: Calendar,
): Promise<void> {
  for (const classId of classIds)
    await changePlan(db, classId, (rows) => {
      const weeks = toWeeks(rows);
      return moveWeeks(weeks, redatedSlots(weeks, from, to));
    });
}

/** By class. Classes without a plan are left out. */
export async function listPlansOfYear(db: Db, schoolYear: string): Promise<Map<string, PlanRow[]>> {
  const own = await db.select({ id: classes.id }).from(classes).where(eq(classes.schoolYear, schoolYear));
  const rows = await db
    .select()
    .from(planWeeks)
    .where(isAmong(planWeeks.classId, idsOf(own)));
  return groupBy(rows, (row) => row.classId);
}

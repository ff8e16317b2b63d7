import { t } from '@lingui/core/macro';
import { and, eq, getTableColumns, not, type SQL, sql } from 'drizzle-orm';
import { groupBy, idsOf } from '@/lib/collections';
import { isAmong, upsertRows } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import { jsonRows } from '@/lib/db/jsonRows';
import { criteria, levels, scales, tasks } from '@/lib/db/schema';
import { found, UserError } from '@/lib/errors';
import { newId } from '@/lib/ids';
import type { Criterion, Scale, ScaleDraft } from './scale';

export type ScaleHead = Omit<Scale, 'criteria'>;

function selectHeads(db: Db, which: SQL): Promise<ScaleHead[]> {
  return db
    .select()
    .from(scales)
    .where(which)
    .orderBy(scales.createdAt, sql`rowid`)
    .all();
}

async function selectScales(db: Db, which: SQL): Promise<Scale[]> {
  const [heads, parts] = await Promise.all([
    selectHeads(db, which),
    db
      .select({ ...getTableColumns(criteria), levels: jsonRows(levels, levels.orderIndex) })
      .from(scales)
      .innerJoin(criteria, eq(criteria.scaleId, scales.id))
      .innerJoin(levels, eq(levels.criterionId, criteria.id))
      .where(which)
      .groupBy(criteria.id)
      .orderBy(criteria.orderIndex),
  ]);
  const partsOf = groupBy(parts, ({ scaleId }) => scaleId);
  return heads.map((head) => ({ ...head, criteria: partsOf.get(head.id) ?? [] }));
}

export function listScaleHeads(db: Db, classId: string): Promise<ScaleHead[]> {
  return selectHeads(db, eq(scales.classId, classId));
}

export function listScales(db: Db, classId: string): Promise<Scale[]> {
  return selectScales(db, eq(scales.classId, classId));
}

export async function getScale(db: Db, scaleId: string): Promise<Scale> {
  return found((await selectScales(db, eq(scales.id, scaleId)))[0]);
}

/** The draft's criteria as they would be stored. Parts keep their ids, and so their marks. */
export function criteriaOf(scaleId: string, draft: ScaleDraft): Criterion[] {
  return draft.criteria.map(({ id = newId(), ...criterion }, orderIndex) => ({
    ...criterion,
    id,
    scaleId,
    orderIndex,
    levels: criterion.levels.map((level, position) => ({
      ...level,
      id: level.id ?? newId(),
      criterionId: id,
      orderIndex: position,
    })),
  }));
}

async function saveCriteria(db: Db, parts: Criterion[]): Promise<void> {
  await upsertRows(db, criteria, [criteria.id], parts);
  await upsertRows(
    db,
    levels,
    [levels.id],
    parts.flatMap((part) => part.levels),
  );
}

/** The name, numbered if the class already has a scale of that name. */
async function freeName(db: Db, classId: string, wanted: string): Promise<string> {
  const taken = new Set((await listScaleHeads(db, classId)).map(({ name }) => name));
  let name = wanted;
  for (let number = 2; taken.has(name); number++) name = `${wanted.replace(/ \(\d+\)$/, '')} (${number})`;
  return name;
}

/** Always a new scale, which shares nothing with the one that the draft may have come from. */
export async function createScale(db: Db, classId: string, draft: ScaleDraft): Promise<string> {
  const id = newId();
  const fresh = draft.criteria.map((part) => ({
    ...part,
    id: undefined,
    levels: part.levels.map((level) => ({ ...level, id: undefined })),
  }));
  await db.insert(scales).values({
    id,
    classId,
    name: await freeName(db, classId, draft.name),
    type: draft.type,
    maxScore: draft.maxScore,
    createdAt: Date.now(),
  });
  await saveCriteria(db, criteriaOf(id, { ...draft, criteria: fresh }));
  return id;
}

/** Criteria and levels that the draft lacks are deleted with their marks. */
export async function updateScale(db: Db, scaleId: string, draft: ScaleDraft): Promise<void> {
  const parts = criteriaOf(scaleId, draft);
  const levelIds = idsOf(parts.flatMap((part) => part.levels));
  await db
    .update(scales)
    .set({ name: draft.name, type: draft.type, maxScore: draft.maxScore })
    .where(eq(scales.id, scaleId));
  await db
    .delete(criteria)
    .where(and(eq(criteria.scaleId, scaleId), not(isAmong(criteria.id, idsOf(parts)))));
  await db
    .delete(levels)
    .where(and(isAmong(levels.criterionId, idsOf(parts)), not(isAmong(levels.id, levelIds))));
  await saveCriteria(db, parts);
}

/** Why the scale cannot be deleted, if it cannot. */
export async function deletionObstacle(db: Db, scaleId: string): Promise<string | undefined> {
  const linked = await db.select({ title: tasks.title }).from(tasks).where(eq(tasks.scaleId, scaleId));
  const titles = linked.map(({ title }) => `“${title}”`).join(', ');
  return titles ? t`This scale is linked to a task: ${titles}. Unlink it there first.` : undefined;
}

export async function deleteScale(db: Db, scaleId: string): Promise<void> {
  const obstacle = await deletionObstacle(db, scaleId);
  if (obstacle) throw new UserError(obstacle);
  await db.delete(scales).where(eq(scales.id, scaleId));
}

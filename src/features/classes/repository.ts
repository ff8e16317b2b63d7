import { desc, eq } from 'drizzle-orm';
import type { SchoolYear } from '@/features/schoolYear/calendar';
import { activateYear, saveYear } from '@/features/schoolYear/repository';
import type { Db } from '@/lib/db/database';
import { classes, schoolYears } from '@/lib/db/schema';
import { found } from '@/lib/errors';
import { newId } from '@/lib/ids';
import { compareText } from '@/lib/text';

export type SchoolClass = typeof classes.$inferSelect;
export type ClassFields = Pick<SchoolClass, 'name' | 'subject' | 'gradeLevel' | 'schoolYear'>;

export interface ClassInYear extends SchoolClass {
  year: SchoolYear;
}

export async function getClass(db: Db, classId: string): Promise<ClassInYear> {
  const row = await db
    .select()
    .from(classes)
    .innerJoin(schoolYears, eq(schoolYears.name, classes.schoolYear))
    .where(eq(classes.id, classId))
    .get();
  return found(row && { ...row.SchoolClass, year: row.SchoolYear });
}

export async function listClasses(db: Db, schoolYear: string): Promise<SchoolClass[]> {
  const rows = await db.select().from(classes).where(eq(classes.schoolYear, schoolYear));
  return rows.sort(
    (a, b) => a.gradeLevel - b.gradeLevel || compareText(a.name, b.name) || compareText(a.subject, b.subject),
  );
}

/** The school years that have a class, newest first. */
export async function listClassYears(db: Db): Promise<string[]> {
  const rows = await db
    .selectDistinct({ name: classes.schoolYear })
    .from(classes)
    .orderBy(desc(classes.schoolYear));
  return rows.map(({ name }) => name);
}

export async function createClass(
  db: Db,
  { name, subject, gradeLevel, schoolYear }: ClassFields,
): Promise<string> {
  const [id, now] = [newId(), Date.now()];
  // The first class decides which year Home shows.
  const isFirst = !(await db.select({ id: classes.id }).from(classes).limit(1).get());
  await (isFirst ? activateYear : saveYear)(db, schoolYear);
  await db
    .insert(classes)
    .values({ id, name, subject, gradeLevel, schoolYear, createdAt: now, updatedAt: now });
  return id;
}

export async function updateClass(db: Db, classId: string, fields: ClassFields): Promise<void> {
  await saveYear(db, fields.schoolYear);
  await db
    .update(classes)
    .set({ ...fields, updatedAt: Date.now() })
    .where(eq(classes.id, classId));
}

import { eq } from 'drizzle-orm';
import { today } from '@/lib/dates';
import { upsertRows } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import { schoolYears } from '@/lib/db/schema';
import { bundledCalendar, type SchoolYear, yearOfDay } from './calendar';

const NO_NAMES = { schoolName: '', teacherName: '', branch: '', principalName: '' };

/** The year that Home shows. Until one is stored, it is today's. */
export async function getActiveYear(db: Db): Promise<SchoolYear> {
  const stored = await db.select().from(schoolYears).where(eq(schoolYears.active, true)).get();
  return stored ?? { ...NO_NAMES, ...bundledCalendar(yearOfDay(today())), active: true };
}

/** A year that is not stored yet has the bundled calendar and the active year's names. */
export async function getYear(db: Db, name: string): Promise<SchoolYear> {
  const stored = await db.select().from(schoolYears).where(eq(schoolYears.name, name)).get();
  if (stored) return stored;
  const current = await getActiveYear(db);
  return { ...current, ...bundledCalendar(name), active: current.name === name };
}

export function getYearOrActive(db: Db, name: string | undefined): Promise<SchoolYear> {
  return name ? getYear(db, name) : getActiveYear(db);
}

/** Stores the year if it is new. */
export async function saveYear(
  db: Db,
  name: string,
  change: Partial<Omit<SchoolYear, 'name' | 'active'>> = {},
): Promise<void> {
  await upsertRows(db, schoolYears, [schoolYears.name], [{ ...(await getYear(db, name)), ...change }]);
}

/** Earlier years count as archived. */
export async function activateYear(db: Db, name: string): Promise<void> {
  await saveYear(db, name);
  await db.update(schoolYears).set({ active: false });
  await db.update(schoolYears).set({ active: true }).where(eq(schoolYears.name, name));
}

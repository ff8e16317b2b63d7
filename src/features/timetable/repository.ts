import { and, eq } from 'drizzle-orm';
import { isAmong } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import { lessons } from '@/lib/db/schema';

export type TimetableEntry = typeof lessons.$inferSelect;

export function listTimetable(db: Db, classIds: string[]): Promise<TimetableEntry[]> {
  return db.select().from(lessons).where(isAmong(lessons.classId, classIds)).orderBy(lessons.period).all();
}

/** Gives the slot to the class, in place of any other of the year's, or frees it if the class had it. */
export async function toggleSlot(db: Db, yearClassIds: string[], entry: TimetableEntry): Promise<void> {
  const slot = and(
    isAmong(lessons.classId, yearClassIds),
    eq(lessons.weekday, entry.weekday),
    eq(lessons.period, entry.period),
  );
  const holder = await db.select().from(lessons).where(slot).get();
  await db.delete(lessons).where(slot);
  if (holder?.classId !== entry.classId) await db.insert(lessons).values(entry);
}

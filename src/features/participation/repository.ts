import { and, between, eq, sql } from 'drizzle-orm';
import type { DayRange } from '@/lib/dates';
import type { Db, Statement } from '@/lib/db/database';
import { participation, students } from '@/lib/db/schema';
import type { Counts } from './counts';

export type Tap = typeof participation.$inferSelect;

/** By student. Those with no taps in the range are left out. */
export async function countParticipation(
  db: Db,
  classId: string,
  { start, end }: DayRange,
): Promise<Map<string, Counts>> {
  const rows = await db
    .select({ id: students.id, plus: sql<number>`sum(delta > 0)`, minus: sql<number>`sum(delta < 0)` })
    .from(students)
    .innerJoin(participation, eq(participation.studentId, students.id))
    .where(and(eq(students.classId, classId), between(participation.date, start, end)))
    .groupBy(students.personId);
  return new Map(rows.map(({ id, ...counts }) => [id, counts]));
}

export function addTap(db: Db, tap: Tap): Statement {
  return db.insert(participation).values(tap);
}

export function removeTap(db: Db, tapId: string): Statement {
  return db.delete(participation).where(eq(participation.id, tapId));
}

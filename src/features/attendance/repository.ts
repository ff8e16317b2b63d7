import { and, between, eq, sql } from 'drizzle-orm';
import type { Day, DayRange } from '@/lib/dates';
import { upsertRows } from '@/lib/db/bulk';
import type { Db, Statement } from '@/lib/db/database';
import { attendance, students } from '@/lib/db/schema';

export type Presence = 'present' | 'absent' | 'late';

/** Counts of days. */
export interface Absences {
  absent: number;
  late: number;
}

export const NO_ABSENCES: Absences = { absent: 0, late: 0 };

/** By student. Those who were always present are left out. */
export async function countAbsences(
  db: Db,
  classId: string,
  { start, end }: DayRange,
): Promise<Map<string, Absences>> {
  const rows = await db
    .select({
      id: students.id,
      absent: sql<number>`sum(status = 'absent')`,
      late: sql<number>`sum(status = 'late')`,
    })
    .from(students)
    .innerJoin(attendance, eq(attendance.studentId, students.id))
    .where(and(eq(students.classId, classId), between(attendance.date, start, end)))
    .groupBy(students.personId);
  return new Map(rows.map(({ id, ...counts }) => [id, counts]));
}

export async function presenceOn(
  db: Db,
  classId: string,
  day: Day,
): Promise<(studentId: string) => Presence> {
  const counts = await countAbsences(db, classId, { start: day, end: day });
  return (studentId) => {
    const { absent, late } = counts.get(studentId) ?? NO_ABSENCES;
    return absent ? 'absent' : late ? 'late' : 'present';
  };
}

export function setPresence(db: Db, studentId: string, date: Day, status: Presence): Statement {
  if (status === 'present')
    return db.delete(attendance).where(and(eq(attendance.studentId, studentId), eq(attendance.date, date)));
  return upsertRows(db, attendance, [attendance.studentId, attendance.date], [{ studentId, date, status }]);
}

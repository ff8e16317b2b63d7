import { and, count, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { Db } from '@/lib/db/database';
import { assessments, behaviour, classes, notes, scales, students, tasks } from '@/lib/db/schema';

export interface StudentLoss {
  marks: number;
  notes: number;
}

export interface ClassLoss extends StudentLoss {
  students: number;
  scales: number;
  tasks: number;
}

/** The same child's row in another class, if there is one. */
const heir = sql`(select other.id from Student other where other.personId = Student.personId and other.id <> Student.id)`;

/** What would go with the students, all of one class, who match `which`. */
export async function countStudentLoss(db: Db, which: SQL): Promise<StudentLoss> {
  const total = { value: count() };
  const [marks, lastNotes] = await Promise.all([
    db
      .select(total)
      .from(students)
      .innerJoin(assessments, eq(assessments.studentId, students.id))
      .where(and(which, isNotNull(assessments.levelId)))
      .get(),
    db
      .select(total)
      .from(students)
      .innerJoin(notes, eq(notes.studentId, students.id))
      .where(and(which, sql`${heir} is null`))
      .get(),
  ]);
  return { marks: marks?.value ?? 0, notes: lastNotes?.value ?? 0 };
}

/** Notes and behaviour follow the child, so they pass to another of the child's rows and go only with the last. */
export async function deleteStudents(db: Db, which: SQL): Promise<void> {
  for (const table of [notes, behaviour]) {
    await db
      .update(table)
      .set({ studentId: heir })
      .from(students)
      .where(and(eq(students.id, table.studentId), which, sql`${heir} is not null`));
  }
  await db.delete(students).where(which);
}

export async function countClassLoss(db: Db, classId: string): Promise<ClassLoss> {
  return {
    ...(await countStudentLoss(db, eq(students.classId, classId))),
    students: await db.$count(students, eq(students.classId, classId)),
    scales: await db.$count(scales, eq(scales.classId, classId)),
    tasks: await db.$count(tasks, eq(tasks.classId, classId)),
  };
}

export async function deleteClass(db: Db, classId: string): Promise<void> {
  await deleteStudents(db, eq(students.classId, classId));
  await db.delete(classes).where(eq(classes.id, classId));
}

import { desc, eq } from 'drizzle-orm';
import type { SchoolClass } from '@/features/classes/repository';
import { type BehaviourEntry, listBehaviour, listNotes, type Note } from '@/features/notes/repository';
import type { PlanRow } from '@/features/plan/plan';
import { listPlanRows } from '@/features/plan/repository';
import { type ClassRecord, loadClassRecord } from '@/features/reports/classRecord';
import { getStudent } from '@/features/students/repository';
import type { Student } from '@/features/students/student';
import type { Db } from '@/lib/db/database';
import { classes, students } from '@/lib/db/schema';

/** The child's place in one class. */
export interface Enrolment {
  student: Student;
  schoolClass: SchoolClass;
}

export interface Profile {
  student: Student;
  /** This class, with this student alone. */
  record: ClassRecord;
  plan: PlanRow[];
  /** Notes and behaviour are the child's, from every class. */
  notes: Note[];
  behaviour: BehaviourEntry[];
  elsewhere: Enrolment[];
}

export async function loadProfile(db: Db, studentId: string): Promise<Profile> {
  const student = await getStudent(db, studentId);
  const [record, plan, notes, behaviour, enrolments] = await Promise.all([
    loadClassRecord(db, student.classId, studentId),
    listPlanRows(db, student.classId),
    listNotes(db, student.personId),
    listBehaviour(db, student.personId),
    db
      .select({ student: students, schoolClass: classes })
      .from(students)
      .innerJoin(classes, eq(classes.id, students.classId))
      .where(eq(students.personId, student.personId))
      .orderBy(desc(classes.schoolYear), classes.createdAt),
  ]);
  return {
    student,
    record,
    plan,
    notes,
    behaviour,
    elsewhere: enrolments.filter((other) => other.student.id !== studentId),
  };
}

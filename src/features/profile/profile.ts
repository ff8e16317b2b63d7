import { desc, eq, sql } from 'drizzle-orm';
import type { ClassInYear } from '@/features/classes/repository';
import { type BehaviourEntry, listBehaviour, listNotes, type Note } from '@/features/notes/repository';
import { type ClassRecord, loadRecord } from '@/features/reports/classRecord';
import type { Student } from '@/features/students/student';
import type { Db } from '@/lib/db/database';
import { classes, schoolYears, students } from '@/lib/db/schema';
import { found } from '@/lib/errors';

/** The child's place in one class. */
export interface Enrolment {
  student: Student;
  schoolClass: ClassInYear;
}

export interface Profile {
  student: Student;
  /** This class, with this student alone. */
  record: ClassRecord;
  /** Notes and behaviour are the child's, from every class. */
  notes: Note[];
  behaviour: BehaviourEntry[];
  elsewhere: Enrolment[];
}

/** Every enrolment of the child whom `studentId` belongs to, newest year first. */
async function listEnrolments(db: Db, studentId: string): Promise<Enrolment[]> {
  const rows = await db
    .select({ student: students, schoolClass: classes, year: schoolYears })
    .from(students)
    .innerJoin(classes, eq(classes.id, students.classId))
    .innerJoin(schoolYears, eq(schoolYears.name, classes.schoolYear))
    .where(eq(students.personId, sql`(select personId from Student where id = ${studentId})`))
    .orderBy(desc(classes.schoolYear), classes.createdAt);
  return rows.map(({ student, schoolClass, year }) => ({ student, schoolClass: { ...schoolClass, year } }));
}

export async function loadProfile(db: Db, studentId: string): Promise<Profile> {
  const enrolments = await listEnrolments(db, studentId);
  const { student, schoolClass } = found(enrolments.find((enrolment) => enrolment.student.id === studentId));
  const [record, notes, behaviour] = await Promise.all([
    loadRecord(db, schoolClass, student),
    listNotes(db, student.personId),
    listBehaviour(db, student.personId),
  ]);
  return {
    student,
    record,
    notes,
    behaviour,
    elsewhere: enrolments.filter((other) => other.student !== student),
  };
}

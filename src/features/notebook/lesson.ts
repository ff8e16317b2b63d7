import { type Presence, presenceOn } from '@/features/attendance/repository';
import { type ClassInYear, getClass } from '@/features/classes/repository';
import { type Counts, NO_COUNTS } from '@/features/participation/counts';
import { countParticipation } from '@/features/participation/repository';
import type { PlanRow } from '@/features/plan/plan';
import { listPlanRows } from '@/features/plan/repository';
import { rangeOf, termOf } from '@/features/schoolYear/calendar';
import { listStudents } from '@/features/students/repository';
import { isOnRoll, type Student } from '@/features/students/student';
import type { Read } from '@/hooks/useRead';
import type { Day } from '@/lib/dates';
import type { Db } from '@/lib/db/database';

export interface LessonRow {
  student: Student;
  /** Participation in the current term. */
  counts: Counts;
  presence: Presence;
}

/** A class on one day. */
export interface Lesson {
  schoolClass: ClassInYear;
  plan: PlanRow[];
  rows: LessonRow[];
}

export async function loadLesson(db: Db, classId: string, day: Day): Promise<Lesson> {
  const [schoolClass, plan, students, presenceOf] = await Promise.all([
    getClass(db, classId),
    listPlanRows(db, classId),
    listStudents(db, classId),
    presenceOn(db, classId, day),
  ]);
  const counts = await countParticipation(
    db,
    classId,
    rangeOf(schoolClass.year, termOf(schoolClass.year, day)),
  );
  const rows = students
    .filter((student) => isOnRoll(student, day))
    .map((student) => ({
      student,
      counts: counts.get(student.id) ?? NO_COUNTS,
      presence: presenceOf(student.id),
    }));
  return { schoolClass, plan, rows };
}

export function buildLessonRead(classId: string, day: Day): Read<Lesson> {
  return [['lesson', classId, day], (db) => loadLesson(db, classId, day)];
}

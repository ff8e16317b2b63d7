import { eq, getTableColumns } from 'drizzle-orm';
import type { Round } from '@/features/assessment/repository';
import { listMarks, marksByStudent, type StudentMarks } from '@/features/scales/marks';
import { getScale } from '@/features/scales/repository';
import type { Scale } from '@/features/scales/scale';
import { listStudents } from '@/features/students/repository';
import type { Student } from '@/features/students/student';
import { upsertRows } from '@/lib/db/bulk';
import type { Db, Statement } from '@/lib/db/database';
import { rounds, taskProgress, tasks } from '@/lib/db/schema';
import { found } from '@/lib/errors';
import type { Progress, Task, TaskRow } from './task';

export interface TaskDetail {
  task: Task;
  /** A task with a rubric owns one round. */
  rubric: Scale | null;
  round: Round | null;
  /** Everyone who was given the task, in the class's order. */
  rows: TaskRow[];
  /** The whole class. */
  students: Student[];
}

export function listTasks(db: Db, classId: string): Promise<Task[]> {
  return db.select().from(tasks).where(eq(tasks.classId, classId)).orderBy(tasks.dueOn, tasks.title).all();
}

/** A class's progress on all its tasks, or one student's. */
export function listProgress(db: Db, classId: string, studentId?: string): Promise<Progress[]> {
  const which = studentId ? eq(taskProgress.studentId, studentId) : eq(tasks.classId, classId);
  return db
    .select(getTableColumns(taskProgress))
    .from(tasks)
    .innerJoin(taskProgress, eq(taskProgress.taskId, tasks.id))
    .where(which)
    .all();
}

export function joinTaskRows(students: Student[], progress: Progress[], marks: StudentMarks[]): TaskRow[] {
  const progressOf = new Map(progress.map((entry) => [entry.studentId, entry]));
  const marksOf = marksByStudent(marks);
  return students.flatMap((student) => {
    const own = progressOf.get(student.id);
    return own ? [{ student, progress: own, marks: marksOf.get(student.id) ?? {} }] : [];
  });
}

export async function loadTask(db: Db, taskId: string): Promise<TaskDetail> {
  const { Task: task, Round: round } = found(
    await db
      .select()
      .from(tasks)
      .leftJoin(rounds, eq(rounds.taskId, tasks.id))
      .where(eq(tasks.id, taskId))
      .get(),
  );
  const [students, progress, rubric, marks] = await Promise.all([
    listStudents(db, task.classId),
    db.select().from(taskProgress).where(eq(taskProgress.taskId, taskId)),
    round && getScale(db, round.scaleId),
    round ? listMarks(db, { roundId: round.id }) : [],
  ]);
  return { task, rubric, round, students, rows: joinTaskRows(students, progress, marks) };
}

export function saveProgress(db: Db, rows: Progress[]): Statement {
  return upsertRows(db, taskProgress, [taskProgress.id], rows);
}

/** Its round and marks go with it; its rubric stays. */
export async function deleteTask(db: Db, taskId: string): Promise<void> {
  await db.delete(tasks).where(eq(tasks.id, taskId));
}

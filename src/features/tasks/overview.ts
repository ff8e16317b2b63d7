import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Day } from '@/lib/dates';
import { isAmong } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import { rounds, students, taskProgress, tasks } from '@/lib/db/schema';
import type { Task } from './task';

/** A task with counts of the students who are still in the class. */
export interface TaskOverview extends Task {
  given: number;
  /** Not yet handed in, graded or given up on. */
  waiting: number;
}

const hasMarks = sql`exists (select 1 from Assessment where roundId = ${rounds.id} and studentId = ${students.id} and levelId is not null)`;

function selectOverviews(db: Db, which: SQL | undefined): Promise<TaskOverview[]> {
  return db
    .select({
      ...getTableColumns(tasks),
      given: sql<number>`count(${students.id})`,
      waiting: sql<number>`count(${students.id}) filter (where not submitted and not notHandedIn and score is null and not ${hasMarks})`,
    })
    .from(tasks)
    .leftJoin(rounds, eq(rounds.taskId, tasks.id))
    .leftJoin(taskProgress, eq(taskProgress.taskId, tasks.id))
    .leftJoin(students, and(eq(students.id, taskProgress.studentId), eq(students.active, true)))
    .where(which)
    .groupBy(tasks.id)
    .orderBy(tasks.dueOn, tasks.title)
    .all();
}

export function listTaskOverviews(db: Db, classId: string): Promise<TaskOverview[]> {
  return selectOverviews(db, eq(tasks.classId, classId));
}

/** Tasks due by that day that someone has yet to hand in. */
export async function listDueTasks(db: Db, classIds: string[], by: Day): Promise<TaskOverview[]> {
  const due = await selectOverviews(db, and(isAmong(tasks.classId, classIds), sql`${tasks.dueOn} <= ${by}`));
  return due.filter(({ waiting }) => waiting > 0);
}

import type { Scale } from '@/features/scales/scale';
import { type Marks, scoreOf } from '@/features/scales/score';
import { isOnRoll, type Student } from '@/features/students/student';
import type { Day } from '@/lib/dates';
import type { taskProgress, tasks } from '@/lib/db/schema';

export type Task = typeof tasks.$inferSelect;
export type Progress = typeof taskProgress.$inferSelect;

/** One student's work on a task. */
export interface TaskRow {
  student: Student;
  progress: Progress;
  marks: Marks;
}

/** What a task without a rubric is scored out of. */
export const PLAIN_MAX = 100;

/** Out of the rubric's maxScore, or PLAIN_MAX. Not handed in is 0; not assessed is null. */
export function taskScore(rubric: Scale | null, { progress, marks }: TaskRow): number | null {
  if (progress.notHandedIn) return 0;
  return rubric ? scoreOf(rubric, marks) : progress.score;
}

export function isGraded({ progress, marks }: TaskRow): boolean {
  return progress.score !== null || Object.values(marks).some(Boolean);
}

/** One who left before the due date drops out of the task, unless their work was graded. */
export function countsInTask(task: Task, row: TaskRow): boolean {
  return isOnRoll(row.student, task.dueOn) || isGraded(row);
}

export type TaskState = 'notHandedIn' | 'graded' | 'handedIn' | 'late' | 'open';

export function stateOf(task: Task, row: TaskRow, today: Day): TaskState {
  if (row.progress.notHandedIn) return 'notHandedIn';
  if (isGraded(row)) return 'graded';
  if (row.progress.submitted) return 'handedIn';
  return today > task.dueOn ? 'late' : 'open';
}

/** Progress with that many steps done. Finishing the last step hands the work in. */
export function atStep(progress: Progress, stepIndex: number, stepCount: number): Progress {
  const submitted = stepIndex >= stepCount;
  return { ...progress, stepIndex, submitted, notHandedIn: progress.notHandedIn && !submitted };
}

/** How many edited steps are done: all up to the last one that was. `origins` holds each step's old position. */
export function stepsDoneAfterEdit(doneBefore: number, origins: (number | null)[]): number {
  return origins.map((origin) => origin !== null && origin < doneBefore).lastIndexOf(true) + 1;
}

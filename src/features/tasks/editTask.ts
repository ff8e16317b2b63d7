import { and, eq, not } from 'drizzle-orm';
import { deleteRound, newRound, saveRound } from '@/features/assessment/repository';
import { copyScale } from '@/features/scales/copyScale';
import { scoreOf, wholePercent } from '@/features/scales/score';
import { listStudents } from '@/features/students/repository';
import { idsOf } from '@/lib/collections';
import { isAmong } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import { assessments, taskProgress, tasks } from '@/lib/db/schema';
import { newId } from '@/lib/ids';
import { loadTask, saveProgress } from './repository';
import { type Progress, stepsDoneAfterEdit, type Task } from './task';

export interface TaskDraft extends Omit<Task, 'id' | 'classId' | 'steps'> {
  /** `origin` is the step's position before this edit, or null for a new step. */
  steps: { title: string; origin: number | null }[];
  studentIds: string[];
}

function columnsOf({
  kind,
  title,
  assignedOn,
  dueOn,
  scaleId,
  steps,
}: TaskDraft): Omit<Task, 'id' | 'classId'> {
  return { kind, title, assignedOn, dueOn, scaleId, steps: steps.map((step) => step.title) };
}

export function draftOf(task: Task, studentIds: string[]): TaskDraft {
  const { kind, title, assignedOn, dueOn, scaleId } = task;
  return {
    kind,
    title,
    assignedOn,
    dueOn,
    scaleId,
    studentIds,
    steps: task.steps.map((step, origin) => ({ title: step, origin })),
  };
}

export async function assignTask(db: Db, taskId: string, studentIds: string[]): Promise<void> {
  const untouched = { taskId, stepIndex: 0, submitted: false, notHandedIn: false, score: null, topic: null };
  await saveProgress(
    db,
    studentIds.map((studentId) => ({ ...untouched, id: newId(), studentId })),
  );
}

export async function createTask(db: Db, classId: string, draft: TaskDraft): Promise<string> {
  const id = newId();
  await db.insert(tasks).values({ id, classId, ...columnsOf(draft) });
  if (draft.scaleId) await saveRound(db, newRound(draft.scaleId, draft.dueOn, id));
  await assignTask(db, id, draft.studentIds);
  return id;
}

/** Unlinking the rubric turns its marks into plain scores. Linking another one starts the grading afresh. */
export async function updateTask(db: Db, taskId: string, draft: TaskDraft): Promise<void> {
  const { task, rubric, round, rows } = await loadTask(db, taskId);

  const kept = rows.map(({ progress, marks }): Progress => {
    const value = rubric && scoreOf(rubric, marks);
    const plain =
      rubric && value !== null ? wholePercent([{ value, outOf: rubric.maxScore }]) : progress.score;
    const stepIndex = stepsDoneAfterEdit(
      progress.stepIndex,
      draft.steps.map(({ origin }) => origin),
    );
    return {
      ...progress,
      stepIndex,
      submitted: stepIndex >= draft.steps.length,
      score: draft.scaleId ? null : plain,
    };
  });
  await saveProgress(db, kept);
  await db
    .delete(taskProgress)
    .where(and(eq(taskProgress.taskId, taskId), not(isAmong(taskProgress.studentId, draft.studentIds))));
  await assignTask(
    db,
    taskId,
    draft.studentIds.filter((id) => !kept.some(({ studentId }) => studentId === id)),
  );
  await db.update(tasks).set(columnsOf(draft)).where(eq(tasks.id, taskId));

  if (round && task.scaleId === draft.scaleId) {
    await saveRound(db, { ...round, date: draft.dueOn });
    await db
      .delete(assessments)
      .where(and(eq(assessments.roundId, round.id), not(isAmong(assessments.studentId, draft.studentIds))));
    return;
  }
  if (round) await deleteRound(db, round.id);
  if (draft.scaleId) await saveRound(db, newRound(draft.scaleId, draft.dueOn, taskId));
}

/** Gives the task and its rubric to everyone in other classes, with no progress or marks. */
export async function copyTask(db: Db, taskId: string, classIds: string[]): Promise<void> {
  const { task, rubric } = await loadTask(db, taskId);
  for (const classId of classIds) {
    const studentIds = idsOf((await listStudents(db, classId)).filter(({ active }) => active));
    await createTask(db, classId, {
      ...draftOf(task, studentIds),
      scaleId: rubric && (await copyScale(db, rubric, classId)),
    });
  }
}

import { saveCells } from '@/features/assessment/repository';
import { withRows } from '@/features/students/withRows';
import { type Loadable, type Read, useRead } from '@/hooks/useRead';
import { useServices } from '@/hooks/useServices';
import { type UndoHistory, useUndo } from '@/hooks/useUndo';
import { type Build, useQuickWrite } from '@/hooks/useWrite';
import { loadTask, saveProgress, type TaskDetail } from './repository';
import { atStep, type Progress, type TaskRow } from './task';

export function buildTaskRead(taskId: string): Read<TaskDetail> {
  return [['task', taskId], (db) => loadTask(db, taskId)];
}

export function useTask(taskId: string): Loadable<TaskDetail> {
  return useRead(...buildTaskRead(taskId));
}

export interface TaskEdits {
  history: UndoHistory;
  /** Gives each of these students the number of done steps that `stepOf` returns for their present one. */
  moveSteps: (studentIds: string[], stepOf: (stepIndex: number) => number) => void;
  edit: (studentId: string, change: Partial<Progress>) => void;
  mark: (row: TaskRow, criterionId: string, levelId: string | null) => void;
}

export function useTaskEdits({ task, round }: TaskDetail): TaskEdits {
  const { queryClient } = useServices();
  const quickWrite = useQuickWrite();
  const history = useUndo(JSON.stringify(task.steps));
  const [key] = buildTaskRead(task.id);

  // From the cache, not from a render: a second tap may come before the first is drawn.
  function progressOf(studentIds: string[]): Progress[] {
    const rows = queryClient.getQueryData<TaskDetail>(key)?.rows ?? [];
    return rows.filter(({ student }) => studentIds.includes(student.id)).map(({ progress }) => progress);
  }

  function update(studentIds: string[], change: (progress: Progress) => Progress): Promise<boolean> {
    const changed = progressOf(studentIds).map(change);
    const show = (detail: TaskDetail): TaskDetail =>
      withRows(detail, studentIds, (row) => ({ ...row, progress: change(row.progress) }));
    return quickWrite(key, show, (db) => saveProgress(db, changed));
  }

  return {
    history,
    moveSteps: (studentIds, stepOf) => {
      const before = new Map(
        progressOf(studentIds).map(({ id, stepIndex, submitted, notHandedIn }) => [
          id,
          { stepIndex, submitted, notHandedIn },
        ]),
      );
      const saving = update(studentIds, (progress) =>
        atStep(progress, stepOf(progress.stepIndex), task.steps.length),
      );
      history.record(saving, () =>
        update(studentIds, (progress) => ({ ...progress, ...before.get(progress.id) })),
      );
    },
    edit: (studentId, change) => void update([studentId], (progress) => ({ ...progress, ...change })),
    mark: ({ student, progress }, criterionId, levelId) => {
      if (!round) return;
      const graded = { ...progress, notHandedIn: false };
      const clearing: Build[] = progress.notHandedIn ? [(db) => saveProgress(db, [graded])] : [];
      const show = (detail: TaskDetail): TaskDetail =>
        withRows(detail, [student.id], (row) => ({
          ...row,
          progress: { ...row.progress, notHandedIn: false },
          marks: { ...row.marks, [criterionId]: levelId },
        }));
      void quickWrite(
        key,
        show,
        (db) => saveCells(db, round, [{ studentId: student.id, criterionId, levelId }]),
        ...clearing,
      );
    },
  };
}

import { plural, t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { confirm } from '@/components/dialogs/prompts';
import { Loaded } from '@/components/Loaded';
import { listScaleHeads } from '@/features/scales/repository';
import { listStudents } from '@/features/students/repository';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { idsOf } from '@/lib/collections';
import { addDays, today } from '@/lib/dates';
import { createTask, draftOf, type TaskDraft, updateTask } from '../editTask';
import { loadTask, type TaskDetail } from '../repository';
import { isGraded } from '../task';
import { TaskForm } from './TaskForm';

function blankTask(studentIds: string[]): TaskDraft {
  const steps = [t`Topic chosen`, t`Draft`, t`Final`].map((title) => ({ title, origin: null }));
  return {
    kind: 'project',
    title: '',
    assignedOn: today(),
    dueOn: addDays(today(), 14),
    scaleId: null,
    steps,
    studentIds,
  };
}

/** Asks about each thing that the edit would take away. */
async function confirmEdit({ task, rows }: TaskDetail, draft: TaskDraft): Promise<boolean> {
  const kept = rows.filter(({ student }) => draft.studentIds.includes(student.id));
  const dropped = rows.filter(
    (row) => !kept.includes(row) && (isGraded(row) || row.progress.stepIndex > 0 || row.progress.topic),
  ).length;
  if (dropped > 0) {
    const title = plural(dropped, {
      one: 'Take the task from # student?',
      other: 'Take the task from # students?',
    });
    if (
      !(await confirm({
        title,
        message: t`Their topics, progress and scores on it are deleted.`,
        tone: 'danger',
        action: t`Delete`,
      }))
    )
      return false;
  }

  const graded = kept.filter(isGraded).length;
  if (graded === 0 || draft.scaleId === task.scaleId) return true;
  if (!draft.scaleId)
    return confirm({
      title: t`Unlink the rubric?`,
      message: t`Each student keeps their score, out of 100. The marks behind it are deleted.`,
      tone: 'warning',
      action: t`Unlink`,
    });
  const message = plural(graded, {
    one: '# score is deleted, and grading starts afresh.',
    other: '# scores are deleted, and grading starts afresh.',
  });
  return confirm({ title: t`Change the rubric?`, message, tone: 'danger', action: t`Replace` });
}

export function TaskFormScreen(): ReactElement {
  const { classId, taskId } = useLocalSearchParams<{ classId: string; taskId?: string }>();
  const write = useWrite();
  const query = useRead(['taskForm', classId, taskId], (db) =>
    Promise.all([
      taskId ? loadTask(db, taskId) : null,
      listStudents(db, classId),
      listScaleHeads(db, classId),
    ]),
  );

  return (
    <Loaded query={query} as="page">
      {([detail, roll, scales]) => {
        const assigned = detail?.rows.map(({ student }) => student.id) ?? [];
        const students = roll.filter(({ id, active }) => active || assigned.includes(id));
        return (
          <TaskForm
            title={detail ? t`Edit task` : t`New task`}
            classId={classId}
            initial={detail ? draftOf(detail.task, assigned) : blankTask(idsOf(students))}
            students={students}
            scales={scales}
            onSave={async (draft, leave) => {
              if (!detail) {
                const saved = await write((db) => createTask(db, classId, draft));
                if (saved) leave(() => router.replace(`/task/${saved.value}`));
              } else if (
                (await confirmEdit(detail, draft)) &&
                (await write((db) => updateTask(db, detail.task.id, draft)))
              )
                leave();
            }}
          />
        );
      }}
    </Loaded>
  );
}

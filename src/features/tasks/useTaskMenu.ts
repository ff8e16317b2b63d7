import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { pickMany } from '@/components/dialogs/pickers';
import { confirmDelete, showMenu } from '@/components/dialogs/prompts';
import { pickOtherClasses } from '@/features/classes/pickOtherClasses';
import { studentOptions } from '@/features/students/StudentName';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { assignTask, copyTask } from './editTask';
import { deleteTask, type TaskDetail } from './repository';
import { isGraded } from './task';

/** `assign` is there while some student of the class lacks the task. */
export function useTaskMenu({ task, rubric, rows, students }: TaskDetail): {
  show: () => void;
  assign?: () => void;
} {
  const { database } = useServices();
  const write = useWrite();
  const { id, classId, title: name } = task;
  const others = students.filter(
    (other) => other.active && !rows.some(({ student }) => student.id === other.id),
  );
  const exportAs = (kind: string) => () => router.push(`/class/${classId}/export?kind=${kind}&taskId=${id}`);

  async function assign(): Promise<void> {
    const studentIds = await pickMany({
      title: t`Give it to more students`,
      icon: 'user-plus',
      action: t`Add`,
      options: studentOptions(others),
    });
    if (studentIds) await write((db) => assignTask(db, id, studentIds));
  }

  async function copy(): Promise<void> {
    const classIds = await pickOtherClasses(
      database,
      classId,
      t`Every student there gets the task and its rubric, without progress or marks.`,
    );
    if (classIds && (await write((db) => copyTask(db, id, classIds)))) toast(t`Copied.`);
  }

  async function remove(): Promise<void> {
    const count = rows.filter(isGraded).length;
    const message = plural(count, {
      one: 'All progress, topics and # score go with it.',
      other: 'All progress, topics and # scores go with it.',
    });
    if ((await confirmDelete(t`Delete ${name}?`, message)) && (await write((db) => deleteTask(db, id))))
      goBack();
  }

  return {
    assign: others.length > 0 ? () => void assign() : undefined,
    show: () =>
      void showMenu(name, [
        {
          label: t`Edit task`,
          icon: 'edit-2',
          onPress: () => router.push(`/class/${classId}/task?taskId=${id}`),
        },
        { label: t`Export the class sheet`, icon: 'printer', onPress: exportAs('task') },
        rubric !== null && {
          label: t`Export a page per student`,
          icon: 'file-text',
          onPress: exportAs('rubrics'),
        },
        { label: t`Copy to other classes`, icon: 'copy', onPress: copy },
        { label: t`Delete task`, icon: 'trash-2', tone: 'danger', onPress: remove },
      ]),
  };
}

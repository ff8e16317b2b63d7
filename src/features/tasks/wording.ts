import { t } from '@lingui/core/macro';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import type { Tone } from '@/theme/tokens';
import type { Task, TaskState } from './task';

export function taskKindName(kind: Task['kind']): string {
  return kind === 'project' ? t`Project` : t`Performance task`;
}

export function taskOutline({ kind, dueOn }: Task): string {
  const date = formatDay(dueOn, 'short');
  return dotted(taskKindName(kind), t`due ${date}`);
}

/** The last step that is done. */
export function stepName({ steps }: Task, stepsDone: number): string {
  return steps[stepsDone - 1] ?? t`Not started`;
}

/** An open task has no label of its own: its step describes it. */
export function stateLook(state: Exclude<TaskState, 'open'>): { label: string; tone: Tone } {
  switch (state) {
    case 'notHandedIn':
      return { label: t`Not handed in`, tone: 'danger' };
    case 'graded':
      return { label: t`Graded`, tone: 'success' };
    case 'handedIn':
      return { label: t`Handed in`, tone: 'primary' };
    case 'late':
      return { label: t`Late`, tone: 'warning' };
  }
}

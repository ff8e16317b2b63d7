import { t } from '@lingui/core/macro';
import type { Note } from '@/features/notes/repository';
import type { ScoredItem } from '@/features/reports/classRecord';
import type { Scale } from '@/features/scales/scale';
import { type Period, termOf } from '@/features/schoolYear/calendar';
import type { Student } from '@/features/students/student';
import type { Day } from '@/lib/dates';
import type { Material } from './repository';

export const KINDS = ['scale', 'task', 'rubrics', 'blank', 'summary', 'plan', 'meeting', 'student'] as const;
export type Kind = (typeof KINDS)[number];

export const PERIODS: Period[] = [1, 2, 'year'];

export function kindName(kind: Kind): string {
  return {
    scale: t`Scale sheet`,
    task: t`Task sheet`,
    rubrics: t`Rubric for each student`,
    blank: t`Blank scale`,
    summary: t`Class summary`,
    plan: t`Annual plan`,
    meeting: t`Parent meeting record`,
    student: t`Student summary`,
  }[kind];
}

/** What the route, and then the teacher, asked for. An empty `noteId` asks for a blank form. */
export type Wish = Partial<
  Record<'kind' | 'roundId' | 'taskId' | 'scaleId' | 'studentId' | 'noteId' | 'period', string>
>;

export interface Choice {
  kind: Kind;
  period: Period;
  /** The rounds or tasks that this kind of document can be made of, newest first. */
  items: ScoredItem[];
  item?: ScoredItem;
  scale?: Scale;
  student?: Student;
  /** That student's notes. */
  notes: Note[];
  meeting?: Note;
}

/** What was asked for, or the first if nothing was. What is gone is never replaced by another. */
function pick<T extends { id: string }>(options: T[], id: string | undefined): T | undefined {
  return id === undefined ? options[0] : options.find((option) => option.id === id);
}

function kindOf({ kind, taskId, noteId, studentId }: Wish): Kind {
  const implied = taskId ? 'task' : noteId ? 'meeting' : studentId ? 'student' : 'scale';
  return KINDS.find((known) => known === kind) ?? implied;
}

export function choose(material: Material, wish: Wish, today: Day): Choice {
  const { students, scales, schoolClass } = material;
  const kind = kindOf(wish);
  const suits = ({ task, scale }: ScoredItem): boolean =>
    kind === 'rubrics' ? !!scale : !!task === (kind === 'task');
  const items = material.items.filter(suits).reverse();
  const itemId =
    kind === 'scale' ? wish.roundId : kind === 'task' ? wish.taskId : (wish.taskId ?? wish.roundId);
  const scored = items.find(({ results }) => results.some(({ score }) => score !== null));
  const item = pick(items, itemId ?? scored?.id);

  const noted = material.notes.find(({ id }) => id === wish.noteId);
  const student = pick(
    students,
    wish.studentId ?? students.find(({ personId }) => personId === noted?.personId)?.id,
  );
  const notes = material.notes.filter(({ personId }) => personId === student?.personId);
  const cameFrom = material.items.find(({ id }) => id === (wish.taskId ?? wish.roundId));

  return {
    kind,
    period: PERIODS.find((period) => String(period) === wish.period) ?? termOf(schoolClass.year, today),
    items,
    item,
    scale: pick(scales, wish.scaleId ?? cameFrom?.scale?.id),
    student,
    notes,
    meeting: pick(
      notes.filter((note) => note.kind === 'parent'),
      wish.noteId,
    ),
  };
}

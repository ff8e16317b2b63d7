import { t } from '@lingui/core/macro';
import { NO_ABSENCES } from '@/features/attendance/repository';
import { isPrimary } from '@/features/classes/grades';
import type { ClassInYear } from '@/features/classes/repository';
import type { Note } from '@/features/notes/repository';
import { noteKindName } from '@/features/notes/wording';
import { NO_COUNTS, shownTotal } from '@/features/participation/counts';
import type { PlanRow } from '@/features/plan/plan';
import { byOutcome, bySkill, type Mastery, masteryOf } from '@/features/reports/mastery';
import { marksOf, type Summary, type SummaryRow, usualLevel } from '@/features/reports/summary';
import type { Period } from '@/features/schoolYear/calendar';
import type { Student } from '@/features/students/student';
import { formatDay } from '@/lib/dates';
import { type Block, type Column, paragraph, type Sheet, type Table, table } from '@/lib/documents/document';
import { paginate } from '@/lib/documents/paginate';
import { formatNumber, formatPercent, NO_FIGURE } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import { headingOf, studentCaption, teacherSignature } from './frame';

/** How many rows a list keeps, tried in turn until the sheet fits one page. */
const LIST_LENGTHS = [60, 30, 20, 15, 12, 9, 6, 3];

interface Subject {
  schoolClass: ClassInYear;
  student: Student;
  summary: Summary;
  period: Period;
  plan: PlanRow[];
  /** Those that the teacher ticked. */
  notes: Note[];
}

function overview(summary: Summary, row: SummaryRow, levels: Column[]): Table {
  return table(
    [
      { kind: 'prose', title: '' },
      { kind: 'prose', title: '', share: 2, bold: true },
    ],
    [
      ...levels.map(({ title }) => [title, usualLevel(summary, row) ?? NO_FIGURE]),
      [t`Average`, formatNumber(row.average)],
      [t`Participation`, shownTotal(row.participation)],
      [t`Days absent`, row.absences.absent],
      [t`Days late`, row.absences.late],
    ],
  );
}

function scores(summary: Summary, row: SummaryRow, levels: Column[]): Table {
  const rows = summary.items.flatMap((item, index) => {
    const result = row.results[index];
    if (!result || result.score === null) return [];
    const cells = [
      formatDay(item.date, 'numeric'),
      dotted(item.title, result.progress?.notHandedIn && t`Not handed in`),
      ...levels.map(() => usualLevel({ ...summary, items: [item] }, { ...row, results: [result] })),
      `${formatNumber(result.score)} / ${item.outOf}`,
    ];
    return [cells];
  });
  return table(
    [
      { kind: 'figure', title: t`Date` },
      { kind: 'prose', title: t`Scale or task` },
      ...levels,
      { kind: 'figure', title: t`Score` },
    ],
    rows,
  );
}

function mastery(title: string, strands: Mastery[]): Table {
  return table(
    [
      { kind: 'prose', title },
      { kind: 'figure', title: t`Achievement` },
    ],
    strands.map(({ label, percent }) => [label, formatPercent(percent)]),
  );
}

/** A list of short rows, in two halves beside each other. */
function sideBySide({ columns, rows }: Table): Table {
  const half = Math.ceil(rows.length / 2);
  return table(
    [...columns, ...columns],
    rows.slice(0, half).map((row, index) => [...row, ...(rows[half + index] ?? [])]),
  );
}

function lastRows(list: Table, most: number): Block[] {
  const count = list.rows.length - most;
  if (list.rows.length === 0) return [];
  return count > 0
    ? [{ ...list, rows: list.rows.slice(count) }, paragraph(t`Rows left out for space: ${count}`, 'small')]
    : [list];
}

/** One child's page for their parents. Behaviour labels and task topics stay out, as they may name other children. */
export function studentSheet({ schoolClass, student, summary, period, plan, notes }: Subject): Sheet {
  const unscored = {
    student,
    results: [],
    average: null,
    rank: null,
    participation: NO_COUNTS,
    absences: NO_ABSENCES,
  };
  const row = summary.rows.find((other) => other.student.id === student.id) ?? unscored;
  const levels: Column[] = isPrimary(schoolClass.gradeLevel)
    ? [{ kind: 'name', title: t`Level`, bold: true }]
    : [];
  const marks = marksOf(summary, row);
  const lists = [
    scores(summary, row, levels),
    mastery(t`Outcome`, masteryOf(marks, byOutcome(plan))),
    sideBySide(mastery(t`Skill`, masteryOf(marks, bySkill))),
  ];
  const written = notes.flatMap(({ kind, date, body }) => [
    paragraph(dotted(noteKindName(kind), formatDay(date, 'numeric')), 'title'),
    paragraph(body),
  ]);

  const sheetWith = (most: number): Sheet => ({
    heading: [...headingOf(schoolClass, period, t`Student summary`), studentCaption(student)],
    caption: t`The teacher's own record, not the official term grade or attendance`,
    blocks: [overview(summary, row, levels), ...lists.flatMap((list) => lastRows(list, most)), ...written],
    signatures: [[], teacherSignature(schoolClass)],
  });
  // Notes are never cut: where they leave the lists no room, the sheet runs on.
  const most = LIST_LENGTHS.find((length) => paginate(sheetWith(length)).length === 1);
  return sheetWith(most ?? Infinity);
}

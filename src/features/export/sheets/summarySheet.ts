import { t } from '@lingui/core/macro';
import { isPrimary } from '@/features/classes/grades';
import type { ClassInYear } from '@/features/classes/repository';
import { shownTotal } from '@/features/participation/counts';
import type { ScoredItem } from '@/features/reports/classRecord';
import { type Summary, usualLevel } from '@/features/reports/summary';
import type { Period } from '@/features/schoolYear/calendar';
import { formatDay } from '@/lib/dates';
import { type Column, paragraph, type Sheet, table } from '@/lib/documents/document';
import { dotted } from '@/lib/text';
import { approval, headingOf, studentColumns, studentRows } from './frame';

/** The most rounds and tasks on an upright page. */
const UPRIGHT = { plain: 12, withLevels: 8 };

function itemColumn({ title, date, outOf }: ScoredItem): Column {
  return {
    kind: 'turned',
    title: `${formatDay(date, 'short')}: ${title}${outOf === 100 ? '' : ` (/${outOf})`}`,
  };
}

/** Students against a period's rounds and tasks. Grades 1–4 lead with level labels. */
export function summarySheet(schoolClass: ClassInYear, summary: Summary, period: Period): Sheet {
  const { items, rows, spread } = summary;
  const levels: Column[] = isPrimary(schoolClass.gradeLevel)
    ? [{ kind: 'name', title: t`Level`, bold: true }]
    : [];
  const columns: Column[] = [
    ...studentColumns(),
    ...levels,
    ...items.map(itemColumn),
    { kind: 'figure', title: t`Average`, bold: true },
    { kind: 'figure', title: t({ context: 'sheet', message: 'Participation' }) },
    { kind: 'figure', title: t`Days absent` },
    { kind: 'figure', title: t`Days late` },
  ];
  const students = studentRows(rows, (row) => [
    ...levels.map(() => usualLevel(summary, row)),
    ...row.results.map((result) => result?.score ?? null),
    row.average,
    shownTotal(row.participation),
    row.absences.absent,
    row.absences.late,
  ]);
  const averages = [...levels.map(() => null), ...items.map(({ average }) => average), summary.average];
  const bands = dotted(...spread.map(({ label, count }) => `${label}: ${count}`));

  return {
    landscape: items.length > (levels.length ? UPRIGHT.withLevels : UPRIGHT.plain),
    heading: headingOf(schoolClass, period, t`Class summary`),
    caption: t`The teacher's own record, not the official term grade or attendance`,
    blocks: [
      table(columns, [...students, [null, null, t`Class average`, ...averages]]),
      paragraph(t`A student's average is the mean of their scores, each taken as a percentage.`, 'small'),
      paragraph(t`Students by average: ${bands}`, 'small'),
    ],
    signatures: approval(schoolClass),
  };
}

import { t } from '@lingui/core/macro';
import type { ClassInYear } from '@/features/classes/repository';
import { outcomeLabel, type PlanRow, toWeeks } from '@/features/plan/plan';
import { formatDay, formatRange } from '@/lib/dates';
import { type Column, type Sheet, table } from '@/lib/documents/document';
import { approval, headingOf } from './frame';

/** The annual plan, a row for each outcome, with the day on which it was reached. */
export function planSheet(schoolClass: ClassInYear, plan: PlanRow[]): Sheet {
  const weeks = toWeeks(plan);
  const [reached, total] = [weeks.filter((week) => week.reached).length, weeks.length];
  const columns: Column[] = [
    { kind: 'figure', title: t`Week`, bold: true },
    { kind: 'figure', title: t`Dates` },
    { kind: 'prose', title: t`Unit` },
    { kind: 'prose', title: t`Topic`, share: 1.3 },
    { kind: 'prose', title: t`Outcome`, share: 3 },
    { kind: 'figure', title: t`Date reached` },
  ];
  const rows = weeks
    .flatMap((week) => week.rows)
    .map((row) => [
      row.weekNo,
      formatRange({ start: row.startDate, end: row.endDate }),
      row.unit,
      row.topic,
      outcomeLabel(row),
      row.reachedOn && formatDay(row.reachedOn, 'numeric'),
    ]);
  return {
    landscape: true,
    heading: headingOf(schoolClass, 'year', t({ context: 'heading', message: 'Annual plan' })),
    caption: t`Weeks reached: ${reached}/${total}`,
    blocks: [table(columns, rows)],
    signatures: approval(schoolClass),
  };
}

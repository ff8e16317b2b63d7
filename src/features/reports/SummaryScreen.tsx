import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { inform } from '@/components/dialogs/prompts';
import { SummaryPanel } from '@/components/figures';
import { Loaded } from '@/components/Loaded';
import { classTitle } from '@/features/classes/classTitle';
import { isPrimary } from '@/features/classes/grades';
import { shownTotal } from '@/features/participation/counts';
import { useLayout } from '@/hooks/useLayout';
import { sum } from '@/lib/collections';
import { formatDay } from '@/lib/dates';
import { formatNumber } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import type { ClassRecord } from './classRecord';
import { NoScores } from './NoScores';
import { type ReportColumn, ReportGrid } from './ReportGrid';
import { bandSwatch, type Summary, type SummaryRow, usualLevel } from './summary';
import { useClassRecord, useSummary } from './useReport';

function columnsOf({ items, rows }: Summary): ReportColumn[] {
  const scores = items.map(({ id, title, date, average, outOf }, index): ReportColumn => {
    const message = dotted(formatDay(date), `${t`Class average`} ${formatNumber(average)} / ${outOf}`);
    return {
      key: id,
      tag: formatNumber(average),
      title: dotted(formatDay(date, 'short'), title),
      onPress: () => void inform({ title, message }),
      cellOf: ({ results }) => {
        const score = results[index]?.score ?? null;
        return {
          text: results[index] ? formatNumber(score) : '',
          swatch: score === null ? undefined : bandSwatch((100 * score) / outOf),
        };
      },
    };
  });

  const counted = (title: string, countOf: (row: SummaryRow) => number): ReportColumn => {
    const total = sum(rows.map(countOf));
    return {
      key: title,
      tag: String(total),
      title,
      onPress: () => void inform({ title, message: t`Class total: ${total}` }),
      cellOf: (row) => ({ text: String(countOf(row)) }),
    };
  };
  return [
    ...scores,
    counted(t`Participation`, ({ participation }) => shownTotal(participation)),
    counted(t`Days absent`, ({ absences }) => absences.absent),
    counted(t`Days late`, ({ absences }) => absences.late),
  ];
}

function ClassSummary({ record }: { record: ClassRecord }): ReactElement {
  const { periodChoices, summary } = useSummary(record);
  const { isShort } = useLayout();
  const average = formatNumber(summary.average);
  return (
    <ReportGrid
      title={t`Class summary`}
      subtitle={classTitle(record.schoolClass)}
      controls={
        <>
          {periodChoices}
          {!isShort && (
            <SummaryPanel
              title={t`Class average ${average}. Students by average:`}
              figures={summary.spread.map(({ label, count }) => ({ label, value: count }))}
            />
          )}
        </>
      }
      empty={<NoScores />}
      rows={summary.rows}
      columns={summary.rows.length > 0 ? columnsOf(summary) : []}
      captionOf={(row) =>
        (isPrimary(record.schoolClass.gradeLevel) && usualLevel(summary, row)) ||
        `${t`Average`} ${formatNumber(row.average)}`
      }
    />
  );
}

export function SummaryScreen(): ReactElement {
  return (
    <Loaded query={useClassRecord()} as="page">
      {(record) => <ClassSummary record={record} />}
    </Loaded>
  );
}

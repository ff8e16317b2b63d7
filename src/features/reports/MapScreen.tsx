import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { InfoDialog } from '@/components/dialogs/Dialog';
import { openDialog } from '@/components/dialogs/openDialog';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { classTitle } from '@/features/classes/classTitle';
import type { PlanRow } from '@/features/plan/plan';
import { listPlanRows } from '@/features/plan/repository';
import { topPoints } from '@/features/scales/score';
import { fullName } from '@/features/students/student';
import { numberLabel } from '@/features/students/StudentName';
import { useRead } from '@/hooks/useRead';
import { formatDay } from '@/lib/dates';
import { formatNumber, formatPercent, NO_FIGURE } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import { tones } from '@/theme/tokens';
import { type ClassRecord, loadClassRecord } from './classRecord';
import { byOutcome, bySkill, type Mastery, MASTERY_PERCENT, masteryOf, type StrandOf } from './mastery';
import { type ReportColumn, ReportGrid } from './ReportGrid';
import { marksOf, type Summary } from './summary';
import { useSummary } from './useReport';

function showDetails(title: string, message: string, content: ReactNode): void {
  void openDialog((close) => (
    <InfoDialog title={title} message={message} icon="target" onClose={close}>
      {content}
    </InfoDialog>
  ));
}

function showMarks(name: string, { label, percent, marks }: Mastery): void {
  const rows = marks.map(({ item, criterion, level }) => (
    <ValueRow
      key={item.id + criterion.id}
      label={criterion.title}
      detail={dotted(formatDay(item.date), item.title)}
      value={`${level.label} ${formatNumber(level.points)}/${formatNumber(topPoints(criterion))}`}
    />
  ));
  showDetails(name, dotted(label, formatPercent(percent)), rows);
}

function columnsOf(summary: Summary, strandOf: StrandOf): ReportColumn[] {
  const given = summary.rows.map((row) => ({ row, marks: marksOf(summary, row) }));
  const own = new Map(given.map(({ row, marks }) => [row, masteryOf(marks, strandOf)]));

  return masteryOf(
    given.flatMap(({ marks }) => marks),
    strandOf,
  ).map(({ key, label, percent }) => {
    const cells = new Map(
      summary.rows.map((row) => [row, own.get(row)?.find((strand) => strand.key === key)]),
    );
    const behind = [...cells].flatMap(([{ student }, cell]) =>
      cell && cell.percent < MASTERY_PERCENT ? { student, cell } : [],
    );
    const count = behind.length;
    const verdict = plural(count, {
      one: '# student has not got this yet',
      other: '# students have not got this yet',
    });
    return {
      key,
      tag: dotted(formatPercent(percent), count > 0 && `${count}!`),
      title: label,
      onPress: () =>
        showDetails(
          label,
          verdict,
          behind.map(({ student, cell }) => (
            <ValueRow key={student.id} label={fullName(student)} value={formatPercent(cell.percent)} />
          )),
        ),
      cellOf: (row) => {
        const cell = cells.get(row);
        if (!cell) return { text: NO_FIGURE };
        const isBehind = cell.percent < MASTERY_PERCENT;
        return {
          text: `${cell.percent}${isBehind ? ' !' : ''}`,
          swatch: isBehind ? tones.danger : tones.success,
          onPress: () => showMarks(fullName(row.student), cell),
        };
      },
    };
  });
}

function MasteryMap({
  record,
  plan,
  isSkills,
}: {
  record: ClassRecord;
  plan: PlanRow[];
  isSkills: boolean;
}): ReactElement {
  const { periodChoices, summary } = useSummary(record);
  const columns = useMemo(
    () => columnsOf(summary, isSkills ? bySkill : byOutcome(plan)),
    [summary, isSkills, plan],
  );
  const threshold = formatPercent(MASTERY_PERCENT);
  const advice = isSkills
    ? t`Link criteria to skills in the scale editor, or use a ready scale.`
    : t`Use “Assess this outcome” in the plan, or link criteria to outcomes in the scale editor.`;
  return (
    <ReportGrid
      title={isSkills ? t`Skill map` : t`Outcome map`}
      subtitle={classTitle(record.schoolClass)}
      controls={
        <>
          {periodChoices}
          <Text
            variant="caption"
            color="muted"
          >{t`“!” is below ${threshold}. Tap a heading for the names, or a cell for its marks.`}</Text>
        </>
      }
      empty={<EmptyState icon="target" title={t`No linked marks in this period`} message={advice} />}
      rows={summary.rows}
      columns={columns}
      captionOf={({ student }) => numberLabel(student)}
    />
  );
}

export function MapScreen(): ReactElement {
  const { classId, by } = useLocalSearchParams<{ classId: string; by?: string }>();
  const query = useRead(['masteryMap', classId], (db) =>
    Promise.all([loadClassRecord(db, classId), listPlanRows(db, classId)]),
  );
  return (
    <Loaded query={query} as="page">
      {([record, plan]) => <MasteryMap record={record} plan={plan} isSkills={by === 'skill'} />}
    </Loaded>
  );
}

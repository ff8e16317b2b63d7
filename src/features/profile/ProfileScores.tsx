import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Deferred } from '@/components/Deferred';
import { FigureCard } from '@/components/figures';
import { Loaded } from '@/components/Loaded';
import { ValueRow } from '@/components/ValueRow';
import { isPrimary } from '@/features/classes/grades';
import { countsLabel, shownTotal } from '@/features/participation/counts';
import { usePlan } from '@/features/plan/usePlan';
import { TrendCard } from '@/features/reports/charts/TrendCard';
import type { Result, ScoredItem } from '@/features/reports/classRecord';
import { byOutcome, bySkill, type Mastery, MASTERY_PERCENT, masteryOf } from '@/features/reports/mastery';
import { NoScores } from '@/features/reports/NoScores';
import { countsIn, type GivenMark, marksOf, usualLevel } from '@/features/reports/summary';
import { useSummary } from '@/features/reports/useReport';
import { partLabel } from '@/features/scales/wording';
import { rangeOf } from '@/features/schoolYear/calendar';
import { stateOf } from '@/features/tasks/task';
import { stateLook, stepName } from '@/features/tasks/wording';
import { formatDay, isWithin, today } from '@/lib/dates';
import { formatNumber, formatPercent } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import { OtherClassesCard } from './OtherClassesCard';
import type { Profile } from './profile';

function ScoreRow({ item, result }: { item: ScoredItem; result: Result }): ReactElement {
  const { title, date, outOf, scale, task } = item;
  const { score, marks, progress } = result;
  const state = task && progress && stateOf(task, { ...result, progress }, today());
  const detail = dotted(
    formatDay(date),
    state && state !== 'open' && stateLook(state).label,
    task && progress && (state === 'open' || state === 'late') && stepName(task, progress.stepIndex),
    progress?.topic,
    scale && partLabel(scale, marks),
    item.uncounted.includes(result) && t`After leaving; not counted`,
  );
  return (
    <ValueRow
      label={title}
      detail={detail}
      value={score === null || outOf === 100 ? formatNumber(score) : `${score} / ${outOf}`}
    />
  );
}

function MasteryCard({ title, strands }: { title: string; strands: Mastery[] }): ReactElement | null {
  if (strands.length === 0) return null;
  return (
    <Card title={title}>
      {strands.map(({ key, label, percent }) => (
        <ValueRow
          key={key}
          label={label}
          detail={percent < MASTERY_PERCENT ? t`Not there yet` : ''}
          value={formatPercent(percent)}
        />
      ))}
    </Card>
  );
}

function MasteryCards({ classId, marks }: { classId: string; marks: GivenMark[] }): ReactElement {
  return (
    <Loaded query={usePlan(classId)}>
      {(plan) => (
        <>
          <MasteryCard title={t`Outcomes`} strands={masteryOf(marks, byOutcome(plan.rows))} />
          <MasteryCard title={t`Skills`} strands={masteryOf(marks, bySkill)} />
        </>
      )}
    </Loaded>
  );
}

export function ProfileScores({
  profile: { student, record, elsewhere },
}: {
  profile: Profile;
}): ReactElement {
  const { period, periodChoices, summary } = useSummary(record);
  const [showsChart, setShowsChart] = useState(false);
  const { year, gradeLevel, schoolYear } = record.schoolClass;
  const [row] = summary.rows;
  const marks = row ? marksOf(summary, row) : [];
  const level = isPrimary(gradeLevel) && row && usualLevel(summary, row);
  const { participation, absences } = countsIn(record, period, student.id);

  const items = record.items.filter(({ date }) => isWithin(date, rangeOf(year, period))).reverse();
  const rowsOf = (isTask: boolean): ReactElement[] =>
    items.flatMap((item) => {
      const [result] = [...item.results, ...item.uncounted];
      return result && (isTask ? item.task : !item.task && result.score !== null) ? (
        <ScoreRow key={item.id} item={item} result={result} />
      ) : (
        []
      );
    });
  const [rounds, tasks] = [rowsOf(false), rowsOf(true)];

  return (
    <>
      {periodChoices}
      <Columns minWidth={140} most={4}>
        {level ? (
          <FigureCard
            icon="award"
            label={t`Usual level`}
            value={level}
            detail={`${t`Average`} ${formatNumber(summary.average)}`}
          />
        ) : (
          <FigureCard icon="award" label={t`Average`} value={formatNumber(summary.average)} />
        )}
        <FigureCard
          icon="message-circle"
          tone="success"
          label={t`Participation`}
          value={shownTotal(participation)}
          detail={countsLabel(participation)}
        />
        <FigureCard icon="user-x" tone="danger" label={t`Days absent`} value={absences.absent} />
        <FigureCard icon="clock" tone="warning" label={t`Days late`} value={absences.late} />
      </Columns>
      {elsewhere.length > 0 && (
        <OtherClassesCard enrolments={elsewhere} schoolYear={schoolYear} period={period} />
      )}
      {rounds.length + tasks.length === 0 && <NoScores />}
      {showsChart && <TrendCard items={summary.items} />}
      {rounds.length > 0 && (
        <Card
          title={t`Scores over time`}
          aside={
            !showsChart && (
              <Button label={t`Chart`} kind="plain" icon="trending-up" onPress={() => setShowsChart(true)} />
            )
          }
        >
          {rounds}
        </Card>
      )}
      <Deferred>
        {tasks.length > 0 && <Card title={t`Tasks`}>{tasks}</Card>}
        {marks.length > 0 && <MasteryCards classId={student.classId} marks={marks} />}
      </Deferred>
    </>
  );
}

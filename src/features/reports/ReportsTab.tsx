import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SummaryPanel } from '@/components/figures';
import { Loaded } from '@/components/Loaded';
import { PageBody } from '@/components/Page';
import { LinkRow } from '@/components/rows';
import { Table } from '@/components/Table';
import { type Tab, UnderlineTabs } from '@/components/UnderlineTabs';
import { isPrimary } from '@/features/classes/grades';
import { shownTotal } from '@/features/participation/counts';
import { sum } from '@/lib/collections';
import { formatNumber } from '@/lib/numbers';
import { CriteriaCard } from './charts/CriteriaCard';
import { TrendCard } from './charts/TrendCard';
import type { ClassRecord } from './classRecord';
import { NoScores } from './NoScores';
import { ScoreboardRow } from './ScoreboardRow';
import { assessedShare, type SummaryRow } from './summary';
import { useClassRecord, useSummary } from './useReport';

type Section = 'board' | 'charts' | 'tables';

function byStanding(a: SummaryRow, b: SummaryRow): number {
  return (b.average ?? -1) - (a.average ?? -1) || shownTotal(b.participation) - shownTotal(a.participation);
}

function Reports({ record }: { record: ClassRecord }): ReactElement {
  const { period, periodChoices, summary } = useSummary(record);
  const [section, setSection] = useState<Section>('board');
  const { id, gradeLevel, schoolYear } = record.schoolClass;
  const byLevel = isPrimary(gradeLevel);
  const hasScores = summary.items.length > 0;
  const open =
    (screen: string, params = '') =>
    () =>
      router.push(`/class/${id}/${screen}?period=${period}${params}`);

  const tabs: Tab<Section>[] = [
    { value: 'board', label: byLevel ? t`Levels` : t`Scoreboard`, icon: 'award' },
    { value: 'charts', label: t`Charts`, icon: 'trending-up' },
    { value: 'tables', label: t`Tables`, icon: 'grid' },
  ];
  const figures = [
    { label: t`Class average`, value: formatNumber(summary.average) },
    { label: t`Assessed`, value: assessedShare(summary.rows) },
    {
      label: t`Participation`,
      value: sum(summary.rows.map(({ participation }) => shownTotal(participation))),
    },
  ];

  return (
    <PageBody
      scroll={false}
      footer={
        <>
          <Button label={t`e-Okul entry`} icon="hash" kind="outlined" onPress={open('e-okul')} grow />
          <Button label={t`Export`} icon="printer" onPress={open('export')} grow />
        </>
      }
    >
      <Table
        items={section !== 'board' ? [] : byLevel ? summary.rows : [...summary.rows].sort(byStanding)}
        keyOf={({ student }) => student.id}
        initialItemCount={10}
        head={[t`Student`, byLevel ? t`Usual level` : t`Average`]}
        renderRow={(row) => <ScoreboardRow summary={summary} row={row} byLevel={byLevel} />}
        header={
          <>
            {periodChoices}
            <SummaryPanel figures={figures} />
            <UnderlineTabs tabs={tabs} value={section} onChange={setSection} />
            {(section === 'charts' ? !hasScores : section === 'board' && summary.rows.length === 0) && (
              <NoScores />
            )}
            {section === 'charts' && hasScores && (
              <>
                <TrendCard items={summary.items} />
                <CriteriaCard summary={summary} />
              </>
            )}
            {section === 'tables' && (
              <Card>
                <LinkRow
                  icon="list"
                  label={t`Class summary`}
                  hint={t`Every score, with averages and their spread`}
                  onPress={open('summary')}
                />
                <LinkRow
                  icon="target"
                  label={t`Outcome map`}
                  hint={t`Who has not got which outcome yet`}
                  onPress={open('map', '&by=outcome')}
                />
                <LinkRow
                  icon="tool"
                  label={t`Skill map`}
                  hint={t`Who has not got which skill yet`}
                  onPress={open('map', '&by=skill')}
                />
                <LinkRow
                  icon="bar-chart"
                  label={t`Overall achievement`}
                  hint={t`All your classes side by side`}
                  onPress={() => router.push(`/overall?year=${schoolYear}&period=${period}`)}
                />
              </Card>
            )}
          </>
        }
      />
    </PageBody>
  );
}

export function ReportsTab(): ReactElement {
  return (
    <Loaded query={useClassRecord()} as="body">
      {(record) => <Reports record={record} />}
    </Loaded>
  );
}

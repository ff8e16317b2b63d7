import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { SummaryPanel } from '@/components/figures';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { LinkRow } from '@/components/rows';
import { Text } from '@/components/Text';
import { classTitle } from '@/features/classes/classTitle';
import { listClasses } from '@/features/classes/repository';
import type { SchoolYear } from '@/features/schoolYear/calendar';
import { getYearOrActive } from '@/features/schoolYear/repository';
import { meanOf } from '@/features/scales/score';
import { useRead } from '@/hooks/useRead';
import { formatNumber } from '@/lib/numbers';
import { Chart } from './charts/Chart';
import { TrendCard } from './charts/TrendCard';
import { type ClassRecord, loadClassRecord } from './classRecord';
import { NoScores } from './NoScores';
import { assessedShare, summarise } from './summary';
import { usePeriod } from './useReport';

function Overall({ year, records }: { year: SchoolYear; records: ClassRecord[] }): ReactElement {
  const { period, periodChoices } = usePeriod(year);
  const classes = records.map((record, index) => ({
    ...record.schoolClass,
    ...summarise(record, period),
    number: String(index + 1),
  }));
  const rows = classes.flatMap((entry) => entry.rows);
  const average = meanOf(rows.map((row) => row.average));
  const figures = [
    { label: t`Average`, value: formatNumber(average) },
    { label: t`Classes`, value: classes.length },
    { label: t`Assessed`, value: assessedShare(rows) },
  ];

  return (
    <Page title={t`Overall achievement`} subtitle={year.name}>
      {periodChoices}
      <SummaryPanel figures={figures} />
      {average === null ? (
        <NoScores />
      ) : (
        <>
          <Card title={t`Class averages`}>
            <Chart
              shape="bars"
              points={classes.map((entry) => ({ label: entry.number, percent: entry.average }))}
            />
            {classes.map((entry) => (
              <LinkRow
                key={entry.id}
                label={`${entry.number}. ${classTitle(entry)}`}
                hint={`${t`Assessed`} ${assessedShare(entry.rows)}`}
                aside={
                  <Text variant="heading" color="primary">
                    {formatNumber(entry.average)}
                  </Text>
                }
                onPress={() => router.push(`/class/${entry.id}/reports?period=${period}`)}
              />
            ))}
          </Card>
          <TrendCard items={classes.flatMap(({ items }) => items)} />
        </>
      )}
    </Page>
  );
}

export function OverallScreen(): ReactElement {
  const name = useLocalSearchParams<{ year?: string }>().year;
  const query = useRead(['overall', name], async (db) => {
    const year = await getYearOrActive(db, name);
    const records: ClassRecord[] = [];
    for (const { id } of await listClasses(db, year.name)) records.push(await loadClassRecord(db, id));
    return { year, records };
  });
  return (
    <Loaded query={query} as="page">
      {(data) => <Overall {...data} />}
    </Loaded>
  );
}

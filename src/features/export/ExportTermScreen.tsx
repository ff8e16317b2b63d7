import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { Card } from '@/components/Card';
import { pickMany } from '@/components/dialogs/pickers';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { ProgressBar } from '@/components/ProgressBar';
import { LinkRow, SwitchRow } from '@/components/rows';
import { classTitle } from '@/features/classes/classTitle';
import { summarise } from '@/features/reports/summary';
import { type Period, rangeOf, termOf } from '@/features/schoolYear/calendar';
import { useRead } from '@/hooks/useRead';
import { idsOf, sum } from '@/lib/collections';
import { isWithin, today } from '@/lib/dates';
import { termDocument } from './documents';
import { ExportPage } from './ExportPage';
import { PeriodChoices } from './PeriodChoices';
import { loadYearRecords, type YearRecords } from './repository';
import { countPartlyAssessed } from './sheets/scaleSheet';

function TermExport({ year, records }: YearRecords): ReactElement {
  const classes = records.map(({ schoolClass }) => schoolClass);
  const [classIds, setClassIds] = useState(idsOf(classes));
  const [period, setPeriod] = useState<Period>(() => termOf(year, today()));
  const [withSummaries, setWithSummaries] = useState(false);

  const { document, partly, unscored } = useMemo(() => {
    const chosen = records.filter(({ schoolClass }) => classIds.includes(schoolClass.id));
    const terms = chosen.map((record) => ({
      schoolClass: record.schoolClass,
      summary: summarise(record, period),
    }));
    const scored = terms.flatMap(({ summary }) => summary.items);
    const dated = chosen
      .flatMap(({ items }) => items)
      .filter(({ date }) => isWithin(date, rangeOf(year, period)));
    return {
      document: termDocument(terms, period, withSummaries),
      partly: sum(scored.map(countPartlyAssessed)),
      unscored: dated.length - scored.length,
    };
  }, [year, records, classIds, period, withSummaries]);

  async function pickClasses(): Promise<void> {
    const options = classes.map((one) => ({ value: one.id, label: classTitle(one) }));
    const picked = await pickMany({
      title: t`Classes`,
      icon: 'users',
      options,
      ticked: classIds,
      action: t`Choose`,
    });
    if (picked) setClassIds(picked);
  }

  const count = classIds.length;
  return (
    <ExportPage
      title={t`Export the term`}
      subtitle={year.name}
      year={year}
      document={document}
      warnings={[
        partly > 0 &&
          plural(partly, {
            one: '# score is from a partly assessed row.',
            other: '# scores are from partly assessed rows.',
          }),
        unscored > 0 &&
          plural(unscored, {
            one: '# round or task has no score and is left out.',
            other: '# rounds or tasks have no score and are left out.',
          }),
      ]}
      empty={
        <EmptyState
          icon="file-text"
          title={t`Nothing to export yet`}
          message={t`There are no scores in this period. Mark a scale, or choose another term.`}
        />
      }
    >
      {count > 0 && (
        <LinkRow
          icon="users"
          label={plural(count, { one: '# class', other: '# classes' })}
          hint={
            count === classes.length
              ? t`Every scale and task, in one file`
              : classes
                  .filter(({ id }) => classIds.includes(id))
                  .map(classTitle)
                  .join(', ')
          }
          onPress={pickClasses}
        />
      )}
      <SwitchRow label={t`Add class summaries`} checked={withSummaries} onChange={setWithSummaries} />
      <PeriodChoices value={period} onChange={setPeriod} />
    </ExportPage>
  );
}

export function ExportTermScreen(): ReactElement {
  const { year } = useLocalSearchParams<{ year?: string }>();
  const [progress, setProgress] = useState(0);
  const query = useRead(['yearRecords', year], (db) => loadYearRecords(db, year, setProgress));

  if (!query.data && !query.error)
    return (
      <Page title={t`Export the term`} subtitle={year}>
        <Card title={t`Gathering the marks`}>
          <ProgressBar fraction={progress} label={t`Gathering the marks`} />
        </Card>
      </Page>
    );
  return (
    <Loaded query={query} as="page">
      {(loaded) => <TermExport {...loaded} />}
    </Loaded>
  );
}

import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { Choices } from '@/components/fields/Choices';
import { useClassId } from '@/features/classes/useClass';
import { type Calendar, type Period, termOf } from '@/features/schoolYear/calendar';
import { periodName } from '@/features/schoolYear/periodName';
import { type Loadable, useRead } from '@/hooks/useRead';
import { today } from '@/lib/dates';
import { type ClassRecord, loadClassRecord } from './classRecord';
import { summarise, type Summary } from './summary';

const PERIODS: Period[] = [1, 2, 'year'];

export function useClassRecord(): Loadable<ClassRecord> {
  const classId = useClassId();
  return useRead(['classRecord', classId], (db) => loadClassRecord(db, classId));
}

/** The period shown, with its control. It starts at the route's, or else at the current term. */
export function usePeriod(calendar: Calendar): { period: Period; periodChoices: ReactElement } {
  const asked = useLocalSearchParams<{ period?: string }>().period;
  const [period, setPeriod] = useState(
    () => PERIODS.find((other) => String(other) === asked) ?? termOf(calendar, today()),
  );
  const options = PERIODS.map((value) => ({ value, label: periodName(value) }));
  return {
    period,
    periodChoices: (
      <Choices label={t`Period`} hideLabel options={options} value={period} onChange={setPeriod} />
    ),
  };
}

export function useSummary(record: ClassRecord): ReturnType<typeof usePeriod> & { summary: Summary } {
  const { period, periodChoices } = usePeriod(record.schoolClass.year);
  return { period, periodChoices, summary: useMemo(() => summarise(record, period), [record, period]) };
}

import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/rows';
import type { ClassInYear } from '@/features/classes/repository';
import { yearOfDay } from '@/features/schoolYear/calendar';
import { getYear } from '@/features/schoolYear/repository';
import { useServices } from '@/hooks/useServices';
import { toWeeks, type Week } from '../plan';
import { countJoined, moveWeeks, redatedSlots } from '../schedule';
import { useChangePlan } from '../useChangePlan';
import { describeJoined, sentences } from '../wording';

/** Offers to re-date a plan that lies wholly in another school year than its class. */
export function OtherYearNotice({
  schoolClass,
  weeks,
}: {
  schoolClass: ClassInYear;
  weeks: Week[];
}): ReactNode {
  const { database } = useServices();
  const changePlan = useChangePlan(schoolClass.id);
  const year = schoolClass.schoolYear;
  const [planYear, ...others] = new Set(weeks.map((week) => yearOfDay(week.startDate)));
  if (!planYear || planYear === year || others.length > 0) return null;

  const redate = async (): Promise<void> => {
    const slots = redatedSlots(weeks, await database.read((db) => getYear(db, planYear)), schoolClass.year);
    await changePlan((rows) => moveWeeks(toWeeks(rows), slots), {
      title: t`Re-date to ${year}`,
      message: sentences(
        t`Each week keeps its place among the teaching weeks.`,
        describeJoined(countJoined(slots)),
      ),
      icon: 'calendar',
      action: t`Re-date`,
    });
  };

  return (
    <LinkRow
      icon="calendar"
      tone="warning"
      label={t`This plan is dated for ${planYear}`}
      hint={t`Re-date to ${year}`}
      onPress={redate}
    />
  );
}

import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/rows';
import type { Calendar } from '@/features/schoolYear/calendar';
import { hasDates } from '@/features/schoolYear/estimate';

/** Shown while a year's weeks are only estimated. */
export function EstimateNotice({ calendar }: { calendar: Calendar }): ReactNode {
  const year = calendar.name;
  if (hasDates(calendar)) return null;
  return (
    <LinkRow
      icon="alert-triangle"
      tone="warning"
      label={t`The calendar is estimated`}
      hint={t`Enter the term dates of ${year}`}
      onPress={() => router.push(`/settings/calendar?year=${year}`)}
    />
  );
}

import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Choices } from '@/components/fields/Choices';
import type { Period } from '@/features/schoolYear/calendar';
import { periodName } from '@/features/schoolYear/periodName';
import { PERIODS } from './choice';

export function PeriodChoices(props: { value: Period; onChange: (period: Period) => void }): ReactElement {
  return (
    <Choices
      label={t`Term`}
      hideLabel
      options={PERIODS.map((value) => ({ value, label: periodName(value) }))}
      {...props}
    />
  );
}

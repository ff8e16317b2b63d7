import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';

export function NoScores(): ReactElement {
  return (
    <EmptyState
      icon="bar-chart-2"
      title={t`No scores in this period`}
      message={t`Mark a round in Assess or grade a task, or choose another period.`}
    />
  );
}

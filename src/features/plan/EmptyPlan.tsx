import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useWrite } from '@/hooks/useWrite';
import { fillWeeks } from './editing';

export function EmptyPlan({ classId }: { classId: string }): ReactElement {
  const write = useWrite();
  return (
    <EmptyState
      icon="calendar"
      title={t`Add your annual plan`}
      message={t`Import the Excel or Word plan that you already have. Each week's topic and outcome are then one tap away.`}
    >
      <Button
        label={t`Import a plan`}
        icon="upload"
        onPress={() => router.push(`/class/${classId}/plan-import?source=file`)}
      />
      <Button
        label={t`Fill with the year's weeks`}
        icon="calendar"
        kind="outlined"
        onPress={() => write((db) => fillWeeks(db, classId))}
      />
      <Button
        label={t`Add a week`}
        icon="plus"
        kind="outlined"
        onPress={() => router.push(`/class/${classId}/plan-week`)}
      />
    </EmptyState>
  );
}

import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useStudentActions } from './useStudentActions';

export function NoStudents({ classId }: { classId: string }): ReactElement {
  const { add } = useStudentActions();
  return (
    <EmptyState
      icon="users"
      title={t`No students yet`}
      message={t`Bring in the list from e-Okul, a file or a photo, or type the names.`}
    >
      <Button
        label={t`Import list`}
        icon="upload"
        onPress={() => router.push(`/import?classId=${classId}`)}
      />
      <Button label={t`Add student`} icon="user-plus" kind="outlined" onPress={() => void add(classId)} />
    </EmptyState>
  );
}

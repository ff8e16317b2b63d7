import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Loaded } from '@/components/Loaded';
import { PageFrame, PageHeader } from '@/components/Page';
import { useClassTitle } from '@/features/classes/useClass';
import { useServices } from '@/hooks/useServices';
import { dotted } from '@/lib/text';
import { scaleForWeek } from './outcomeScale';
import { SheetView } from './SheetView';

export function OutcomeScreen(): ReactElement {
  const { classId, weekNo } = useLocalSearchParams<{ classId: string; weekNo: string }>();
  const { database, queryClient } = useServices();
  const { data, error, mutate } = useMutation({
    mutationFn: () => database.write((db) => scaleForWeek(db, classId, Number(weekNo))),
    onSuccess: () => void queryClient.invalidateQueries(),
    networkMode: 'always',
  });
  useEffect(() => mutate(), [mutate]);

  return (
    <PageFrame>
      <PageHeader
        title={t`Assess this outcome`}
        subtitle={dotted(useClassTitle(classId), t`Week ${weekNo}`)}
      />
      <Loaded query={{ data, error, refetch: mutate }} as="body">
        {(scaleId) => <SheetView classId={classId} initial={{ scaleId }} />}
      </Loaded>
    </PageFrame>
  );
}

import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { ProgressBar } from '@/components/ProgressBar';
import { classTitle } from '@/features/classes/classTitle';
import { useClassId } from '@/features/classes/useClass';
import { colors } from '@/theme/tokens';
import { type ClassPlan, usePlan } from '../usePlan';
import { PlanPreview } from './PlanPreview';
import { usePlanFile } from './usePlanFile';

function PlanImport({ plan }: { plan: ClassPlan }): ReactElement {
  const { state, pick, cancel } = usePlanFile(plan.schoolClass.year);
  const { source } = useLocalSearchParams<{ source?: string }>();

  useEffect(() => {
    if (source === 'file') void pick();
  }, [source, pick]);

  if (state.step === 'read') return <PlanPreview plan={plan} fileName={state.name} found={state.drafts} />;

  return (
    <Page
      title={t`Import a plan`}
      subtitle={classTitle(plan.schoolClass)}
      footer={
        state.step === 'reading' ? (
          <Button label={t`Cancel`} kind="neutral" onPress={cancel} grow />
        ) : (
          <Button label={t`Choose a file`} icon="upload" onPress={() => void pick()} grow />
        )
      }
    >
      {state.step === 'reading' ? (
        <Card
          title={t`Reading the plan`}
          hint={state.name}
          aside={<ActivityIndicator color={colors.primary} aria-hidden />}
        >
          <ProgressBar fraction={state.fraction} label={t`Reading the plan`} />
        </Card>
      ) : (
        <>
          {!!state.error && <Notice tone="danger" message={state.error} />}
          <EmptyState
            icon="file-text"
            title={t`Excel, CSV or Word`}
            message={t`Choose the ministry's workbook or your own plan, as it is. You check the weeks before anything is saved.`}
          />
        </>
      )}
    </Page>
  );
}

export function PlanImportScreen(): ReactElement {
  return (
    <Loaded query={usePlan(useClassId())} as="page">
      {(plan) => <PlanImport plan={plan} />}
    </Loaded>
  );
}

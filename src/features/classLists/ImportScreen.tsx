import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { Loaded, Skeleton } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { classTitle } from '@/features/classes/classTitle';
import { useRead } from '@/hooks/useRead';
import { FoundClasses } from './preview/FoundClasses';
import type { FoundClass } from './reading/types';
import { type ImportTargets, loadTargets } from './repository';
import { Paste } from './sources/Paste';
import { Sources } from './sources/Sources';

const Scanner = lazy(() => import('./scan/Scanner'));

type Step = 'sources' | 'picker' | 'paste' | 'camera';

function ImportSteps({
  start,
  classId,
  targets,
}: {
  start: Step;
  classId?: string;
  targets: ImportTargets;
}): ReactElement {
  const [step, setStep] = useState(start);
  const [pasted, setPasted] = useState('');
  const [classes, setClasses] = useState<FoundClass[]>();
  const into = targets.classes.find(({ id }) => id === classId);
  const showSources = (): void => setStep('sources');

  function onRead(found: FoundClass[]): void {
    if (step === 'picker') showSources();
    setClasses(found);
  }

  if (classes)
    return (
      <FoundClasses
        classes={classes}
        targets={targets}
        into={into}
        isScanned={step === 'camera'}
        onBack={() => setClasses(undefined)}
      />
    );

  const shared = { subtitle: into ? classTitle(into) : t`Create classes from their lists`, onRead };
  if (step === 'paste')
    return <Paste {...shared} text={pasted} onChangeText={setPasted} onBack={showSources} />;
  if (step !== 'camera') return <Sources {...shared} opensPicker={step === 'picker'} onOpen={setStep} />;
  const onScannerBack = start === 'camera' ? undefined : showSources;
  return (
    <Suspense
      fallback={
        <Page title={t`Scan a list`} subtitle={shared.subtitle} onBack={onScannerBack}>
          <Skeleton />
        </Page>
      }
    >
      <Scanner
        {...shared}
        onBack={onScannerBack}
        onOtherSource={showSources}
        onManualEntry={() =>
          classId ? router.dismissTo(`/class/${classId}/students`) : router.replace('/class/new')
        }
      />
    </Suspense>
  );
}

/** Imports into the class in `classId` or, without one, creates classes. `source=file` opens the picker at once. */
export function ImportScreen({ start }: { start?: Step }): ReactElement {
  const { classId, source } = useLocalSearchParams<{ classId?: string; source?: string }>();
  return (
    <Loaded query={useRead(['importTargets', classId], (db) => loadTargets(db, classId))} as="page">
      {(targets) => (
        <ImportSteps
          start={start ?? (source === 'file' ? 'picker' : 'sources')}
          classId={classId}
          targets={targets}
        />
      )}
    </Loaded>
  );
}

import { t } from '@lingui/core/macro';
import { ExpoRoot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';
import { FailureScreen } from '@/components/FailureScreen';
import type { Devices } from '@/lib/device/types';
import { type Services, openServices } from '@/providers/services';
import { ServicesProvider } from '@/providers/ServicesProvider';

void preventAutoHideAsync();

interface Props {
  routes: ComponentProps<typeof ExpoRoot>['context'];
  devices: Devices;
}

export function AppRoot({ routes, devices }: Props): ReactElement | null {
  const [attempt, setAttempt] = useState(0);
  const [start, setStart] = useState<{ services: Services } | { error: unknown }>();

  useEffect(() => {
    openServices(devices)
      .then(
        (services) => setStart({ services }),
        (error: unknown) => setStart({ error }),
      )
      .finally(hide);
  }, [devices, attempt]);

  if (!start) return null;
  if ('error' in start) {
    const retry = (): void => {
      setStart(undefined);
      setAttempt(attempt + 1);
    };
    return <FailureScreen title={t`Couldn't open your records`} error={start.error} onRetry={retry} />;
  }
  return (
    <ServicesProvider services={start.services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}

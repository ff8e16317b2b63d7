import { t } from '@lingui/core/macro';
import { ExpoRoot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';
import { FailureScreen } from '@/components/FailureScreen';
import type { Devices } from '@/lib/device/types';
import { type Services, openServices } from '@/providers/services';
import { ServicesProvider } from '@/providers/ServicesProvider';

void preventAutoHideAsync();

const servicesByDevices = new WeakMap<Devices, Promise<Services>>();

/**
 * Android remounts the root when it recreates the activity, for example after a font size change.
 * Opening again would put a second write queue on the same connection. A failure is not cached.
 */
function openServicesOnce(devices: Devices): Promise<Services> {
  const services = servicesByDevices.get(devices) ?? openServices(devices);
  servicesByDevices.set(devices, services);
  services.catch(() => servicesByDevices.delete(devices));
  return services;
}

interface Props {
  routes: ComponentProps<typeof ExpoRoot>['context'];
  devices: Devices;
}

export function AppRoot({ routes, devices }: Props): ReactElement | null {
  const [attempt, setAttempt] = useState(0);
  const [start, setStart] = useState<{ services: Services } | { error: unknown }>();

  useEffect(() => {
    openServicesOnce(devices)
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
    return (
      <>
        <StatusBar style="dark" />
        <FailureScreen title={t`Couldn't open your records`} error={start.error} onRetry={retry} />
      </>
    );
  }
  return (
    <ServicesProvider services={start.services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}

import { type ReactElement, type ReactNode, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState, View } from 'react-native';
import { layout } from '@/components/layout';
import { useServices } from '@/hooks/useServices';
import { onErrand } from '@/lib/device/backup/errands';
import type { Devices } from '@/lib/device/types';
import { ServicesContext } from '@/providers/services';
import { createLock } from './lock';
import { LockScreen } from './LockScreen';

function withErrands(devices: Devices): Devices {
  return {
    ...devices,
    pickFile: (maxBytes) => onErrand(() => devices.pickFile(maxBytes)),
    shareFile: (file) => onErrand(() => devices.shareFile(file)),
    sharePdf: (job) => onErrand(() => devices.sharePdf(job)),
    printPdf: (job) => onErrand(() => devices.printPdf(job)),
  };
}

/** Covers screens, dialogs and toasts. They stay mounted beneath it, so nothing typed is lost. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const watched = useMemo(() => ({ ...services, devices: withErrands(services.devices) }), [services]);
  const [lock] = useState(() => createLock(services.settings, services.devices.phoneLock));
  const state = useSyncExternalStore(lock.state.subscribe, lock.state.get);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', lock.onAppState);
    return () => subscription.remove();
  }, [lock]);

  return (
    <View style={layout.fill}>
      <View style={layout.fill} collapsable={false} aria-hidden={state !== 'open'}>
        <ServicesContext value={watched}>{children}</ServicesContext>
      </View>
      {state !== 'open' && <LockScreen lock={lock} isLocked={state === 'locked'} />}
    </View>
  );
}

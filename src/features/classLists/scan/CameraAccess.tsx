import { t } from '@lingui/core/macro';
import { Camera, type PermissionResponse } from 'expo-camera';
import { type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/hooks/useServices';
import { toastError } from '@/lib/toast';

type Permission = Pick<PermissionResponse, 'granted' | 'canAskAgain'>;

const UNAVAILABLE: Permission = { granted: false, canAskAgain: false };

const request = (): Promise<Permission> => Camera.requestCameraPermissionsAsync().catch(() => UNAVAILABLE);

/** Asks at once, and looks again when the teacher comes back from the system's settings. */
export function useCameraAccess(): [Permission | undefined, () => Promise<void>] {
  const [permission, setPermission] = useState<Permission>();

  useEffect(() => {
    void request().then(setPermission);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active')
        void Camera.getCameraPermissionsAsync()
          .catch(() => UNAVAILABLE)
          .then(setPermission);
    });
    return () => subscription.remove();
  }, []);

  return [permission, () => request().then(setPermission)];
}

interface Props {
  /** Missing where the system will not ask again. */
  onAsk?: () => Promise<void>;
  onOtherSource: () => void;
  onManualEntry: () => unknown;
}

export function CameraDenied({ onAsk, onOtherSource, onManualEntry }: Props): ReactElement {
  const { devices } = useServices();
  const openSettings = (): Promise<void> =>
    devices.openSystemSettings().catch((error) => toastError(error, t`Couldn't open the settings.`));
  return (
    <EmptyState
      icon="camera-off"
      title={t`Camera access is off`}
      message={t`Çetele needs the camera to read a printed class list. The photo is read on this phone, then deleted.`}
    >
      <Button label={t`Open system settings`} icon="settings" onPress={openSettings} />
      {onAsk && <Button label={t`Ask again`} icon="camera" kind="outlined" onPress={onAsk} />}
      <Button label={t`Import a file instead`} icon="upload" kind="outlined" onPress={onOtherSource} />
      <Button label={t`Enter by hand`} icon="edit-3" kind="outlined" onPress={onManualEntry} />
    </EmptyState>
  );
}

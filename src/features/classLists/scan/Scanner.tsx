import { t } from '@lingui/core/macro';
import { CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Skeleton } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { confirmDiscard, useLeaveGuard } from '@/components/useLeaveGuard';
import { dotted } from '@/lib/text';
import { toastError } from '@/lib/toast';
import { colors } from '@/theme/tokens';
import { readRecognisedList } from '../reading/readList';
import type { FoundClass } from '../reading/types';
import { studentCount } from '../wording';
import { CameraDenied, useCameraAccess } from './CameraAccess';
import { useScan } from './useScan';
import { Viewfinder } from './Viewfinder';

interface Props {
  subtitle: string;
  onRead: (classes: FoundClass[]) => void;
  /** Omitted where the scanner is the route's first step. */
  onBack?: () => void;
  onOtherSource: () => void;
  onManualEntry: () => unknown;
}

export default function Scanner({ subtitle, onRead, onBack, ...waysOut }: Props): ReactElement {
  const [permission, askAgain] = useCameraAccess();
  const { shot, pages, read, retake, addPage } = useScan();
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [hasTorch, setTorch] = useState(false);
  const leave = useLeaveGuard(pages.length > 0);
  const header = {
    title: t`Scan a list`,
    subtitle,
    onBack: onBack && (async () => (pages.length === 0 || (await confirmDiscard())) && leave(onBack)),
  };

  if (!permission?.granted)
    return (
      <Page {...header}>
        {permission ? (
          <CameraDenied onAsk={permission.canAskAgain ? askAgain : undefined} {...waysOut} />
        ) : (
          <Skeleton />
        )}
      </Page>
    );

  async function takePhoto(): Promise<void> {
    try {
      // e-Okul's print is tiny, so the photo keeps every pixel.
      const photo = await camera.current?.takePictureAsync({ quality: 1, shutterSound: false });
      if (!photo) return;
      setState('starting');
      void read(photo.uri);
    } catch (error) {
      toastError(error, t`Couldn't take the photo. Try again.`);
    }
  }

  function finish(): void {
    try {
      onRead(readRecognisedList(pages));
    } catch (error) {
      toastError(error, t`Text recognition failed. Try again, or import a file.`);
    }
  }

  const isReading = !!shot && !shot.count;
  const number = pages.length + (shot?.count ? 0 : 1);
  const advice =
    state === 'failed' ? t`The camera could not start` : t`Hold the page flat and fill the frame`;
  const caption = dotted(
    t`Page ${number}`,
    shot?.count ? studentCount(shot.count) : shot ? t`Reading the list` : advice,
  );

  const footer = isReading ? (
    <Button label={t`Cancel`} kind="neutral" onPress={retake} grow />
  ) : (
    <>
      {shot && <Button label={t`Retake`} icon="rotate-ccw" kind="outlined" onPress={retake} grow />}
      {shot && <Button label={t`Add another page`} icon="plus" kind="outlined" onPress={addPage} grow />}
      {!shot && (
        <Button label={t`Take photo`} icon="camera" disabled={state !== 'ready'} onPress={takePhoto} grow />
      )}
      {state === 'failed' && (
        <Button label={t`Import a file instead`} kind="outlined" onPress={waysOut.onOtherSource} grow />
      )}
      {pages.length > 0 && (
        <Button
          label={t`Continue`}
          icon="arrow-right"
          kind={shot ? 'filled' : 'outlined'}
          onPress={finish}
          grow
        />
      )}
    </>
  );
  const torch = (
    <IconButton
      icon={hasTorch ? 'zap' : 'zap-off'}
      label={hasTorch ? t`Turn the torch off` : t`Turn the torch on`}
      color={hasTorch ? 'primary' : 'secondary'}
      onPress={() => setTorch(!hasTorch)}
    />
  );

  return (
    <Page {...header} scroll={false} actions={!shot && torch} footer={footer}>
      <Viewfinder caption={caption} hasGuide={!shot}>
        {shot ? (
          <Image
            source={{ uri: shot.uri }}
            resizeMode="contain"
            resizeMethod="resize"
            aria-hidden
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <CameraView
            ref={camera}
            facing="back"
            enableTorch={hasTorch}
            onCameraReady={() => setState('ready')}
            onMountError={() => setState('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isReading && (
          <ActivityIndicator
            size="large"
            color={colors.primary}
            aria-hidden
            style={StyleSheet.absoluteFill}
          />
        )}
      </Viewfinder>
    </Page>
  );
}

import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { inform } from '@/components/dialogs/prompts';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { colors, space } from '@/theme/tokens';
import type { Lock } from './lock';

async function askOwner(lock: Lock): Promise<void> {
  // If the phone's prompt fails, the button stays for another try.
  const outcome = await lock.unlock(t`Unlock Çetele`).catch(() => 'refused');
  if (outcome !== 'lifted') return;
  const message = t`This phone no longer has a screen lock. Set one, then switch the app lock on again under Privacy.`;
  void inform({ tone: 'warning', icon: 'unlock', title: t`The app lock is off`, message });
}

function Unlocking({ lock }: { lock: Lock }): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    void askOwner(lock);
  }, [lock]);
  // The back button must not reach the screen or dialog beneath.
  useHardwareBack(() => true);

  return (
    <View style={styles.prompt}>
      <Text variant="title" role="heading" style={layout.centredText}>{t`Çetele is locked`}</Text>
      <Button label={t`Unlock`} icon="unlock" onPress={() => askOwner(lock)} />
    </View>
  );
}

export function LockScreen({ lock, isLocked }: { lock: Lock; isLocked: boolean }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <BrandMark size={72} />
      {isLocked && <Unlocking lock={lock} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
    backgroundColor: colors.page,
  },
  prompt: { width: '100%', maxWidth: 280, gap: space.xl },
});

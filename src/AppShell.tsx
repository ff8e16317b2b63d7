import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { DialogHost } from '@/components/dialogs/DialogHost';
import { ScreenBoundary } from '@/components/ScreenBoundary';
import { ToastHost } from '@/components/ToastHost';
import { useClearTemporaryFiles } from '@/features/export/useClearTemporaryFiles';
import { useAutoBackup } from '@/features/backup/useAutoBackup';
import { AppLock } from '@/features/privacy/AppLock';
import { useSetting } from '@/hooks/useServices';
import { colors } from '@/theme/tokens';

/** A change of language draws each screen afresh and keeps the way back. */
function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary key={useSetting('locale')}>{children}</ScreenBoundary>;
}

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

/** What surrounds every screen. */
export function AppShell(): ReactElement {
  useClearTemporaryFiles();
  useAutoBackup();
  return (
    // Android draws edge to edge, so the keyboard resizes no window on either platform.
    <KeyboardAvoidingView behavior="padding" style={styles.shell}>
      <StatusBar style="dark" />
      <AppLock>
        <ScreenBoundary>
          <DialogHost>
            <Stack
              screenOptions={SCREEN_OPTIONS}
              screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
            />
          </DialogHost>
        </ScreenBoundary>
        <ToastHost />
      </AppLock>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1, backgroundColor: colors.page } });

import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { describeError } from '@/lib/errors';
import { colors, space } from '@/theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  error: unknown;
  onRetry: () => void;
  onHome?: () => void;
}

/** Stands in for a screen that cannot be shown. It needs no provider. */
export function FailureScreen({ title, error, onRetry, onHome }: Props): ReactElement {
  const advice = t`Nothing was deleted. Try again; if this goes on, check the phone's free space and restart the app.`;
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState icon="life-buoy" title={title} message={describeError(error, advice)}>
        <Button label={t`Try again`} icon="refresh-cw" onPress={onRetry} />
        {onHome && <Button label={t`Go to Home`} kind="outlined" onPress={onHome} />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  // The centred, narrow column clears the notch in both orientations without a safe area provider.
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    padding: space.xl,
  },
});

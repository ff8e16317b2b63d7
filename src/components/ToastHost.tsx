import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, shadows, space } from '@/theme/tokens';
import { Notice } from './Notice';

const config: ToastConfig = {
  notice: ({ text1, props, isVisible }) => (
    <View style={styles.toast} aria-hidden={!isVisible}>
      {!!text1 && <Notice tone={props.tone} title={text1} />}
    </View>
  ),
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  // Taps go through a toast to the header beneath it.
  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none">
      <Toast config={config} type="notice" swipeable={false} topOffset={top + space.sm} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: 480,
    borderRadius: radius.card,
    boxShadow: shadows.toast,
    pointerEvents: 'none',
  },
});

import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TOUCH } from '@/theme/tokens';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: thumb-sized, with a role, and dimmed while pressed. */
export function Touch({ style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});

import { type ReactElement, useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { type ColorName, colors } from '@/theme/tokens';
import { MAX_SYSTEM_SCALE, TypeScaleContext, type Variant } from '@/theme/type';

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
}

const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
    ColorName,
    TextStyle
  >,
);

export function Text({ variant = 'body', color = 'text', style, ...rest }: Props): ReactElement {
  const { styles } = useContext(TypeScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SYSTEM_SCALE}
      style={[styles[variant], inks[color], style]}
      {...rest}
    />
  );
}

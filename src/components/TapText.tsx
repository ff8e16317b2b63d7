import { type ReactElement, useContext } from 'react';
import { type StyleProp, StyleSheet, Text, type TextStyle } from 'react-native';
import { colors, TOUCH } from '@/theme/tokens';
import { TypeScaleContext } from '@/theme/type';

interface Props {
  text: string;
  label: string;
  onPress: () => void;
  style?: StyleProp<TextStyle>;
}

/** The lightest button, a single text view, for the hundreds in a grid. What it changes is its feedback. */
export function TapText({ text, label, onPress, style }: Props): ReactElement {
  const { strong } = useContext(TypeScaleContext).styles;
  return (
    <Text
      role="button"
      aria-label={label}
      allowFontScaling={false}
      onPress={onPress}
      style={[strong, styles.target, style]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH,
    lineHeight: TOUCH,
    color: colors.text,
    textAlign: 'center',
    userSelect: 'none',
  },
});

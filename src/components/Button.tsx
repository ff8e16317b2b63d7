import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, colors, radius, space, tones } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

const INKS = {
  filled: 'onDark',
  outlined: 'primary',
  plain: 'primary',
  neutral: 'secondary',
  onDark: 'onDark',
  danger: 'onDark',
  dangerOutlined: 'danger',
} as const;

export type ButtonKind = keyof typeof INKS;

interface Props {
  label: string;
  /** While a returned promise is pending, the button is busy and ignores taps. */
  onPress: () => unknown;
  kind?: ButtonKind;
  icon?: IconName;
  disabled?: boolean;
  /** Takes a share of a row's spare width. */
  grow?: boolean;
  /** For a screen reader, where the label alone does not say what it acts on. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  disabled,
  grow,
  spokenLabel,
}: Props): ReactElement {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const ink = INKS[kind];

  function press(): void {
    if (running.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return (
    <Touch
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={[styles.button, styles[kind], grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator size="small" color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={16} color={colors[ink]} />
      )}
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'secondary',
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touch aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.iconButton}>
      <Icon name={icon} size={20} color={colors[color]} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: colors.primary },
  outlined: { backgroundColor: colors.card, borderColor: colors.primary },
  plain: { paddingHorizontal: space.xs },
  neutral: { backgroundColor: colors.card, borderColor: colors.fieldBorder },
  onDark: { paddingHorizontal: space.sm, borderColor: colors.onDarkMuted },
  danger: { backgroundColor: colors.danger },
  dangerOutlined: { backgroundColor: colors.card, borderColor: tones.danger.border },
  iconButton: { alignItems: 'center' },
});

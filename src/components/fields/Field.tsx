import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH } from '@/theme/tokens';
import { Icon, type IconName } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touch } from '../Touch';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where a column's head already shows it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above and its error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={layout.tightStack}>
      {!hideLabel && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text variant="label" color="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface OpenerProps {
  label: string;
  text: string;
  icon: IconName;
  open?: boolean;
  onPress: () => unknown;
}

/** Looks like a field, and opens its choices. */
export function FieldOpener({ label, text, icon, open, onPress }: OpenerProps): ReactElement {
  return (
    <Touch
      aria-label={`${label}: ${text}`}
      aria-expanded={open}
      onPress={() => onPress()}
      style={[fieldStyles.box, layout.row, open && fieldStyles.active]}
    >
      <Text numberOfLines={2} style={layout.fill}>
        {text}
      </Text>
      <Icon name={icon} />
    </Touch>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});

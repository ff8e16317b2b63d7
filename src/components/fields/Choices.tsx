import type { ReactElement } from 'react';
import { type Role, StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone, tones } from '@/theme/tokens';
import { Icon, type IconName } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { Field, type FieldProps } from './Field';

interface Look {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

interface ChipProps extends Look {
  selected: boolean;
  onPress: () => unknown;
  role?: Extract<Role, 'radio' | 'checkbox' | 'button'>;
  spokenLabel?: string;
}

/** A one-tap button that takes its tone while selected. */
export function Chip({
  label,
  icon,
  tone = 'primary',
  selected,
  onPress,
  role = 'radio',
  spokenLabel,
}: ChipProps): ReactElement {
  const color = selected ? tones[tone].text : colors.secondary;
  return (
    <Touch
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && { borderColor: color, backgroundColor: tones[tone].fill }]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" style={[layout.shrink, { color }]}>
        {label}
      </Text>
    </Touch>
  );
}

export interface ChoicesProps<V> extends FieldProps {
  options: (Look & { value: V })[];
  value: V | undefined;
  onChange: (value: V) => unknown;
}

/** A row of one-tap buttons, of which one is chosen. */
export function Choices<V extends string | number | null>({
  options,
  value,
  onChange,
  ...field
}: ChoicesProps<V>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.row}>
        {options.map(({ value: own, ...look }) => (
          <Chip key={own} {...look} selected={own === value} onPress={() => onChange(own)} />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
});

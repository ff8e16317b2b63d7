import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone } from '@/theme/tokens';
import { Icon, type IconName, IconTile } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface Wording {
  label: string;
  hint?: string;
}

function RowText({ label, hint, isDanger }: Wording & { isDanger?: boolean }): ReactElement {
  return (
    <View style={layout.fill}>
      <Text variant="strong" color={isDanger ? 'danger' : 'text'}>
        {label}
      </Text>
      {!!hint && (
        <Text variant="small" color="muted" numberOfLines={4}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const spoken = ({ label, hint }: Wording): string => (hint ? `${label}, ${hint}` : label);

interface LinkProps extends Wording {
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of the chevron. */
  aside?: ReactNode;
  onPress: () => unknown;
}

/** A row that leads somewhere or does something. */
export function LinkRow({
  icon,
  tone,
  aside = <Icon name="chevron-right" />,
  onPress,
  ...wording
}: LinkProps): ReactElement {
  return (
    <Touch aria-label={spoken(wording)} onPress={() => onPress()} style={styles.row}>
      {icon && <IconTile name={icon} tone={tone} />}
      <RowText {...wording} isDanger={tone === 'danger'} />
      {aside}
    </Touch>
  );
}

interface ToggleProps extends Wording {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  disabled?: boolean;
}

export function Tick({ checked, round }: { checked: boolean; round?: boolean }): ReactElement {
  return (
    <View style={[styles.box, round && styles.round, checked && styles.on]}>
      {checked && <Icon name="check" size={14} color={colors.onDark} />}
    </View>
  );
}

export function CheckRow({
  checked,
  onChange,
  disabled,
  role = 'checkbox',
  ...wording
}: ToggleProps & { role?: 'checkbox' | 'radio' }): ReactElement {
  return (
    <Touch
      role={role}
      aria-label={spoken(wording)}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Tick checked={checked} round={role === 'radio'} />
      <RowText {...wording} />
    </Touch>
  );
}

export function SwitchRow({ checked, onChange, disabled, ...wording }: ToggleProps): ReactElement {
  return (
    <Touch
      role="switch"
      aria-label={spoken(wording)}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <RowText {...wording} />
      <View style={[styles.track, checked && styles.on, checked && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.muted,
    backgroundColor: colors.card,
  },
  round: { borderRadius: radius.round },
  on: { borderColor: colors.primary, backgroundColor: colors.primary },
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: colors.muted },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
});

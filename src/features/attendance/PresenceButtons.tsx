import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { colors, radius, type Tone, tones } from '@/theme/tokens';
import type { Presence } from './repository';

export function presenceLooks(): { value: Presence; label: string; icon: IconName; tone: Tone }[] {
  return [
    { value: 'present', label: t`Here`, icon: 'check', tone: 'success' },
    { value: 'late', label: t({ message: 'Late', context: 'arrival' }), icon: 'clock', tone: 'warning' },
    { value: 'absent', label: t`Absent`, icon: 'x', tone: 'danger' },
  ];
}

interface Props {
  name: string;
  presence: Presence;
  onChange: (presence: Presence) => void;
}

export function PresenceButtons({ name, presence, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={name} style={styles.row}>
      {presenceLooks().map(({ value, label, icon, tone }) => {
        const isChosen = value === presence;
        const color = isChosen ? tones[tone].text : colors.muted;
        return (
          <Touch
            key={value}
            role="radio"
            aria-label={`${name}, ${label}`}
            aria-checked={isChosen}
            onPress={() => isChosen || onChange(value)}
            style={[styles.button, isChosen && { backgroundColor: tones[tone].fill }]}
          >
            <Icon name={icon} size={14} color={color} />
            <Text variant="fine" style={{ color }}>
              {label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { alignItems: 'center', borderRadius: radius.control },
});

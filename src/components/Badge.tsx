import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone, tones } from '@/theme/tokens';
import { Text } from './Text';

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }): ReactElement {
  const { fill, border, text } = tones[tone];
  return (
    <Text variant="tag" style={[styles.badge, { backgroundColor: fill, borderColor: border, color: text }]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: 12,
    borderWidth: 1,
    overflow: 'hidden',
  },
});

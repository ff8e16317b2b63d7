import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, tones } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  primary: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons that lead on from it. */
  children?: ReactNode;
}

/** A tinted band: orange for what waits, red for what failed. */
export function Notice({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
  children,
}: Props): ReactElement {
  const { fill, border, text: color } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.band, { backgroundColor: fill, borderColor: border }]}
    >
      <View style={layout.topRow}>
        <Icon name={icon} color={color} />
        <View style={layout.fill}>
          {!!title && (
            <Text variant="strong" style={{ color }}>
              {title}
            </Text>
          )}
          {!!message && (
            <Text variant="small" style={{ color }}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {!!children && <View style={layout.wrap}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { gap: space.sm, padding: space.md, borderRadius: radius.card, borderWidth: 1 },
});

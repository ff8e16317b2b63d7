import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type Tone, tones } from '@/theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = memo(function Icon({ name, size = 18, color = colors.muted }: Props): ReactElement {
  return <Feather name={name} size={size} color={color} aria-hidden />;
});

/** An icon in a tinted square or circle. */
export function IconTile({
  name,
  tone = 'primary',
  round,
}: {
  name: IconName;
  tone?: Tone;
  round?: boolean;
}): ReactElement {
  return (
    <View style={[styles.tile, round && styles.round, { backgroundColor: tones[tone].fill }]}>
      <Icon name={name} size={round ? 20 : 16} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 32,
    height: 32,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { width: 44, height: 44, borderRadius: radius.round },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { colors, radius, space, type Swatch } from '@/theme/tokens';

function LevelSign({ sign, swatch }: { sign: string; swatch: Swatch }): ReactElement {
  return (
    <Text variant="strong" style={[styles.sign, { backgroundColor: swatch.fill, color: swatch.text }]}>
      {sign}
    </Text>
  );
}

interface Props {
  sign: string;
  swatch: Swatch;
  label: string;
  description?: string | null;
  /** Given where the row is one of a set of choices. */
  selected?: boolean;
  onPress: () => unknown;
}

/** A level to tap, with its descriptor. */
export function LevelRow({ sign, swatch, label, description, selected, onPress }: Props): ReactElement {
  return (
    <Touch
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={[label, sign !== label && sign, description].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[layout.row, styles.row, selected && { borderColor: swatch.text, backgroundColor: swatch.fill }]}
    >
      <LevelSign sign={sign} swatch={swatch} />
      <View style={layout.fill}>
        <Text variant="strong">{label}</Text>
        {!!description && (
          <Text variant="small" color="secondary">
            {description}
          </Text>
        )}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { padding: 6, borderRadius: radius.control, borderWidth: 1, borderColor: colors.softBorder },
  sign: {
    minWidth: 34,
    paddingHorizontal: space.xs,
    paddingVertical: 5,
    borderRadius: radius.small,
    overflow: 'hidden',
    textAlign: 'center',
  },
});

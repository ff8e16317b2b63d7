import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme/tokens';
import { layout } from './layout';
import { Text } from './Text';

/** One line of a card's list: what it is on the left, its figure on the right. */
export function ValueRow({
  label,
  detail,
  value,
}: {
  label: string;
  detail?: string;
  value: string;
}): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <Text variant="small">{label}</Text>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <Text variant="strong" color="navy" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.softBorder },
  value: { maxWidth: '45%', textAlign: 'right' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { colors, space } from '@/theme/tokens';

/** A kept copy of the records, with its buttons. */
export function MomentRow({
  moment,
  detail,
  children,
}: {
  moment: string;
  detail?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <Text variant="strong">{moment}</Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.softBorder },
});

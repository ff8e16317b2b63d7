import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme/tokens';
import { cardStyles } from './Card';
import { type IconName, IconTile } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={[cardStyles.card, styles.card]}>
      <IconTile name={icon} round />
      <Text variant="heading" role="heading" style={layout.centredText}>
        {title}
      </Text>
      {!!message && (
        <Text variant="small" color="muted" style={layout.centredText}>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.lg, borderStyle: 'dashed', borderColor: colors.fieldBorder },
  actions: { width: '100%', maxWidth: 360, gap: space.sm, marginTop: space.xs },
});

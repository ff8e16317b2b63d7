import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space } from '@/theme/tokens';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  title?: string;
  /** A line of explanation under the title. */
  hint?: string;
  /** Shown beside the title. */
  aside?: ReactNode;
  highlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, hint, aside, highlighted, style, children }: Props): ReactElement {
  return (
    <View style={[cardStyles.card, highlighted && cardStyles.highlighted, style]}>
      {title !== undefined && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {!!hint && (
              <Text variant="small" color={highlighted ? 'secondary' : 'muted'}>
                {hint}
              </Text>
            )}
          </View>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.wash },
});

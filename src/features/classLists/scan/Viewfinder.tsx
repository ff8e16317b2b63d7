import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { useLayout } from '@/hooks/useLayout';
import { colors, radius, space } from '@/theme/tokens';

interface Props {
  caption: string;
  hasGuide: boolean;
  /** The camera or a photo. */
  children: ReactNode;
}

export function Viewfinder({ caption, hasGuide, children }: Props): ReactElement {
  return (
    <View style={[styles.frame, { marginHorizontal: useLayout().gutter }]}>
      <View style={layout.fill}>
        {children}
        {hasGuide && <View style={styles.guide} />}
      </View>
      <Text variant="label" color="onDark" role="status" aria-live="polite" style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginVertical: space.md,
    borderRadius: radius.dialog,
    overflow: 'hidden',
    backgroundColor: colors.night,
  },
  guide: {
    position: 'absolute',
    inset: space.lg,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.teal,
    pointerEvents: 'none',
  },
  caption: { padding: space.md, textAlign: 'center' },
});

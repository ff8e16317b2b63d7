import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { UndoButton } from '@/components/UndoButton';
import { useLayout } from '@/hooks/useLayout';
import type { UndoHistory } from '@/hooks/useUndo';
import { colors, radius, space } from '@/theme/tokens';
import type { Brush } from './brushes';

interface Props {
  brushes: Brush[];
  brush: Brush | null;
  onBrush: (label: string | null) => void;
  onFill: () => void;
  history: UndoHistory;
}

/** Under the thumb: Undo, the levels to paint with, and "Apply to all". */
export const BrushBar = memo(function BrushBar({
  brushes,
  brush,
  onBrush,
  onFill,
  history,
}: Props): ReactElement {
  const { isShort } = useLayout();
  const level = brush?.label;
  return (
    <View style={styles.bar}>
      {!isShort && (
        <Text variant="fine" color="muted" numberOfLines={1} style={layout.centredText}>
          {level ? t`A tap gives “${level}”` : t`A tap cycles; or pick a level to paint with`}
        </Text>
      )}
      <View style={styles.tools}>
        <UndoButton history={history} compact />
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t`Brush`}
          style={layout.fill}
          contentContainerStyle={styles.brushes}
        >
          {brushes.map(({ label, sign, swatch }) => {
            const isPicked = label === level;
            return (
              <Touch
                key={label}
                role="radio"
                aria-label={label}
                aria-checked={isPicked}
                onPress={() => onBrush(isPicked ? null : label)}
                style={[styles.brush, { backgroundColor: isPicked ? swatch.text : swatch.fill }]}
              >
                <Text variant="strong" style={{ color: isPicked ? colors.onDark : swatch.text }}>
                  {sign}
                </Text>
              </Touch>
            );
          })}
        </ScrollView>
        <Touch aria-label={t`Apply to all`} onPress={onFill} style={styles.fill}>
          <Icon name="grid" size={14} color={colors.onDark} />
          <Text variant="fine" color="onDark" style={layout.shrink}>{t`Apply to all`}</Text>
        </Touch>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    gap: 2,
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  tools: {
    flexDirection: 'row',
    gap: space.xs,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    paddingRight: space.xs,
  },
  brushes: { flexGrow: 1, gap: 3 },
  brush: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xs, borderRadius: radius.control },
  fill: {
    maxWidth: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
});

import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { UndoButton } from '@/components/UndoButton';
import { useLayout } from '@/hooks/useLayout';
import type { UndoHistory } from '@/hooks/useUndo';
import { colors, radius, space, TOUCH } from '@/theme/tokens';
import type { Brush } from './brushes';

interface Props {
  brushes: Brush[];
  brush: Brush | null;
  onBrush: (label: string | null) => void;
  onFill: () => void;
  history: UndoHistory;
}

const BRUSH_GAP = 3;
const FILL_BUTTON_WIDTH = 88;
const BUTTONS_WIDTH = TOUCH + FILL_BUTTON_WIDTH + 4 * space.xs;

/** The grid's bottom toolbar. The brushes take a row of their own when they do not fit between the two buttons. */
export const BrushBar = memo(function BrushBar({
  brushes,
  brush,
  onBrush,
  onFill,
  history,
}: Props): ReactElement {
  const { isShort, width } = useLayout();
  const level = brush?.label;
  const fitsOneRow = brushes.length * (TOUCH + BRUSH_GAP) + BUTTONS_WIDTH <= width;

  const hint = (
    <Text variant="fine" color="muted" style={layout.centredText}>
      {level ? t`A tap gives “${level}”` : t`A tap cycles; or pick a level to paint with`}
    </Text>
  );
  const palette = (
    <View role="radiogroup" aria-label={t`Brush`} style={styles.palette}>
      {brushes.map(({ label, sign, swatch }) => {
        const isSelected = label === level;
        return (
          <Touch
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onBrush(isSelected ? null : label)}
            style={[styles.brush, { backgroundColor: isSelected ? swatch.text : swatch.fill }]}
          >
            <Text variant="strong" style={{ color: isSelected ? colors.onDark : swatch.text }}>
              {sign}
            </Text>
          </Touch>
        );
      })}
    </View>
  );

  return (
    <View style={styles.bar}>
      {fitsOneRow ? !isShort && hint : palette}
      <View style={styles.tools}>
        <UndoButton history={history} compact />
        <View style={layout.fill}>{fitsOneRow ? palette : hint}</View>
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
    gap: BRUSH_GAP,
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
  },
  palette: { flexDirection: 'row', flexWrap: 'wrap', gap: BRUSH_GAP },
  brush: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xs, borderRadius: radius.control },
  fill: {
    maxWidth: FILL_BUTTON_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
});

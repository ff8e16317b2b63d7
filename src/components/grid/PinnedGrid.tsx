import { memo, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Animated, type NativeScrollEvent, ScrollView, StyleSheet, type TextStyle, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/useLayout';
import { useStableCallback } from '@/hooks/useStableCallback';
import { colors } from '@/theme/tokens';
import { layout } from '../layout';
import { type Span, useVisibleSpan } from './useVisibleSpan';

/** The columns to draw, and how wide each is. The lead is drawn before them while `first` is 0. */
export interface ColumnSpan extends Span {
  width: number;
  cellStyle: TextStyle;
}

interface Props<R> {
  rows: readonly R[];
  keyOf: (row: R) => string;
  rowHeight: number;
  pinnedWidth: number;
  columnCount: number;
  /** Columns widen from this to use the screen. */
  minColumnWidth: number;
  /** The width of what scrolls before the first column. */
  leadWidth?: number;
  corner: ReactNode;
  /** Keep these three stable, and a row is drawn again only when its own object changes. */
  renderHeads: (columns: ColumnSpan) => ReactNode;
  renderPinned: (row: R) => ReactNode;
  renderCells: (row: R, columns: ColumnSpan) => ReactNode;
}

interface StripProps<R, C> {
  row: R;
  columns: C;
  top: number;
  left: number;
  height: number;
  render: (row: R, columns: C) => ReactNode;
}

function PlainStrip<R, C>({ row, columns, top, left, height, render }: StripProps<R, C>): ReactElement {
  return <View style={[styles.strip, { top, left, height }]}>{render(row, columns)}</View>;
}
const Strip = memo(PlainStrip) as typeof PlainStrip;

const MAX_COLUMN_WIDTH = 180;
/** The height of the headers and toolbars around a grid, assumed until its viewport is measured. */
const ESTIMATED_CHROME_HEIGHT = 260;

/** Moves the heads with the columns on the UI thread, so they stay aligned while JavaScript is busy. */
function useHeadSync(onOffset: (offset: number) => void): {
  headTransform: { translateX: Animated.AnimatedMultiplication<number> }[];
  onColumnsScroll: ReturnType<typeof Animated.event>;
} {
  const reportOffset = useStableCallback(onOffset);
  const [sync] = useState(() => {
    const x = new Animated.Value(0);
    return {
      headTransform: [{ translateX: Animated.multiply<number>(x, -1) }],
      onColumnsScroll: Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) => reportOffset(nativeEvent.contentOffset.x),
      }),
    };
  });
  return sync;
}

/**
 * An edge-to-edge table with pinned heads and first column, drawn only where it is seen.
 * Names and cells share one vertical scroller, so a row can never slip against its name.
 */
export function PinnedGrid<R>(props: Props<R>): ReactElement {
  const { rows, keyOf, rowHeight, pinnedWidth, columnCount, minColumnWidth, leadWidth = 0 } = props;
  const { corner, renderHeads, renderPinned, renderCells } = props;
  const screen = useLayout();
  const insets = useSafeAreaInsets();

  const viewport = screen.width - insets.left - insets.right - pinnedWidth;
  const width = Math.max(
    minColumnWidth,
    Math.min(MAX_COLUMN_WIDTH, Math.floor((viewport - leadWidth) / columnCount)),
  );
  const [viewportHeight, setViewportHeight] = useState(screen.height - ESTIMATED_CHROME_HEIGHT);
  const [down, scrollDown] = useVisibleSpan({
    itemCount: rows.length,
    itemSize: rowHeight,
    viewportSize: viewportHeight,
    leadSize: 0,
    overscan: 6,
  });
  const [{ first, end }, scrollAcross] = useVisibleSpan({
    itemCount: columnCount,
    itemSize: width,
    viewportSize: viewport,
    leadSize: leadWidth,
    overscan: 2,
  });

  const { headTransform, onColumnsScroll } = useHeadSync(scrollAcross);
  const { cellStyle } = useMemo(
    () => StyleSheet.create({ cellStyle: { width, lineHeight: rowHeight - 1 } }),
    [width, rowHeight],
  );
  const columns = useMemo(() => ({ first, end, width, cellStyle }), [first, end, width, cellStyle]);
  const heads = useMemo(() => renderHeads(columns), [renderHeads, columns]);
  const left = first === 0 ? 0 : leadWidth + first * width;
  const size = { width: leadWidth + columnCount * width, height: rows.length * rowHeight };
  const shown = rows.slice(down.first, down.end);
  const topOf = (index: number): number => (down.first + index) * rowHeight;

  return (
    <View style={styles.grid}>
      <View style={styles.head}>
        <View style={[styles.pinned, { width: pinnedWidth }]}>{corner}</View>
        <View style={styles.headViewport}>
          <Animated.View
            style={[styles.across, { width: size.width, paddingLeft: left, transform: headTransform }]}
          >
            {heads}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        testID="grid-rows"
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.height > 0 && setViewportHeight(nativeEvent.layout.height)
        }
        scrollEventThrottle={1}
        onScroll={({ nativeEvent }) => scrollDown(nativeEvent.contentOffset.y)}
        contentContainerStyle={styles.across}
      >
        <View style={[styles.pinned, { width: pinnedWidth, height: size.height }]}>
          {shown.map((row, index) => (
            <Strip
              key={keyOf(row)}
              row={row}
              columns={null}
              top={topOf(index)}
              left={0}
              height={rowHeight}
              render={renderPinned}
            />
          ))}
        </View>
        <Animated.ScrollView
          testID="grid-columns"
          horizontal
          bounces={false}
          tabIndex={0}
          style={layout.fill}
          contentContainerStyle={size}
          scrollEventThrottle={1}
          onScroll={onColumnsScroll}
        >
          {shown.map((row, index) => (
            <Strip
              key={keyOf(row)}
              row={row}
              columns={columns}
              top={topOf(index)}
              left={left}
              height={rowHeight}
              render={renderCells}
            />
          ))}
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: colors.card },
  head: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.wash,
  },
  headViewport: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  across: { flexDirection: 'row' },
  pinned: { borderRightWidth: 1, borderColor: colors.fieldBorder },
  strip: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.softBorder,
  },
});

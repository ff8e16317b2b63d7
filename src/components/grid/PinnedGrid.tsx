import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/useLayout';
import { GridFrame } from './GridFrame';
import { CellRow, PinnedRow, type RowRenderers } from './gridRows';
import { isInSpan, mapSpan } from './spans';
import { useRenderWindow } from './useRenderWindow';

/** While the render functions are stable, a row re-renders only when its own object changes. */
interface Props<R, C> extends RowRenderers<R, C> {
  rows: readonly R[];
  keyOf: (row: R) => string;
  rowHeight: number;
  pinnedWidth: number;
  columns: readonly C[];
  /** Columns widen from this to use the screen. */
  minColumnWidth: number;
  leadWidth?: number;
  corner: ReactNode;
  renderLeadHead?: () => ReactNode;
  /** Returns a keyed element. */
  renderHead: (column: C, columnIndex: number, width: number) => ReactNode;
}

const MAX_COLUMN_WIDTH = 180;
/** The height of the headers and toolbars around a grid, assumed until its viewport is measured. */
const ESTIMATED_CHROME_HEIGHT = 260;
/** With the visible rows this covers a usual class, which then scrolls down without any rendering. */
const ROW_OVERSCAN = 24;
const COLUMN_OVERSCAN = 4;

/** An edge-to-edge table with pinned heads and first column, rendered only near the viewport. */
export function PinnedGrid<R, C>(props: Props<R, C>): ReactElement {
  const { rows, keyOf, rowHeight, pinnedWidth, columns, minColumnWidth, leadWidth = 0 } = props;
  const { corner, renderLeadHead, renderHead, renderPinned, renderLead, renderCell } = props;
  const screen = useLayout();
  const insets = useSafeAreaInsets();

  const [viewportHeight, setViewportHeight] = useState(screen.height - ESTIMATED_CHROME_HEIGHT);
  const viewportWidth = screen.width - insets.left - insets.right - pinnedWidth;
  const width = Math.max(
    minColumnWidth,
    Math.min(MAX_COLUMN_WIDTH, Math.floor((viewportWidth - leadWidth) / columns.length)),
  );
  const rowWindow = useRenderWindow(
    { itemCount: rows.length, itemSize: rowHeight, viewportSize: viewportHeight, leadSize: 0 },
    ROW_OVERSCAN,
  );
  const {
    visible,
    rendered,
    onScroll: onScrollX,
  } = useRenderWindow(
    { itemCount: columns.length, itemSize: width, viewportSize: viewportWidth, leadSize: leadWidth },
    COLUMN_OVERSCAN,
  );

  const left = rendered.first === 0 ? 0 : leadWidth + rendered.first * width;
  const { cellStyle } = useMemo(
    () => StyleSheet.create({ cellStyle: { width, lineHeight: rowHeight - 1 } }),
    [width, rowHeight],
  );
  const columnWindow = useMemo(
    () => ({ columns, visible, rendered, left, cellStyle }),
    [columns, visible, rendered, left, cellStyle],
  );
  const heads = useMemo(
    () => (
      <View style={[styles.heads, { marginLeft: left }]}>
        {left === 0 && renderLeadHead?.()}
        {mapSpan(columns, rendered, (column, index) => renderHead(column, index, width))}
      </View>
    ),
    [renderLeadHead, renderHead, columns, rendered, left, width],
  );

  // Cells outside the viewport receive a change in a background render, after the visible ones.
  const deferredRows = useDeferredValue(rows);
  const deferredColumnWindow = useDeferredValue(columnWindow);
  const rowElements = mapSpan(rows, rowWindow.rendered, (row, index) => {
    const key = keyOf(row);
    const previousRow = deferredRows[index];
    const deferredRow = previousRow && keyOf(previousRow) === key ? previousRow : row;
    const isVisible = isInSpan(index, rowWindow.visible);
    const rowProps = { row: isVisible ? row : deferredRow, top: index * rowHeight, height: rowHeight };

    return {
      pinned: <PinnedRow key={key} {...rowProps} renderPinned={renderPinned} />,
      cells: (
        <CellRow
          key={key}
          {...rowProps}
          deferredRow={deferredRow}
          columnWindow={isVisible ? columnWindow : deferredColumnWindow}
          renderLead={renderLead}
          renderCell={renderCell}
        />
      ),
    };
  });

  return (
    <GridFrame
      pinnedWidth={pinnedWidth}
      contentWidth={leadWidth + columns.length * width}
      contentHeight={rows.length * rowHeight}
      onScrollX={onScrollX}
      onScrollY={rowWindow.onScroll}
      onViewportHeight={setViewportHeight}
      corner={corner}
      heads={heads}
      pinnedColumn={rowElements.map(({ pinned }) => pinned)}
      cells={rowElements.map(({ cells }) => cells)}
    />
  );
}

const styles = StyleSheet.create({ heads: { flexDirection: 'row' } });

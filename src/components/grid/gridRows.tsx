// The two halves of a grid's row. Both are positioned by `top`, so a row cannot slip against its name.
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { colors } from '@/theme/tokens';
import { isInSpan, mapSpan, type Span } from './spans';

export interface RowRenderers<R, C> {
  renderPinned: (row: R) => ReactNode;
  /** What scrolls before the first column. */
  renderLead?: (row: R) => ReactNode;
  /** Returns a keyed element of a memoised component. */
  renderCell: (row: R, column: C, style: TextStyle) => ReactNode;
}

export interface ColumnWindow<C> {
  columns: readonly C[];
  visible: Span;
  rendered: Span;
  /** The x position of the first rendered column, or 0 while the lead is rendered. */
  left: number;
  cellStyle: TextStyle;
}

interface RowProps<R> {
  row: R;
  top: number;
  height: number;
}

type PinnedRowProps<R> = RowProps<R> & Pick<RowRenderers<R, never>, 'renderPinned'>;

function PinnedRowView<R>({ row, top, height, renderPinned }: PinnedRowProps<R>): ReactElement {
  return <View style={[styles.row, { top, height }]}>{renderPinned(row)}</View>;
}

interface CellRowProps<R, C> extends RowProps<R>, Omit<RowRenderers<R, C>, 'renderPinned'> {
  /** The version of `row` for the cells outside `columnWindow.visible`. */
  deferredRow: R;
  columnWindow: ColumnWindow<C>;
}

function CellRowView<R, C>(props: CellRowProps<R, C>): ReactElement {
  const { row, deferredRow, top, height, columnWindow, renderLead, renderCell } = props;
  const { columns, visible, rendered, left, cellStyle } = columnWindow;
  return (
    <View style={[styles.row, { top, height, left }]}>
      {left === 0 && renderLead?.(row)}
      {mapSpan(columns, rendered, (column, index) =>
        renderCell(isInSpan(index, visible) ? row : deferredRow, column, cellStyle),
      )}
    </View>
  );
}

export const PinnedRow = memo(PinnedRowView) as typeof PinnedRowView;
export const CellRow = memo(CellRowView) as typeof CellRowView;

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.softBorder,
  },
});

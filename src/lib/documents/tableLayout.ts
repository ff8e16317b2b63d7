import { range } from '@/lib/collections';
import { densities, type Density } from '@/theme/paper';
import { fitColumns, sizeColumn, type SizedColumn } from './columnWidths';
import { type Cell, type Column, paragraph, type Table, type TextBlock } from './document';
import { wrap } from './measure';
import { type Box, type Grid, type Look, LOOKS, type Row } from './page';
import { cellText, printable } from './plainText';
import { layOutHead, rowHeight } from './tableHead';

/** A longer row goes on in another, so that every row fits on a page. */
const ROW_LINES = 24;

const wraps = ({ kind }: Column): boolean => kind === 'name' || kind === 'prose';

function lookOf(column: Column, cell: Cell | undefined): Look {
  if (cell && typeof cell === 'object') return 'chosen';
  if (wraps(column)) return column.bold ? 'boldText' : 'text';
  return column.bold ? 'boldFigure' : 'figure';
}

function layOutRow(columns: SizedColumn[], cells: Cell[], row: number, density: Density): Row[] {
  const { size } = densities[density];
  const lines: string[][] = [];
  const boxes = columns.map((sized, column): Box => {
    const text = sized.texts[row] ?? '';
    const look = lookOf(sized, cells[sized.index]);
    const { bold, inset } = LOOKS[look];
    lines.push(wraps(sized) ? wrap(text, sized.width - 2 * inset - 1, { size, bold }) : [text]);
    return { text, look, column };
  });
  const count = Math.max(...lines.map(({ length }) => length));
  if (count <= ROW_LINES) return [{ height: rowHeight(count, density), boxes }];

  return range(0, Math.ceil(count / ROW_LINES) - 1).map((piece) => {
    const from = piece * ROW_LINES;
    const textOf = ({ column }: Box): string => (lines[column] ?? []).slice(from, from + ROW_LINES).join('');
    return {
      height: rowHeight(Math.min(ROW_LINES, count - from), density),
      boxes: boxes.map((box) => ({ ...box, text: textOf(box).trimEnd() })),
    };
  });
}

/** One grid for each page-width of columns, each with a key that gives its shortened titles in full. */
export function layOutTable(table: Table, room: number, density: Density): { grid: Grid; key?: TextBlock }[] {
  const sized = table.columns.map(({ title, group, ...column }, index) =>
    sizeColumn(
      { ...column, title: printable(title), group: group && printable(group) },
      index,
      table.rows.map((cells) => cellText(cells[index])),
      density,
    ),
  );
  return fitColumns(sized, room, density).map((columns) => {
    const { head, shortened } = layOutHead(columns, density);
    const rows = table.rows.flatMap((cells, row) => layOutRow(columns, cells, row, density));
    return {
      grid: { kind: 'grid', density, widths: columns.map(({ width }) => width), head, rows },
      key: shortened.length ? paragraph(shortened.join(' · '), 'small') : undefined,
    };
  });
}

import { groupBy } from '@/lib/collections';
import type { Merge, Sheet } from '@/lib/tables/sheet';
import { tidyText } from '@/lib/text';
import { isBreak } from './phrases';

/** A cell as it looks on the page: a merged range is one cell in each of its rows. */
export interface Cell {
  text: string;
  left: number;
  right: number;
  /** Merged with the cell above, whose text it repeats. */
  inherited: boolean;
}

export function cellsOf({ rows, merges }: Sheet): Cell[][] {
  const starting = groupBy(merges, (merge) => merge.top);
  const open: (Merge & { text: string })[] = [];

  return rows.map((texts, row) => {
    for (const merge of starting.get(row) ?? [])
      open[merge.left] = { ...merge, text: tidyText(texts[merge.left] ?? '') };
    const width = Math.max(texts.length, open.findLastIndex((merge) => merge?.bottom >= row) + 1);
    const cells: Cell[] = [];
    for (let left = 0; left < width; left += 1) {
      const merge = open[left];
      if (merge && merge.bottom >= row) {
        cells.push({ text: merge.text, left, right: merge.right, inherited: merge.top < row });
        left = Math.max(left, merge.right);
      } else cells.push({ text: tidyText(texts[left] ?? ''), left, right: left, inherited: false });
    }
    return cells;
  });
}

const DITTO_MARK = /^(["“”〃]|''|\/\/)$/;

/** Replaces each ditto mark with the last text above it in the same column, skipping breaks. */
export function resolveDittoMarks(rows: Cell[][]): Cell[][] {
  const lastTextByColumn: string[] = [];
  return rows.map((row) =>
    row.map((cell) => {
      if (DITTO_MARK.test(cell.text)) return { ...cell, text: lastTextByColumn[cell.left] ?? '' };
      if (cell.text && !isBreak(cell.text)) lastTextByColumn[cell.left] = cell.text;
      return cell;
    }),
  );
}

/** The cells that a row itself fills. */
export function ownCells<T extends Cell>(row: readonly T[]): T[] {
  return row.filter((cell) => cell.text && !cell.inherited);
}

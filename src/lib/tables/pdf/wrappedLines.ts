import { groupBy } from '@/lib/collections';
import { createAlignmentTest } from './alignment';
import type { Cell, Line } from './lines';

// As a multiple of the font size.
const MAX_LINE_HEIGHT = 1.5;

/** Returns the cells of the leftmost column of numbers. Each marks one row of the table. */
function findRowNumbers(lines: Line[], columns: Map<Cell, number>): Set<Cell> {
  const numbers = lines.flatMap(({ cells }) => cells).filter(({ text }) => /^\d+\.?$/.test(text));
  const groups = [...groupBy(numbers, (cell) => columns.get(cell) ?? 0)].sort(([a], [b]) => a - b);
  const maxCount = Math.max(...groups.map(([, cells]) => cells.length));
  return new Set(groups.find(([, cells]) => cells.length > maxCount / 2)?.[1]);
}

/** Groups a page's lines into rows. The lines of a wrapped cell lie closer together than rows do. */
export function groupWrappedLines(lines: Line[], columns: Map<Cell, number>): Line[][] {
  const rowNumbers = findRowNumbers(lines, columns);
  const numberedIndexes = lines.flatMap(({ cells }, index) =>
    cells.some((cell) => rowNumbers.has(cell)) ? index : [],
  );
  const gapsAbove = lines.map((line, index) => line.y - (lines[index - 1]?.y ?? -Infinity));

  // Between two numbered lines, the widest gap is the boundary of their rows.
  const boundaryIndexes = numberedIndexes.slice(1).map((end, pairIndex) => {
    const start = (numberedIndexes[pairIndex] ?? 0) + 1;
    const gaps = gapsAbove.slice(start, end + 1);
    return start + gaps.lastIndexOf(Math.max(...gaps));
  });
  const rowGaps = boundaryIndexes.map((index) => gapsAbove[index] ?? 0).sort((a, b) => a - b);
  const medianRowGap = rowGaps[Math.floor((rowGaps.length - 1) / 2)] ?? 0;

  const [firstRowNumber] = rowNumbers;
  const isAligned = createAlignmentTest(lines.flatMap(({ cells }) => cells));
  // A header or a footer may lie as close, but it covers the column of numbers or is not aligned.
  const coversNumbers = ({ left, right }: Cell): boolean =>
    !firstRowNumber || (left < firstRowNumber.right && right > firstRowNumber.left);
  const isRowContent = lines.map(
    ({ cells }) =>
      cells.some((cell) => rowNumbers.has(cell)) ||
      cells.every((cell) => isAligned(cell) && !coversNumbers(cell)),
  );

  const rows: Line[][] = [];
  lines.forEach((line, index) => {
    const isClose = (gapsAbove[index] ?? 0) < Math.min(0.98 * medianRowGap, MAX_LINE_HEIGHT * line.size);
    const continuesRow =
      isClose && isRowContent[index] && isRowContent[index - 1] && !boundaryIndexes.includes(index);
    if (continuesRow) rows.at(-1)?.push(line);
    else rows.push([line]);
  });
  return rows;
}

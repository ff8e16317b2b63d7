import { groupBy } from '@/lib/collections';
import type { Cell } from './lines';

const MIN_ALIGNED_CELLS = 3;

/** Returns keys for a cell's left edge, centre and right edge. The cells of one column share one of them. */
export function getEdgeKeys({ left, right }: Cell): string[] {
  return [
    `left ${Math.round(left)}`,
    `middle ${Math.round((left + right) / 2)}`,
    `right ${Math.round(right)}`,
  ];
}

/** Returns a test for whether a cell is aligned with a column of `referenceCells`. */
export function createAlignmentTest(referenceCells: Cell[]): (cell: Cell) => boolean {
  const edges = groupBy(referenceCells.flatMap(getEdgeKeys), (key) => key);
  return (cell) => getEdgeKeys(cell).some((key) => (edges.get(key)?.length ?? 0) >= MIN_ALIGNED_CELLS);
}

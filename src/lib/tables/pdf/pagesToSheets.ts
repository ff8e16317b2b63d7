import { groupBy } from '@/lib/collections';
import { checkColumnCount } from '../refusals';
import type { Sheet } from '../sheet';
import { type Cell, type Line, toLines } from './lines';
import type { PdfText } from './messages';

interface Band {
  left: number;
  right: number;
  cells: Cell[];
}

const cellsOf = (lines: Line[]): Cell[] => lines.flatMap((line) => line.cells);

/** Narrow cells mark out the columns. A wider one that spans several joins the fullest. */
function columnsOf(cells: Cell[]): Map<Cell, number> {
  const bands: Band[] = [];
  for (const cell of [...cells].sort((a, b) => a.right - a.left - (b.right - b.left))) {
    const [band, ...others] = bands
      .filter(({ left, right }) => left <= cell.right && cell.left <= right)
      .sort((a, b) => b.cells.length - a.cells.length || a.left - b.left);
    if (!band) checkColumnCount(bands.push({ left: cell.left, right: cell.right, cells: [cell] }));
    band?.cells.push(cell);
    if (band && others.length === 0) {
      band.left = Math.min(band.left, cell.left);
      band.right = Math.max(band.right, cell.right);
    }
  }
  bands.sort((a, b) => a.left - b.left);
  return new Map(bands.flatMap((band, column) => band.cells.map((cell) => [cell, column] as const)));
}

const edgesOf = ({ left, right }: Cell): string[] => [
  `left ${Math.round(left)}`,
  `middle ${Math.round((left + right) / 2)}`,
  `right ${Math.round(right)}`,
];

/** Whether a page keeps to the columns of the one before. */
function continues(page: Line[], before: Line[]): boolean {
  const edges = groupBy(cellsOf(before).flatMap(edgesOf), (edge) => edge);
  const isAligned = (cell: Cell): boolean =>
    edgesOf(cell).some((edge) => (edges.get(edge)?.length ?? 0) >= 3);
  const aligned = page.filter(({ cells }) => cells.filter(isAligned).length >= 0.75 * cells.length);
  return cellsOf(aligned).length >= cellsOf(page).length / 4;
}

/** Gathers the lines of each row: text that wraps in its cell lies closer to its numbered line than rows do. */
function toRows(lines: Line[]): Line[][] {
  const isNumbered = (line?: Line): line is Line => !!line?.cells.some(({ text }) => /^\d+\.?$/.test(text));
  const pitches = lines
    .flatMap((line, index) => {
      const next = lines[index + 1];
      return isNumbered(line) && isNumbered(next) ? next.y - line.y : [];
    })
    .sort((a, b) => a - b);
  const pitch = pitches[Math.floor((pitches.length - 1) / 2)] ?? 0;

  const owners: Line[] = [];
  lines.forEach((line, index) => {
    const { y, size } = line;
    const [above, below, owner] = [lines[index - 1], lines[index + 1], owners[index - 1]];
    const up = above && isNumbered(owner) ? y - above.y : Infinity;
    const down = isNumbered(below) ? below.y - y : Infinity;
    const isWrapped = Math.min(up, down) < Math.min(0.98 * pitch, 1.5 * size) && !isNumbered(lines[index]);
    const nearest = up <= down ? owner : below;
    // A header may also sit close above the first row, but it starts as far left.
    const isInside = (line.cells[0]?.left ?? 0) > (nearest?.cells[0]?.right ?? 0);
    owners.push(isWrapped && isInside && nearest ? nearest : line);
  });
  const rows = groupBy([...lines.entries()], ([index]) => owners[index]);
  return [...rows.values()].map((row) => row.map(([, line]) => line));
}

function toSheet(pages: Line[][]): Sheet {
  const columns = columnsOf(pages.flatMap(cellsOf));
  const rows = pages.flatMap(toRows).map((lines) => {
    const row: string[] = [];
    for (const cell of cellsOf(lines)) {
      const column = columns.get(cell) ?? 0;
      row[column] = row[column] ? `${row[column]} ${cell.text}` : cell.text;
    }
    return Array.from(row, (text = '') => text);
  });
  return { name: '', rows, merges: [] };
}

/** Rebuilds tables from positions alone, since a PDF holds its text in any order. Pages with the same columns make one sheet. */
export function pagesToSheets(pages: PdfText[][]): Sheet[] {
  const runs: Line[][][] = [];
  for (const page of pages.map(toLines)) {
    const run = runs.at(-1);
    if (run && continues(page, run.at(-1) ?? [])) run.push(page);
    else runs.push([page]);
  }
  return runs.map(toSheet);
}

import { checkColumnCount } from '../refusals';
import type { Sheet } from '../sheet';
import { createAlignmentTest, getEdgeKeys } from './alignment';
import { splitJoinedCells } from './joinedCells';
import { type Cell, type Line, toLines } from './lines';
import type { PdfText } from './messages';
import { groupWrappedLines } from './wrappedLines';

interface Band {
  left: number;
  right: number;
  cells: Cell[];
  edgeKeys: Set<string>;
}

const cellsOf = (lines: Line[]): Cell[] => lines.flatMap((line) => line.cells);

/** Narrow cells define the columns. A cell that spans several joins one that it is aligned with, else the fullest. */
function assignColumns(cells: Cell[]): Map<Cell, number> {
  const bands: Band[] = [];
  for (const cell of [...cells].sort((a, b) => a.right - a.left - (b.right - b.left))) {
    const edgeKeys = getEdgeKeys(cell);
    const overlapping = bands
      .filter(({ left, right }) => left <= cell.right && cell.left <= right)
      .sort((a, b) => b.cells.length - a.cells.length || a.left - b.left);
    const band =
      overlapping.find((other) => edgeKeys.some((key) => other.edgeKeys.has(key))) ?? overlapping[0];
    if (!band) {
      bands.push({ left: cell.left, right: cell.right, cells: [cell], edgeKeys: new Set(edgeKeys) });
      checkColumnCount(bands.length);
      continue;
    }
    band.cells.push(cell);
    if (overlapping.length === 1) {
      band.left = Math.min(band.left, cell.left);
      band.right = Math.max(band.right, cell.right);
      for (const key of edgeKeys) band.edgeKeys.add(key);
    }
  }
  bands.sort((a, b) => a.left - b.left);
  return new Map(bands.flatMap((band, column) => band.cells.map((cell) => [cell, column] as const)));
}

/** Whether a page keeps to the columns of the one before. */
function continuesTable(page: Line[], previousPage: Line[]): boolean {
  const isAligned = createAlignmentTest(cellsOf(previousPage));
  const aligned = page.filter(({ cells }) => cells.filter(isAligned).length >= 0.75 * cells.length);
  return cellsOf(aligned).length >= cellsOf(page).length / 4;
}

function appendWrappedText(text: string, nextLine: string): string {
  // A word that is wider than its column breaks between letters.
  const isBrokenWord = /\p{Lu}\p{Ll}{3,}$/u.test(text) && /^\p{Ll}{1,4}$/u.test(nextLine);
  return isBrokenWord ? text + nextLine : `${text} ${nextLine}`.trim();
}

function toSheet(pages: Line[][]): Sheet {
  const columns = assignColumns(pages.flatMap(cellsOf));
  const rows = pages
    .flatMap((page) => groupWrappedLines(page, columns))
    .map((lines) => {
      const row: string[] = [];
      for (const cell of cellsOf(lines)) {
        const column = columns.get(cell) ?? 0;
        row[column] = appendWrappedText(row[column] ?? '', cell.text);
      }
      return Array.from(row, (text = '') => text);
    });
  return { name: '', rows, merges: [] };
}

/** Rebuilds tables from positions alone, since a PDF holds its text in any order. Pages with the same columns make one sheet. */
export function pagesToSheets(pages: PdfText[][]): Sheet[] {
  const runs: Line[][][] = [];
  for (const page of pages.map(toLines).map(splitJoinedCells)) {
    const run = runs.at(-1);
    if (run && continuesTable(page, run.at(-1) ?? [])) run.push(page);
    else runs.push([page]);
  }
  return runs.map(toSheet);
}

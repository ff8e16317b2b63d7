// pdf.js reports two table cells as one string with a space when their texts nearly touch.
import { groupBy, sum } from '@/lib/collections';
import type { Cell, Line } from './lines';

// As fractions of the font size.
const DIGIT_WIDTH = 0.52;
const CELL_PADDING = 0.4;
const MAX_POSITION_ERROR = 1;

// Text that overflows its cell has no space before the next cell's capital letter.
const WORD_END = / |\p{Ll}(?=\p{Lu})/gu;

/** Returns the x positions at which most lines of the table start a cell. */
function findColumnStarts(tableLines: Line[]): number[] {
  const groups = groupBy(
    tableLines.flatMap(({ cells }) => cells),
    ({ left }) => Math.round(left),
  );
  const minCellCount = Math.max(3, tableLines.length / 3);
  return [...groups.values()]
    .filter((cells) => cells.length >= minCellCount)
    .map(([cell]) => cell?.left ?? 0)
    .sort((a, b) => a - b);
}

function estimateCharacterWidth(character: string): number {
  if (/[ .,'iıjlIİ]/.test(character)) return 0.28;
  if (/[frt]/.test(character)) return 0.33;
  if (/[mwMW]/.test(character)) return 0.85;
  return /\p{Lu}/u.test(character) ? 0.68 : 0.5;
}

const estimateWidth = (text: string): number => sum([...text].map(estimateCharacterWidth));

/** Returns the index of the word that starts at position `x`, if any does. */
function findWordAt({ text, left, right }: Cell, x: number, fontSize: number): number | undefined {
  const scale = (right - left) / estimateWidth(text);
  const [nearest] = [...text.matchAll(WORD_END)]
    .map(({ index }) => ({
      index: index + 1,
      error: Math.abs(left + scale * estimateWidth(text.slice(0, index + 1)) - x),
    }))
    .sort((a, b) => a.error - b.error);
  return nearest && nearest.error <= MAX_POSITION_ERROR * fontSize ? nearest.index : undefined;
}

/** Splits a cell that starts in one column and runs over the start of the next. */
function splitAtColumnStarts(cell: Cell, columnStarts: number[], fontSize: number): Cell[] {
  const nextStart = columnStarts.find((x) => x > cell.left + fontSize && x < cell.right);
  const startsColumn =
    /^\d+ /.test(cell.text) || columnStarts.some((x) => Math.abs(x - cell.left) < fontSize / 4);
  const wordIndex = nextStart && startsColumn && findWordAt(cell, nextStart, fontSize);
  if (!nextStart || !wordIndex) return [cell];

  const head = {
    text: cell.text.slice(0, wordIndex).trim(),
    left: cell.left,
    right: nextStart - CELL_PADDING * fontSize,
  };
  const tail = { text: cell.text.slice(wordIndex), left: nextStart, right: cell.right };
  return [head, ...splitAtColumnStarts(tail, columnStarts, fontSize)];
}

/** A spreadsheet prints every right-aligned number against the next cell, so no line shows that column's start. */
function splitLeadingNumber(cell: Cell, fontSize: number): Cell[] {
  const [, digits, rest] = /^(\d+) (.+)$/.exec(cell.text) ?? [];
  if (!digits || !rest) return [cell];
  const numberEnd = cell.left + digits.length * DIGIT_WIDTH * fontSize;
  return [
    { text: digits, left: cell.left, right: numberEnd },
    { text: rest, left: Math.min(numberEnd + DIGIT_WIDTH * fontSize, cell.right), right: cell.right },
  ];
}

const startsWithNumber = ({ cells }: Line): boolean => /^\d+\.?( |$)/.test(cells[0]?.text ?? '');

export function splitJoinedCells(lines: Line[]): Line[] {
  const tableLines = lines.filter(({ cells }) => cells.length > 1);
  const columnStarts = findColumnStarts(tableLines);
  const cellCounts = tableLines.map(({ cells }) => cells.length).sort((a, b) => a - b);
  const fullRowCellCount = cellCounts[Math.floor(0.75 * cellCounts.length)] ?? Infinity;

  // Many numbered lines of one cell each are a typed list, not rows whose cells were all joined.
  const typedLineCount = lines.filter((line) => line.cells.length === 1 && startsWithNumber(line)).length;
  const hasTypedLines = typedLineCount > Math.max(2, tableLines.length / 4);

  return lines.map((line) => {
    const splitCells = line.cells.flatMap((cell) => splitAtColumnStarts(cell, columnStarts, line.size));
    // Titles and signatures also run over the starts of columns.
    const isNumbered = startsWithNumber(line);
    const isFullRow = splitCells.length >= fullRowCellCount;
    const isRow = line.cells.length > 1 ? isNumbered || isFullRow : isNumbered && isFullRow && !hasTypedLines;
    const cells = isRow ? splitCells : line.cells;
    return {
      ...line,
      cells: cells.length > 1 ? cells.flatMap((cell) => splitLeadingNumber(cell, line.size)) : cells,
    };
  });
}

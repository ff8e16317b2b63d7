import type { Sheet } from '@/lib/tables/sheet';
import { tidyText } from '@/lib/text';
import { hasLetters, isNumber, plainWords, share } from './cells';
import { asFooter, isNumberedRow, isPersonName } from './furniture';
import { asHeader, headingOf, isNameHeading, isNumberHeading } from './headings';
import { parseTitle } from './titles';

// Far longer than any name or title, so that no pattern meets a huge cell.
const LONGEST_CELL = 400;

export function tidyCell(cell: string): string {
  const text = cell && tidyText(cell).slice(0, LONGEST_CELL);
  return /^[-–—_.*=\s]+$/.test(text) ? '' : text;
}

/** A paragraph or a lone cell may hold several lines, and tabs between its columns. */
function splitLoneCell(cells: string[]): string[][] {
  const [only] = cells;
  return only && cells.length === 1 ? only.split('\n').map((line) => line.split(/\t+/)) : [cells];
}

/** A Word table may have one body row, with every number in one cell and every name in the next. */
function splitMultilineRow(cells: string[]): string[][] {
  if (!cells.some((cell) => cell.includes('\n'))) return [cells];
  const columns = cells.map((cell) => cell.trim().split(/\s*\n\s*/));
  const numbers = columns.find((lines) => lines.length > 1 && lines.every(isNumber));
  const isAligned = columns.every((lines) => !lines[0] || lines.length === numbers?.length);
  return numbers && isAligned
    ? numbers.map((_, index) => columns.map((lines) => lines[index] ?? ''))
    : [cells];
}

/** Some browsers copy a student of e-Okul's marks page as two lines. */
function joinBrokenRows(rows: string[][]): string[][] {
  const filledRows = rows.map((cells) => cells.filter(Boolean)).filter((cells) => cells.length > 0);
  const isLink = (cell = ''): boolean => plainWords(cell) === 'ogrenci not bilgisi';
  if (share(filledRows, (cells) => isLink(cells.at(-1))) < 0.1) return rows;

  return filledRows.flatMap((cells, index) => {
    const [number = '', ...rest] = filledRows[index - 1] ?? [];
    if (isPersonName(cells[0] ?? '') && isNumber(number) && rest.length === 0) return [[number, ...cells]];
    const isOnlyMarks = cells.every((cell) => cell.length === 1 || !hasLetters(cell) || isLink(cell));
    if (isOnlyMarks) return [];
    const lacksNumber = isPersonName(cells[0] ?? '') && isLink(cells.at(-1));
    return [lacksNumber ? ['', ...cells] : cells];
  });
}

/** The columns at which lists start, where a row holds several titles or the same header several times. */
function stripStarts(cells: string[]): number[] {
  const columns = cells.flatMap((cell, column) => (cell ? column : []));
  if (columns.length < 2 || cells.some(isNumber)) return [];
  if (cells.every((cell) => !cell || parseTitle(cell)?.name)) return columns;

  const headings = cells.map(headingOf);
  const lead = headings.find((heading) => isNumberHeading(heading) || isNameHeading(heading));
  const starts = columns.filter((column) => lead && headings[column] === lead);
  const isWholeList = (start: number, index: number): boolean => {
    const own = headings.slice(start, starts[index + 1]);
    return own.some(isNameHeading) && own.some(isNumberHeading);
  };
  return starts.length > 1 && starts.every(isWholeList) ? starts : [];
}

function bandEnd(rows: string[][], top: number): number {
  let hasStudents = false;
  for (let index = top + 1; index < rows.length; index += 1) {
    const cells = rows[index] ?? [];
    const text = cells.join(' ');
    const isBoundary = !isNumberedRow(cells) && (asHeader(cells) || parseTitle(text) || asFooter(text));
    if (isBoundary && hasStudents) return index;
    hasStudents ||= !isBoundary && cells.some(isPersonName);
  }
  return rows.length;
}

/** Lists that stand side by side are put one under another. */
function stackStrips(rows: string[][]): string[][] {
  const stacked: string[][][] = [];
  for (let top = 0; top < rows.length;) {
    const own = stripStarts(rows[top] ?? []);
    let end = own.length > 0 ? bandEnd(rows, top) : top + 1;
    // A footer belongs to the strips if each has one, and otherwise to the whole.
    if (own.length > 0 && rows[end]?.filter(asFooter).length === own.length) end += 1;
    const band = rows.slice(top, end);
    // A title may be centred over its list, so a header below it decides.
    const header = own.length > 0 && band.find(asHeader);
    const starts = header && header.map(headingOf).some(isNumberHeading) ? stripStarts(header) : own;
    if (starts.length === 0) stacked.push(band);
    starts.forEach((start, index) =>
      stacked.push(band.map((cells) => cells.slice(start, starts[index + 1]))),
    );
    top = end;
  }
  return stacked.flat();
}

/** A sheet's rows, tidied, with at most one student in each. */
export function sourceRows(sheet: Sheet): string[][] {
  const rows = sheet.rows.flatMap(splitLoneCell).flatMap(splitMultilineRow);
  return stackStrips(joinBrokenRows(rows.map((cells) => cells.map(tidyCell))));
}

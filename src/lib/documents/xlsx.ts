import { utils, write } from 'xlsx';
import type { Cell, Column, Document, Sheet } from './document';
import { safeName } from './fileName';
import { cellText, printable } from './plainText';

const SHEET_NAME_LENGTH = 31;
/** In characters. */
const WIDTHS = { least: 8, name: 30, most: 40 };

/** Excel decodes `_xHHHH_` as a code point (ECMA-376 ST_Xstring), and SheetJS does not escape a literal one. */
const escapeXstring = (text: string): string => text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

// A string becomes a text cell, never a formula, whatever it starts with.
const toCellValue = (cell: Cell): string | number | null =>
  typeof cell === 'number' ? cell : escapeXstring(cellText(cell)) || null;

function rowsOf({ heading, caption, blocks }: Sheet): Cell[][] {
  const body = blocks.flatMap((block): Cell[][] => {
    if (block.kind === 'text') return [[block.text]];
    return [block.columns.map(({ title }) => title), ...block.rows, []];
  });
  return [...heading.map((line) => [line]), [caption ?? null], [], ...body];
}

function widthOf({ kind, title }: Column): { wch: number } {
  return {
    wch: Math.min(WIDTHS.most, Math.max(kind === 'name' ? WIDTHS.name : WIDTHS.least, title.length + 2)),
  };
}

/** One worksheet with the document's text and tables, top to bottom. */
export function toXlsx({ title, sheets }: Document): Uint8Array {
  const worksheet = utils.aoa_to_sheet(sheets.flatMap(rowsOf).map((row) => row.map(toCellValue)));
  worksheet['!cols'] = sheets[0]?.blocks.find((block) => block.kind === 'table')?.columns.map(widthOf);
  const book = utils.book_new(worksheet, safeName(title, SHEET_NAME_LENGTH));
  book.Props = { Title: printable(title) };
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }));
}

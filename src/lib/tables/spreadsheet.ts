import { read, SSF, type CellObject, type ParsingOptions, type WorkSheet } from 'xlsx';
import { LIMITS } from '@/config/limits';
import { checkColumnCount, checkRowCount } from './refusals';
import type { Merge, Sheet } from './sheet';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

function cellText(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.v === undefined || cell.t === 'e') return '';
  if (typeof cell.v !== 'number') return String(cell.v).replace(/\r\n?/g, '\n');
  const format = String(cell.z ?? '');
  const date = cell.v >= 1 && SSF.is_date(format) && SSF.parse_date_code(cell.v, { date1904 });
  if (date) return `${date.y}-${twoDigits(date.m)}-${twoDigits(date.d)}`;
  // Of a number's formatting only leading zeros are kept: 0601 is a school number, 1,204.00 is 1204.
  return /^0+$/.test(format) ? String(cell.v).padStart(format.length, '0') : String(cell.v);
}

/** Unlike forEach, takes no time for holes: a damaged cell address can make an array billions long. */
function listSparseEntries<T>(items: T[] = []): [number, T][] {
  return Object.entries(items).map(([index, item]) => [Number(index), item]);
}

// A sheet's declared range often covers empty, formatted cells, so only filled cells are walked.
function filledRows(sheet: WorkSheet, date1904: boolean): string[][] {
  const rows: string[][] = [];
  for (const [rowIndex, cells] of listSparseEntries(sheet['!data'] as CellObject[][] | undefined)) {
    for (const [columnIndex, cell] of listSparseEntries(cells)) {
      const text = cellText(cell, date1904);
      if (!text.trim()) continue;
      checkRowCount(rowIndex + 1);
      checkColumnCount(columnIndex + 1);
      (rows[rowIndex] ??= [])[columnIndex] = text;
    }
  }
  return Array.from(rows, (cells = []) => Array.from(cells, (text = '') => text));
}

function mergesOf(sheet: WorkSheet, rowCount: number): Merge[] {
  return (sheet['!merges'] ?? [])
    .filter(({ s }) => s.r < rowCount && s.c < LIMITS.fileColumns)
    .map(({ s, e }) => ({
      top: s.r,
      left: s.c,
      bottom: Math.min(e.r, rowCount - 1),
      right: Math.min(e.c, LIMITS.fileColumns - 1),
    }));
}

/** The visible sheets of a workbook's bytes, or of decoded CSV or HTML. */
export function readSpreadsheet(data: Uint8Array | string, options: ParsingOptions = {}): Sheet[] {
  const book = read(data, {
    type: typeof data === 'string' ? 'string' : 'array',
    raw: true,
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
    ...options,
  });
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  return book.SheetNames.flatMap((name, index) => {
    const sheet = book.Sheets[name];
    // SheetJS leaves out a sheet that it could not parse.
    if (!sheet) throw new Error(`Sheet ${name} is damaged`);
    if (book.Workbook?.Sheets?.[index]?.Hidden) return [];
    const rows = filledRows(sheet, date1904);
    return { name: typeof data === 'string' ? '' : name, rows, merges: mergesOf(sheet, rows.length) };
  });
}

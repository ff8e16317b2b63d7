import { t } from '@lingui/core/macro';
import type { PickedFile } from '@/lib/device/reading/types';
import { UserError } from '@/lib/errors';
import { kindOfFile, readTables, type Sheet } from '@/lib/tables/readTables';
import { unreadable } from '@/lib/tables/refusals';
import { refusalOf } from '../limit';
import { isNumber, share } from './cells';
import { findClasses } from './findClasses';
import { doubtMisreadNumbers, recognisedRows } from './recognised/recognisedRows';
import { sourceRows } from './sourceRows';
import type { FoundClass, SourceRow } from './types';

interface Options {
  readPdf?: (bytes: Uint8Array, onProgress: (fraction: number) => void) => Promise<Sheet[]>;
  /** Awaited before each long step, so that the screen can be drawn. */
  onProgress?: (fraction: number) => Promise<void>;
}

function checked(classes: FoundClass[]): FoundClass[] {
  const [first] = classes;
  if (!first)
    throw new UserError(t`No students were found. A list needs one student on each row, with a name.`);
  if (classes.every(refusalOf)) throw new UserError(refusalOf(first));
  return classes;
}

function rowsOf(sheet: Sheet): SourceRow[] {
  const rows = sourceRows(sheet);
  const lines = rows.map((cells) => cells.filter(Boolean)).filter((cells) => cells.length > 0);
  // Text copied from a picture or a PDF comes a cell to a line, as the recogniser's does.
  const isCellToALine = lines.every((cells) => cells.length === 1) && share(lines.flat(), isNumber) >= 0.2;
  return isCellToALine ? recognisedRows(lines.flat()) : rows.map((cells) => ({ cells }));
}

export function readSheets(sheets: Sheet[], fileName?: string): FoundClass[] {
  const sources = sheets.map((sheet) => ({ name: sheet.name, rows: rowsOf(sheet) }));
  return checked(findClasses(sources, fileName));
}

export async function readListFile(
  { name, bytes }: PickedFile,
  { onProgress, readPdf }: Options = {},
): Promise<FoundClass[]> {
  if (kindOfFile(bytes) === 'picture')
    throw unreadable(t`It is a picture. Scan the list with the camera, or ask for the Excel file.`);
  await onProgress?.(0.1);
  const sheets = await readTables(bytes, {
    readPdf: readPdf && ((pdf) => readPdf(pdf, (fraction) => void onProgress?.(0.1 + 0.7 * fraction))),
  });
  await onProgress?.(0.8);
  return readSheets(sheets, name);
}

export async function readPastedList(text: string): Promise<FoundClass[]> {
  return readSheets((await import('@/lib/tables/plainText')).readText(text));
}

const recognisedClasses = (pages: string[][]): FoundClass[] =>
  findClasses([{ name: '', rows: pages.flatMap(recognisedRows) }]);

/** `pages` holds the recogniser's strings for each photo. */
export function readRecognisedList(pages: string[][]): FoundClass[] {
  return checked(recognisedClasses(pages).map(doubtMisreadNumbers));
}

/** How many students one photo shows. */
export function countRecognised(blocks: string[]): number {
  return recognisedClasses([blocks]).flatMap(({ rows }) => rows).length;
}

import { t } from '@lingui/core/macro';
import type { PickedFile } from '@/lib/device/reading/types';
import { UserError } from '@/lib/errors';
import { kindOfFile, readTables, type Sheet } from '@/lib/tables/readTables';
import { unreadable } from '@/lib/tables/refusals';
import { refusalOf } from '../limit';
import { isNumber, plainWords, share } from './cells';
import { findClasses } from './findClasses';
import { headingOf, isNameHeading } from './headings';
import { doubtMisreadNumbers, recognisedRows } from './recognised/recognisedRows';
import { sourceRows, tidyCell } from './sourceRows';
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

const PLAN_HEADER_SEARCH_ROWS = 15;
const PLAN_HEADINGS = [/^(hafta|tarih|week|start date)/, /^(kazanim|ogrenme cikti|(learning )?outcome)/];

/** The other file that teachers import, and so the likeliest to be picked by mistake. */
function isAnnualPlan({ rows }: Sheet): boolean {
  const cells = rows.slice(0, PLAN_HEADER_SEARCH_ROWS).flat().filter(Boolean).map(tidyCell);
  const words = cells.map(plainWords);
  return (
    PLAN_HEADINGS.every((pattern) => words.some((cell) => pattern.test(cell))) &&
    !cells.map(headingOf).some(isNameHeading)
  );
}

function readSheets(sheets: Sheet[], fileName?: string): FoundClass[] {
  const listSheets = sheets.filter((sheet) => !isAnnualPlan(sheet));
  if (listSheets.length < sheets.length && listSheets.every(({ rows }) => rows.length === 0))
    throw new UserError(
      t`This looks like an annual plan, not a class list. Import it from a class's Plan tab.`,
    );
  const sources = listSheets.map((sheet) => ({ name: sheet.name, rows: rowsOf(sheet) }));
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

// What a messaging app puts before each copied message: "[08.01.2027 10:15] Sender: ".
const MESSAGE_PREFIX = /^\u200e?\[[^\]\n]{0,20}\d:\d\d[^\]\n]{0,20}\] [^:\n]{1,60}: /gm;

export async function readPastedList(text: string): Promise<FoundClass[]> {
  const { readText } = await import('@/lib/tables/plainText');
  return readSheets(readText(text.replace(MESSAGE_PREFIX, '')));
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

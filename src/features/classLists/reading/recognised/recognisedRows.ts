import { ascendingShare, asNumber } from '../cells';
import { asHeader, headingOf, isNameHeading } from '../headings';
import { parseTitle } from '../titles';
import type { FoundClass, SourceRow } from '../types';
import { cameAsColumns, readByColumns } from './byColumns';
import { readByRows } from './byRows';
import { type Piece, type PieceKind, toPieces } from './pieces';

/** Misread scraps of the letterhead look like names. They stand above the header or the title. */
function withoutLetterhead(pieces: Piece[]): Piece[] {
  const firstNumber = pieces.findIndex(({ kind }) => kind === 'number' || kind === 'row');
  const top = pieces.slice(0, Math.max(0, firstNumber)).map(({ kind }) => kind);
  const end = top.includes('heading') ? top.indexOf('heading') : top.lastIndexOf('furniture');
  const scraps = pieces.slice(0, Math.max(0, end)).filter(({ kind }) => kind === 'name');
  return scraps.length > 4 ? pieces : pieces.filter((piece) => !scraps.includes(piece));
}

/** Splits a page before each class title that has students above and below it. */
function splitAtTitles(pieces: Piece[]): Piece[][] {
  // Between columns, a title's order says nothing of its position.
  if (cameAsColumns(pieces)) return [pieces];
  const hasNumber = pieces.map(({ kind }) => kind === 'number' || kind === 'row');
  const [firstIndex, lastIndex] = [hasNumber.indexOf(true), hasNumber.lastIndexOf(true)];
  const titleIndexes = pieces.flatMap(({ kind, text }, index) =>
    index > firstIndex && index < lastIndex && kind === 'furniture' && parseTitle(text)?.name ? index : [],
  );
  return [0, ...titleIndexes].map((start, index) => pieces.slice(start, titleIndexes[index]));
}

/** Orders one list's pieces as the lines of the page: titles, header, students, footer. */
function orderPieces(pieces: Piece[]): SourceRow[] {
  const textsOf = (kind: PieceKind): string[] =>
    pieces.filter((piece) => piece.kind === kind).map(({ text }) => text);
  const header = textsOf('heading').join(' ');
  const headings = asHeader([header])?.map(headingOf) ?? [];
  const isNameFirst =
    headings.length > 1
      ? isNameHeading(headings[0]) &&
        pieces.find(({ kind }) => kind === 'name' || kind === 'number' || kind === 'row')?.kind === 'name'
      : undefined;
  const line = (text: string): SourceRow => ({ cells: [text] });
  return [
    ...[...textsOf('furniture'), header].map(line),
    ...(cameAsColumns(pieces) ? readByColumns(pieces) : readByRows(pieces, isNameFirst)),
    line(textsOf('footer').join(' ')),
  ];
}

/** Converts one photo's strings, which have no positions, to rows. */
export function recognisedRows(blocks: string[]): SourceRow[] {
  return splitAtTitles(toPieces(blocks)).map(withoutLetterhead).flatMap(orderPieces);
}

/** In a list that ascends by school number, one that is out of order was probably misread. */
export function doubtMisreadNumbers(found: FoundClass): FoundClass {
  const column = found.roles.indexOf('schoolNo');
  const numbered = found.rows.filter(({ cells }) => asNumber(cells[column] ?? ''));
  const texts = numbered.map(({ cells }) => cells[column] ?? '');
  if (ascendingShare(texts) < 0.75) return found;

  const rises = (from: number, to: number): boolean => !(Number(texts[from]) >= Number(texts[to]));
  const suspects = numbered.filter((_, at) => {
    const fallsAfter = !rises(at, at + 1) && (rises(at - 1, at + 1) || !rises(at, at + 2));
    const fallsBefore = !rises(at - 1, at) && (rises(at - 1, at + 1) || !rises(at - 2, at));
    return fallsAfter || fallsBefore;
  });
  return {
    ...found,
    rows: found.rows.map((row) => (suspects.includes(row) ? { ...row, doubt: row.doubt ?? 'number' } : row)),
  };
}

import { groupBy } from '@/lib/collections';
import { share } from '../cells';
import type { SourceRow } from '../types';
import { isData, type Piece } from './pieces';

const textsOf = (pieces: Piece[], isNumber: boolean): string[] =>
  pieces.filter(({ kind }) => (kind === 'number') === isNumber).map(({ text }) => text);

const nameCount = (record: Piece[]): number => textsOf(record, false).length;
const hasNumber = (record: Piece[]): boolean => record.some(({ kind }) => kind !== 'name');

function toRecords(pieces: Piece[], isNameFirst: boolean): Piece[][] {
  const data = pieces.filter(isData);
  const areWholeRows =
    share(data, ({ kind }) => kind === 'row') > 0.6 || share(data, ({ kind }) => kind === 'name') > 0.85;
  const records: Piece[][] = [[]];
  for (const piece of pieces) {
    const last = records.at(-1)?.at(-1)?.kind;
    const follows = isNameFirst
      ? last === 'name' || piece.kind === 'number'
      : last === 'number' || (piece.kind === 'name' && !areWholeRows);
    if (isData(piece) ? !follows : piece.kind !== 'extra') records.push([]);
    if (isData(piece)) records.at(-1)?.push(piece);
  }
  return records.filter((record) => record.length > 0);
}

/** Text that came row by row, whole or a cell at a time. A row of another shape than the rest is doubted. */
export function readByRows(pieces: Piece[], isNameFirst: boolean | undefined): SourceRow[] {
  const records = toRecords(pieces, isNameFirst ?? false);
  const whole = records.filter((record) => hasNumber(record) && nameCount(record) > 0);
  const [usual = []] = [...groupBy(whole, nameCount).values()].sort((a, b) => b.length - a.length)[0] ?? [];
  // A name before the first number and a number after the last name: each name may belong to either neighbour.
  const isAmbiguous =
    isNameFirst === undefined &&
    usual[0]?.kind === 'number' &&
    !hasNumber(records[0] ?? []) &&
    nameCount(records.at(-1) ?? []) === 0;

  return records.map((record) => {
    const names = textsOf(record, false);
    // Two cells may have been read as one.
    const isShort = names.length < nameCount(usual) && !/\p{L} \p{L}/u.test(names.join());
    const isOdd = names.length > 0 && hasNumber(record) && (isShort || names.length > nameCount(usual));
    const numbers = isAmbiguous ? [] : textsOf(record, true);
    return {
      cells: [[...numbers, names.slice(0, 2).join('\t')].join(' ').trim()],
      doubt:
        isAmbiguous || isOdd || names.length > 2
          ? 'unaligned'
          : names.length > 0 && hasNumber(record) && names.length < nameCount(usual)
            ? 'name'
            : undefined,
    };
  });
}

import { fold } from '@/lib/text';

/** Folded words with single spaces between: "Öğr. No:" gives "ogr no". */
export function plainWords(text: string): string {
  return fold(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** The digits of a whole number, however it was typed or saved: 15, "15.", "15,00", "'15", "1.204". */
export function asNumber(cell: string): string | undefined {
  if (!/[\d０-９]/.test(cell)) return undefined;
  // With a larger exponent, the spreadsheet has rounded digits away.
  if (/^\d([.,]\d+)?e\+?0?[0-4]$/i.test(cell))
    return /^\d+$/.exec(String(Number(cell.replace(',', '.'))))?.[0];
  const text = cell
    .replace(/[０-９]/g, (digit) => digit.normalize('NFKC'))
    .replace(/^[='"#+(\s]+|["\s.):–-]+$/g, '')
    .replace(/[.,]00?$/, '');
  const digits = /^\d{1,3}([.,'’ \u00a0\u202f]\d{3})+$/.test(text) ? text.replace(/\D/g, '') : text;
  return /^\d{1,10}$/.test(digits) ? digits : undefined;
}

export const isNumber = (cell: string): boolean => asNumber(cell) !== undefined;

/** Eleven digits, some of which may be masked. */
export const isNationalId = (cell: string): boolean => /^[\d*]{11}$/.test(cell);

export const hasLetters = (cell: string): boolean => /\p{L}/u.test(cell);

/** A name may be followed by a remark in parentheses. */
export function isName(cell: string): boolean {
  return /^\p{L}[\p{L}\p{M}.,'’\s-]+(\([^()]*\))?$/u.test(cell) && cell.split(/\s+/).length <= 7;
}

export const isGender = (cell: string): boolean =>
  /^(k[il1]z|erkek|kadin|male|female|[ke])$/.test(plainWords(cell));

const REMARK =
  /^((parali|parasiz)( yatili)?|yatili|gunduzlu|tasimali|nakil( \w+)?|kaynastirma|bep|(anne|baba|veli)si)$/;
const STATUS = /^(aktif|pasif|var|yok|evet|hayir|gel(me)?di|gecti|kaldi)$/;

/** A word that follows some students' names and is never part of a name. */
export const isRemark = (cell: string): boolean => REMARK.test(plainWords(cell));

/** A word that fills a column beside the names, such as boarding or attendance. Some are also surnames. */
export const isStatus = (cell: string): boolean => STATUS.test(plainWords(cell)) || isRemark(cell);

/** The part of the items that pass, from 0 to 1. */
export function share<T>(items: readonly T[], passes: (item: T, index: number) => unknown): number {
  return items.length === 0 ? 0 : items.filter(passes).length / items.length;
}

function stepShare(cells: string[], passes: (previous: number, next: number) => boolean): number {
  const values = cells.flatMap((cell) => asNumber(cell) ?? []).map(Number);
  return share(values.slice(1), (value, index) => passes(values[index] ?? 0, value));
}

/** Rises by one, but for a few slips, and may start again at 1. */
export function isSequence(cells: string[]): boolean {
  return stepShare(cells, (previous, next) => next === previous + 1 || next === 1) >= 0.8;
}

export function ascendingShare(cells: string[]): number {
  return stepShare(cells, (previous, next) => next > previous);
}

import { isNumber, plainWords } from './cells';
import type { Heading } from './types';

// The endings -nız and -niz come from online forms, which ask for "your name".
const OWNER = '(ogrenci(nin|ler|lerin)?|ogrn?|cocugun(uzun)?|students?|pupils?)';
const NO = '(no|nu|nr|num|nosu|numara(si|niz)?|number|id)';
const FIRST = '(ad(i|iniz|lari)?|isim|ismi(niz)?|onadi?|name|first(names?)?|givennames?|forenames?)';
const LAST = '(soyad(i|iniz|lari)?|soyisim|soyismi(niz)?|surname|last(name)?|familyname)';

// Matched against the heading's letters alone, so spacing and punctuation don't matter.
const PATTERNS = (
  [
    ['counter', `(sira|sr|s|row|serial)${NO}|sira(si|sayisi)?|sn|sr|row|index|order`],
    ['number', 'no|nu|nr|id'],
    ['schoolNo', `${OWNER}?(e?okul|okl|school)?${OWNER}?${NO}|ono`],
    ['firstName', `${OWNER}?${FIRST}`],
    ['lastName', `${OWNER}?${LAST}`],
    ['fullName', `${OWNER}?(${FIRST}(ve|and)?${LAST}|fullname|tamadi?|isimler|names)|${OWNER}`],
    ['surnameFirst', `${OWNER}?${LAST}(ve|and)?${FIRST}`],
    ['className', `${OWNER}?((sinif(i|iniz)?|sube(si|niz)?|class|section)(ve|adi|name)?){1,2}`],
    ['other', `cinsiyeti?|gender|(tc|tckimlik|kimlik|tel|telefon)${NO}|pansiyon(durumu?)?|dogumtarihi`],
  ] as const
).map(([heading, pattern]) => ({ heading, pattern: new RegExp(`^(${pattern})$`) }));

const NAME_HEADINGS: (Heading | undefined)[] = ['firstName', 'lastName', 'fullName', 'surnameFirst'];
const NUMBER_HEADINGS: (Heading | undefined)[] = ['counter', 'number', 'schoolNo'];

export const isNameHeading = (heading?: Heading): boolean => NAME_HEADINGS.includes(heading);
export const isNumberHeading = (heading?: Heading): boolean => NUMBER_HEADINGS.includes(heading);

/** Undefined for a heading that is not known. */
export function headingOf(cell: string): Heading | undefined {
  if (!cell) return undefined;
  if (cell === '#' || cell === '№') return 'number';
  const [qualifier = ''] = /\(.*\)/.exec(cell) ?? [];
  if (qualifier && mentionsParent(qualifier)) return undefined;
  const letters = plainWords(cell.replace(qualifier, '')).replace(/ /g, '');
  return PATTERNS.find(({ pattern }) => pattern.test(letters))?.heading;
}

export function mentionsParent(text: string): boolean {
  return /\b((veli|anne|baba)(si)?(nin)?|parents?|guardian|mother|father)\b/.test(plainWords(text));
}

/** Cuts a header that was typed or recognised as one line into its headings, longest first. */
function splitHeaderLine(line: string): string[] {
  const words = line.split(/[\s|]+/).filter((word) => plainWords(word) || word === '#');
  const cells: string[] = [];
  while (words.length > 0) {
    const skip = Number(mentionsParent(words[0] ?? ''));
    const length = [4, 3, 2, 1].find((count) => headingOf(words.slice(skip, skip + count).join(' ')));
    cells.push(words.splice(0, length ? skip + length : 1).join(' '));
  }
  return cells;
}

/** The row's headings, if it is a header. */
export function asHeader(cells: string[]): string[] | undefined {
  const filled = cells.filter(Boolean);
  const [first = ''] = filled;
  if (filled.length === 1 && !headingOf(first)) {
    if (/^\d|:\s*\S/.test(first)) return undefined;
    const parts = splitHeaderLine(first);
    const known = parts.map(headingOf);
    const isHeader = known[0] && known[1] && known.some(isNameHeading) && known.some(isNumberHeading);
    return isHeader ? parts : undefined;
  }
  const known = filled.map(headingOf).filter(Boolean);
  if (filled.some(isNumber)) return known.length > 1 && known.some(isNameHeading) ? cells : undefined;
  return known.some((heading) => isNameHeading(heading) || isNumberHeading(heading)) ? cells : undefined;
}

/** A row such as "Öğrencinin | Velinin", which stands over the header proper. */
export function isGroupRow(cells: string[]): boolean {
  const groups = cells.map(plainWords);
  return (
    !cells.some(isNumber) &&
    groups.some((group) => /^(ogrenci|veli|anne|baba|parent)(si)?(nin)?( bilgi\w+)?$/.test(group))
  );
}

/** One header from two rows. A parent's group reaches right as far as the next heading above. */
export function stackHeaders(upper: string[], lower: string[]): string[] {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    const [above, below] = [upper[column] ?? '', lower[column] ?? ''];
    group = above || group;
    if (below && mentionsParent(group)) return `${group} ${below}`;
    return [`${above} ${below}`.trim(), below, above].find(headingOf) ?? (below || above);
  });
}

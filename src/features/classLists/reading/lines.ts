// Lists that were typed, pasted or recognised as lines of text, with no columns to go by.
import {
  ascendingShare,
  hasLetters,
  isGender,
  isNationalId,
  isRemark,
  isSequence,
  isStatus,
  plainWords,
  share,
} from './cells';
import { headingOf, isNumberHeading, mentionsParent } from './headings';
import { isClassLabel } from './titles';
import type { Doubt, Heading, SourceRow } from './types';

interface Line {
  /** The numbers before the name. One that could not be read is empty. */
  numbers: string[];
  /** The name and whatever follows it. A tab is a word of its own. */
  words: string[];
  className: string;
}

const isDigits = (word = ''): boolean => /^\d+$/.test(word);
const isUpperCase = (word: string): boolean => word === word.toUpperCase();

const splitWords = (text: string): string[] => text.replace(/\t/g, ' \t ').split(/(?:[^\S\t]|[|[\]_])+/);

function parseLine(text: string, hasClassColumn: boolean): Line {
  const all = splitWords(text);
  const className = hasClassColumn ? all.find(isClassLabel) : undefined;
  const words = all
    .filter((word) => word !== className)
    .join(' ')
    // "15-Ali" and "1.15 Ali"; and a PDF viewer copies e-Okul's rows as "3 IŞIL KızDENEMECİ1".
    .replace(/^[^\p{L}]+(?=\p{L}[\p{L}.'’])/u, (lead) => `${lead.replace(/[^\d*?]+/g, ' ')} `)
    .replace(/ (Kız|Erkek) ?(\p{Lu}[\p{Lu} ]*?) ?(\d+)(?: ?Yatılı)?$/u, ' \t $2 $1')
    .split(' ')
    .filter((word) => word && !isNationalId(word));

  const isMisread = (word: string, index: number): boolean =>
    (index === 0 && word.length <= 3 && isDigits(words[1]) && words.slice(2).some(hasLetters)) ||
    (/\d/.test(word) && !/(\p{L}.*){3}/u.test(word));
  const start = words.findIndex((word, index) => hasLetters(word) && !isMisread(word, index));
  const lead = start < 0 ? words : words.slice(0, start);
  return {
    numbers: lead.filter((word) => /[\p{L}\d?]/u.test(word)).map((word) => (isDigits(word) ? word : '')),
    words: words.slice(lead.length),
    className: className ?? '',
  };
}

/** KIZ and ERKEK also occur in names, so a word is the gender only where most lines have one, spelled alike. */
function genderTest(lines: Line[]): (word: string) => boolean {
  const found = lines.flatMap(({ words }) => words.slice(1).filter(isGender).slice(-1));
  if (found.length <= lines.length / 2) return () => false;
  const inCapitals = share(found, isUpperCase) > 0.5;
  return (word) => isGender(word) && isUpperCase(word) === inCapitals;
}

/** Where the other lines end with a gender, the last word of a line without one may be a misread gender. */
function mayEndWithMisreadGender({ words }: Line, isGenderWord: (word: string) => boolean): boolean {
  const nameWords = words.filter(hasLetters);
  const genderInSameCase = isUpperCase(nameWords.at(-1) ?? '') ? 'KIZ' : 'Kız';
  return nameWords.length > 2 && !nameWords.some(isGenderWord) && isGenderWord(genderInSameCase);
}

function nameAndNumberAfter(
  { words }: Line,
  isGenderWord: (word: string) => boolean,
  hasStatusColumn: boolean,
): [string, string] {
  const endsName = (word: string): boolean =>
    !hasLetters(word) ||
    word.includes(':') ||
    plainWords(word) === 'ogrenci' ||
    (hasStatusColumn ? isStatus(word) : isRemark(word));
  const gender = words.map(isGenderWord).lastIndexOf(true);
  const end = words.findIndex(
    (word, index) =>
      index > 0 &&
      word !== '\t' &&
      (index === gender || /^[\d(]/.test(word) || (index > 1 && endsName(word))),
  );
  const name = (end < 0 ? words : words.slice(0, end)).filter((word) => word === '\t' || hasLetters(word));
  const [number = '', ...more] = end < 0 ? [] : (words.slice(end).join(' ').match(/\d+/g) ?? []);
  return [name.join(' ').trim().replace(/[,;]$/, ''), more.length === 0 ? number : ''];
}

/** Of a counter and a school number only one was read. It is the school number if only that fits its neighbours. */
function completePair(lines: Line[], index: number): string[] {
  const [only = ''] = lines[index]?.numbers ?? [];
  const [above, below] = [
    lines[index - 1]?.numbers.map(Number) ?? [0, 0],
    lines[index + 1]?.numbers.map(Number) ?? [NaN, Infinity],
  ];
  const value = Number(only);
  const isCounter = value - 1 === above[0] || value + 1 === below[0];
  return !isCounter && Number(above[1]) < value && value < Number(below[1]) ? ['', only] : ['', ''];
}

/** Gives lines the columns: counter, number, name, a number after the name, class. */
export function linesToColumns(
  header: string[],
  rows: SourceRow[],
): { headings: (Heading | undefined)[]; rows: SourceRow[] } {
  const texts = rows.map(({ cells }) => cells.filter(Boolean).join(' '));
  // On a few lines only, "1S" is a misread number and not a class.
  const hasClassColumn = share(texts, (text) => splitWords(text).some(isClassLabel)) > 0.5;
  const lines = texts.map((text) => parseLine(text, hasClassColumn));
  const hasStatusColumn = share(lines, ({ words }) => words.slice(2).some(isStatus)) > 0.5;
  const numbered = lines.filter(({ numbers, words }) => numbers.length > 0 && words.length > 0);
  const said = header.map(headingOf);
  const pairs = numbered.filter(({ numbers }) => numbers.length > 1);
  const hasPairs =
    pairs.length > 0 && (pairs.length >= numbered.length / 2 || said.filter(isNumberHeading).length > 1);
  const column = (index: number): string[] => numbered.map(({ numbers }) => numbers[index] ?? '');
  if (hasPairs && pairs.length > 2 && column(1)[0] === '1' && isSequence(column(1)) && !isSequence(column(0)))
    pairs.forEach(({ numbers }) => numbers.reverse());

  const isGenderWord = genderTest(lines);
  const parentAt = header.findIndex(mentionsParent);
  const runsIntoParent = parentAt > 0 && said[parentAt - 1] !== 'other';
  const lone =
    said.includes('schoolNo') && !said.includes('counter')
      ? 'schoolNo'
      : said.includes('counter') && said.filter(isNumberHeading).length === 1
        ? 'counter'
        : 'number';
  const isListed =
    share(rows, ({ cells }) => /^\d+\s?[.)]/.test(cells.join(''))) > 0.5 &&
    column(0)[0] === '1' &&
    isSequence(column(0)) &&
    ascendingShare(column(0)) === 1;

  return {
    headings: [
      'counter',
      hasPairs ? 'schoolNo' : isListed ? 'counter' : lone,
      said.includes('surnameFirst') ? 'surnameFirst' : 'fullName',
      numbered.length === 0 ? said.find(isNumberHeading) : undefined,
      hasClassColumn ? 'className' : undefined,
    ],
    rows: lines.map((line, index) => {
      const count = line.numbers.length;
      const [counter = '', number = ''] = !hasPairs
        ? ['', line.numbers.at(-1)]
        : count === 1
          ? completePair(lines, index)
          : line.numbers;
      const isUnsure = count > 0 && (!number || count > (hasPairs ? 2 : 1));
      const doubt: Doubt | undefined = runsIntoParent ? 'otherNames' : isUnsure ? 'number' : undefined;
      const row = rows[index];
      return {
        ...row,
        cells: [counter, number, ...nameAndNumberAfter(line, isGenderWord, hasStatusColumn), line.className],
        doubt: doubt ?? row?.doubt ?? (mayEndWithMisreadGender(line, isGenderWord) ? 'name' : undefined),
      };
    }),
  };
}

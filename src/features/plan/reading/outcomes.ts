import { groupBy } from '@/lib/collections';
import { tidyLine, tidyText } from '@/lib/text';
import { hasOutcome, type Outcome, outcomeKey } from '../plan';
import { isBreak, isSkillHeading, isWeekLabel } from './phrases';

const CAPITAL = 'A-ZÇĞİÖŞÜ';
const LETTER = `${CAPITAL}a-zçğıöşü`;
const NUMBER = '[1-9]\\d?';

// MAT.9.1.1, T.O.1.1, TDE2.1, ENG.5.1.R3
const LETTERED = `(?<![${CAPITAL}])[${CAPITAL}]{1,6}(?:\\.[${CAPITAL}]{1,4}){0,3}\\.?\\d\\d?(?:\\.[A-Z]{0,3}\\d\\d?|\\.[A-Z]{1,3}(?=\\.\\d)){1,5}`;
// 9.1.1 anywhere, and "1.1." where it opens a line
const NUMBERED = `(?<!\\d|\\d[.,])${NUMBER}(?:\\.${NUMBER}){2,5}|^${NUMBER}\\.${NUMBER}(?=\\. ?[${LETTER}]| [${CAPITAL}]|\\.?$)`;
const CODE = new RegExp(`(?:${LETTERED}|${NUMBERED})(?!\\d|\\.\\d{3})`, 'gm');
const SKILL_CODE = /^((SDB|KB|OB)\d[\d.]*|[DE]\d+\.\d+)$/;
const LOOSE_PREFIX = new RegExp(
  `^([${LETTER}]{1,5}(?:\\.[${LETTER}]{1,2})?\\.|[${CAPITAL}]{1,4}(?= \\d+\\.\\d+\\.\\d)) ?(?=\\d\\d?\\.(?:[A-Z]\\.)?\\d)`,
  'gm',
);
// "A.1. 2." and "F. 5. 1. 1.". A space after a complete code starts the text: "SB.7.2. 1. Dünya Savaşı".
const SPACED_CODE = new RegExp(`^[${CAPITAL}]{1,5}\\. ?\\d\\d?\\.(?: \\d\\d?\\.)+`, 'gm');
const SENTENCE_END = /([a-zçğıöşü]{3}\.|bilme)$/;
const STARTS_LOWERCASE = /^[a-zçğıöşü(]/;
const LETTERED_STEP = /\n[a-zçğ][).]|(?<=\.|bilme) a\) /;
const BULLET = /^([•●▪·*–-]|\d\d?[.)-](?= [A-ZÇĞİÖŞÜ])) ?/;

function codesIn(text: string): RegExpExecArray[] {
  return [...text.matchAll(CODE)].filter(([code]) => !SKILL_CODE.test(code));
}

export function hasCode(text: string): boolean {
  return codesIn(text).length > 0;
}

/** "Açıklar. (FB.5.1.1)" becomes "FB.5.1.1 Açıklar." */
function withCodeFirst(line: string): string {
  const [code] = codesIn(line);
  const isLast =
    code && line[code.index - 1] === '(' && /^\.?\)\.?$/.test(line.slice(code.index + code[0].length));
  return isLast ? `${code[0]} ${line.slice(0, code.index - 1)}` : line;
}

function cleaned(cell: string): string {
  return tidyText(cell)
    .split('\n')
    .map(tidyLine)
    .map((line) =>
      !hasCode(line) && (isSkillHeading(line) || isWeekLabel(line) || isBreak(line))
        ? ''
        : withCodeFirst(line),
    )
    .join('\n')
    .replace(SPACED_CODE, (code) => code.replace(/ /g, ''))
    .replace(LOOSE_PREFIX, (_, prefix: string) =>
      prefix.replace(/i/g, 'İ').toUpperCase().replace(/\.?$/, '.'),
    );
}

/** Outcomes without codes stand on their own lines. A line that only wraps belongs to the one before. */
function uncoded(text: string): Outcome[] {
  const parts: string[][] = [];
  let previous = '';
  for (const line of text.split('\n')) {
    const isOpen =
      /([,:;]| ve| ile| and)$/.test(previous) ||
      (previous.split(' ').length < 3 && !/(\.|bilme)$/.test(previous));
    const wraps =
      previous && !BULLET.test(line) && (isOpen || (STARTS_LOWERCASE.test(line) && !previous.endsWith('.')));
    if (wraps) parts.at(-1)?.push(line);
    else parts.push([line.replace(BULLET, '')]);
    previous = line;
  }
  return parts
    .map((lines) => ({ outcomeCode: '', outcomeText: tidyLine(lines.join(' ')) }))
    .filter(({ outcomeText }) => /[^\s"“”/.,;*(–—-]/.test(outcomeText));
}

/** The statement that follows a code, without the lettered steps, notes and subheadings under it. */
function extractStatement(textAfterCode: string): string {
  const [beforeSteps = ''] = textAfterCode.replace(/^[\s.:,;)–-]+/, '').split(LETTERED_STEP);
  const lines = beforeSteps.split('\n');
  const lastIndex = lines.findIndex(
    (line, index) => SENTENCE_END.test(line) && !STARTS_LOWERCASE.test(lines[index + 1] ?? ''),
  );
  const statement = lastIndex < 0 ? lines : lines.slice(0, lastIndex + 1);
  return tidyLine(statement.join(' ')).replace(/ ?[/•;,|–-]$/, '');
}

/** Whether `text` is a few capitalised words, such as "Akıcı Okuma". */
function isSubheading(text: string): boolean {
  const words = text.split(' ').filter((word) => !/^(ve|and)$/.test(word));
  return words.length <= 5 && !SENTENCE_END.test(text) && !words.some((word) => STARTS_LOWERCASE.test(word));
}

/** The subheading above a cell's first coded outcome, or an empty string. */
export function extractSubheading(cell: string): string {
  const text = cleaned(cell);
  const leadingText = tidyLine(text.slice(0, codesIn(text)[0]?.index ?? 0).replace(BULLET, ''));
  return isSubheading(leadingText) ? leadingText : '';
}

function splitCell(cell: string): Outcome[] {
  const text = cleaned(cell);
  // A code in brackets in mid-line refers to another outcome.
  const codes = codesIn(text).filter(
    ({ index }) => !/[^\n]\([^()\n]*$/.test(text.slice(Math.max(0, index - 30), index)),
  );
  const coded = codes.map(({ 0: outcomeCode, index }, position) => ({
    outcomeCode,
    outcomeText: extractStatement(text.slice(index + outcomeCode.length, codes[position + 1]?.index)),
  }));
  if (!codes[0]) return uncoded(text);
  const leading = uncoded(text.slice(0, codes[0].index));
  return [...leading.filter(({ outcomeText }) => !isSubheading(outcomeText)), ...coded];
}

/** A column of codes beside a column of texts. Codes there are free text. */
function pair(codeCell: string, outcomes: Outcome[]): Outcome[] {
  const known = splitCell(codeCell).filter(({ outcomeCode }) => outcomeCode);
  if (
    known.some(({ outcomeText }) => outcomeText.length > 3) ||
    outcomes.some(({ outcomeCode }) => outcomeCode)
  )
    return [...known, ...outcomes];
  const codes =
    known.length > 0
      ? known.map(({ outcomeCode }) => outcomeCode)
      : codeCell
          .split(/[\n,;]/)
          .map(tidyCode)
          .filter(Boolean);
  if (codes.length === 0) return outcomes;
  const texts = outcomes.map(({ outcomeText }) => outcomeText);
  const whole = texts.join(' ');
  return codes.map((outcomeCode, index) => ({
    outcomeCode,
    outcomeText: texts.length === codes.length ? (texts[index] ?? '') : whole,
  }));
}

/** A code is kept without its last dot. */
export function tidyCode(text: string): string {
  return tidyLine(text).replace(/\.$|^[–—-]$/, '');
}

/** The outcomes of one row. */
export function readOutcomes(codeCell: string, cells: string[]): Outcome[] {
  const [first = [], ...others] = cells.map(splitCell);
  // One head may stand over a column of codes and a column of texts.
  if (!codeCell && others.length === 1 && first.length > 0 && first.every(({ outcomeText }) => !outcomeText))
    return pair(cells[0] ?? '', others.flat());
  return pair(codeCell, [...first, ...others.flat()]);
}

/** Each outcome once. A code that was written with two texts keeps both. */
export function distinctOutcomes(outcomes: readonly Outcome[]): Outcome[] {
  return [...groupBy(outcomes.filter(hasOutcome), outcomeKey).values()].map((same) => {
    const wordings = groupBy(same, ({ outcomeText }) => outcomeText.toLowerCase().replace(/[\s.]/g, ''));
    const outcomeText = [...wordings.values()]
      .map(([first]) => first?.outcomeText)
      .join(' ')
      .trim();
    return { outcomeCode: same[0]?.outcomeCode ?? '', outcomeText };
  });
}

import { fold } from '@/lib/text';

/** A date as far as it is written. */
export interface WrittenDate {
  day: number;
  month?: number;
  year?: number;
  /** All in figures, so that day and month may be the other way round. */
  swappable?: boolean;
}

/** What a week or date cell says. */
export interface When {
  /** One week's number, or the first and last of several. */
  numbers: number[];
  dates: WrittenDate[];
}

const MONTHS = [
  'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik',
  'january february march april may june july august september october november december',
].flatMap((names) => names.split(' '));

/** 1 to 12 for a folded month's name, whole or cut short. */
export function monthOf(word: string): number | undefined {
  const index =
    word.length < 3 ? -1 : MONTHS.findIndex((name) => name.startsWith(word) || word.startsWith(name));
  return index < 0 ? undefined : (index % 12) + 1;
}

const LONGEST_CELL = 200;
const ROMAN = ['i', 'ii', 'iii', 'iv', 'v'];
const WEEK_NUMBERS = [
  /(?<![\d./-])(\d\d?)(?:\.? ?(?:-|ve|,) ?(\d\d?))? ?(?:\.|'?[iu]?nc[iu])? ?(?:hafta(?:lar)?|hft|weeks?)(?![a-z])/,
  /(?:hafta|weeks?) ?:? ?(\d\d?)(?: ?- ?(\d\d?))?(?= ?(?:$|[:(]))/,
  /(?:hafta|week) ?(\d\d?)(?![\d./]|-\d\d? ?[a-z])/,
  /^(\d\d?)(?:[.):] | ?\(| )(?=\d\d? ?(?:[-a-z]|[./]\d\d?\b))/,
];
const IN_FIGURES =
  /(\d{4})[-./](\d\d?)[-./](\d\d?)|(\d\d?)-(\d\d?)-(\d{4}|\d\d$)|(\d\d?) ?[./] ?(\d\d?)(?: ?[./] ?(\d{4}|\d\d))?(?!\d)|\d+/g;

function fullYear(digits: string | undefined): number | undefined {
  return digits ? Number(digits) + (digits.length === 2 ? 2000 : 0) : undefined;
}

/** A day of the month, 20260914, or a date cell that lost its format and shows Excel's count of days. */
function bareNumber(digits: string): WrittenDate {
  const value = Number(digits);
  if (digits.length === 8)
    return { year: Math.floor(value / 1e4), month: Math.floor(value / 100) % 100, day: value % 100 };
  if (digits.length !== 5) return { day: value };
  const date = new Date(1899, 11, 30 + value);
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
}

function datesInFigures(text: string): WrittenDate[] {
  return [...text.matchAll(IN_FIGURES)].map(([whole, ...groups]) => {
    const [first, second, third] = groups.filter(Boolean);
    if (!first) return bareNumber(whole);
    if (first.length === 4) return { year: Number(first), month: Number(second), day: Number(third) };
    return { day: Number(first), month: Number(second), year: fullYear(third), swappable: true };
  });
}

/** "28 Eylül-2 Ekim 2026", "14-18 Eylül" or "September 14-18". */
function datesInWords(tokens: string[]): WrittenDate[] {
  const monthLeads =
    monthOf(tokens[0] ?? '') !== undefined &&
    !monthOf(tokens.findLast((token) => !/^\d{4}$/.test(token)) ?? '');
  const dates: WrittenDate[] = [];
  let month: number | undefined;
  for (const [index, token] of tokens.entries()) {
    const last = dates.at(-1);
    const isShortYear = !monthLeads && index === tokens.length - 1 && last?.month && /^[2-9]\d$/.test(token);
    if (monthOf(token)) {
      month = monthOf(token);
      // In "28-2 Ekim", the first day belongs to another month.
      const datesInMonth = monthLeads ? [] : dates.filter(({ day }) => last && day <= last.day);
      for (const date of datesInMonth) date.month ??= month;
    } else if (token.length === 4 || isShortYear) {
      if (last) last.year = fullYear(token);
    } else dates.push({ day: Number(token), month: monthLeads ? month : undefined });
  }
  return dates;
}

function datesIn(text: string): WrittenDate[] {
  const tokens = (text.match(/\d+|[a-z]+/g) ?? []).filter((token) => /\d/.test(token) || monthOf(token));
  return tokens.some(monthOf) ? datesInWords(tokens) : datesInFigures(text.trim());
}

// Captures a date range that a note follows: "26-30 Ekim (29 Ekim Cumhuriyet Bayramı)".
const RANGE_WITH_NOTE =
  /^(.*?- ?\d\d?(?: ?(?!hafta|week)[a-z]{3,}(?: \d{4})?|\.\d\d?(?:\.\d{2,4})?))[ (].*(?:bayram|gunu|haftasi|tatil).*/;

function withoutAsides(cell: string): string {
  return fold(cell)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/(\d\. ?)?(donem )?(ara|yari ?yil) ?tatil.*/, '')
    .replace(RANGE_WITH_NOTE, '$1')
    .replace(/\b\d\. ?(ortak )?(yazili|sinav)/g, '')
    .replace(/(?<=\d)[t ]\d\d?:\d\d(:[\d.]+)?(z|\+[\d:]+| [ap]m)?$/, '')
    .replace(/\b\d\d? ?(ders )?(saat|hour)[a-z]*|\b\d\. ?donem/g, '')
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(/\b(i{1,3}|iv|v)(?=\.? ?(hafta|$))/, (numeral) => String(ROMAN.indexOf(numeral) + 1))
    .trim();
}

/** In a column of weeks a lone "3" or "3-4" counts weeks; in a column of dates it is a day. */
export function readWhen(cell: string, column: 'week' | 'date'): When {
  if (cell.replace(/\s+/g, ' ').length > LONGEST_CELL) return { numbers: [], dates: [] };
  const text = withoutAsides(cell);
  const lone = column === 'week' ? /^(\d\d?)(?:[.,]0*)?(?: ?- ?(\d\d?)\.?)?$/.exec(text) : null;
  const span = Number(lone?.[2] ?? lone?.[1]) - Number(lone?.[1]);
  const match =
    span >= 0 && span < 3 ? lone : WEEK_NUMBERS.map((pattern) => pattern.exec(text)).find(Boolean);
  return {
    numbers: match ? match.slice(1).filter(Boolean).map(Number) : [],
    dates: datesIn(match ? text.replace(match[0], ' ') : text),
  };
}

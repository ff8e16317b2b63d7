// What stands around a list without being part of it: letterheads, staff, dates, counts.
import { isGender, isName, isNumber, isRemark, plainWords } from './cells';

const MONTH = 'ocak|subat|mart|nisan|mayis|haziran|temmuz|agustos|eylul|ekim|kasim|aralik';
const LETTERHEAD = new RegExp(
  `\\b((ilk|orta|ana)?okulu|lisesi|koleji|mudurlugu|valiligi|kaymakamligi|bakanligi|mahallesi|caddesi|sokagi|bayrami|kulubu|ekibi)\\b|^t c$|^20\\d\\d 20\\d\\d\\b|^\\d\\d? (${MONTH}) 20\\d\\d\\b`,
);
const DATE = /^\d{1,4}([./-])\d\d?\1\d{2,4}\b/;
// Öğretmen, Müdür and Başkan are also surnames, so only their inflected forms count.
const STAFF =
  /\b(ogretmeni(n|nin)?|muduru|baskani|(mudur|baskan) (yrd|yard\w*)|rehber ogretmen|hazirlayan|uygundur|imza|teacher|principal)\b|^(ogretmen|mudur)\b/;
const WORDING =
  /\b(sinifi?|sube(si)?|liste(si)?|ogrenci\w*|ogretim|egitim|donemi?|dersi?|sayfa|tarihi?|cizelgesi|yoklama|ortalama\w*|raporu?|class|list|school|students?|report|average|page \d+)\b|^(\d+ )?(kizlar|erkekler|grup|kume|takim|kisi)( \d+)?$/;
const COUNTS = /^(genel )?(toplam|total)\b|ogrenci sayisi|\bmevcu(t|du) \d|^(kiz|erkek)( sayisi)? \d/;

const SPREADSHEET_ERROR = /^#[#\p{Lu}/0]+[!?]?$/u;

export const startsWithMonth = (text: string): boolean => new RegExp(`^(${MONTH}) `).test(plainWords(text));

export const isStaffLine = (text: string): boolean => STAFF.test(plainWords(text));

export function isFurniture(text: string): boolean {
  const words = plainWords(text);
  return (
    DATE.test(text) ||
    (/^(#|\/\/)\s*\D|^\D{2,40}:/.test(text) && !SPREADSHEET_ERROR.test(text)) ||
    [LETTERHEAD, STAFF, WORDING, COUNTS].some((pattern) => pattern.test(words))
  );
}

export const isPersonName = (cell: string): boolean => isName(cell) && !isFurniture(cell);

const NUMBERED_LINE =
  /^(?:(?:\S{1,4}\s)?[^\p{L}\d]*\d\P{L}*|\d\d?\s+\S{0,4}\d\S{0,4}\s+)(\p{L}[\p{L}.'’]+(?:\s+\p{L}+)?)/u;

/** Whether a line that reads as a title or a caption could also be a student: "9 E Nur Tan", "15 Elif Dönem". */
export function resemblesStudent(line: string): boolean {
  const words = plainWords(line);
  return (
    /^\w{0,4}\d\w{0,4}\s+(\w{1,5}\s+)?\p{L}{2,}\s+\p{L}{2,}/u.test(line) &&
    ![LETTERHEAD, STAFF, COUNTS, /\b(sinif|sube|liste|ogrenci)/].some((pattern) => pattern.test(words))
  );
}

/** A line of text that starts with numbers and goes on with a name. One of two numbers may be misread. */
export function isNumberedLine(line: string): boolean {
  const name = NUMBERED_LINE.exec(line)?.[1];
  return !!name && !isFurniture(name) && !DATE.test(line) && !LETTERHEAD.test(plainWords(line));
}

/** Whether a row has both a number and a name. */
export function isNumberedRow(cells: string[]): boolean {
  const filled = cells.filter(Boolean);
  const [first = ''] = filled;
  if (isNumberedLine(first)) return true;
  const isLabel = first.endsWith(':') || COUNTS.test(plainWords(filled.slice(0, 2).join(' ')));
  const hasName = filled.some((cell) => isPersonName(cell) && !isGender(cell) && !isRemark(cell));
  // "Erkek | 12" starts a footer of counts, but also a row whose first column is the gender.
  return filled.some(isNumber) && hasName && (!isLabel || isGender(first));
}

/** A footer of counts, with the class's total if it gives one. */
export function asFooter(text: string): { total?: number } | undefined {
  const words = plainWords(text);
  if (!COUNTS.test(words)) return undefined;
  const total =
    /\b(?:toplam|total|mevcut|mevcudu|^ogrenci sayisi)(?: ogrenci| students| sayisi)* (\d{1,2})\b/.exec(
      words,
    );
  return { total: total ? Number(total[1]) : undefined };
}

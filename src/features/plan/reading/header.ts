import { type Cell, ownCells } from './cells';
import { isSkillHeading, wordsOf } from './phrases';

export type Role = 'month' | 'week' | 'date' | 'end date' | 'unit' | 'topic' | 'code' | 'outcome' | 'other';

/** A head that plays its role only where no column is named for it outright. */
type Head = Role | `maybe ${'date' | 'unit' | 'topic' | 'outcome'}`;

const OUTCOME = '(kazanim|(ogrenme|ogrenim) (cikti|kazanim)|cikti|hedef|outcome|objective)';
const LEAD = '^((ders|dersin|unite|haftalik|alt|ana|islenecek|learning|lesson|weekly|sub) )?';

// The first match counts.
const HEADS: [RegExp, Head][] = [
  [
    /\bsayisi\b|belirli gun|^ataturk|^ara disiplin|^(?!.*\b(ve|and)\b)(kazanim|ogrenme cikti)\w* aciklama|^(ders )?saati?$|^hours?$|^surec/,
    'other',
  ],
  [new RegExp(`${LEAD}(${OUTCOME}\\w* ?(kod\\w*|no|numarasi|codes?)|kodu?|codes?)$`), 'code'],
  [
    new RegExp(
      `${LEAD}${OUTCOME}|\\b(ve|and|konu\\w*|skills|dinleme|izleme|okuma|konusma|yazma) (learning )?${OUTCOME}`,
    ),
    'outcome',
  ],
  [
    /^((ay|month|ders|tarih|date) (ve )?)?(hafta|haftalar|haftasi|haftanin|hft|weeks?)( ?(no|number|numarasi|sirasi|araligi|(ve )?tarih.*|(and )?dates?|saat|gun))?$/,
    'week',
  ],
  [
    /^(tarih(i|ler|leri)?( araligi)?|dates?( range)?|(baslangic|baslama|start|ders|uygulama)( ?(tarihi?|date))|baslangic|start|from|gun(ler)?|days?)$/,
    'date',
  ],
  [/^(bitis|end|to)( ?(tarihi?|date))?$/, 'end date'],
  [/^(ay|aylar|months?)$/, 'month'],
  [/^(unite|tema|unit|theme) (no|number|numarasi)$|^(beceri alani|alan)$/, 'maybe unit'],
  [/^alt ogrenme alan|^(metin|metinler|metin adi)$|\bfunctions?\b/, 'maybe topic'],
  [/^(unite|tema|modul|unit|theme).* (konu(lar|su|lari)?|topics?)( adi)?$/, 'topic'],
  [/^(unite(ler|nin|si)?|tema(lar|nin|si)?|ogrenme (alan|birim)\w*|modul(ler)?|units?|themes?)\b/, 'unit'],
  [new RegExp(`${LEAD}(konu(lar|su|lari|nun)?|icerik|icerigi|topics?|contents?)\\b`), 'topic'],
  [/^(sure|zaman|time)( tarih)?$/, 'maybe date'],
  [/^subjects?$/, 'maybe topic'],
  [/^(amac|amaclar|(language )?skills)$/, 'maybe outcome'],
  // Any qualifier before the noun: "İlgili Kazanım", "Yeterlik Alanı".
  [/^(\w+ ){1,3}(kazanim(lari?)?|ciktilari|ciktisi|outcomes?|objectives?)$/, 'maybe outcome'],
  [/^(\w+ ){1,2}(konu(su|lari?)?|topics?)$|^etkinlik adi$/, 'maybe topic'],
  [/^\w+ alani$/, 'maybe unit'],
];

function matchHead(text: string): Head | undefined {
  const words = wordsOf(text);
  return HEADS.find(([pattern]) => pattern.test(words))?.[1];
}

function headOf(cellText: string): Head | undefined {
  const text = cellText.replace(/^\d\d?\. ?(sınıf|sinif)\s/i, '');
  const words = /\d/.test(text) ? '' : wordsOf(text);
  if (!words || words.length > 80) return undefined;
  if (isSkillHeading(text)) return 'outcome';
  const plain = text.replace(/\([^()]*\)/g, '');
  // A bilingual heading, such as "Hafta / Week", has the same role in each part.
  const [partHead, ...otherHeads] = plain.split(/[/\n]/).map(matchHead);
  if (otherHeads.length === 0) return partHead;
  return matchHead(plain) ?? (otherHeads.every((head) => head === partHead) ? partHead : undefined);
}

export const isTime = (role: Role): boolean => ['week', 'date', 'end date'].includes(role);
export const isContent = (role: Role): boolean => ['unit', 'topic', 'code', 'outcome'].includes(role);

export interface Header {
  /** By column. */
  roles: Role[];
  /** Those of its lowest row. */
  cells: Cell[];
  height: number;
}

const MOST_ROWS = 3;

function isHeadRow(row: Cell[], above: Head[]): boolean {
  const cells = ownCells(row);
  const isWeek = ({ text, left }: Cell): boolean => /\d/.test(text) && /week|date/.test(above[left] ?? '');
  return cells.some(({ text }) => headOf(text)) && !cells.some(isWeek);
}

function settle(heads: Head[]): Role[] {
  const has = (role: Role): boolean => heads.includes(role) || (role === 'date' && heads.includes('week'));
  return Array.from(heads, (head = 'other') => {
    const role = head.replace('maybe ', '') as Role;
    return head !== role && has(role) ? 'other' : role;
  });
}

function hasWeekOrDate(row: Cell[], { roles }: Header): boolean {
  return row.some(({ text, left }) => isTime(roles[left] ?? 'other') && /\d|^[IV]+\b/.test(text));
}

const LOOKAHEAD_ROW_COUNT = 6;

/**
 * The header that starts at `rowIndex` below `previous`. A week's row may look like one
 * ("Tarih", "Konu tekrarı"), so the row must hold no week, and a changed layout must have weeks under it.
 */
export function findNextHeader(rows: Cell[][], rowIndex: number, previous: Header): Header | undefined {
  if (hasWeekOrDate(rows[rowIndex] ?? [], previous)) return undefined;
  const header = headerAt(rows, rowIndex);
  if (!header || header.roles.join() === previous.roles.join()) return header;
  const bodyStart = rowIndex + header.height;
  const firstRows = rows.slice(bodyStart, bodyStart + LOOKAHEAD_ROW_COUNT);
  return firstRows.some((row) => hasWeekOrDate(row, header)) ? header : undefined;
}

/** The header that starts at this row, if one does. Of its rows, the lowest names a column. */
export function headerAt(rows: Cell[][], top: number): Header | undefined {
  if (ownCells(rows[top] ?? []).length < 2) return undefined;
  const heads: Head[] = [];
  let header: Header | undefined;
  for (const [offset, cells] of rows.slice(top, top + MOST_ROWS).entries()) {
    if (!isHeadRow(cells, heads)) break;
    for (const { text, left, right } of ownCells(cells)) {
      const head = headOf(text) ?? 'other';
      for (let column = left; column <= right; column += 1) heads[column] = head;
    }
    header = { roles: settle(heads), cells, height: offset + 1 };
    // A row of the table may hold one word that looks like a head.
    if (offset === 0 && ownCells(cells).some(({ text }) => /^\d/.test(text)) && !header.roles.some(isTime))
      break;
  }
  return header?.roles.some(isTime) && header.roles.some(isContent) ? header : undefined;
}

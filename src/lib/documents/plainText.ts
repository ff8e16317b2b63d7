import { formatNumber } from '@/lib/numbers';
import type { Cell } from './document';

// What XML cannot hold: one of these would stop Word and Excel from opening the file.
const NOT_XML = /[^\n\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export function printable(text: string): string {
  return text
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(NOT_XML, '');
}

export function cellText(cell: Cell | undefined): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'number') return formatNumber(cell);
  return printable(typeof cell === 'string' ? cell : cell.chosen);
}

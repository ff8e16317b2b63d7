import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { t } from '@lingui/core/macro';
import { analyse } from 'chardet';
import { createMarkupScanner, scanDelimitedText } from './dimensions';
import { asOneTable } from './html';
import { damaged, unreadable } from './refusals';
import type { Sheet } from './sheet';
import { readSpreadsheet } from './spreadsheet';

const SAMPLE_LENGTH = 64 * 1024;
const SEPARATORS = ['\t', ';', '|', ','];

export function decodeText(bytes: Uint8Array): string {
  const match = analyse(bytes.subarray(0, SAMPLE_LENGTH)).find(
    ({ name, lang }) => lang === 'tr' || /^(UTF-(8|16)|ASCII)/.test(name),
  );
  if (!match) throw unreadable(t`Its text encoding is unknown. Save it as .xlsx or as CSV UTF-8.`);
  return legacyHookDecode(bytes, match.name);
}

// The one on the most lines. Counting characters would let the commas of marks such as 98,5 win.
function separatorOf(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"]*"/g, 'x')
    .split('\n');
  const counts = SEPARATORS.map(
    (separator) => lines.filter((line) => line.trim().includes(separator)).length,
  );
  return SEPARATORS[counts.indexOf(Math.max(...counts))] ?? '\t';
}

/** CSV, lines of text, or the HTML and XML that some systems save as ".xls". */
export function readText(source: string): Sheet[] {
  if (source.includes('\0')) throw damaged();
  if (/^\s*</.test(source)) {
    const scanMarkup = createMarkupScanner();
    scanMarkup(source);
    if (/^\s*<\?xml/.test(source) && /<(\w+:)?Workbook\b/.test(source))
      return readSpreadsheet(source.trimStart());
    if (/<table\b/i.test(source)) return readSpreadsheet(asOneTable(source));
  }

  const text = source.replace(/\r\n?/g, '\n');
  const separator = separatorOf(text);
  scanDelimitedText(text, separator);
  // Excel's own "sep=" line also stops SheetJS from taking the first characters for another format's signature.
  return readSpreadsheet(/^sep=.\n/.test(text) ? text : `sep=${separator}\n${text}`);
}

// The parsers build a whole file in memory. These scans enforce the row and column limits before they run.
import { LIMITS } from '@/config/limits';
import { checkColumnCount, checkRowCount } from './refusals';

// Excel's, Word's, OpenDocument's and HTML's tags for a row, a cell and a paragraph; a formula; then any text.
const MARKUP_TOKEN =
  /<(\/?)(?:\w+:)?(?:(tr|row|table-row)|(c|td|th|tc|cell|table-cell)|(p))(?=[\s>])|<f\b[^<]*|>\s*([^<\s])/gi;

/** Returns a function that takes consecutive chunks of one XML or HTML document and throws at a limit. */
export function createMarkupScanner(): (chunk: string) => void {
  let filledRowCount = 0;
  let cellCount = 0;
  let isRowCounted = false;

  return (chunk) => {
    for (const [, closingSlash, rowTag, cellTag, paragraphTag, text] of chunk.matchAll(MARKUP_TOKEN)) {
      if (rowTag || (paragraphTag && cellCount === 0)) {
        cellCount = 0;
        isRowCounted = false;
      } else if (cellTag && !closingSlash) {
        cellCount += 1;
      } else if (text) {
        if (!isRowCounted) filledRowCount += 1;
        isRowCounted = true;
        checkRowCount(filledRowCount);
        checkColumnCount(cellCount);
      }
    }
  };
}

export function scanDelimitedText(text: string, separator: string): void {
  const unquoted = text.replace(/"[^"]*"/g, (cell) => (cell === '""' ? '' : 'x'));
  const filledLine = /[^\s;,|][^\n]*/g;
  for (let rowCount = 1; filledLine.test(unquoted); rowCount += 1) checkRowCount(rowCount);

  const cell = `[^${separator}\\n]*[${separator}]`;
  const valuePastLimit = new RegExp(
    `^(?:${cell}){${LIMITS.fileColumns}}[${separator} ]*[^${separator}\\s]`,
    'm',
  );
  if (valuePastLimit.test(unquoted)) checkColumnCount(LIMITS.fileColumns + 1);
}

import type { PdfText } from './messages';

export interface Cell {
  text: string;
  left: number;
  right: number;
}

export interface Line {
  y: number;
  size: number;
  cells: Cell[];
}

// As parts of the font's size.
const SAME_LINE = 0.4;
const SPACE = 0.15;
const COLUMN_GAP = 0.7;

function toCells(texts: PdfText[]): Cell[] {
  const cells: Cell[] = [];
  let previous: PdfText | undefined;
  for (const item of texts.sort((a, b) => a.x - b.x)) {
    const { text, x, width, size } = item;
    // Bold is sometimes made by printing the text twice.
    if (previous?.text === text && x - previous.x < width / 4) continue;
    previous = item;
    const last = cells.at(-1);
    const gap = last ? (x - last.right) / size : Infinity;
    if (last && gap < COLUMN_GAP) {
      last.text += gap > SPACE ? ` ${text}` : text;
      last.right = Math.max(last.right, x + width);
    } else cells.push({ text, left: x, right: x + width });
  }
  return cells;
}

/** A page's text as lines of cells, from the top. */
export function toLines(texts: PdfText[]): Line[] {
  const groups: (Omit<Line, 'cells'> & { texts: PdfText[] })[] = [];
  for (const text of [...texts].sort((a, b) => a.y - b.y)) {
    const last = groups.at(-1);
    if (last && text.y - last.y <= SAME_LINE * Math.max(text.size, last.size)) last.texts.push(text);
    else groups.push({ y: text.y, size: text.size, texts: [text] });
  }
  return groups.map((group) => ({ y: group.y, size: group.size, cells: toCells(group.texts) }));
}

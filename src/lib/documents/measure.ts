// Pages are broken in code, so text is measured without drawing it.

export interface Font {
  size: number;
  bold: boolean;
}

// In ems, on the wide side of Arial, Helvetica and Roboto.
const WIDTHS: [RegExp, number][] = [
  [/[ ijlıI.,:;'’!|]/, 0.28],
  [/[ftr()[\]/\\·"-]/, 0.36],
  [/[mwM]/, 0.87],
  [/[cksvxyz]/, 0.52],
  [/[a-z\dJL?–]/, 0.57],
  [/[FTZ+=<>−]/, 0.62],
  [/[ABEKPSVXY&]/, 0.67],
  [/[CDHNRU]/, 0.73],
  [/[GOQ]/, 0.78],
];
const BOLD = 1.08;

const known = new Map<string, number>();

function emsOf(letter: string): number {
  let ems = known.get(letter);
  if (ems === undefined) {
    const base = letter.normalize('NFD').charAt(0);
    // Anything else may be as wide as an emoji.
    ems = WIDTHS.find(([letters]) => letters.test(base))?.[1] ?? (base < '\u2100' ? 1.02 : 1.3);
    known.set(letter, ems);
  }
  return ems;
}

export function widthOf(text: string, { size, bold }: Font): number {
  let ems = 0;
  for (const letter of text) ems += emsOf(letter);
  return ems * size * (bold ? BOLD : 1);
}

/** The lines that the text takes in that width. Joined, they are the text again. */
export function wrap(text: string, width: number, font: Font): string[] {
  if (!text.includes('\n') && widthOf(text, font) <= width) return [text];
  const lines: string[] = [];
  let [line, used] = ['', 0];
  for (const word of text.match(/[^ \n]+ *| +|\n/g) ?? []) {
    if (word === '\n') {
      lines.push(line + word);
      [line, used] = ['', 0];
      continue;
    }
    const needed = widthOf(word.trimEnd(), font);
    // A word wider than the line starts on a new one, and breaks between its letters.
    (needed > width ? [...word] : [word]).forEach((piece, index) => {
      if (line && piece !== ' ' && used + (index === 0 ? needed : widthOf(piece, font)) > width) {
        lines.push(line);
        [line, used] = ['', 0];
      }
      line += piece;
      used += widthOf(piece, font);
    });
  }
  return [...lines, line];
}

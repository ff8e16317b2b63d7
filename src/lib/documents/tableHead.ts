import { sum } from '@/lib/collections';
import { densities, type Density } from '@/theme/paper';
import type { SizedColumn } from './columnWidths';
import { type Font, widthOf, wrap } from './measure';
import { type Box, LOOKS, type Row } from './page';

const GROUP_LINES = 3;
/** Lengths of a turned title. */
const TURNED = { least: 70, airy: 140 };
/** A browser draws no rule thinner than a pixel. */
const RULE_ROOM = 0.75;

export function rowHeight(lines: number, density: Density): number {
  const { line, padding } = densities[density];
  return lines * line + 2 * padding + RULE_ROOM;
}

/** Runs of neighbours that share a group. A column without one stands alone. */
function runsOf(columns: SizedColumn[]): { group?: string; first: number; widths: number[] }[] {
  const runs: ReturnType<typeof runsOf> = [];
  columns.forEach(({ group, width }, index) => {
    const last = runs.at(-1);
    if (group && last?.group === group) last.widths.push(width);
    else runs.push({ group, first: index, widths: [width] });
  });
  return runs;
}

/** The rows over a table, and the titles that were too long to stand in them whole. */
export function layOutHead(columns: SizedColumn[], density: Density): { head: Row[]; shortened: string[] } {
  const { size, line, turnedHeight } = densities[density];
  const [plain, bold] = [false, true].map((isBold) => ({ size, bold: isBold })) as [Font, Font];
  const inset = 2 * LOOKS.turned.inset + 2;
  const shortened: string[] = [];
  if (columns.every(({ title }) => !title)) return { head: [], shortened };

  function fit(text: string, width: number, font: Font, most: number): string[] {
    const lines = wrap(text, width, font);
    if (lines.length <= most) return lines;
    shortened.push(text);
    const [last = ''] = wrap(lines.slice(most - 1).join(''), width - widthOf('…', font), font);
    return [...lines.slice(0, most - 1), `${last.trimEnd()}…`];
  }

  let height = 0;
  const titles = columns.map(({ title, kind, width }, column): Box => {
    if (kind !== 'turned') {
      height = Math.max(height, rowHeight(wrap(title, width - 1, bold).length, density));
      return { text: title, look: 'head', column };
    }
    const most = Math.max(1, Math.floor((width - 0.9) / line));
    // A little more height is worth it, if it keeps a title's lines clear of its neighbours'.
    const clear = Math.max(1, Math.floor((width - 6) / line));
    const fits = (length: number): boolean =>
      wrap(title, length, plain).length <= (length < TURNED.airy ? clear : most);
    let length = TURNED.least;
    while (length < turnedHeight && !fits(length)) length += 10;
    const longestWord = Math.max(...title.split(/\s/).map((word) => widthOf(word, plain)));
    length = Math.min(Math.max(length, longestWord), turnedHeight);
    height = Math.max(height, length + inset);
    return { text: fit(title, length, plain, most).join(''), look: 'turned', column };
  });
  if (!columns.some(({ group }) => group)) return { head: [{ height, boxes: titles }], shortened };

  let groupLines = 1;
  const groups = runsOf(columns).map(({ group, first, widths }): Box => {
    if (!group) return { ...(titles[first] as Box), down: 2 };
    const lines = fit(group, sum(widths) - 1, bold, GROUP_LINES);
    groupLines = Math.max(groupLines, lines.length);
    return { text: lines.join(''), look: 'head', column: first, across: widths.length };
  });
  const head = [
    { height: rowHeight(groupLines, density), boxes: groups },
    { height, boxes: titles.filter(({ column }) => columns[column]?.group) },
  ];
  return { head, shortened };
}

// WebKit repeats no table head, so pages are broken here, alike for every format.
import { t } from '@lingui/core/macro';
import { sum } from '@/lib/collections';
import { dotted } from '@/lib/text';
import { densities, type Density, paper, paperSize, textStyles } from '@/theme/paper';
import { type Block, paragraph, type Sheet, type TextBlock } from './document';
import { wrap } from './measure';
import type { Grid, Page, Part, Row } from './page';
import { printable } from './plainText';
import { layOutTable } from './tableLayout';

/** Left free on each page, for a program that sets text a little looser than was measured. */
const SLACK = 14;
/** Signatures take at least this much of what they sign on to their page. */
const SIGNED_HEIGHT = 60;

/** The least that can go on a page: a line of a text, a row of a grid, or a whole part. */
interface Slice {
  part: Part;
  height: number;
  line?: string;
  row?: Row;
  keepWithNext?: boolean;
  startsPage?: boolean;
}

const heightOf = (items: { height: number }[]): number => sum(items.map(({ height }) => height));
const gap = (): Slice => ({ part: { kind: 'gap' }, height: paper.gap, keepWithNext: true });

function sliceText(block: TextBlock, width: number): Slice[] {
  const font = textStyles[block.style];
  const keepWithNext = block.style === 'title';
  const lines = wrap(printable(block.text), width, font);
  return lines.map((line) => ({ part: block, height: font.line, line, keepWithNext }));
}

function sliceBlock(block: Block, width: number, density: Density): Slice[] {
  if (block.kind === 'text') return sliceText(block, width);
  return layOutTable(block, width, density).flatMap(({ grid, key }, across) => [
    ...grid.rows.map((row, down) => ({
      part: grid,
      height: row.height,
      row,
      startsPage: across > 0 && !down,
    })),
    ...(key ? [gap(), ...sliceText(key, width)] : []),
  ]);
}

function sliceSheet({ blocks, signatures }: Sheet, width: number, density: Density): Slice[] {
  const slices = blocks.flatMap((block, index) => {
    const before = blocks[index - 1];
    const follows =
      before?.kind === 'text' &&
      (before.style === 'title' || (block.kind === 'text' && block.style === before.style));
    return [...(before && !follows ? [gap()] : []), ...sliceBlock(block, width, density)];
  });
  if (!signatures) return slices;

  let kept = 0;
  for (const slice of [...slices].reverse()) {
    if (kept >= SIGNED_HEIGHT) break;
    slice.keepWithNext = true;
    kept += slice.startsPage ? SIGNED_HEIGHT : slice.height;
  }
  const font = textStyles.signature;
  const sides = signatures.map((side) => side.map(printable));
  const lines = Math.max(...sides.map((side) => wrap(side.join('\n'), width / 2, font).length));
  return [...slices, gap(), { part: { kind: 'signatures', sides }, height: lines * font.line }];
}

/** Joins a page's slices into parts again. */
function join(slices: Slice[]): Part[] {
  const parts: Part[] = [];
  slices.forEach(({ part, line, row }, index) => {
    if (part !== slices[index - 1]?.part)
      parts.push({ ...part, ...(row && { rows: [] }), ...(line !== undefined && { text: '' }) });
    if (row) (parts.at(-1) as Grid).rows.push(row);
    if (line) (parts.at(-1) as TextBlock).text += line;
  });
  return parts.map((part) => (part.kind === 'text' ? { ...part, text: part.text.trimEnd() } : part));
}

/** The height of slices that follow `before` on a page. A grid that starts there brings its head. */
function roomFor(slices: Slice[], before: Slice | undefined): number {
  const heads = slices.map(({ part }, index) =>
    part.kind === 'grid' && part !== (slices[index - 1] ?? before)?.part ? heightOf(part.head) : 0,
  );
  return heightOf(slices) + sum(heads);
}

function breakPages(slices: Slice[], room: number): Slice[][] {
  let page: Slice[] = [];
  const pages = [page];
  let [start, used] = [0, 0];
  slices.forEach((slice, index) => {
    if (slice.keepWithNext && index < slices.length - 1) return;
    let run = slices.slice(start, index + 1);
    start = index + 1;
    if (page.length && (run[0]?.startsPage || used + roomFor(run, page.at(-1)) > room)) {
      [page, used] = [[], 0];
      pages.push(page);
      if (run[0]?.part.kind === 'gap') run = run.slice(1);
    }
    used += roomFor(run, page.at(-1));
    page.push(...run);
  });
  return pages;
}

/** A sheet's pages, in the largest type that needs no more of them. */
export function paginate(sheet: Sheet): Page[] {
  const { landscape = false } = sheet;
  const size = paperSize(landscape);
  const width = size.width - 2 * paper.margin;
  const top = (page: number, count: number): Slice[] => [
    ...sheet.heading.flatMap((line) => sliceText(paragraph(line, 'heading'), width)),
    ...sliceText(
      paragraph(dotted(sheet.caption, count > 1 && t`Page ${page} of ${count}`), 'caption'),
      width,
    ),
    gap(),
  ];
  const room = size.height - 2 * paper.margin - SLACK - heightOf(top(99, 99));

  let best: Slice[][] = [];
  for (const density of Object.keys(densities) as Density[]) {
    const pages = breakPages(sliceSheet(sheet, width, density), room);
    if (!best.length || pages.length < best.length) best = pages;
    if (best.length === 1) break;
  }
  return best.map((slices, index) => ({
    landscape,
    parts: join([...top(index + 1, best.length), ...slices]),
  }));
}

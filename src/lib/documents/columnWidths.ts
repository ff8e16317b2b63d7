import { sum } from '@/lib/collections';
import { densities, type Density } from '@/theme/paper';
import type { Column } from './document';
import { widthOf } from './measure';

/** A column with its cells' text, the width that they need, and the width that it has. */
export interface SizedColumn extends Column {
  /** Its place in the table. */
  index: number;
  texts: string[];
  needed: number;
  width: number;
}

const TURNED = { least: 13, most: 54 };
const NAME = { least: 100, most: 190 };
const PROSE_LEAST = 40;
const TITLE_WORD_MOST = 62;

const widest = (texts: Iterable<string>, size: number, bold = false): number =>
  Math.max(0, ...[...texts].map((text) => widthOf(text, { size, bold })));

/** Gives a column the least width that it can do with. A figure never wraps. */
export function sizeColumn(column: Column, index: number, texts: string[], density: Density): SizedColumn {
  const { size } = densities[density];
  const cells = column.kind === 'prose' ? 0 : widest(new Set(texts), size, column.bold);
  const titleWord = Math.min(widest(column.title.split(/\s/), size, true), TITLE_WORD_MOST);
  const needed = Math.max(cells, titleWord) + 8;
  const width = {
    figure: needed - 3,
    turned: Math.max(TURNED.least, cells + 2),
    name: Math.min(needed, NAME.least),
    prose: PROSE_LEAST * (column.share ?? 1),
  }[column.kind];
  return { ...column, index, texts, needed, width };
}

const widthOfAll = (columns: SizedColumn[]): number => sum(columns.map(({ width }) => width));

/** Turned columns that the page cannot hold go on to further tables, which repeat the other columns. */
function splitAcross(columns: SizedColumn[], room: number): SizedColumn[][] {
  const turned = columns.filter(({ kind }) => kind === 'turned');
  for (let count = 1; ; count++) {
    const each = Math.ceil(turned.length / count);
    const parts = Array.from({ length: Math.ceil(turned.length / each) || 1 }, (_, part) => {
      const own = turned.slice(part * each, (part + 1) * each);
      return columns.filter((column) => column.kind !== 'turned' || own.includes(column));
    });
    if (each <= 1 || parts.every((part) => widthOfAll(part) <= room)) return parts;
  }
}

/** Shares out the spare width, the most needed first. */
function widen(narrow: SizedColumn[], room: number, density: Density): SizedColumn[] {
  const columns = narrow.map((column) => ({ ...column }));
  function raise(kind: Column['kind'], target: (column: SizedColumn) => number): void {
    const lack = (column: SizedColumn): number =>
      column.kind === kind ? Math.max(0, target(column) - column.width) : 0;
    const granted = Math.min(1, Math.max(0, room - widthOfAll(columns)) / (sum(columns.map(lack)) || 1));
    for (const column of columns) column.width += lack(column) * granted;
  }

  const twoLines = 2 * densities[density].line + 1;
  const withTwoLines = columns.map(({ kind, width }) =>
    kind === 'turned' ? Math.max(width, twoLines) : width,
  );
  if (sum(withTwoLines) <= room) raise('turned', () => twoLines);
  raise('name', ({ needed }) => Math.min(needed, NAME.most));
  raise('figure', ({ needed }) => needed + 4);
  raise('turned', () => TURNED.most);
  raise('prose', ({ share = 1 }) => room * share * 2);
  raise('name', () => room);
  return columns;
}

/** The columns of each table that is needed, every table exactly `room` wide. */
export function fitColumns(columns: SizedColumn[], room: number, density: Density): SizedColumn[][] {
  return splitAcross(columns, room).map((part) => widen(part, room, density));
}

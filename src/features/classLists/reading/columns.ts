import { range } from '@/lib/collections';
import { isGender, isNationalId, isNumber, isStatus, share } from './cells';
import { isPersonName } from './furniture';
import { isNameHeading, isNumberHeading } from './headings';
import { isClassLabel } from './titles';
import type { Heading } from './types';

type Kind = 'numbers' | 'names' | 'classes' | 'ids' | 'labels' | 'mixed';

/** A filled column. It spans several of the sheet's where its values wander between them. */
export interface Column {
  from: number;
  to: number;
  values: string[];
  kind: Kind;
  heading?: Heading;
}

const KINDS: [Kind, number, (cell: string) => boolean][] = [
  ['numbers', 0.5, isNumber],
  ['ids', 0.5, isNationalId],
  ['labels', 0.8, (cell) => isGender(cell) || isStatus(cell)],
  ['classes', 0.8, isClassLabel],
  ['names', 0.5, isPersonName],
];

function kindOf(values: string[]): Kind {
  const sample = values.filter(Boolean).slice(0, 100);
  return KINDS.find(([, least, test]) => share(sample, test) >= least)?.[0] ?? 'mixed';
}

export function cellIn(cells: string[], { from, to }: Column): string {
  return cells.slice(from, to + 1).find(Boolean) ?? '';
}

function filledColumns(headings: (Heading | undefined)[], rows: string[][]): Column[] {
  const columns: Column[] = [];
  for (const index of range(0, rows.reduce((most, cells) => Math.max(most, cells.length), 0) - 1)) {
    const values = rows.map((cells) => cells[index] ?? '');
    if (!values.some(Boolean)) continue;
    const kind = kindOf(values);
    const last = columns.at(-1);
    if (
      last?.kind === kind &&
      headings.slice(last.from, index + 1).filter(Boolean).length < 2 &&
      values.every((value, row) => !value || !last.values[row])
    ) {
      last.to = index;
      last.values = last.values.map((value, row) => value || (values[row] ?? ''));
    } else columns.push({ from: index, to: index, values, kind });
  }
  return columns.map((column) => ({
    ...column,
    heading: headings.slice(column.from, column.to + 1).find(Boolean),
  }));
}

function fits({ heading, kind }: Column): boolean {
  if (isNameHeading(heading)) return kind === 'names';
  return isNumberHeading(heading) ? kind === 'numbers' : kind !== 'names' && kind !== 'numbers';
}

function contradicts({ heading, kind }: Column): boolean {
  return isNameHeading(heading)
    ? kind === 'numbers' || kind === 'ids'
    : isNumberHeading(heading) && kind === 'names';
}

/** Gives each heading over an empty column to the free column beside it, trying one side first. */
function withStrayHeadings(
  own: Column[],
  headings: (Heading | undefined)[],
  side: 'right' | 'left',
): Column[] {
  const columns = own.map((column) => ({ ...column }));
  headings.forEach((heading, index) => {
    if (!heading || columns.some(({ from, to }) => from <= index && index <= to)) return;
    const isClear = (from: number, to: number): boolean => !headings.slice(from + 1, to).some(Boolean);
    const right = columns.find(({ from }) => from > index);
    const left = columns.filter(({ to }) => to < index).at(-1);
    const sides = [right && isClear(index, right.from) && right, left && isClear(left.to, index) && left];
    const taker = (side === 'right' ? sides : sides.reverse()).find(
      (column) => column && !column.heading && !contradicts({ ...column, heading }),
    );
    if (taker) taker.heading = heading;
  });
  return columns;
}

/** The filled columns with their headings. Merged cells put a value right of its heading, and centring left. */
export function findColumns(headings: (Heading | undefined)[], rows: string[][]): Column[] {
  const own = filledColumns(headings, rows);
  const [right, left] = [withStrayHeadings(own, headings, 'right'), withStrayHeadings(own, headings, 'left')];
  const score = (columns: Column[]): number =>
    columns.filter((column) => column.heading).length +
    columns.filter((column) => column.heading && fits(column)).length;
  const best = score(left) > score(right) ? left : right;
  // A header that is out of step with its rows says nothing.
  return best.some(contradicts) ? filledColumns([], rows) : best;
}

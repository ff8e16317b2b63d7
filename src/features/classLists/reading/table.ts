import { range } from '@/lib/collections';
import { alignRows } from './alignRows';
import { hasLetters, isName, isNumber, share } from './cells';
import { findColumns } from './columns';
import { isNumberedLine, isNumberedRow, isPersonName } from './furniture';
import { headingOf, isNameHeading, isNumberHeading, mentionsParent } from './headings';
import { linesToColumns } from './lines';
import { assignRoles } from './roles';
import type { Section } from './sections';
import { splitRecords } from './splitRecords';
import type { Heading, ListTable, Role, SourceRow } from './types';

interface Grid {
  headings: (Heading | undefined)[];
  rows: SourceRow[];
}

function headingsOf(header: string[]): Grid['headings'] {
  const known = header.map(headingOf);
  // Where no heading is known to mean the name, one of the unknown ones does.
  const isOther = (cell: string): boolean => (known.some(isNameHeading) ? !!cell : mentionsParent(cell));
  return header.map((cell, index) => known[index] ?? (isOther(cell) ? 'other' : undefined));
}

/** A column of "15 Ali" becomes two. */
function splitNumberedNames({ headings, rows }: Grid): Grid {
  const at = [0, 1, 2].find(
    (index) =>
      share(rows, ({ cells }) => /^\d/.test(cells[index] ?? '') && isNumberedLine(cells[index] ?? '')) > 0.5,
  );
  if (at === undefined) return { headings, rows };
  const split = <T>(items: T[], parts: T[]): T[] => [
    ...Array.from({ length: at }, (_, index) => items[index] as T),
    ...parts,
    ...items.slice(at + 1),
  ];
  const heading = headings[at];
  return {
    headings: split(headings, isNameHeading(heading) ? [undefined, heading] : [heading, undefined]),
    rows: rows.map((row) => {
      const [, number = '', name = ''] = /^(\d*[.)]?)[\s–-]*([^]*)$/.exec(row.cells[at] ?? '') ?? [];
      return row.cells.length > at ? { ...row, cells: split(row.cells, [number, name]) } : row;
    }),
  };
}

function toGrid({ header = [], rows, numbered }: Section): Grid & { isLines?: boolean } {
  const students = rows.filter(({ cells }) => numbered === 0 || isNumberedRow(cells));
  const isLine = ({ cells }: SourceRow): boolean => cells.filter(Boolean).length === 1;
  const standsUnderName = numbered === 0 && rows.some(({ cells }) => cells.length > 1) && header.length > 0;
  if (share(students, isLine) < 0.5 || standsUnderName)
    return splitNumberedNames({ headings: headingsOf(header), rows });

  // Columns may be typed with runs of spaces.
  const spaced = ({ cells }: SourceRow): string[] =>
    cells
      .join('  ')
      .trim()
      .split(/\s{2,}/);
  const widths = new Set(students.map((row) => spaced(row).length));
  const [width = 0] = widths;
  if (widths.size > 1 || width < 3) return { ...linesToColumns(header.filter(Boolean), rows), isLines: true };
  const labels = header.filter(Boolean);
  return {
    headings: labels.length === width ? headingsOf(labels) : [],
    rows: rows.map((row) => ({ ...row, cells: spaced(row) })),
  };
}

/** Leaves out what is plainly no student, and doubts what may not be one. */
function keepStudents(rows: SourceRow[], roles: Role[], isLines: boolean): SourceRow[] {
  const cellsFor = (row: SourceRow, test: (role?: Role) => boolean): string[] =>
    row.cells.filter((cell, index) => cell && test(roles[index]));
  const hasNumber = rows.map((row) =>
    cellsFor(row, (role) => role === 'counter' || role === 'schoolNo').some((cell) => /\d/.test(cell)),
  );
  const names = rows.map((row) => cellsFor(row, isNameHeading).join(' '));
  const isWhole = hasNumber.map((has, index) => has && hasLetters(names[index] ?? ''));
  const [first, last] = [isWhole.indexOf(true), isWhole.lastIndexOf(true)];
  const isNumberedList = share(isWhole, Boolean) >= 0.4;
  let isDetached = false;

  return rows.flatMap((row, index): SourceRow | [] => {
    const name = names[index] ?? '';
    isDetached ||= index > last && row.after === 'gap';
    if (!hasLetters(name)) {
      const isInList = index >= first - 1 && !isDetached && (!isLines || (index > first && index < last));
      const hasSchoolNo = cellsFor(row, (role) => role === 'schoolNo').some(isNumber);
      // A row without its number cell has its name in the number column.
      const hasShiftedName =
        index > first && !isDetached && cellsFor(row, isNumberHeading).some(isPersonName);
      if (hasShiftedName) return { ...row, doubt: 'unaligned' };
      return (isInList && hasSchoolNo) || isNumberedRow(row.cells) ? row : [];
    }
    if (hasNumber[index] || row.doubt || !isNumberedList) return row;
    const isFullName = isName(name) && /\s/.test(name);
    const isAbove = index < first && row.after !== 'header';
    if (isAbove && (!isFullName || rows.slice(index + 1, first + 1).some(({ after }) => after))) return [];
    if (index > last && (isDetached || isLines) && !isFullName) return [];
    const isSure = isFullName && !isLines && !isDetached && !roles.includes('counter');
    return isSure ? row : { ...row, doubt: 'notAStudent' };
  });
}

/** Selects the rows that define the columns. A stray row would add columns, and those could take the headings. */
function selectTypicalRows(rows: string[][]): string[][] {
  const named = rows.filter((cells) => cells.some(isPersonName));
  const numbered = named.filter((cells) => cells.some(isNumber));
  const candidates = numbered.length >= 0.4 * named.length ? numbered : named;
  if (candidates.length === 0) return rows;

  const columnCount = Math.max(...candidates.slice(0, 100).map((cells) => cells.length));
  const denseColumns = range(0, columnCount - 1).filter(
    (index) => share(candidates, (cells) => cells[index]) >= 0.8,
  );
  return candidates.filter((cells) => share(denseColumns, (index) => !cells[index]) <= 0.5);
}

/** A section's students as a table whose columns have roles. */
export function toTable(section: Section): ListTable {
  const { headings, rows, isLines = false } = toGrid(splitRecords(section));
  const columns = findColumns(headings, selectTypicalRows(rows.map(({ cells }) => cells)));
  const { roles, counterIsGuess } = assignRoles(columns);
  if (!roles.some(isNameHeading)) return { roles, counterIsGuess, rows: [] };
  return { roles, counterIsGuess, rows: keepStudents(alignRows(rows, columns, roles), roles, isLines) };
}

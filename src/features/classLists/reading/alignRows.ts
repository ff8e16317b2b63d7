import { isGender, isRemark, isStatus, share } from './cells';
import { cellIn, type Column } from './columns';
import { isNumberedLine, isNumberedRow, isPersonName } from './furniture';
import { isNameHeading } from './headings';
import type { Role, SourceRow } from './types';

const NUMBER_AND_NAME = /^(?:(\d+)[.)]?\s+)?(\d+)\s+(\p{L}\D*)\s(\p{L}+)$/u;

/** Distributes a student who was typed as one line over the table's columns. */
function alignLine(row: SourceRow, line: string, roles: Role[]): SourceRow {
  const [, counter, schoolNo, firstName, lastName] = NUMBER_AND_NAME.exec(line) ?? [];
  const isUnambiguous = roles.includes('schoolNo') && roles.includes('counter') === Boolean(counter);
  if (!schoolNo || !isUnambiguous || roles.includes('surnameFirst')) {
    const nameIndex = roles.findIndex(isNameHeading);
    return { ...row, cells: roles.map((_, index) => (index === nameIndex ? line : '')), doubt: 'unaligned' };
  }
  const values: Partial<Record<Role, string>> = {
    counter,
    schoolNo,
    firstName,
    lastName,
    fullName: `${firstName} ${lastName}`,
  };
  // Cells outside the table's columns may belong to another table.
  const doubt = row.cells.filter(Boolean).length > 1 ? 'unaligned' : row.doubt;
  return { ...row, cells: roles.map((role) => values[role] ?? ''), doubt };
}

/** Returns a test for a row with a cell too many or too few, judged by the column after the names. */
function createShiftTest(columns: Column[], roles: Role[]): (cells: string[]) => boolean {
  const lastNameIndex = roles.map(isNameHeading).lastIndexOf(true);
  const nextColumn = columns[lastNameIndex + 1];
  if (!nextColumn) return () => false;
  const isGenderColumn = share(nextColumn.values, isGender) > 0.5;
  const isOverflowColumn =
    !nextColumn.heading &&
    nextColumn.from - 1 === columns[lastNameIndex]?.to &&
    share(nextColumn.values, Boolean) < 0.5;

  return (cells) => {
    const nextCell = cells[lastNameIndex + 1];
    if (!nextCell) return isGenderColumn && isGender(cells[lastNameIndex] ?? '');
    if (!isGenderColumn && !isOverflowColumn) return false;
    const isLabel = isGender(nextCell) || isStatus(nextCell) || isRemark(nextCell);
    return !isLabel && /^\p{Lu}\p{L}+$/u.test(nextCell) && isPersonName(nextCell);
  };
}

/** Returns the rows with exactly one cell per column. A row that does not fit the columns gets a doubt. */
export function alignRows(rows: SourceRow[], columns: Column[], roles: Role[]): SourceRow[] {
  const isShifted = createShiftTest(columns, roles);
  return rows.map((row) => {
    const cells = columns.map((column) => cellIn(row.cells, column));
    const hasName = cells.some((cell, index) => cell && isNameHeading(roles[index]));
    if (hasName) return { ...row, cells, doubt: row.doubt ?? (isShifted(cells) ? 'unaligned' : undefined) };

    const filledCells = row.cells.filter(Boolean);
    const line = filledCells.join(' ');
    const isOutsideColumns =
      filledCells.length === 1 ? isNumberedLine(line) : !cells.some(Boolean) && isNumberedRow(row.cells);
    return isOutsideColumns ? alignLine(row, line, roles) : { ...row, cells };
  });
}

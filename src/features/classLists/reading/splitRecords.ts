// Rows that hold several students: lists side by side without a header, or a whole class on one line.
import { range } from '@/lib/collections';
import { fold } from '@/lib/text';
import { ascendingShare, isGender, isNumber, share } from './cells';
import { isNumberedLine, isPersonName } from './furniture';
import type { Section } from './sections';
import type { SourceRow } from './types';

const RECORD_BOUNDARY = /(?<=\p{L}[,;.]?)\s+(?=\d)/u;
// At most a counter and a school number, then at least two words.
const NUMBERED_RECORD = /^(\d{1,6}[\s.)–-]+){1,2}\p{L}\S*\s+\p{L}\D*$/u;

const isNumberedRecord = (record: string): boolean => NUMBERED_RECORD.test(record) && isNumberedLine(record);
const isFullName = (cell: string): boolean => isPersonName(cell) && /\s/.test(cell);
const getLeadingNumber = (record: string): string => /^\d*/.exec(record)?.[0] ?? '';
const getNameWords = (record: string): string[] =>
  (fold(record).match(/\p{L}+/gu) ?? []).filter((word) => !isGender(word));
const isAscending = (records: string[]): boolean =>
  records.length < 2 || ascendingShare(records.map(getLeadingNumber)) === 1;

/** Returns one line of text per student. A tab separates what were name cells. */
function findRecords({ cells }: SourceRow, isNumberedList: boolean): string[] {
  const filledCells = cells.filter(Boolean);
  if (!isNumberedList && filledCells.every(isFullName)) return filledCells;
  const line = filledCells
    .map((cell) => cell + (isNumber(cell) ? ' ' : '\t'))
    .join('')
    .trim();
  const records = line.split(RECORD_BOUNDARY);
  return records.every(isNumberedRecord) ? records : [line];
}

/** Remarks repeat and parents share the student's surname; further students do neither. */
function areExtraRecordsStudents(recordsByRow: string[][]): boolean {
  const pairs = recordsByRow.flatMap(([first = '', ...extras]) =>
    extras.map((extra) => ({ firstWords: getNameWords(first), extraWords: getNameWords(extra) })),
  );
  const distinctCount = new Set(pairs.map(({ extraWords }) => extraWords.join())).size;
  const sameSurnameRatio = share(pairs, (pair) => pair.firstWords.at(-1) === pair.extraWords.at(-1));
  return distinctCount > 0.9 * pairs.length && sameSurnameRatio < 0.5;
}

/** Returns the section with one student per row. Extra records get a doubt unless their order confirms them. */
export function splitRecords(section: Section): Section {
  const hasHeadedColumns = section.header && section.rows.some(({ cells }) => cells.length > 1);
  if (hasHeadedColumns) return section;
  const recordsByRow = section.rows.map((row) => findRecords(row, section.numbered > 0));
  if (!areExtraRecordsStudents(recordsByRow)) return section;

  const columnCount = Math.max(...recordsByRow.map((records) => records.length));
  const columns = range(0, columnCount - 1).map((index) =>
    recordsByRow.flatMap((records) => records[index] ?? []),
  );
  const isRowMajor = recordsByRow.length === 1 || isAscending(recordsByRow.flat());
  const isConfirmed = isRowMajor || columns.every(isAscending);

  const entries = section.rows.flatMap((row, rowIndex) =>
    (recordsByRow[rowIndex] ?? []).map((record, columnIndex) => {
      const doubt = isConfirmed || columnIndex === 0 ? row.doubt : 'notAStudent';
      return { columnIndex, row: { cells: [record], after: row.after, doubt } };
    }),
  );
  if (!isRowMajor) entries.sort((a, b) => a.columnIndex - b.columnIndex);
  return { ...section, rows: entries.map(({ row }) => row) };
}

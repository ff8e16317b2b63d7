import { fold, tidyLine } from '@/lib/text';
import { type Cell, ownCells } from './cells';
import { type Header, isContent, isTime, type Role } from './header';
import { extractSubheading, hasCode } from './outcomes';
import { isBreak, isWeekLabel, wordsOf } from './phrases';
import { monthOf, readWhen, type When, type WrittenDate } from './when';

/** One row of the table, sorted by what its cells are. */
export interface Line extends When {
  /** The week and date cells, as written. */
  written: string;
  /** Whether those are its own, or merged with the row above. */
  timing: 'own' | 'inherited' | 'none';
  /** From the month column, or from the start of the week cell: "Eylül 3. Hafta". */
  month: number | undefined;
  units: string[];
  topics: string[];
  code: string;
  outcomes: string[];
  /** Whether the row itself fills a unit, topic or outcome cell. */
  hasContent: boolean;
  /** Words across the row, such as "SINAV HAFTASI". */
  band: string;
  isBreak: boolean;
}

type Placed = Cell & { role: Role | 'band' };

function roleOf({ text, left, right }: Cell, { roles }: Header): Placed['role'] {
  const covered = [...new Set(roles.slice(left, right + 1))];
  if (!covered.some(isContent)) return covered.find(isTime) ?? covered[0] ?? 'other';
  if (isWeekLabel(text) && !hasCode(text)) return 'band';
  if (covered.length === 1) return covered[0] as Role;
  if (covered.some(isTime)) return 'band';
  if (covered.includes('outcome') && (hasCode(text) || (covered.length === 2 && covered[0] === 'outcome')))
    return 'outcome';
  return covered.includes('topic') && !covered.includes('outcome') ? 'topic' : 'band';
}

/** Word tables each have a grid of their own, so there a full row is matched to the header cell by cell. */
function place(row: Cell[], header: Header, isDocument: boolean): Placed[] {
  const byOrder = isDocument && row.length === header.cells.length;
  return row
    .map((cell, index) => {
      const { left, right } = (byOrder && header.cells[index]) || cell;
      return { ...cell, left, right };
    })
    .filter(({ text }) => text)
    .map((cell) => ({ ...cell, role: roleOf(cell, header) }));
}

const isPlainBreak = ({ text }: Cell): boolean =>
  isBreak(text) && !/^\s*\S*\d\.\d\S* /.test(text.replace(/\d\d?\.\d\d\.\d+/g, ''));

/** The dates in a row's week and date cells. Beside a cell that names a month, a bare number is no date. */
function collectDates(whens: When[]): WrittenDate[] {
  const withMonth = whens.filter(({ dates }) => dates.some(({ month }) => month !== undefined));
  return (withMonth.length > 0 ? withMonth : whens).flatMap(({ dates }) => dates);
}

function parseLeadingMonth(text: string): number | undefined {
  return /^\d\d?\D/.test(text) ? undefined : monthOf(fold(text.slice(0, 60)).replace(/[^a-z]/g, ''));
}

export function readLine(row: Cell[], header: Header, isDocument: boolean): Line {
  const cells = place(row, header, isDocument);
  const lastColumn = header.roles.findLastIndex((role) => role !== 'other');
  const own = ownCells(cells).filter(({ left }) => left <= lastColumn);
  const hasContent = own.some(
    (cell) =>
      cell.role !== 'band' && isContent(cell.role) && !/^[–—-]+$/.test(cell.text) && !isPlainBreak(cell),
  );
  const texts = (role: Placed['role']): string[] =>
    cells.filter((cell) => cell.role === role).map(({ text }) => text);

  // Saved as CSV, a band stands alone in its first column.
  const band = own.find(
    ({ role, text }) =>
      role === 'band' ||
      (!hasContent && role === 'other' && /\w{3} \w{3}/.test(wordsOf(text)) && !/^\d+ /.test(text)),
  );
  const times = cells
    .filter(({ role }) => role !== 'band' && isTime(role))
    .sort((a, b) => Number(a.role === 'end date') - Number(b.role === 'end date'));
  if (times.length === 0 && band && /^\d+\. ?hafta/i.test(band.text)) times.push(band);
  const whens = times.map(({ text, role }) => readWhen(text, role === 'week' ? 'week' : 'date'));
  const lineIsBreak = !hasContent && own.some(isPlainBreak);
  const hasTopicColumn = header.roles.includes('topic');
  const content = (role: Role): string[] => (lineIsBreak ? [] : texts(role));

  return {
    numbers: whens.find(({ numbers }) => numbers.length > 0)?.numbers ?? [],
    dates: collectDates(whens),
    written: tidyLine(times.map(({ text }) => text.slice(0, 300)).join(' · ')),
    timing: ownCells(times).length > 0 ? 'own' : times.length > 0 ? 'inherited' : 'none',
    month: parseLeadingMonth(texts('month')[0] ?? times[0]?.text ?? ''),
    units: content('unit'),
    topics: hasTopicColumn ? content('topic') : content('outcome').map(extractSubheading),
    code: content('code').join('\n'),
    outcomes: content('outcome'),
    hasContent,
    band: band && !isBreak(band.text) ? tidyLine(band.text).replace(/ ?\*{1,3}$/, '') : '',
    isBreak: lineIsBreak,
  };
}

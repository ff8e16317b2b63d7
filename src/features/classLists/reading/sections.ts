import { isName, plainWords } from './cells';
import {
  asFooter,
  isFurniture,
  isNumberedRow,
  isPersonName,
  isStaffLine,
  resemblesStudent,
} from './furniture';
import { asHeader, headingOf, isGroupRow, isNameHeading, stackHeaders } from './headings';
import { isClassLabel, parseTitle } from './titles';
import type { SourceRow, Title } from './types';

/** The rows under one title and one header. */
export interface Section {
  title?: Title;
  header?: string[];
  rows: SourceRow[];
  /** How many of the rows have a number and a name. */
  numbered: number;
  endsAtHeader?: boolean;
}

const layoutOf = (header: string[] = []): string => header.map(plainWords).join('|').replace(/\|+$/, '');

const isSameClass = (a: Title | undefined, b: Title): boolean =>
  a?.name === b.name && a.stream === b.stream && a.grade === b.grade;

const hasNameUnderHeading = (cells: string[], header: string[] = []): boolean =>
  header.some((heading, index) => isNameHeading(headingOf(heading)) && isPersonName(cells[index] ?? ''));

/** Sorts a sheet's rows into titles, headers, footers and rows that may be students. */
export function splitSections(rows: SourceRow[]): Section[] {
  let section: Section = { rows: [], numbered: 0 };
  const sections = [section];
  let after: SourceRow['after'];
  let headerAbove: string[] | undefined;

  function open(title?: Title, header?: string[]): void {
    section = { title, header, rows: [], numbered: 0 };
    sections.push(section);
  }

  function takeHeader(own: string[], above: string[] = []): string[] {
    const upper = headerAbove ?? (isGroupRow(above) ? above : undefined);
    if (upper && section.rows.at(-1)?.cells === upper) section.rows.pop();
    const header = upper ? stackHeaders(upper, own) : own;
    const { title } = section;
    // The upper row of a header has opened a section of its own.
    if (section.rows.length === 0 && sections.length > 1) sections.pop();
    section = sections.at(-1) ?? section;
    if (title !== section.title || layoutOf(header) !== layoutOf(section.header)) {
      section.endsAtHeader = title === section.title;
      open(title, header);
    }
    after = 'header';
    return header;
  }

  function takeFurniture(text: string, title?: Title): void {
    const last = section.rows.at(-1);
    const footer = asFooter(text);
    if (title && (title.name || title.grade !== section.title?.grade)) {
      if (!isSameClass(section.title, title)) open(title, section.header);
    } else if (last && footer) {
      last.footer = { total: footer.total ?? last.footer?.total };
    } else if (last && isStaffLine(text) && !/:\s*\S/.test(text) && !after && !isNumberedRow(last.cells)) {
      // The name over "Okul Müdürü" is a signature.
      if (section.numbered > 0 || last.after === 'gap') section.rows.pop();
    }
    after ??= 'gap';
  }

  function takeRow(row: SourceRow): void {
    const filled = row.cells.filter(Boolean);
    const [first = ''] = filled;
    const isNumbered = isNumberedRow(row.cells);
    if (!isNumbered && !row.doubt) {
      const text = filled.join(' ');
      const isInsideList = after === 'header' || (!after && section.numbered > 0);
      if (isInsideList && resemblesStudent(text)) return takeRow({ ...row, doubt: 'notAStudent' });
      const hasClassColumn = !section.header || section.header.map(headingOf).includes('className');
      const isStudent =
        filled.length > 1 &&
        (isPersonName(first) ||
          (hasClassColumn && isClassLabel(first) && isPersonName(filled[1] ?? '')) ||
          (after !== 'gap' &&
            hasNameUnderHeading(row.cells, section.header) &&
            !isStaffLine(text) &&
            !first.endsWith(':')));
      const title = isStudent ? undefined : parseTitle(text);
      const isPastFooter = after !== 'header' && section.rows.at(-1)?.footer;
      const isOther =
        !isStudent && (title || isFurniture(first) || (!filled.some(isName) && isFurniture(text)));
      if (!first || isOther || isPastFooter || asFooter(text)) return takeFurniture(text, title);
    }
    section.rows.push({ ...row, after });
    section.numbered += Number(isNumbered);
    after = undefined;
  }

  /** Directly below a student, one heading word is data: the surname Sıra, or "No" as an answer. */
  function continuesList(cells: string[]): boolean {
    const isBelowStudent = !!section.header && section.rows.length > 0 && !after;
    return isBelowStudent && cells.filter(headingOf).length === 1 && !headingOf(cells.find(Boolean) ?? '');
  }

  rows.forEach((row, index) => {
    const candidate = asHeader(row.cells);
    const isRepeat = candidate && layoutOf(candidate) === layoutOf(section.header);
    const header = candidate && (isRepeat || !continuesList(candidate)) ? candidate : undefined;
    headerAbove = header && takeHeader(header, rows[index - 1]?.cells);
    if (!header) takeRow(row);
  });
  return sections.filter((found) => found.rows.length > 0);
}

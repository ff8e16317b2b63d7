import type { Sheet } from '@/lib/tables/sheet';
import { tidyLine } from '@/lib/text';
import { type Cell, cellsOf, ownCells, resolveDittoMarks } from './cells';
import { findNextHeader, type Header, headerAt } from './header';
import { type Line, readLine } from './line';
import { hasCode } from './outcomes';
import { isClosing, isJobTitle, isPlanTitle, isUnitHeading, isWeekLabel, wordsOf } from './phrases';
import type { When } from './when';

/** The rows under one week or date cell. */
export interface Entry extends When, Pick<Line, 'written' | 'month'> {
  lines: Line[];
  /** From a band above it. */
  unit: string;
}

/** What stands under one header. */
export interface Table {
  /** The lines of text above it. */
  titles: string[];
  entries: Entry[];
}

const MOST_WORDS_IN_A_DATE = 6;
const SEPARATOR = /^[–—=_-]+$/;

const hasCodedOutcome = (line: Line): boolean => line.code !== '' || line.outcomes.some(hasCode);
const textsOf = (row: Cell[] = []): string[] => ownCells(row).map(({ text }) => text);

/** Footnotes and signatures hold dates too. */
function opensWeek(line: Line, texts: string[]): boolean {
  if (line.timing !== 'own' || line.numbers.length + line.dates.length === 0) return false;
  if (hasCodedOutcome(line)) return true;
  if (isClosing(line.written) || isUnitHeading(line.written) || isPlanTitle(line.written)) return false;
  if (line.numbers.length === 0 && line.dates.length === 1 && texts.some((text) => /uygundur/i.test(text)))
    return false;
  return line.hasContent || wordsOf(line.written).split(' ').length <= MOST_WORDS_IN_A_DATE;
}

/** Whether most rows that have only a week number are matched by a row that has only dates. */
function hasSeparateDateRows(weekLines: Line[]): boolean {
  const dateRowCount = weekLines.filter(({ numbers }) => numbers.length === 0).length;
  const numberRowCount = weekLines.filter(({ dates }) => dates.length === 0).length;
  return dateRowCount * 2 > numberRowCount;
}

interface Body {
  entries: Entry[];
  /** The text after the last week, which may be the next table's title. */
  rest: string[];
}

function readBody(rows: Cell[][], header: Header, isDocument: boolean, titles: string[]): Body {
  const lines = resolveDittoMarks(rows).map((row) => readLine(row, header, isDocument));
  const opening = lines.map((line, index) => opensWeek(line, textsOf(rows[index])));
  const lastWeek = opening.lastIndexOf(true);
  const hasDateRows = hasSeparateDateRows(lines.filter((_, index) => opening[index]));
  const entries: Entry[] = [];
  let unit = titles.findLast(isUnitHeading) ?? '';
  let month: number | undefined;
  let isOpen = false;
  let isClosed = false;

  lines.forEach((line, index) => {
    const texts = textsOf(rows[index]);
    const last = entries.at(-1);
    const open = (when: Pick<Entry, 'numbers' | 'dates' | 'written'>): void => {
      entries.push({
        numbers: when.numbers,
        dates: when.dates,
        written: when.written,
        month,
        unit,
        lines: [line],
      });
      [isOpen, isClosed] = [true, false];
    };
    month = line.month ?? month;

    if (opening[index]) {
      // The number in one row, and its dates in the next.
      const completes =
        isOpen && last?.numbers.length && !last.dates.length && !line.numbers.length && !line.isBreak;
      if (completes && (hasDateRows || !line.hasContent))
        Object.assign(last, { dates: line.dates, lines: [...last.lines, line] });
      else open(line);
    } else if (line.timing === 'inherited' && isOpen) last?.lines.push(line);
    else if (line.isBreak) isOpen = false;
    else if (isUnitHeading(line.written || (line.hasContent ? '' : (texts[0] ?? ''))))
      unit = tidyLine(texts.join(' '));
    else if (
      !hasCodedOutcome(line) &&
      (isClosed || endsTable(line, texts, index > lastWeek ? textsOf(rows[index + 1]) : undefined))
    )
      [isOpen, isClosed] = [false, true];
    else if (isOpen && !last?.lines.some((own) => own.hasContent || own.isBreak) && line.timing === 'none')
      last?.lines.push(line);
    else if (line.hasContent)
      open({ numbers: [], dates: [], written: isWeekLabel(line.written) ? '' : line.written });
  });
  return { entries, rest: rows.slice(lastWeek + 1).map(titleOf) };
}

/** `below` is the next row's text, given only after the last week. */
function endsTable(line: Line, texts: string[], below: string[] | undefined): boolean {
  if (texts.some(isClosing)) return true;
  if (!below) return false;
  const isSentence = line.outcomes.some((text) => /([a-zçğıöşü]\.|bilme)$/.test(text));
  return !isSentence && (line.timing === 'own' || below.some(isJobTitle));
}

const titleOf = (row: Cell[]): string => tidyLine(textsOf(row).join(' ').slice(0, 400));

/** A sheet's tables: each runs from a header to the next one. */
export function findTables(sheet: Sheet): Table[] {
  const rows = cellsOf(sheet).filter((row) => !textsOf(row).every((text) => SEPARATOR.test(text)));
  const headers: (Header & { top: number })[] = [];
  for (let top = 0; top < rows.length; top += 1) {
    const previous = headers.at(-1);
    const header = previous ? findNextHeader(rows, top, previous) : headerAt(rows, top);
    if (!header) continue;
    headers.push({ ...header, top });
    top += header.height - 1;
  }

  let above = rows.slice(0, headers[0]?.top ?? 0).map(titleOf);
  return headers.map((header, index) => {
    const titles = above;
    const body = rows.slice(header.top + header.height, headers[index + 1]?.top);
    const { entries, rest } = readBody(body, header, sheet.name === '', titles);
    above = rest;
    return { titles, entries };
  });
}

import { groupBy } from '@/lib/collections';
import { ascendingShare, asNumber, isName } from './cells';
import { isNameHeading } from './headings';
import { type Section, splitSections } from './sections';
import { toTable } from './table';
import { parseTitle } from './titles';
import type { FoundClass, ListTable, SourceRow, Title } from './types';

const UNTITLED: Title = { name: '', stream: '' };

/** One table may hold a whole school, with the class beside each student or beside the first of them. */
function splitByClassColumn(table: ListTable, title = UNTITLED): FoundClass[] {
  const columns = table.roles.flatMap((role, index) => (role === 'className' ? index : []));
  let parts: string[] = [];
  const placed = table.rows.map((row) => {
    parts = columns.map((column, index) => row.cells[column] || (parts[index] ?? ''));
    const label = [...parts].sort().join(' ').trim();
    const own = [label, `${title.grade ?? ''} ${label}`, `${label}. sınıf`].map(parseTitle).find(Boolean);
    return { row, title: own ?? (label ? { name: label, stream: '' } : title) };
  });
  return [
    ...groupBy(placed, ({ title: { name, grade, stream } }) => [name, grade, stream].join()).values(),
  ].map((group) => ({
    ...table,
    ...(group[0]?.title ?? title),
    rows: group.map(({ row }) => row),
  }));
}

/** Without titles, a class ends where the counter starts again or, with no counter, at a footer. */
function splitAtRestarts(table: ListTable, title = UNTITLED): FoundClass[] {
  const cell = (row: SourceRow | undefined, role: 'counter' | 'schoolNo'): string =>
    row?.cells[table.roles.indexOf(role)] ?? '';
  const value = (row: SourceRow | undefined, role: 'counter' | 'schoolNo'): number =>
    Number(asNumber(cell(row, role)));

  function startsClass(row: SourceRow, next: SourceRow | undefined, above: SourceRow[]): boolean {
    const last = above.at(-1);
    const counter = value(row, 'counter');
    if (counter === value(last, 'counter') + 1) return false;
    if (last?.footer) return true;
    if (counter === 1)
      return above.some((other) => cell(other, 'counter')) && (!!row.after || value(next, 'counter') === 2);
    return (
      row.after === 'header' &&
      value(row, 'schoolNo') < value(last, 'schoolNo') &&
      ascendingShare(above.map((other) => cell(other, 'schoolNo'))) === 1
    );
  }

  const groups: SourceRow[][] = [];
  table.rows.forEach((row, index) => {
    const group = groups.at(-1);
    if (group && !startsClass(row, table.rows[index + 1], group)) group.push(row);
    else groups.push([row]);
  });
  return groups.map((rows, index) => ({
    ...table,
    ...(index === 0 ? title : UNTITLED),
    rows,
    total: rows.at(-1)?.footer?.total,
  }));
}

/** Whether a table without a header holds students, and not other data with a column of words. */
function holdsStudents({ roles, rows }: ListTable): boolean {
  const names = rows.map(({ cells }) =>
    cells.filter((cell, index) => isNameHeading(roles[index]) && isName(cell)).join(' '),
  );
  const distinctCount = new Set(names.filter(Boolean)).size;
  const hasSurnames = names.some((name) => /\s/.test(name));
  return (
    distinctCount >= rows.length / 2 &&
    (hasSurnames || roles.includes('schoolNo') || !roles.includes('other'))
  );
}

function classesIn(section: Section): FoundClass[] {
  const table = toTable(section);
  if (!section.header && !holdsStudents(table)) return [];
  const last = table.rows.at(-1);
  if (last) last.footer ??= section.rows.at(-1)?.footer;
  if (!table.roles.includes('className')) return splitAtRestarts(table, section.title);
  const [only, ...others] = splitByClassColumn(table, section.title);
  if (!only || others.length > 0) return only ? [only, ...others] : [];
  return [{ ...only, ...(!only.name && section.title), total: last?.footer?.total }];
}

const hasOwnHeader = ({ rows }: Section): boolean => rows.some(({ after }) => after === 'header');

/** Beside a real list, a few loose lines are a letterhead or a note, not a class. */
function isAside(section: Section, all: Section[]): boolean {
  const isSolid = (other: Section): boolean => hasOwnHeader(other) || other.numbered >= 3;
  if (isSolid(section)) return false;
  if (section.endsAtHeader && all.some(isSolid)) return true;
  return !section.title && all.some((other) => isSolid(other) || (other.title && section.rows.length < 3));
}

/** A special class shares its grade and branch with an ordinary one, which keeps the plain name. */
function withDistinctNames(classes: FoundClass[]): FoundClass[] {
  const namesakes = groupBy(
    [...classes].sort((a, b) => a.stream.length - b.stream.length),
    ({ name }) => name,
  );
  return classes.map((found) => {
    const place = namesakes.get(found.name)?.indexOf(found) ?? 0;
    return found.name && place > 0 ? { ...found, name: `${found.name} (${place + 1})` } : found;
  });
}

/** The one interpreter: the classes in the rows of any source. */
export function findClasses(sheets: { name: string; rows: SourceRow[] }[], fileName = ''): FoundClass[] {
  const parts = sheets.map(({ name, rows }) => ({ tab: parseTitle(name), sections: splitSections(rows) }));
  const all = parts.flatMap(({ sections }) => sections);
  const classes = parts.flatMap(({ tab, sections }) => {
    const found = sections.filter((section) => !isAside(section, all)).flatMap(classesIn);
    // A copied sheet often keeps the old title, so its tab is trusted first.
    return found.map((own) =>
      found.length === 1 && tab?.name
        ? { ...own, ...tab, stream: own.stream }
        : { ...own, grade: own.grade ?? (own.name ? undefined : tab?.grade) },
    );
  });
  const [only] = classes;
  return only && classes.length === 1 && !only.name
    ? [{ ...only, ...parseTitle(fileName) }]
    : withDistinctNames(classes);
}

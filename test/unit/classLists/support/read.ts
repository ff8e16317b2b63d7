import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findProblems } from '@/features/classLists/problems';
import { listRows } from '@/features/classLists/reading/listRows';
import { readListFile, readPastedList } from '@/features/classLists/reading/readList';

export const loadFixture = (name) =>
  new Uint8Array(readFileSync(path.join(__dirname, '../../../fixtures/classLists', name)));

export const formatStudent = ({ schoolNo, firstName, lastName }) => `${schoolNo}|${firstName}|${lastName}`;

/** Formats a class's rows as "15|Ali|Kaya", with " (red)" after a row that has a problem. */
export function formatRows(foundClass) {
  const rows = listRows(foundClass);
  const problems = findProblems(rows);
  return rows.map((row, index) => formatStudent(row) + (problems[index] ? ' (red)' : ''));
}

export async function readRowsByClass(bytes, options = {}) {
  const classes = await readListFile({ name: 'list', bytes }, options);
  return classes.map(formatRows);
}

export const readLines = (lines) => readPastedList(lines.join('\n'));

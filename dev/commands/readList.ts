// Prints, as JSON, the classes that the app finds in a file. A picture is read as if the camera had taken it.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { LIMITS } from '@/config/limits';
import { refusalOf } from '@/features/classLists/limit';
import { findProblems, totalWarning } from '@/features/classLists/problems';
import { listRows } from '@/features/classLists/reading/listRows';
import { readListFile, readRecognisedList } from '@/features/classLists/reading/readList';
import type { FoundClass } from '@/features/classLists/reading/types';
import { UserError } from '@/lib/errors';
import { collectPages } from '@/lib/tables/pdf/collectPages';
import type { PdfMessage } from '@/lib/tables/pdf/messages';
import { kindOfFile, type Sheet } from '@/lib/tables/readTables';
import { checkFileSize, damaged } from '@/lib/tables/refusals';

async function readPdf(bytes: Uint8Array): Promise<Sheet[]> {
  const { extractText } = await import('@/lib/tables/pdf/extractText');
  const messages: PdfMessage[] = [];
  await extractText(new Uint8Array(bytes), (message) => messages.push(message));
  return messages.map(collectPages()).at(-1) ?? [];
}

async function read(file = ''): Promise<FoundClass[]> {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new UserError('No such file. Usage: npm run -s read:list -- FILE');
  checkFileSize(stats.size, LIMITS.fileBytes);
  const bytes = readFileSync(file);
  if (kindOfFile(bytes) !== 'picture') return readListFile({ name: path.basename(file), bytes }, { readPdf });
  const { recognise } = await import('../recogniser');
  return readRecognisedList([await recognise(bytes).catch(() => Promise.reject(damaged()))]);
}

function describe(found: FoundClass): object {
  const rows = listRows(found);
  const [problems, refusal] = [findProblems(rows), refusalOf(found)];
  return {
    name: found.name,
    grade: found.grade,
    warning: totalWarning(found, rows.length),
    students: rows.map(({ schoolNo, firstName, lastName }, index) => ({
      schoolNo,
      firstName,
      lastName,
      problem: refusal ?? problems[index]?.reason,
    })),
  };
}

// Libraries log their warnings, and the output must be one JSON value.
console.log = console.error;

const result = await read(process.argv[2]).then(
  (classes) => ({ classes: classes.map(describe) }),
  (error: unknown) => {
    if (!(error instanceof UserError)) throw error;
    process.exitCode = 1;
    return { error: error.message };
  },
);
process.stdout.write(`${JSON.stringify(result)}\n`);

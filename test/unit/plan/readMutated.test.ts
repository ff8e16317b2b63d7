import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { finalWeeks, previewWeeks } from '@/features/plan/import/draft';
import { readPlans } from '@/features/plan/reading/readPlans';
import { UserError } from '@/lib/errors';
import { readTables } from '@/lib/tables/readTables';
import EXPECTED from '../../fixtures/plans/expected.json';
import { CALENDAR, expectValidSchedule, readFixture } from './support';

const FILE_NAMES = Object.keys(EXPECTED);
const fileNameArbitrary = fc.constantFrom(...FILE_NAMES);
const indexArbitrary = fc.noBias(fc.nat());
const byteEditsArbitrary = fc.array(fc.tuple(indexArbitrary, fc.nat(255)), { minLength: 1 });

const cellTextArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789./- \n', ' Hafta', ' Şubat', ' Ekim', '2026', '9999') }),
  fc.constantFrom(
    '',
    '"',
    'HAFTA',
    'TARİH',
    'KONU',
    'ARA TATİL',
    'UYGUNDUR',
    '00.00.0000',
    '99. Hafta',
    '1-99. Hafta',
  ),
  fc.constantFrom('1.', ' ', '(', 'A.', 'FB.5.1.1\n').map((text) => `${text.repeat(5000)}x`),
);

function editBytes(bytes, edits) {
  const edited = bytes.slice();
  for (const [index, value] of edits) edited[index % edited.length] = value;
  return edited;
}

async function expectWeeksOrUserError(loadSheets) {
  try {
    for (const draft of await readPlans(await loadSheets(), CALENDAR))
      for (const calendar of [CALENDAR, draft.calendar])
        expectValidSchedule(finalWeeks(previewWeeks(draft, calendar)));
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
  }
}

test('a corrupted or truncated file gives valid weeks or a clear error', async () => {
  await fc.assert(
    fc.asyncProperty(fileNameArbitrary, byteEditsArbitrary, fc.nat(40_000), (fileName, edits, length) =>
      expectWeeksOrUserError(() => readTables(editBytes(readFixture(fileName), edits).slice(0, length))),
    ),
  );
});

test('a file with corrupted XML gives valid weeks or a clear error', async () => {
  await fc.assert(
    fc.asyncProperty(fileNameArbitrary, byteEditsArbitrary, (fileName, edits) => {
      const parts = unzipSync(readFixture(fileName));
      const partName = Object.keys(parts).find((name) => /(document|sheet1)\.xml$/.test(name));
      const bytes = zipSync({ ...parts, [partName]: editBytes(parts[partName], edits) }, { level: 0 });
      return expectWeeksOrUserError(() => readTables(bytes));
    }),
  );
});

test('a sheet with replaced cells and moved rows gives valid weeks or a clear error', async () => {
  const sheets = (await Promise.all(FILE_NAMES.map((name) => readTables(readFixture(name))))).flat();
  const cellEditsArbitrary = fc.array(fc.tuple(indexArbitrary, fc.nat(6), cellTextArbitrary), {
    maxLength: 30,
  });
  const rowMovesArbitrary = fc.array(fc.tuple(indexArbitrary, indexArbitrary), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      indexArbitrary,
      cellEditsArbitrary,
      rowMovesArbitrary,
      (sheetIndex, cellEdits, rowMoves) => {
        const sheet = sheets[sheetIndex % sheets.length];
        const rows = sheet.rows.map((row) => [...row]);
        for (const [row, column, text] of cellEdits) rows[row % rows.length].splice(column, 1, text);
        for (const [from, to] of rowMoves)
          rows.splice(to % rows.length, 0, ...rows.splice(from % rows.length, 1));
        return expectWeeksOrUserError(() => [{ ...sheet, rows }]);
      },
    ),
  );
});

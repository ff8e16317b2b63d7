import fc from 'fast-check';
import { KINDS } from '@/features/export/choice';
import { loadMaterial } from '@/features/export/repository';
import { loadHome } from '@/features/home/home';
import { UserError } from '@/lib/errors';
import { documentOf, pagesOf } from '../export/support';
import { createBackup, createSchoolDatabase, editBackup, restoreBackup } from './support';

const pickItem = (items, index) => items[index % items.length];
const pickRows = (tables, tableIndex) => pickItem(Object.values(tables), tableIndex).rows;

const index = fc.noBias(fc.nat());
const cellValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom(null, 0, 1, -1, 2.5, 0.001, 1000, 8e15),
  fc.constantFrom('', '[]', '0601', '1e5', 'class', 'class-student-1', '"]],\\u0041\r\n--'),
  fc.constantFrom('0000-01-01', '9999-12-31', '2027-02-30', '-0001-01-01', '0000-0001', '9999-9999'),
);

const spliceText = fc.tuple(index, fc.nat(12), fc.string({ maxLength: 3 })).map(
  ([offset, deleteCount, insertion]) =>
    (text) =>
      text.slice(0, offset % text.length) + insertion + text.slice((offset % text.length) + deleteCount),
);
const replaceCell = fc
  .tuple(index, index, index, cellValue)
  .map(([tableIndex, rowIndex, columnIndex, value]) =>
    editBackup((_, tables) => {
      const row = pickItem(pickRows(tables, tableIndex), rowIndex);
      row[columnIndex % row.length] = value;
    }),
  );
const deleteRow = fc
  .tuple(index, fc.nat(5))
  .map(([tableIndex, rowIndex]) =>
    editBackup((_, tables) => pickRows(tables, tableIndex).splice(rowIndex, 1)),
  );

/** Throws if Home or any document cannot be built from the restored rows. */
async function loadHomeAndDocuments(database) {
  await database.read((db) => loadHome(db, undefined, '2026-12-09'));
  const material = await database.read((db) => loadMaterial(db, 'class'));
  for (const kind of KINDS) {
    const document = documentOf(material, { kind, period: 'year' }, ['class-note-0']);
    if (document) pagesOf(document);
  }
}

test('a mutated backup either restores to usable records, or is rejected and changes nothing', async () => {
  const original = await createBackup(await createSchoolDatabase({}));
  const database = await createSchoolDatabase({ id: 'existing' });
  const mutatedText = fc
    .oneof(spliceText, replaceCell, replaceCell, deleteRow)
    .map((mutate) => mutate(original));

  await fc.assert(
    fc.asyncProperty(fc.noShrink(mutatedText), async (text) => {
      database.driver.log.length = 0;
      const textBefore = await createBackup(database);
      const error = await restoreBackup(database, text).catch((error) => error);
      if (error) {
        expect(error).toBeInstanceOf(UserError);
        expect(await createBackup(database)).toBe(textBefore);
        return;
      }
      expect(JSON.parse(await createBackup(database)).tables).toEqual(JSON.parse(text).tables);
      expect(await database.driver.all('pragma foreign_key_check')).toEqual([]);
      await loadHomeAndDocuments(database);
      await database.driver.exec('delete from ReplacedData');
    }),
    { numRuns: 2 * fc.readConfigureGlobal().numRuns },
  );
});

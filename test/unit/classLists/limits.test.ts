import { randomBytes } from 'node:crypto';
import { zipSync } from 'fflate';
import { LIMITS } from '@/config/limits';
import { range } from '@/lib/collections';
import { createMarkupScanner } from '@/lib/tables/dimensions';
import { collectPages } from '@/lib/tables/pdf/collectPages';
import { readTables } from '@/lib/tables/readTables';
import { schoolClasses, schoolListXls } from '../../../dev/sample/schoolList';
import { readRowsByClass } from './support/read';
import { encodeUtf8, joinCells, writeHtml, writeWorkbook } from './support/write';

const WRITERS = {
  csv: (rows) => encodeUtf8(joinCells(rows, ';')),
  html: (rows) => encodeUtf8(writeHtml(rows)),
  xlsx: (rows) => writeWorkbook({ Sheet1: rows }),
  xls: (rows) => writeWorkbook({ Sheet1: rows }, 'biff8'),
};

/** Returns a zip whose one entry inflates to 1 MB, whatever `declaredSize` its central directory gives. */
function writeZip(declaredSize) {
  const zip = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(randomBytes(1024 * 1024)) }));
  zip.writeUInt32LE(declaredSize, zip.lastIndexOf('PK\x01\x02') + 24);
  return new Uint8Array(zip);
}

describe.each(Object.entries(WRITERS))('%s', (_, writeFile) => {
  test('200 columns are read', async () => {
    const [sheet] = await readTables(writeFile([range(1, 200)]));
    expect(sheet.rows.flat()).toHaveLength(200);
  });

  test('201 columns are refused', async () => {
    await expect(readTables(writeFile([range(1, 201)]))).rejects.toThrow('limit of 200 columns');
  });
});

test.each(['csv', 'html', 'xlsx'])('20,001 rows of %s are refused', async (format) => {
  const bytes = WRITERS[format](range(1, 20_001).map((value) => [value]));
  await expect(readTables(bytes)).rejects.toThrow('limit of 20,000 rows');
});

test('trailing separators do not count as columns', async () => {
  const bytes = encodeUtf8(`12;Ali Kaya${';'.repeat(1000)}\n15;Elif Tan`);
  expect(await readRowsByClass(bytes)).toEqual([['12|Ali|Kaya', '15|Elif|Tan']]);
});

test.each([
  ['Excel rows', '<row r="1"><c r="A1"><v>1</v></c></row>'],
  ['Word table rows', '<w:tr><w:tc><w:p><w:t>a</w:t></w:p><w:p><w:t>b</w:t></w:p></w:tc></w:tr>'],
  ['Word paragraphs', '<w:p><w:r><w:t>a</w:t></w:r></w:p>'],
])('%s are counted before parsing', (_, row) => {
  const scanMarkup = createMarkupScanner();
  scanMarkup(row.repeat(LIMITS.fileRows));
  expect(() => scanMarkup(row)).toThrow('limit of 20,000 rows');
});

test('formatted rows without values do not count', () => {
  const row = '<row><c s="1"/><c t="str"><f>A1</f><v></v></c></row>';
  expect(() => createMarkupScanner()(row.repeat(LIMITS.fileRows + 1))).not.toThrow();
});

test('a file over 20 MB is refused', async () => {
  await expect(readTables(new Uint8Array(LIMITS.fileBytes + 1))).rejects.toThrow('limit of 20 MB');
});

test('a zip that declares a gigabyte is refused', async () => {
  await expect(readTables(writeZip(1e9))).rejects.toThrow('unpacks to more than the limit of 100 MB');
});

test('a zip entry that inflates past its declared size is refused', async () => {
  await expect(readTables(writeZip(100))).rejects.toThrow('It is damaged');
});

test('a PDF of 201 pages is refused before any page is read', () => {
  expect(() => collectPages()({ type: 'opened', pageCount: 201 })).toThrow('limit of 200 pages');
});

test('a class of 81 is refused with its count', async () => {
  await expect(readRowsByClass(schoolListXls(schoolClasses(1, 81)))).rejects.toThrow(
    'This list has 81 students. One import takes at most 80 for a class.',
  );
});

test('the limit of 80 applies to each class, not to the file', async () => {
  const classes = await readRowsByClass(schoolListXls(schoolClasses(2, 80)));
  expect(classes.map((rows) => rows.length)).toEqual([80, 80]);
});

import { CFB } from 'xlsx';
import { totalWarning } from '@/features/classLists/problems';
import { readListFile } from '@/features/classLists/reading/readList';
import { collectPages } from '@/lib/tables/pdf/collectPages';
import { schoolClasses, schoolListRows, schoolListXls } from '../../../dev/sample/schoolList';
import expected from '../../fixtures/classLists/expected.json';
import { setUpPdfPage } from './support/pdfPage';
import { formatRows, formatStudent, loadFixture, readRowsByClass } from './support/read';
import { encodeUtf8, writeWorkbook } from './support/write';

const readPdf = setUpPdfPage();
const readClasses = (bytes, name = 'list') => readListFile({ name, bytes }, { readPdf });

test.each(Object.keys(expected))('%s is read by its content', async (name) => {
  expect(await readRowsByClass(loadFixture(name), { readPdf })).toEqual(expected[name]);
});

test.each([
  ['a truncated workbook', loadFixture('cut-short.xlsx'), 'It is damaged'],
  ['a PDF with a password', loadFixture('password-protected.pdf'), 'It is protected by a password'],
  ['an RTF file', encodeUtf8('{\\rtf1 15 Ali Kaya}'), 'It is an RTF file. Save it as .docx'],
  ['a picture', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'It is a picture. Scan the list with the camera'],
  ['an empty file', new Uint8Array(), 'It is empty'],
])('%s is refused with its cause', async (_, bytes, cause) => {
  await expect(readClasses(bytes)).rejects.toThrow(`Couldn't read this file. ${cause}`);
});

test.each([
  ['WordDocument', 'It is an old Word file (.doc). Save it as .docx'],
  ['EncryptedPackage', 'It is protected by a password'],
])('a compound file with the stream %s is refused with its cause', async (streamName, cause) => {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, streamName, [1, 2, 3]);
  await expect(readClasses(new Uint8Array(CFB.write(container)))).rejects.toThrow(cause);
});

test('a PDF without text suggests the camera', () => {
  const collect = collectPages();
  collect({ type: 'opened', pageCount: 1 });
  expect(() => collect({ type: 'page', texts: [] })).toThrow('This PDF is a scan');
});

test('progress rises with each page of a PDF', async () => {
  const fractions = [];
  const onProgress = async (fraction) => fractions.push(fraction);
  await readRowsByClass(loadFixture('eokul-3-classes.pdf'), { readPdf, onProgress });
  expect(new Set(fractions).size).toBeGreaterThan(3);
  expect(fractions).toEqual([...fractions].sort());
});

test('a whole-school file gives every class with its name, grade and students', async () => {
  const school = schoolClasses(30);
  const classes = await readClasses(schoolListXls(school));
  expect(classes.map((found) => [found.name, found.grade, formatRows(found)])).toEqual(
    school.map(({ name, students }) => [name, parseInt(name), students.map(formatStudent)]),
  );
});

test("a missing row is reported against the footer's total", async () => {
  const rows = schoolListRows(schoolClasses(1, 10)).filter(([counter]) => counter !== 4);
  const [found] = await readClasses(writeWorkbook({ Sheet1: rows }));
  expect(totalWarning(found, found.rows.length)).toBe(
    'The list gives its total as 10, but the rows here come to 9.',
  );
});

test("a sheet's name names its class", async () => {
  const classes = await readClasses(loadFixture('teacher-sheet-per-class.xlsx'));
  expect(classes.map(({ name }) => name)).toEqual(['7-A', '7-B']);
});

test("the file's name names a class that has no title", async () => {
  const [found] = await readClasses(loadFixture('eokul-middle-school.XLS'), '6B liste.xls');
  expect(found).toMatchObject({ name: '6-B', grade: 6 });
});

test('a row with all numbers in one cell and all names in the next is split', async () => {
  const bytes = writeWorkbook({ Sheet1: [['101\n205', 'Ali Kaya\nElif Tan']] });
  expect(await readRowsByClass(bytes)).toEqual([['101|Ali|Kaya', '205|Elif|Tan']]);
});

test.each([
  ['letter entities', '<tr><td>12</td><td>&#304;pek &Ouml;z</td></tr>'],
  ['no end tags', '<tr><td>12<td>İpek Öz'],
  ['a colspan of 0', '<tr><td colspan="0" rowspan="2"></td></tr><tr><td>12</td><td>İpek Öz</td></tr>'],
])('HTML with %s is read', async (_, rows) => {
  expect(await readRowsByClass(encodeUtf8(`<table>${rows}</table>`))).toEqual([['12|İpek|Öz']]);
});

describe('a damaged .xls', () => {
  function rewriteStream(streamName, transform) {
    const container = CFB.read(loadFixture('eokul-middle-school.XLS'), { type: 'array' });
    CFB.utils.cfb_add(container, streamName, transform(CFB.find(container, streamName)?.content));
    return new Uint8Array(CFB.write(container));
  }

  test('is read if only its document properties are corrupt', async () => {
    const bytes = rewriteStream('/\x05SummaryInformation', () => Array(200).fill(0xff));
    expect(await readRowsByClass(bytes)).toEqual(expected['eokul-middle-school.XLS']);
  });

  test('is refused if a directory entry is its own sibling', async () => {
    const bytes = Buffer.from(loadFixture('eokul-middle-school.XLS'));
    const directoryOffset = 512 * (bytes.readInt32LE(48) + 1);
    const leftSiblingOfEntry1 = directoryOffset + 128 + 68;
    bytes.writeInt32LE(1, leftSiblingOfEntry1);
    await expect(readClasses(new Uint8Array(bytes))).rejects.toThrow('It is damaged');
  });

  test('is refused, not cut short, if its sheet is truncated', async () => {
    const bytes = rewriteStream('/Workbook', (content) => content.slice(0, 4200));
    await expect(readClasses(bytes)).rejects.toThrow('It is damaged');
  });
});

test('an Excel 95 workbook is decoded by its code page', async () => {
  // SheetJS writes only ASCII and code page 1252 (0x04e4), so both are patched.
  const asciiBook = Buffer.from(writeWorkbook({ Sheet1: [[12, 'Ali Sahin']] }, 'biff5')).toString('latin1');
  const turkishBook = asciiBook
    .replace('\x42\0\x02\0\xe4\x04', '\x42\0\x02\0\xe6\x04')
    .replace('Sahin', '\xdeahin');
  expect(await readRowsByClass(new Uint8Array(Buffer.from(turkishBook, 'latin1')))).toEqual([
    ['12|Ali|Şahin'],
  ]);
});

import fc from 'fast-check';
import { classArbitrary } from './support/arbitraries';
import { formatRows, formatStudent, readLines, readRowsByClass } from './support/read';
import {
  encodeUtf16,
  encodeUtf8,
  encodeWindows1254,
  joinCells,
  writeHtml,
  writeWordTable,
  writeWorkbook,
} from './support/write';

const WRITERS = {
  xlsx: (rows) => writeWorkbook({ Sayfa1: rows }),
  xls: (rows) => writeWorkbook({ Sayfa1: rows }, 'biff8'),
  docx: writeWordTable,
  html: (rows) => encodeWindows1254(writeHtml(rows)),
  windowsCsv: (rows) => encodeWindows1254(joinCells(rows, ';')),
  utf8Csv: (rows) => encodeUtf8(joinCells(rows, ',', '\n')),
  utf8CsvWithBom: (rows) => encodeUtf8(`\ufeff${joinCells(rows, ';', '\r')}`),
  unicodeText: (rows) => encodeUtf16(joinCells(rows, '\t')),
};

const getFullName = ({ firstName, lastName }) => `${firstName} ${lastName}`;
const defineColumn = (headings, getValue) =>
  fc.constantFrom(...headings).map((heading) => ({ heading, getValue }));

const counter = defineColumn(['S.No', 'Sıra', 'S.N.', 'Sıra No'], (student) => student.counter);
const schoolNo = defineColumn(['No', 'Numara', 'Okul No', 'Öğr. No'], (student) => student.schoolNo);
const gender = defineColumn(['Cinsiyeti'], (student) => student.gender);
const nationalId = defineColumn(['T.C. Kimlik No', 'TC'], (student) => student.schoolNo.padEnd(11, '0'));
const parent = defineColumn(
  ['Veli Adı Soyadı', 'Baba Adı', 'Velisi'],
  (student) => `Hasan ${student.lastName}`,
);
const names = fc.oneof(
  fc.tuple(defineColumn(['Adı Soyadı', 'Ad-Soyad', 'İsim Soyisim', 'Öğrenci'], getFullName)),
  fc.tuple(
    defineColumn(['Adı', 'Ad', 'İsim'], (student) => student.firstName),
    defineColumn(['Soyadı', 'Soyad', 'Soyisim'], (student) => student.lastName),
  ),
);

const selectSome = (...columns) => fc.tuple(...columns).chain((all) => fc.subarray(all));
const concatColumns = (...groups) => fc.tuple(...groups).map((columns) => columns.flat());

const layoutWithHeader = fc.record({
  columns: concatColumns(schoolNo, names, selectSome(counter, gender, nationalId, parent)).chain((columns) =>
    fc.shuffledSubarray(columns, { minLength: columns.length }),
  ),
  headerCase: fc.constantFrom('toString', 'toLocaleUpperCase', 'toLocaleLowerCase'),
});
const layoutWithoutHeader = fc.record({
  columns: concatColumns(selectSome(counter, nationalId), schoolNo, names, selectSome(gender, parent)),
});

const fileOptions = fc.record({
  format: fc.constantFrom(...Object.keys(WRITERS)),
  titles: fc.subarray(['Çınaraltı Ortaokulu', '2026-2027 Eğitim Öğretim Yılı', '7/A Sınıf Listesi', '']),
  hasBlankRow: fc.boolean(),
  hasFooter: fc.boolean(),
});

function buildRows(students, { columns, headerCase }, { titles, hasBlankRow, hasFooter }) {
  const rows = students.map((student) => columns.map(({ getValue }) => getValue(student)));
  if (hasBlankRow) rows.splice(3, 0, ['']);
  if (headerCase) rows.unshift(columns.map(({ heading }) => heading[headerCase]('tr')));
  if (hasFooter) rows.push([`Toplam Öğrenci Sayısı: ${students.length}`]);
  return [...titles.map((title) => [title]), ...rows];
}

test.each([
  ['with a header, in any column order,', layoutWithHeader],
  ['without a header', layoutWithoutHeader],
])('a class written as a table %s reads back the same', async (_, layoutArbitrary) => {
  await fc.assert(
    fc.asyncProperty(classArbitrary, layoutArbitrary, fileOptions, async (students, layout, options) => {
      const bytes = await WRITERS[options.format](buildRows(students, layout, options));
      expect(await readRowsByClass(bytes)).toEqual([students.map(formatStudent)]);
    }),
    { endOnFailure: true },
  );
});

const LINE_FORMATS = [
  (student) => `${student.schoolNo} ${getFullName(student)}`,
  (student) => `${student.schoolNo}-${getFullName(student)}`,
  (student) => `• ${student.schoolNo} – ${getFullName(student)}`,
  (student) => `${student.counter}. ${student.schoolNo} ${getFullName(student)}`,
  (student) => `${student.counter} ${student.schoolNo} ${getFullName(student)} ${student.gender}`,
  (student) => `${getFullName(student)} ${student.schoolNo}`,
  (student) => `${student.counter}) ${getFullName(student)} (${student.schoolNo})`,
];

test('a class typed as lines reads back the same', async () => {
  await fc.assert(
    fc.asyncProperty(classArbitrary, fc.constantFrom(...LINE_FORMATS), async (students, formatLine) => {
      const classes = await readLines(students.map(formatLine));
      expect(classes.map(formatRows)).toEqual([students.map(formatStudent)]);
    }),
  );
});

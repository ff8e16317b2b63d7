import fc from 'fast-check';
import { readRecognisedList } from '@/features/classLists/reading/readList';
import { classArbitrary } from './support/arbitraries';
import { formatRows, formatStudent } from './support/read';

const HEADINGS = {
  counter: 'S.No',
  schoolNo: 'Öğrenci No',
  firstName: 'Adı',
  lastName: 'Soyadı',
  fullName: 'Adı Soyadı',
  gender: 'Cinsiyeti',
};

const layoutArbitrary = fc.record({
  fields: fc.constantFrom(
    ['schoolNo', 'fullName'],
    ['schoolNo', 'firstName', 'lastName'],
    ['counter', 'schoolNo', 'fullName'],
    ['counter', 'schoolNo', 'firstName', 'lastName', 'gender'],
  ),
  hasHeader: fc.boolean(),
  order: fc.constantFrom('columnBlocks', 'columnCells', 'rowLines', 'rowCells'),
});

function buildColumns(students, { fields, hasHeader }) {
  const records = students.map((student) => ({
    ...student,
    fullName: `${student.firstName} ${student.lastName}`,
  }));
  return fields.map((field) => (hasHeader ? [HEADINGS, ...records] : records).map((record) => record[field]));
}

/** Android returns multi-line blocks, and iOS one string per line or cell. */
function buildStrings(columns, { order }) {
  const rows = columns[0].map((_, rowIndex) => columns.map((cells) => cells[rowIndex]));
  if (order === 'columnBlocks') return columns.map((cells) => cells.filter(Boolean).join('\n'));
  if (order === 'rowLines') return rows.map((cells) => cells.filter(Boolean).join(' '));
  return (order === 'columnCells' ? columns : rows).flat().filter(Boolean);
}

const readPages = (...pages) => readRecognisedList(pages).map(formatRows);

test('a class recognised by rows or by columns reads back the same', () => {
  fc.assert(
    fc.property(classArbitrary, layoutArbitrary, (students, layout) => {
      const strings = buildStrings(buildColumns(students, layout), layout);
      expect(readPages(strings)).toEqual([students.map(formatStudent)]);
    }),
  );
});

test("with one cell dropped, no student silently gets another's number", () => {
  fc.assert(
    fc.property(
      classArbitrary,
      layoutArbitrary,
      fc.nat(),
      fc.nat(),
      (students, layout, columnSeed, rowSeed) => {
        const columns = buildColumns(students, layout);
        const column = columns[columnSeed % columns.length];
        column[rowSeed % column.length] = '';

        const acceptedRows = readPages(buildStrings(columns, layout))
          .flat()
          .filter((row) => /^\d.*[^)]$/.test(row));
        const wrongRows = acceptedRows.filter((row) => {
          const [schoolNo, ...words] = row.split(/[| ]/).filter(Boolean);
          const owner = students.find((student) => student.schoolNo === schoolNo);
          return !owner || !words.every((word) => formatStudent(owner).split(/[| ]/).includes(word));
        });
        expect(wrongRows).toEqual([]);
      },
    ),
    { numRuns: 4 * fc.readConfigureGlobal().numRuns },
  );
});

test('columns that each lack a cell give only red rows when the counter skips a value', () => {
  const countedLayouts = layoutArbitrary.filter(
    ({ fields, order }) => fields.includes('counter') && order.startsWith('column'),
  );
  const rowSeedsArbitrary = fc.array(fc.nat(), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(classArbitrary, countedLayouts, rowSeedsArbitrary, (students, layout, rowSeeds) => {
      const columns = buildColumns(students, layout);
      // A counter without its last cell skips no value.
      columns.forEach(
        (cells, index) => (cells[cells.length - 2 - (rowSeeds[index] % (students.length - 1))] = ''),
      );
      const rows = readPages(buildStrings(columns, layout)).flat();
      expect(rows.filter((row) => !row.endsWith('(red)'))).toEqual([]);
    }),
  );
});

test('a skipped value is also found in a counter that is written as "1)"', () => {
  const [rows] = readPages([
    'S.No\n1)\n2)\n4)\n5)',
    'Okul No\n12\n45\n230\n412',
    'Adı Soyadı\nAli Kaya\nEce Er\nEfe Ak\nNur Su',
  ]);
  expect(rows).toEqual(['|Ali|Kaya (red)', '|Ece|Er (red)', '|Efe|Ak (red)', '|Nur|Su (red)']);
});

test('columns of different lengths give red rows without numbers', () => {
  expect(readPages(['12\n15\n18', 'Ali Kaya\nElif Tan\nCan Su\nEce Er'])).toEqual([
    ['|Ali|Kaya (red)', '|Elif|Tan (red)', '|Can|Su (red)', '|Ece|Er (red)'],
  ]);
});

test.each([
  ['a letter in its number', '2 1S ELİF TAN Kız', '|ELİF|TAN (red)'],
  ['its counter joined to its number', '215 ELİF TAN Kız', '|ELİF|TAN (red)'],
  ['a number out of order', '2 75 ELİF TAN Kız', '75|ELİF|TAN (red)'],
  ['a misread gender', '2 15 ELİF TAN Kz', '15|ELİF TAN|Kz (red)'],
])('a row with %s is red, and the others are not', (_, line, expectedRow) => {
  const lines = ['1 12 ALİ KAYA Erkek', line, '3 18 CAN SU Erkek', '4 25 ECE ER Kız', '5 31 EFE AK Erkek'];
  expect(readPages(lines)).toEqual([['12|ALİ|KAYA', expectedRow, '18|CAN|SU', '25|ECE|ER', '31|EFE|AK']]);
});

test('a misread number without a counter is not taken for a class title', () => {
  expect(readPages(['12 Ali Kaya', '1S Elif Tan', '18 Can Su'])).toEqual([
    ['12|Ali|Kaya', '|Elif|Tan (red)', '18|Can|Su'],
  ]);
});

test('a missed counter cell and a missed surname do not cancel out', () => {
  const [rows] = readPages([
    '2\n3\n4\n5',
    '12\n45\n101\n230\n412',
    'Ali\nCan\nEce\nEfe\nNur',
    'Kaya\nSu\nEr\nAk',
  ]);
  expect(rows.filter((row) => !row.endsWith('(red)'))).toEqual([]);
});

test('two titled lists on one page are two classes', () => {
  const classes = readRecognisedList([['7-A Sınıfı', '12 Ali Kaya\n15 Elif Tan', '7-B Sınıfı', '18 Can Su']]);
  expect(classes.map(({ name, rows }) => [name, rows.length])).toEqual([
    ['7-A', 2],
    ['7-B', 1],
  ]);
});

test('of a row that is on two photos, only the second copy is red', () => {
  expect(readPages(['1 12 Ali Kaya', '2 15 Elif Tan'], ['2 15 Elif Tan', '3 18 Can Su'])).toEqual([
    ['12|Ali|Kaya', '15|Elif|Tan', '15|Elif|Tan (red)', '18|Can|Su'],
  ]);
});

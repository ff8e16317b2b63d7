import { parseTitle } from '@/features/classLists/reading/titles';
import { formatRows, readLines } from './support/read';

const ALI_AND_ELIF = ['12|Ali|Kaya', '150|Elif Nur|Tan'];

const readRows = async (lines) => (await readLines(lines)).map(formatRows);

test.each([
  ['a counter before the number', ['1;12;Ali;Kaya', '2;150;Elif Nur;Tan']],
  ['English headings', ['Student ID,Surname,Given name', '12,Kaya,Ali', '150,Tan,Elif Nur']],
  ['the surname first', ['No;Soyadı Adı', '12;Kaya Ali', '150;Tan Elif Nur']],
  [
    "a parent's column first",
    ['Veli Adı Soyadı;Öğrenci;Okul No', 'Hasan Kaya;Ali Kaya;12', 'Mert Tan;Elif Nur Tan;150'],
  ],
  [
    "a parent's heading in parentheses",
    ['Ad Soyad (Veli);Ad Soyad (Öğrenci);No', 'Hasan Kaya;Ali Kaya;12', 'Mert Tan;Elif Nur Tan;150'],
  ],
  [
    'a header of two rows',
    [';Velinin;;Öğrencinin;', 'No;Adı;Soyadı;Adı;Soyadı', '12;Hasan;Ak;Ali;Kaya', '150;Mert;Er;Elif Nur;Tan'],
  ],
  [
    'the headings of an online form',
    [
      'Zaman damgası,Soyadınız,Adınız,Numaranız',
      '2026/09/12 10:15,Kaya,Ali,12',
      '2026/09/12 10:16,Tan,Elif Nur,150',
    ],
  ],
  ['a repeated header', ['No;Adı Soyadı', '12;Ali Kaya', 'Sayfa 1', 'No;Adı Soyadı', '150;Elif Nur Tan']],
  [
    'a signature',
    ['No;Adı Soyadı', '12;Ali Kaya', '150;Elif Nur Tan', ';Nermin Akarsu', ';Fen Bilimleri Öğretmeni'],
  ],
  ['formatted numbers', ['No;Adı Soyadı', '12,00;Ali Kaya', '1.5E+02;Elif Nur Tan']],
  ['the number after the name', ['Ali Kaya 12', 'Elif Nur Tan 150']],
  ['a counter, then the name, then the number', ['1- Ali Kaya 12', '2- Elif Nur Tan 150']],
  ['a line among table rows', ['No\tAdı Soyadı', '12\tAli Kaya', '150 Elif Nur Tan']],
  ['an address above it', ['19 Mayıs Mahallesi Gül Sokak', '12 Ali Kaya', '150 Elif Nur Tan']],
  ['numbered groups and a count', ['1. Grup', '12 Ali Kaya', '2. Grup', '150 Elif Nur Tan', '2 kişi']],
  ['both students on one line', ['12 Ali Kaya, 150 Elif Nur Tan']],
  ["a messaging app's prefix", ['[08.01.2027 10:15] Nermin: 12 Ali Kaya', '150 Elif Nur Tan']],
  [
    'telephones and parents after the names',
    ['12 Ali Kaya 0500 000 00 00 Hasan Kaya', '150 Elif Nur Tan annesi Ece Tan'],
  ],
  ['remarks after the names', ['12 Ali Kaya kaynaştırma', '150 Elif Nur Tan (nakil)']],
  ['a remark in a name cell', ['No;Adı Soyadı', '12;Ali Kaya (BEP)', '150;Elif Nur Tan']],
  ['marks and a grade word', ['12;Ali Kaya;85;Çok İyi', '150;Elif Nur Tan;90;Çok İyi']],
  [
    "e-Okul's marks page broken over two lines",
    ['12\tAli Kaya', '90\t80\tÖğrenci Not Bilgisi', '150\tElif Nur Tan', '70\t60\tÖğrenci Not Bilgisi'],
  ],
])('a list with %s gives only numbers and names', async (_, lines) => {
  expect(await readRows(lines)).toEqual([ALI_AND_ELIF]);
});

test.each([
  ['cells', ['12;Ali Kaya;;300;Can Su', '150;Elif Nur Tan;;410;Ece Er']],
  ['lines', ['12 Ali Kaya 300 Can Su', '150 Elif Nur Tan 410 Ece Er']],
])('two halves side by side, as %s without a header, are one list', async (_, lines) => {
  expect(await readRows(lines)).toEqual([[...ALI_AND_ELIF, '300|Can|Su', '410|Ece|Er']]);
});

test('names separated by commas are a student each', async () => {
  expect(await readRows(['Ali Kaya, Elif Tan, Can Su'])).toEqual([['|Ali|Kaya', '|Elif|Tan', '|Can|Su']]);
});

test.each(['Erkek', 'Öğretmen', 'Var', 'Sayfa'])('the surname %s is kept', async (surname) => {
  const lines = ['12 Ali Kaya', '150 Elif Nur Tan', `200 Efe Can ${surname}`];
  expect(await readRows(lines)).toEqual([[...ALI_AND_ELIF, `200|Efe Can|${surname}`]]);
});

test('a surname that is also a heading does not start a new header', async () => {
  expect(await readRows(['Adı;Soyadı', 'Veli;Kaya', 'Ali;Sıra', 'Ece;Er'])).toEqual([
    ['|Veli|Kaya', '|Ali|Sıra', '|Ece|Er'],
  ]);
});

test('rows that start with a date are students when the header says so', async () => {
  const lines = ['Tarih;Adı Soyadı', '12.09.2026;Ali Kaya', '13.09.2026;Ece Er'];
  expect(await readRows(lines)).toEqual([['|Ali|Kaya', '|Ece|Er']]);
});

test('a stray row does not take the headings of merged cells', async () => {
  const students = ['Ali', 'Can', 'Ece', 'Efe', 'Nur'].map(
    (name, index) => `;${20 + 3 * index};;${name};;Kaya`,
  );
  const [rows] = await readRows(['No;;Adı;;Soyadı;', ...students, '9;;Nermin;;Akarsu;']);
  expect(rows[0]).toBe('20|Ali|Kaya');
});

test('numbers that run 1, 2, 3 are not taken for school numbers', async () => {
  const [found] = await readLines(
    ['Ali', 'Can', 'Ece', 'Efe', 'Nur'].map((name, index) => `${index + 1} ${name} Kaya`),
  );
  expect(formatRows(found)[0]).toBe('|Ali|Kaya');
  expect(found.counterIsGuess).toBe(true);
});

test.each([
  ['a cell too many', '30;Can;Ali;Su;Erkek', '30|Can|Ali (red)'],
  ['a cell too few', '30;Can;Erkek', '30|Can|Erkek (red)'],
  ['no name', '30;;;Erkek', '30|| (red)'],
  ['a spreadsheet error for a number', '#BAŞV!;Can;Su;Erkek', '#BAŞV!|Can|Su (red)'],
  ['a national id for a number', '10000000000;Can;Su;Erkek', '|Can|Su (red)'],
  ['letters of the wrong encoding', '30;Iþýl;Su;Kız', '30|Iþýl|Su (red)'],
])('a table row with %s is red', async (_, line, expectedRow) => {
  const lines = ['No;Adı;Soyadı;Cinsiyeti', '12;Ali;Kaya;Erkek', line, '150;Elif Nur;Tan;Kız'];
  expect(await readRows(lines)).toEqual([[ALI_AND_ELIF[0], expectedRow, ALI_AND_ELIF[1]]]);
});

test('a student who reads like a title is red and does not split the class', async () => {
  expect(await readRows(['5 Ali Kaya', '9 E Nur Tan', '18 Can Su'])).toEqual([
    ['5|Ali|Kaya', '9|E Nur|Tan (red)', '18|Can|Su'],
  ]);
});

test('a title that starts with a date is red', async () => {
  const lines = ['2 Ali Ak', '5 Can Su', '9 Ece Er', '14 Efe Öz', '30 Nur Tan', '41 Ada Kaya'];
  const [rows] = await readRows(['23 Nisan Korosu', ...lines]);
  expect(rows.filter((row) => row.endsWith('(red)'))).toEqual(['23|Nisan|Korosu (red)']);
});

test('both students with one number are red', async () => {
  expect(await readRows(['12 Ali Kaya', '012 Can Su'])).toEqual([['12|Ali|Kaya (red)', '012|Can|Su (red)']]);
});

test('a greeting under a list without numbers is red', async () => {
  const [rows] = await readRows(['Ali Kaya', 'Elif Tan', 'Can Su', 'İyi çalışmalar']);
  expect(rows).toEqual(['|Ali|Kaya', '|Elif|Tan', '|Can|Su', '|İyi|çalışmalar (red)']);
});

test("a line that runs into a parent's name is red", async () => {
  const [rows] = await readRows(['12 Ali Kaya Hasan Kaya', '15 Elif Tan']);
  expect(rows).toEqual(['12|Ali Kaya Hasan|Kaya (red)', '15|Elif|Tan']);
});

test.each([
  ['titles', ['7-A', '12 Ali Kaya', '15 Elif Tan', '7-B', '18 Can Su', '19 Ece Er']],
  [
    'a class column',
    ['Sınıf;No;Ad Soyad', '7/A;12;Ali Kaya', '7/B;18;Can Su', '7/A;15;Elif Tan', '7/B;19;Ece Er'],
  ],
  [
    'grade and branch columns without a header',
    ['7;A;12;Ali Kaya', '7;A;15;Elif Tan', '7;B;18;Can Su', '7;B;19;Ece Er'],
  ],
])('a file is split into classes by %s', async (_, lines) => {
  const classes = await readLines(lines);
  expect(classes.map((found) => [found.name, ...formatRows(found)])).toEqual([
    ['7-A', '12|Ali|Kaya', '15|Elif|Tan'],
    ['7-B', '18|Can|Su', '19|Ece|Er'],
  ]);
});

test.each([
  ['5. Sınıf / A Şubesi Sınıf Listesi', '5-A', 5],
  ['AL -  9. Sınıf / A Şubesi (ALANI YOK)', '9-A', 9],
  ['10. Sınıf / I Şubesi', '10-I', 10],
  ['10. Sınıf / İ Şubesi', '10-İ', 10],
  ['Hazırlık Sınıfı / A Şubesi', 'Hazırlık-A', undefined],
  ['Anasınıfı / A Şubesi', 'Anasınıfı-A', undefined],
])('the title "%s" names the class %s', (title, name, grade) => {
  expect(parseTitle(title)).toMatchObject({ name, grade });
});

test('a special class is a class apart, and its name does not mention the disability', async () => {
  const lines = ['5. Sınıf-Hafif Zihinsel / A Şubesi', '18 Can Su', '5. Sınıf / A Şubesi', '12 Ali Kaya'];
  expect((await readLines(lines)).map(({ name }) => name)).toEqual(['5-A (2)', '5-A']);
});

test.each([
  ['a price list', ['Ürün;Adet;Fiyat', 'Elma;3;10', 'Armut;5;12'], 'No students were found'],
  ['a header alone', ['No;Adı;Soyadı'], 'No students were found'],
  ['an annual plan', ['AY;HAFTA;KAZANIM', 'Eylül;1;Gezegenleri tanır'], 'This looks like an annual plan'],
])('%s is refused', async (_, lines, message) => {
  await expect(readLines(lines)).rejects.toThrow(message);
});

// e-Okul's class lists with invented students, for tests and measurements.
import { utils, write } from 'xlsx';

export interface ListedStudent {
  schoolNo: string;
  firstName: string;
  lastName: string;
}

export interface ListedClass {
  /** Such as "7-A". */
  name: string;
  students: ListedStudent[];
}

const FIRST_NAMES =
  'ADA,ALİ,ASYA,BERK,CEREN,ÇINAR,DEFNE,DORUK,ECRİN,EYMEN,GÖKTUĞ,IRMAK,İDİL,KEREM,MİRAY,ÖMER ASAF,ÖYKÜ,SELİN,ŞEVVAL,UMUT,ÜLKÜ,YAĞIZ,ZEHRA NUR'.split(
    ',',
  );
const LAST_NAMES =
  'AKBULUT,ALTINDAL,BOZKIR,CANDEMİR,ÇAMLIBEL,DAĞDELEN,ERGÜVEN,FIRTINA,GÜNEŞLİ,IŞIKLI,İNCESU,KARAYEL,KIZILTEPE,ÖZDENİZ,PINARBAŞI,SARIÇAM,ŞENYURT,TAŞKIRAN,ÜSTÜNDAĞ'.split(
    ',',
  );

/** Classes 5-A, 6-A, 7-A, 8-A, 5-B and so on. No number occurs twice in the school, and no name twice in a class. */
export function schoolClasses(classCount: number, size = 36): ListedClass[] {
  return Array.from({ length: classCount }, (_, place) => ({
    name: `${5 + (place % 4)}-${String.fromCharCode(65 + Math.floor(place / 4))}`,
    students: Array.from({ length: size }, (_, row) => ({
      // Odd numbers stay free for newcomers.
      schoolNo: String(100 + 2 * (row * classCount + place)),
      firstName: FIRST_NAMES[((place * size + row) * 7) % FIRST_NAMES.length] ?? '',
      lastName: LAST_NAMES[((place * size + row) * 5) % LAST_NAMES.length] ?? '',
    })),
  }));
}

const genderAt = (row: number): string => (row % 2 ? 'Erkek' : 'Kız');

const titleLines = ({ name }: ListedClass): string[] => [
  'T.C.',
  'GÖLKÖY KAYMAKAMLIĞI',
  'Çınaraltı Ortaokulu Müdürlüğü',
  `${name.replace('-', '. Sınıf / ')} Şubesi Sınıf Listesi`,
];

const counts = ({ students: { length } }: ListedClass): [string, number][] => [
  ['Kız Öğrenci Sayısı :', Math.ceil(length / 2)],
  ['Erkek Öğrenci Sayısı :', Math.floor(length / 2)],
  ['Toplam Öğrenci Sayısı :', length],
];

/** The rows of e-Okul's Excel report: every class on one sheet, with empty columns between. */
export function schoolListRows(classes: ListedClass[]): (string | number)[][] {
  const rows = classes.flatMap((listed) => [
    [titleLines(listed).join('\n')],
    ['Sınıf Öğretmeni: NERMİN AKARSU', '', '', '', '', 'Sınıf Başkanı:'],
    ['Sınıf Müdür Yrd:', '', '', '', '', 'Sınıf Başkan Yrd:'],
    ['S.No', 'Öğrenci No', '', 'Adı', '', 'Soyadı', '', 'Cinsiyeti'],
    ...listed.students.map(({ schoolNo, firstName, lastName }, row) => [
      row + 1,
      Number(schoolNo),
      '',
      firstName,
      '',
      lastName,
      '',
      genderAt(row),
    ]),
    counts(listed).flatMap(([label, count]) => [label, '', '', count]),
  ]);
  return [...rows, ['', 'OOG01001R020']];
}

/** A whole school's lists as e-Okul's binary .XLS. */
export function schoolListXls(classes: ListedClass[]): Uint8Array {
  const book = utils.book_new(utils.aoa_to_sheet(schoolListRows(classes)), 'Sheet1');
  return new Uint8Array(write(book, { type: 'array', bookType: 'biff8' }));
}

/** The printed lists, a class to a page. Chromium makes a PDF or a picture of it. */
export function schoolListHtml(classes: ListedClass[]): string {
  const tableRow = (cells: (string | number)[]): string => `<tr><td>${cells.join('</td><td>')}</td></tr>`;
  const pages = classes.map(
    (listed) => `<section style="break-after: page">
      <p style="text-align: center">${titleLines(listed).join('<br>')}</p>
      <p>Sınıf Öğretmeni: NERMİN AKARSU</p>
      <table style="width: 100%">
        ${tableRow(['S.No', 'Öğrenci No', 'Adı', 'Soyadı', 'Cinsiyeti'])}
        ${listed.students.map((own, row) => tableRow([row + 1, own.schoolNo, own.firstName, own.lastName, genderAt(row)])).join('')}
      </table>
      <p>${counts(listed).flat().join(' &emsp; ')}</p>
    </section>`,
  );
  return `<!doctype html><meta charset="utf-8"><body style="font: 9pt sans-serif">${pages.join('')}`;
}

// An annual plan laid out as the ministry's workbooks are, and as large, with invented content.
import { type Range, utils, type WorkSheet, write } from 'xlsx';
import { bundledCalendar } from '@/features/schoolYear/calendar';
import { expectedWeeks } from '@/features/schoolYear/estimate';
import { addDays, type Day, type DayRange, daysBetween } from '@/lib/dates';

const MONTHS = 'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık'.split(' ');
const UNITS = ['Gökyüzü', 'Kuvvet', 'Canlılar', 'Işık', 'Madde', 'Elektrik', 'Çevre'];
const ASPECTS = ['temel kavramlar', 'gözlemler', 'ölçümler', 'modeller', 'deneyler', 'uygulamalar'];
const GROUPS = [
  'SÜRE',
  '',
  '',
  'ÜNİTE/TEMA - İÇERİK ÇERÇEVESİ',
  '',
  'ÖĞRENME ÇIKTILARI VE SÜREÇ BİLEŞENLERİ',
  '',
  'ÖĞRENME KANITLARI',
];
const HEADS = (
  'AY|HAFTA|DERS\nSAATİ|ÜNİTE/TEMA|KONU (İÇERİK ÇERÇEVESİ)|ÖĞRENME ÇIKTILARI|SÜREÇ BİLEŞENLERİ|ÖLÇME VE DEĞERLENDİRME|' +
  'SOSYAL - DUYGUSAL ÖĞRENME BECERİLERİ|DEĞERLER|OKURYAZARLIK BECERİLERİ|BELİRLİ GÜN VE HAFTALAR|FARKLILAŞTIRMA|OKUL TEMELLİ PLANLAMA'
).split('|');
const NOTE_COLUMNS = 8;

const monthOf = (day: Day): string => MONTHS[Number(day.slice(5, 7)) - 1] ?? '';

/** "14-18 Eylül", or "28 Eylül-2 Ekim". */
export function turkishRange({ start, end }: DayRange): string {
  const opening = monthOf(start) === monthOf(end) ? '' : ` ${monthOf(start)}`;
  return `${Number(start.slice(8))}${opening}-${Number(end.slice(8))} ${monthOf(end)}`;
}

export interface SampleWeek {
  unit: string;
  topic: string;
  outcomes: { outcomeCode: string; outcomeText: string }[];
}

/** What the workbook plans for a week. Every fifth week has two outcomes. */
export function sampleWeek(grade: number, weekNo: number): SampleWeek {
  const [unitIndex, step] = [Math.floor((weekNo - 1) / ASPECTS.length), (weekNo - 1) % ASPECTS.length];
  const unit = UNITS[unitIndex] ?? '';
  const code = (number: number): string => `FB.${grade}.${unitIndex + 1}.${number}`;
  const outcomes = [
    {
      outcomeCode: code(step + 1),
      outcomeText: `${unit} konusundaki ${ASPECTS[step]} üzerine çıkarım yapabilme`,
    },
    { outcomeCode: code(step + 7), outcomeText: `${unit} konusunda topladığı verileri yorumlayabilme` },
  ];
  return { unit, topic: `${unit}: ${ASPECTS[step]}`, outcomes: outcomes.slice(0, weekNo % 5 === 0 ? 2 : 1) };
}

function planSheet(schoolYear: string, grade: number): WorkSheet {
  const rows: string[][] = [];
  const merges: Range[] = [];
  const mergeLast = (left: number, right: number, height = 1): void =>
    void merges.push({ s: { r: rows.length - 1, c: left }, e: { r: rows.length + height - 2, c: right } });
  const band = (text: string): void => {
    rows.push([text]);
    mergeLast(0, HEADS.length - 1);
  };

  band(`${schoolYear} EĞİTİM ÖĞRETİM YILI ${grade}. SINIF FEN BİLİMLERİ DERSİ ÇERÇEVE YILLIK PLANI`);
  rows.push(GROUPS);
  mergeLast(0, 2);
  mergeLast(3, 4);
  mergeLast(5, 6);
  rows.push(HEADS);

  expectedWeeks(bundledCalendar(schoolYear)).forEach((range, index, ranges) => {
    const previous = ranges[index - 1];
    if (previous && daysBetween(previous.end, range.start) > 3)
      band(`ARA TATİL: ${turkishRange({ start: addDays(previous.end, 3), end: addDays(range.start, -3) })}`);

    const weekNo = index + 1;
    const { unit, topic, outcomes } = sampleWeek(grade, weekNo);
    const when = [monthOf(range.start).toLocaleUpperCase('tr'), `${weekNo}. Hafta:\n ${turkishRange(range)}`];
    const notes = Array.from({ length: NOTE_COLUMNS }, (_, column) =>
      ['a', 'b', 'c']
        .map((letter) => `${letter}) ${topic} için ${grade}-${weekNo}-${column} numaralı etkinliği yapar.`)
        .join('\n'),
    );
    const content = [
      '4',
      unit,
      topic,
      outcomes.map((own) => `${own.outcomeCode}. ${own.outcomeText}`).join('\n\n'),
      ...notes,
    ];
    if (weekNo % 8 !== 0) return void rows.push([...when, ...content]);

    rows.push([...when, 'SINAV HAFTASI']);
    mergeLast(1, 1, 2);
    mergeLast(2, 11);
    rows.push(['', '', ...content]);
  });

  band('Bu yıllık plan, 01.09.2022 tarihli örnek yazıya göre hazırlanmıştır.');
  rows.push(['', '', '', 'Fen Bilimleri Öğretmeni', '', 'UYGUNDUR\nOkul Müdürü']);
  return { ...utils.aoa_to_sheet(rows), '!merges': merges };
}

/** An .xlsx file with a sheet for each grade. */
export function planWorkbook(schoolYear: string, grades: number[] = [5, 6, 7, 8]): Uint8Array {
  const book = utils.book_new();
  for (const grade of grades) utils.book_append_sheet(book, planSheet(schoolYear, grade), `${grade}. SINIF`);
  return new Uint8Array(
    write(book, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }) as ArrayBuffer,
  );
}

import { readPlans, readSheet } from '@/features/plan/reading/readPlans';
import { range } from '@/lib/collections';
import { buildSheet, CALENDAR, pluck, readDrafts, readPreview, readWeeks } from './support';

test.each([
  'HAFTA|ÜNİTE/TEMA|KONU (İÇERİK ÇERÇEVESİ)|ÖĞRENME ÇIKTILARI',
  'Hafta / Tarih|Öğrenme Alanı|Alt Öğrenme Alanı|Kazanımlar ve Açıklamaları',
  'Tarih Aralığı|Ünite Adı|Konu Adı|Öğrenci Kazanımları',
  'Haftanın Tarihi|Tema|İşlenecek Konular|İlgili Kazanım',
  'HFT|Yeterlik Alanı|Etkinlik Adı|5. Sınıf Kazanımları',
  'Süre|Öğrenme Birimi|Konular|Hedef ve Davranışlar',
  'H\nA\nF\nT\nA|Ü N İ T E|K O N U L A R|K A Z A N I M L A R',
  'WEEK|UNIT / THEME|FUNCTIONS & USEFUL LANGUAGE|LANGUAGE SKILLS AND LEARNING OUTCOMES',
  'HAFTA / WEEK|ÜNİTE / UNIT|KONU / TOPIC|KAZANIMLAR / OBJECTIVES',
  'Date range|Unit|Topic|Outcome text',
])('recognises the header %j', (header) => {
  expect(readWeeks(header, '14-18 Eylül|Gökyüzü|Güneş|FB.5.1.1. Güneşi tanır.')).toEqual([
    {
      weekNo: 1,
      startDate: '2026-09-14',
      endDate: '2026-09-18',
      unit: 'Gökyüzü',
      topic: 'Güneş',
      outcomes: [{ outcomeCode: 'FB.5.1.1', outcomeText: 'Güneşi tanır.' }],
    },
  ]);
});

test.each([
  'KAZANIM AÇIKLAMASI',
  'SÜREÇ BİLEŞENLERİ',
  'Kazanım Sayısı',
  'Belirli Gün ve Haftalar',
  'Atatürkçülük Konuları',
  'Ara Disiplin Kazanımları',
])('ignores the column %s', (heading) => {
  const [week] = readWeeks(`Hafta|Kazanım|${heading}`, '1|Güneşi tanır.|FB.5.9.9. Başka bir metin.');
  expect(week).toMatchObject({ unit: '', topic: '', outcomes: [{ outcomeText: 'Güneşi tanır.' }] });
});

test.each(['Kazanım Kodu|Kazanım', 'outcomeCode|outcomeText'])('pairs the columns %s', (headings) => {
  const [week] = readWeeks(`weekNo|${headings}`, '1|SCI-1|Names the planets.');
  expect(week.outcomes).toEqual([{ outcomeCode: 'SCI-1', outcomeText: 'Names the planets.' }]);
});

test('reads a combined unit and topic column as the topic', () => {
  expect(readWeeks('Hafta|Modül-Üniteler-Konular', '1|Ağlar')[0]).toMatchObject({ unit: '', topic: 'Ağlar' });
});

test('takes the topic from the outcome cell when there is no topic column', () => {
  const [week] = readWeeks('HAFTA|KONU VE KAZANIMLAR', '1|Doğal Sayılar\nM.5.1.1. Okur.');
  expect(week).toMatchObject({ topic: 'Doğal Sayılar', outcomes: [{ outcomeCode: 'M.5.1.1' }] });
});

test('collects outcomes from four skill columns under a two-row header', () => {
  const [week] = readWeeks(
    'SÜRE|<|TEMA|METİN|KAZANIMLAR|<|<|<',
    'HAFTA|SAAT|^|^|DİNLEME/İZLEME|OKUMA|KONUŞMA|YAZMA',
    '14-18 Eylül|6|Erdemler|Masal|T.D.5.1. Dinler.|T.O.5.2. Okur.|T.K.5.3. Konuşur.|T.Y.5.4. Yazar.',
  );
  expect(pluck(week.outcomes, 'outcomeCode')).toEqual(['T.D.5.1', 'T.O.5.2', 'T.K.5.3', 'T.Y.5.4']);
});

test('skips a row of dashes between two header rows', () => {
  expect(pluck(readWeeks('SÜRE|<|KONU', '-|---|', 'AY|HAFTA|', 'EYLÜL|14-18 Eylül|A'), 'topic')).toEqual([
    'A',
  ]);
});

test('continues one plan after a repeated header', () => {
  const drafts = readDrafts('Hafta|Konu', '1|A', 'Hafta|Konu', '2|B');
  expect(drafts.map(({ weeks }) => pluck(weeks, 'topic'))).toEqual([['A', 'B']]);
});

test.each(['2|Time|Listening', '2|Tarih|Konu tekrarı', '|Tarih|Konu tekrarı'])(
  'does not take the row %j for a header',
  (line) => {
    const weeks = readPreview('Hafta|Ünite|Konu', '1|U|A', line, '3|U|C', '4|U|D');
    expect(pluck(weeks.slice(-2), 'topic')).toEqual(['C', 'D']);
  },
);

test('follows a change of column order in a later table', () => {
  expect(pluck(readWeeks('Hafta|Konu', '1|A', 'Konu|Hafta', 'B|2'), 'topic')).toEqual(['A', 'B']);
});

test('starts another plan where the weeks start over', () => {
  const drafts = readDrafts('5. Sınıf Planı', 'Hafta|Konu', '1|A', '6. Sınıf Planı', 'Hafta|Konu', '1|B');
  expect(drafts.map(({ grade, weeks }) => [grade, pluck(weeks, 'topic')])).toEqual([
    [5, ['A']],
    [6, ['B']],
  ]);
});

test.each([
  ['7. SINIF', '', 7],
  ['Kimya 9', 'Yıllık plan', 9],
  ['Sayfa1', '2026-2027 10.Sınıf Fizik', 10],
  ['Sheet1', '8th Grade English', 8],
  ['Sayfa1', '', undefined],
  ['Fen', 'Haftalık ders saati 4', undefined],
])('takes the grade from the sheet name %j and the title %j', (sheetName, title, expected) => {
  const [draft] = readSheet(buildSheet([title, 'Hafta|Konu', '1|A'], sheetName), CALENDAR);
  expect(draft.grade).toBe(expected);
});

test('names the required columns when a file holds no plan', async () => {
  const sheets = [buildSheet(['No|Adı Soyadı', '15|Ada Deniz'])];
  await expect(readPlans(sheets, CALENDAR)).rejects.toThrow('a Week or Date column');
});

test('names the limit when a sheet has too many tables', () => {
  expect(() => readDrafts(...range(0, 200).flatMap(() => ['Hafta|Konu', '1|A']))).toThrow(
    'at most 200 tables',
  );
});

test('names the limit when a table has far too many weeks', () => {
  const lines = range(0, 199).map((index) => `${(index % 37) + 1}|Konu ${index}`);
  expect(() => readDrafts('Hafta|Konu', ...lines)).toThrow('at most 40 weeks');
});

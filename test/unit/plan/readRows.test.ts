import { outcomeLabel } from '@/features/plan/plan';
import { pluck, readWeeks } from './support';

const HEADER = 'Hafta|Konu|Kazanım';
const readOutcomes = (cell) => readWeeks(HEADER, `1|Konu 1|${cell}`)[0].outcomes;

describe('an outcome cell', () => {
  test.each(['MAT.9.1.1', 'FB.5.1.1.1', 'T.O.1.1', 'FİZ.9.1.1', 'TDE2.1', 'ENG.5.1.R3', 'E8.1.SI1', '9.1.1'])(
    'yields the code %s with or without a final dot or space',
    (outcomeCode) => {
      for (const separator of ['. ', '.', ' ', '.\n'])
        expect(readOutcomes(`${outcomeCode}${separator}Açıklar.`)).toEqual([
          { outcomeCode, outcomeText: 'Açıklar.' },
        ]);
    },
  );

  test.each([
    ['MAT. 5.1.1. Okur.', 'MAT.5.1.1', 'Okur.'],
    ['F. 5. 1. 1. Okur.', 'F.5.1.1', 'Okur.'],
    ['Mü.5.A.1. Söyler.', 'MÜ.5.A.1', 'Söyler.'],
    ['Açıklar. (FB.5.1.1)', 'FB.5.1.1', 'Açıklar.'],
    ['İTA.8.2.1. 1. Dünya Savaşını anlatır.', 'İTA.8.2.1', '1. Dünya Savaşını anlatır.'],
    ['M.8.1.1. 2.5 ile 1.000.000 sayısını çarpar.', 'M.8.1.1', '2.5 ile 1.000.000 sayısını çarpar.'],
    ['M.5.1.1. Doğal sayıları\nokur ve yazar.', 'M.5.1.1', 'Doğal sayıları okur ve yazar.'],
    ['M.5.1.1. Sayabilme\na) İleri sayar.\nb) Geri sayar.', 'M.5.1.1', 'Sayabilme'],
    ['M.5.1.1. Toplar. a) Zihinden yapılır.', 'M.5.1.1', 'Toplar.'],
    ['M.5.1.1. Toplar.\n29 Ekim Cumhuriyet Bayramı', 'M.5.1.1', 'Toplar.'],
  ])('%j is one outcome', (cell, outcomeCode, outcomeText) => {
    expect(readOutcomes(cell)).toEqual([{ outcomeCode, outcomeText }]);
  });

  test.each([
    'T.5.3.1. Okur.\n\nT.5.3.2. Yazar.',
    'T.5.3.1. Okur.T.5.3.2. Yazar.',
    'T.5.3.1. Okur. / T.5.3.2. Yazar.',
    'Akıcı Okuma\nT.5.3.1. Okur.\nSöz Varlığı\nT.5.3.2. Yazar.',
  ])('%j is two outcomes', (cell) => {
    expect(readOutcomes(cell).map(outcomeLabel)).toEqual(['T.5.3.1 Okur.', 'T.5.3.2 Yazar.']);
  });

  test.each(['1. Kendini tanıtır.\n2. Okulu tanır.', '• Kendini\ntanıtır.\n• Okulu tanır.'])(
    '%j is two outcomes without codes',
    (cell) => {
      expect(readOutcomes(cell).map(outcomeLabel)).toEqual(['Kendini tanıtır.', 'Okulu tanır.']);
    },
  );
});

describe('the rows of one week', () => {
  test.each([
    ['a merged week cell', '28 Eylül-2 Ekim', '^'],
    ['a blank week cell', '28 Eylül-2 Ekim', ''],
    ['a repeated week number', '3. Hafta', '3. Hafta'],
    ['a number above its dates', '3. Hafta', '28 Eylül-2 Ekim'],
    ['two lesson dates', '29.09.2026', '01.10.2026'],
    ['a range split between months', '28-30 Eylül', '1-2 Ekim'],
    ['a range and a single day', '28 Eylül-1 Ekim', '2 Ekim'],
  ])('are joined across %s', (_, firstCell, secondCell) => {
    const weeks = readWeeks(HEADER, `${firstCell}|A|F.3.1.1. Okur.`, `${secondCell}|B|F.3.1.2. Yazar.`);
    expect(weeks).toMatchObject([
      {
        startDate: '2026-09-28',
        endDate: '2026-10-02',
        topic: 'A · B',
        outcomes: [{ outcomeCode: 'F.3.1.1' }, { outcomeCode: 'F.3.1.2' }],
      },
    ]);
  });

  test('include the outcome below an exam band', () => {
    const weeks = readWeeks(HEADER, '2-6 Kasım|SINAV HAFTASI|<', '^|Kuvvet|F.3.1.1. Ölçer.');
    expect(weeks).toMatchObject([{ topic: 'Kuvvet', outcomes: [{ outcomeCode: 'F.3.1.1' }] }]);
  });
});

test.each(['^', '"', '//'])('a %s cell repeats the content above it', (marker) => {
  const weeks = readWeeks(HEADER, '1|Kuvvet|F.3.1.1. Ölçer.', `2|${marker}|${marker}`);
  expect(weeks[1]).toMatchObject({ topic: 'Kuvvet', outcomes: [{ outcomeCode: 'F.3.1.1' }] });
});

test('a dated row among numbered rows is a week of its own', () => {
  const weeks = readWeeks(HEADER, '1|A|', '21-25 Eylül|B|', '3|C|');
  expect(pluck(weeks, 'topic')).toEqual(['A', 'B', 'C']);
});

test('a band is the topic of a week without other content', () => {
  const weeks = readWeeks(HEADER, '1|A|Okur.', '2|OKUL TEMELLİ PLANLAMA*|<');
  expect(weeks[1]).toMatchObject({ topic: 'OKUL TEMELLİ PLANLAMA', outcomes: [] });
});

test('a unit band names the unit of the weeks below it', () => {
  const weeks = readWeeks(HEADER, '1. ÜNİTE: SES|<|<', '1|A|', '2|B|', '2. ÜNİTE: IŞIK|<|<', '3|C|');
  expect(pluck(weeks, 'unit')).toEqual(['1. ÜNİTE: SES', '1. ÜNİTE: SES', '2. ÜNİTE: IŞIK']);
});

test.each([
  '1. DÖNEM ARA TATİLİ: 16-20 Kasım 2026|<|<',
  '1. Ara Tatil: 16-20 Kasım||',
  '16-20 Kasım|ARA TATİL|ARA TATİL',
  '16-20 Kasım|A R A   T A T İ L|',
  '16-20 Kasım|Midterm break|',
  '16-20 Kasım||',
  '10 KASIM ATATÜRK’Ü ANMA GÜNÜ|<|<',
])('the row %j is no week', (line) => {
  const weeks = readWeeks(HEADER, '9-13 Kasım|A|Okur.', line, '23-27 Kasım|B|Yazar.');
  expect(pluck(weeks, 'topic')).toEqual(['A', 'B']);
});

test.each(['Tatil anılarım|', 'Kurban Bayramı|DKAB.5.1.1. Tanır.'])(
  'the content %j is no break',
  (content) => {
    expect(pluck(readWeeks(HEADER, `1|${content}`), 'topic')).toEqual([content.split('|')[0]]);
  },
);

test('footnotes and signatures are not read as weeks or outcomes', () => {
  const weeks = readWeeks(
    HEADER,
    '21-25 Haziran|A|Okur.',
    'Bu plan 19.09.2022 tarihli ve 2551 sayılı yazıya göre hazırlanmıştır.|<|<',
    '|Ada Deniz|14.09.2026 UYGUNDUR',
    '|Fen Bilimleri Öğretmeni|Okul Müdürü',
  );
  expect(weeks).toMatchObject([{ topic: 'A', outcomes: [{ outcomeText: 'Okur.' }] }]);
});

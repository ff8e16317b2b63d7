import { pluck, readDrafts, readPreview, readWeeks } from './support';

const toLines = (cells) => ['Hafta|Konu', ...cells.map((cell, index) => `${cell}|Konu ${index}`)];
const readStartDates = (...lines) => pluck(readWeeks(...lines), 'startDate');

describe('a week cell', () => {
  test.each([
    ['1. Hafta:\n14-18 Eylül', '2026-09-14', '2026-09-18'],
    ['21 – 25 EYLUL', '2026-09-21', '2026-09-25'],
    ['30 KASIM- 4 ARALIK', '2026-11-30', '2026-12-04'],
    ['28 Aralık-1 Ocak', '2026-12-28', '2027-01-01'],
    ['28-02 Ekim', '2026-09-28', '2026-10-02'],
    ['14 Eylül 2026 Pazartesi - 18 Eylül 2026 Cuma', '2026-09-14', '2026-09-18'],
    ['28.09-02.10.2026', '2026-09-28', '2026-10-02'],
    ['11.01.27-15.01.27', '2027-01-11', '2027-01-15'],
    ['18.09.2026', '2026-09-14', '2026-09-18'],
    ['2026-09-23', '2026-09-21', '2026-09-25'],
    ['46279', '2026-09-14', '2026-09-18'],
    ['2nd Week\nSept. 21st-25th', '2026-09-21', '2026-09-25'],
    ['26-30 Ekim\n(29 Ekim Cumhuriyet Bayramı)', '2026-10-26', '2026-10-30'],
    ['2-6 Kasım\n1. Yazılı', '2026-11-02', '2026-11-06'],
    ['39. Hafta: 31 Mayıs-4 Haziran', '2027-05-31', '2027-06-04'],
    ['10', '2026-11-23', '2026-11-27'],
    ['Week 19', '2027-02-08', '2027-02-12'],
  ])('%j is %s to %s', (cell, startDate, endDate) => {
    expect(readWeeks(...toLines([cell]))).toMatchObject([{ startDate, endDate }]);
  });

  test('takes the month of bare days from the month column', () => {
    const weeks = readWeeks('AY|HAFTA|KONU', 'EYLÜL-EKİM|3.HAFTA(28-04)|A');
    expect(weeks).toMatchObject([{ startDate: '2026-09-28', endDate: '2026-10-04' }]);
  });

  test('may be two columns with the end before the start', () => {
    const weeks = readWeeks('Konu|Bitiş|Başlangıç', 'A|17.09.2026|15.09.2026');
    expect(weeks).toMatchObject([{ startDate: '2026-09-15', endDate: '2026-09-17' }]);
  });

  test('overrides the month column', () => {
    expect(readStartDates('AY|HAFTA|KONU', 'EYLÜL|5-9 Ekim|A')).toEqual(['2026-10-05']);
  });

  test('is not confused with the lesson hours under the same heading', () => {
    expect(readWeeks('SÜRE|<|<|KONU', 'EYLÜL|21-25 Eylül|4|A')).toMatchObject([{ endDate: '2026-09-25' }]);
  });

  test.each(['14-25 Eylül', '1-2. Hafta'])('%s covers two weeks', (cell) => {
    expect(readStartDates(...toLines([cell]))).toEqual(['2026-09-14', '2026-09-21']);
  });

  test('is read month-first when only that order fits the plan', () => {
    expect(readStartDates(...toLines(['9/28/2026', '10/5/2026']))).toEqual(['2026-09-28', '2026-10-05']);
  });
});

describe('week numbers without dates', () => {
  test('skip a numbered break', () => {
    expect(readStartDates('Hafta|Konu', '9|A', '10|ARA TATİL', '11|B')).toEqual(['2026-11-09', '2026-11-23']);
  });

  test.each([[['2. DÖNEM|<']], [['2. DÖNEM|<', 'Hafta|Konu']]])('restart in term 2 after %j', (separator) => {
    const startDates = readStartDates('Hafta|Konu', '1|A', '18|B', ...separator, '1|C', '2|D');
    expect(startDates).toEqual(['2026-09-14', '2027-01-18', '2027-02-08', '2027-02-15']);
  });

  test.each([
    [['Ay|Hafta|Konu', 'Eylül|III|A', '|IV|B', 'Kasım|I|C', '|IV|D']],
    [['Hafta|Konu', 'Eylül 3. Hafta|A', 'Eylül 4. Hafta|B', 'Kasım 1. Hafta|C', 'Kasım 4. Hafta|D']],
  ])('stay in their month when counted per month: %j', (lines) => {
    expect(readStartDates(...lines)).toEqual(['2026-09-14', '2026-09-21', '2026-11-02', '2026-11-23']);
  });
});

describe("a plan's school year", () => {
  const LAST_YEAR = ['8-12 Eylül', '15-19 Eylül', '22-26 Eylül'];

  test('is the one in which its weeks start on Mondays, whatever the title says', () => {
    expect(readDrafts('2026-2027 YILLIK PLANI', ...toLines(LAST_YEAR))[0].calendar.name).toBe('2025-2026');
  });

  test("is re-dated to the class's year", () => {
    expect(readStartDates(...toLines(LAST_YEAR))).toEqual(['2026-09-14', '2026-09-21', '2026-09-28']);
  });

  test("stays the class's for a weekend course", () => {
    const [draft] = readDrafts(...toLines(['3-4 Ekim', '10-11 Ekim', '17-18 Ekim']));
    expect(draft.calendar.name).toBe('2026-2027');
  });
});

describe('a red row', () => {
  test.each([
    ['26-31 Kasım', 'impossible'],
    ['23-27 Ksaım', 'impossible'],
    ['9-13 Kasım', 'repeated'],
    ['5-9 Ekim', 'outOfOrder'],
    ['23 Kasım-27 Aralık', 'notAWeek'],
    ['23-27 Ekim', 'notAWeek'],
    ['23.11.2025', 'outsideYear'],
    ['', 'noDate'],
  ])('marks only %j, as %s, and offers the free week', (cell, problem) => {
    const preview = readPreview(...toLines(['2-6 Kasım', '9-13 Kasım', cell, '30 Kasım-4 Aralık']));
    expect(pluck(preview, 'problem')).toEqual([undefined, undefined, problem, undefined]);
    expect(preview[2].free).toEqual({ start: '2026-11-23', end: '2026-11-27' });
  });

  test('marks a wrong month in the last row, although it is in order', () => {
    const preview = readPreview(...toLines(['21-25 Eylül', '28 Eylül-2 Ekim', '5-9 Kasım']));
    expect(pluck(preview, 'problem')).toEqual([undefined, undefined, 'notAWeek']);
  });

  test('marks a week number beyond the calendar', () => {
    expect(pluck(readPreview(...toLines(['10', '38'])), 'problem')).toEqual([undefined, 'impossible']);
  });

  test('marks a text over the length limit', () => {
    expect(readPreview('Hafta|Konu', `1|${'uzun '.repeat(900)}`)[0].problem).toBe('tooLong');
  });
});

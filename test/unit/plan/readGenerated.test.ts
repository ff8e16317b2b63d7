import { Document, Packer, Paragraph, Table, TableCell, TableRow } from 'docx';
import fc from 'fast-check';
import { utils, write } from 'xlsx';
import { finalWeeks, previewWeeks } from '@/features/plan/import/draft';
import { readPlans } from '@/features/plan/reading/readPlans';
import { slotsOf } from '@/features/plan/schedule';
import { daysBetween, formatDay } from '@/lib/dates';
import { readTables } from '@/lib/tables/readTables';
import { turkishRange } from '../../../dev/sample/planWorkbook';
import { buildSheet, CALENDAR, PREVIOUS_CALENDAR } from './support';

const formatRange = ({ startDate, endDate }) => turkishRange({ start: startDate, end: endDate });

const WEEK_FORMATS = {
  ministry: (week) => `${week.weekNo}. Hafta:\n${formatRange(week)}`,
  upperCase: (week) => formatRange(week).toLocaleUpperCase('tr'),
  english: (week) =>
    `Week ${week.weekNo} (${formatDay(week.startDate, 'short')} – ${formatDay(week.endDate, 'short')})`,
  numericRange: (week) => `${formatDay(week.startDate, 'numeric')} - ${formatDay(week.endDate, 'numeric')}`,
  friday: (week) => formatDay(week.endDate, 'numeric'),
  iso: (week) => week.startDate,
  number: (week) => String(week.weekNo),
};

const HEADERS = [
  {
    week: 'HAFTA',
    unit: 'ÜNİTE/TEMA',
    topic: 'KONU (İÇERİK ÇERÇEVESİ)',
    outcomes: 'ÖĞRENME ÇIKTILARI',
    hours: 'DERS SAATİ',
    notes: 'SÜREÇ BİLEŞENLERİ',
  },
  {
    week: 'Hafta',
    unit: 'Ünite',
    topic: 'Konular',
    outcomes: 'Kazanım',
    hours: 'Saat',
    notes: 'Kazanım Açıklaması',
  },
  {
    week: 'Week',
    unit: 'Theme',
    topic: 'Topic',
    outcomes: 'Learning outcomes',
    hours: 'Hours',
    notes: 'Materials',
  },
];

function writeWorkbook({ rows, merges }, bookType) {
  const ranges = merges.map(({ top, left, bottom, right }) => ({
    s: { r: top, c: left },
    e: { r: bottom, c: right },
  }));
  const workbook = utils.book_new({ ...utils.aoa_to_sheet(rows), '!merges': ranges }, 'Plan');
  return write(workbook, { type: 'buffer', bookType, bookSST: true });
}

function writeDocument({ rows }) {
  const buildCell = (text) =>
    new TableCell({ children: text.split('\n').map((line) => new Paragraph(line)) });
  const table = new Table({ rows: rows.map((row) => new TableRow({ children: row.map(buildCell) })) });
  return Packer.toBuffer(new Document({ sections: [{ children: [table] }] }));
}

const WRITERS = {
  xlsx: (sheet) => writeWorkbook(sheet, 'xlsx'),
  xls: (sheet) => writeWorkbook(sheet, 'xls'),
  csv: ({ rows }) => Buffer.from(utils.sheet_to_csv(utils.aoa_to_sheet(rows), { FS: ';' })),
  docx: writeDocument,
};

const outcomeArbitrary = fc.record({
  outcomeCode: fc
    .tuple(
      fc.constantFrom('MAT.9.', 'FB.5.1.', 'T.O.', 'FİZ.10.', 'TDE', '11.'),
      fc.integer({ min: 1, max: 9 }),
      fc.integer({ min: 1, max: 30 }),
    )
    .map(([prefix, unit, number]) => `${prefix}${unit}.${number}`),
  outcomeText: fc.constantFrom(
    'Verileri yorumlayabilme',
    "Güneş'in yapısını açıklar; model kurar.",
    '0,5 ile 2.75 arasındaki sayıları sıralar.',
    'Pupils can describe a "holiday" (past tense).',
  ),
});

const contentArbitrary = fc.record({
  unit: fc.constantFrom('Sayılar', '2. ÜNİTE: IŞIK', 'Tarih ve Zaman', 'Holidays'),
  topic: fc.constantFrom(
    'Kesirler',
    'Tatil anılarım',
    '23 Nisan',
    'Metnin konusu',
    'Gün, hafta, ay',
    'My teacher',
  ),
  outcomes: fc.uniqueArray(outcomeArbitrary, { maxLength: 3, selector: (outcome) => outcome.outcomeCode }),
});

const layoutArbitrary = fc.record({
  calendar: fc.constantFrom(CALENDAR, PREVIOUS_CALENDAR),
  fileType: fc.constantFrom(...Object.keys(WRITERS)),
  weekFormat: fc.constantFrom(...Object.keys(WEEK_FORMATS)),
  header: fc.constantFrom(...HEADERS),
  columns: fc.shuffledSubarray(Object.keys(HEADERS[0]), { minLength: 6 }),
  codeSeparator: fc.constantFrom('. ', ' ', '.\n'),
  hasRowPerOutcome: fc.boolean(),
  hasBreakRows: fc.boolean(),
  repeatsHeader: fc.boolean(),
  hasFooter: fc.boolean(),
});

function buildLines(weeks, layout) {
  const { columns, header } = layout;
  const buildLine = (cells) => columns.map((column) => cells[column] ?? '').join('|');
  const buildBand = (text) => text + '|<'.repeat(columns.length - 1);

  const body = weeks.flatMap((week, index) => {
    const labels = week.outcomes.map(
      (outcome) => outcome.outcomeCode + layout.codeSeparator + outcome.outcomeText,
    );
    const [outcomes, ...laterOutcomes] = layout.hasRowPerOutcome ? labels : [labels.join('\n')];
    const followsBreak = index > 0 && daysBetween(weeks[index - 1].endDate, week.startDate) > 3;
    return [
      followsBreak && layout.hasBreakRows && buildBand('ARA TATİL'),
      followsBreak && layout.repeatsHeader && buildLine(header),
      buildLine({
        ...week,
        week: WEEK_FORMATS[layout.weekFormat](week),
        outcomes,
        hours: '4',
        notes: 'a) 9.9.9 yapılır.',
      }),
      ...laterOutcomes.map((label) => buildLine({ week: '^', unit: '^', topic: '^', outcomes: label })),
    ];
  });
  const footer = layout.hasFooter && buildBand('Bu plan 01.09.2022 tarihli yazıya göre hazırlanmıştır.');
  return [buildBand(`${layout.calendar.name} YILLIK PLANI`), buildLine(header), ...body, footer].filter(
    Boolean,
  );
}

test('a generated plan reads back the same from any supported layout and file type', async () => {
  const contentsArbitrary = fc.array(contentArbitrary, { minLength: 1, maxLength: 37, size: 'max' });
  await fc.assert(
    fc.asyncProperty(contentsArbitrary, layoutArbitrary, async (contents, layout) => {
      const slots = slotsOf(layout.calendar);
      const expected = contents.map((content, index) => ({ ...slots[index], ...content }));
      const bytes = await WRITERS[layout.fileType](buildSheet(buildLines(expected, layout)));

      const drafts = await readPlans(await readTables(new Uint8Array(bytes)), layout.calendar);
      const previews = drafts.map((draft) => previewWeeks(draft, layout.calendar));
      expect(previews.map(finalWeeks)).toEqual([expected]);
      expect(previews[0]).toHaveLength(expected.length);
    }),
  );
});

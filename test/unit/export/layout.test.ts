import fc from 'fast-check';
import { paragraph, table } from '@/lib/documents/document';
import { safeName } from '@/lib/documents/fileName';
import { widthOf, wrap } from '@/lib/documents/measure';
import { paginate } from '@/lib/documents/paginate';
import { paper, paperSize, textStyles } from '@/theme/paper';
import { times } from '../../support/classSeed';

const unit = fc.constantFrom('ölçüt ', 'İ', 'MW', ' ', '\n', 'değerlendirilebilirlik', '😀');
const words = (maxLength) => fc.string({ unit, maxLength, size: 'max' });
const squeezed = (text) => text.replace(/\s/g, '');
const total = (numbers) => numbers.reduce((all, number) => all + number, 0);
const partsOf = (pages, kind) => pages.flatMap(({ parts }) => parts).filter((part) => part.kind === kind);

function expectToFit({ landscape, parts }) {
  const size = paperSize(landscape);
  const width = size.width - 2 * paper.margin;
  const heightOf = (part) => {
    if (part.kind === 'gap') return paper.gap;
    if (part.kind === 'signatures') return part.sides[0].length * textStyles.signature.line;
    if (part.kind === 'text')
      return wrap(part.text, width, textStyles[part.style]).length * textStyles[part.style].line;
    expect(total(part.widths)).toBeCloseTo(width);
    return total([...part.head, ...part.rows].map(({ height }) => height));
  };
  expect(total(parts.map(heightOf))).toBeLessThan(size.height - 2 * paper.margin);
}

const sheetOf = (landscape, ...blocks) => ({
  landscape,
  heading: ['HEADING'],
  blocks,
  signatures: [['A'], ['B']],
});

test('wrapped lines fit their width, and are the text again when joined', () => {
  const font = { size: 9, bold: true };
  fc.assert(
    fc.property(words(80), fc.integer({ min: 20, max: 500 }), (text, width) => {
      const lines = wrap(text, width, font);
      expect(lines.join('')).toBe(text);
      expect(lines.filter((line) => widthOf(line.trimEnd(), font) > width + 0.001)).toEqual([]);
    }),
  );
});

test('a table of any size keeps each figure beside its name and under its title, on pages that fit', () => {
  const sizes = [fc.integer({ min: 1, max: 120 }), fc.integer({ min: 1, max: 70 })];
  fc.assert(
    fc.property(...sizes, words(8), fc.boolean(), (down, across, tail, landscape) => {
      const titles = times(across, (column) => ({
        kind: 'turned',
        title: `${column}. ${tail}`,
        group: `${column >> 2}${tail}`,
      }));
      const rows = times(down, (row) => [`${row} ${tail}`, ...times(across, (column) => row * 100 + column)]);
      const pages = paginate(sheetOf(landscape, table([{ kind: 'name', title: 'Name' }, ...titles], rows)));

      const figures = partsOf(pages, 'grid').flatMap(({ head, rows: shown }) =>
        shown.flatMap(({ boxes: [name, ...boxes] }) =>
          boxes.map(({ text }, index) => [
            Number(text),
            parseInt(name.text) * 100 + parseInt(head[1].boxes[index].text),
          ]),
        ),
      );
      expect(figures.filter(([shown, expected]) => shown !== expected)).toEqual([]);
      expect([figures.length, new Set(figures.flat()).size]).toEqual([down * across, down * across]);
      pages.forEach(expectToFit);
      expect(pages.map(({ parts }) => parts[0].text)).toEqual(pages.map(() => 'HEADING'));
    }),
  );
});

test('a text or a cell longer than a page runs on and loses nothing', () => {
  fc.assert(
    fc.property(words(1500), fc.boolean(), (text, landscape) => {
      const prose = table(
        times(4, () => ({ kind: 'prose', title: 'Title' })),
        [[text]],
      );
      const pages = paginate(sheetOf(landscape, paragraph(text), prose));
      const body = partsOf(pages, 'text').filter(({ style }) => style === 'body');
      const cells = partsOf(pages, 'grid').flatMap(({ rows }) => rows.map(({ boxes }) => boxes[0]));

      for (const pieces of [body, cells])
        expect(squeezed(pieces.map((piece) => piece.text).join(''))).toBe(squeezed(text));
      pages.forEach(expectToFit);
    }),
  );
});

test('signatures never stand alone on a page', () => {
  for (let count = 1; count < 160; count++) {
    const pages = paginate(
      sheetOf(
        false,
        table(
          [{ kind: 'name', title: 'Name' }],
          times(count, () => ['Ada']),
        ),
      ),
    );
    expect(
      pages
        .at(-1)
        .parts.map(({ kind }) => kind)
        .slice(-3),
    ).toEqual(['grid', 'gap', 'signatures']);
  }
});

test.each([
  ['7/A Fen - Ders içi: katılım?', '7-A Fen - Ders içi katılım'],
  ['../../notes', 'notes'],
  ['<>|*', 'Çetele'],
])('%s is saved as %s', (title, name) => expect(safeName(title)).toBe(name));

test('any title gives a name that a file system and an address accept', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (title) => {
      expect(safeName(title)).toMatch(/^[^ .][^/\\:*?"<>|%#[\]\p{C}]*$/u);
      expect(Buffer.byteLength(`${safeName(title)}.docx`)).toBeLessThan(256);
    }),
  );
});

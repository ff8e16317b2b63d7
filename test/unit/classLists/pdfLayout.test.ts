import { pagesToSheets } from '@/lib/tables/pdf/pagesToSheets';

const FONT_SIZE = 10;
const COLUMN_STARTS = [20, 50, 130];
const PLAIN_ROWS = [
  ['12', 'Ali', 'Şablon'],
  ['15', 'Ece', 'Öz'],
  ['18', 'Can', 'Erkekörnek'],
  ['21', 'Nur', 'Çizimci'],
];

const createText = (text, x, y) => ({ text, x, y, width: 5 * text.length, size: FONT_SIZE });

/** Reads PLAIN_ROWS, printed 16 points apart from y = 100, together with `extraTexts`. */
function readPage(...extraTexts) {
  const texts = PLAIN_ROWS.flatMap((cells, rowIndex) =>
    cells.map((text, columnIndex) => createText(text, COLUMN_STARTS[columnIndex], 100 + 16 * rowIndex)),
  );
  return pagesToSheets([[...texts, ...extraTexts].reverse()])[0].rows;
}

test('rows and columns come from positions, not from the order of the text', () => {
  expect(readPage()).toEqual(PLAIN_ROWS);
});

test('two cells that pdf.js joined are split where the column starts', () => {
  const rows = readPage(createText('30', 20, 164), createText('Zeynep Sena Nur Çizimci', 50, 164));
  expect(rows.at(-1)).toEqual(['30', 'Zeynep Sena Nur', 'Çizimci']);
});

test('a short value stays in its column under a centred heading', () => {
  const rows = readPage(createText('Soyad', 150, 84), createText('Soyad', 150, 200));
  expect(rows.slice(1, -1)).toEqual(PLAIN_ROWS);
});

test.each([
  ['top', 164],
  ['middle', 170],
  ['bottom', 176],
])('a wrapped name joins the row whose number is at its %s', (_, numberY) => {
  const rows = readPage(
    createText('30', 20, numberY),
    createText('Muhammed', 50, 164),
    createText('Emirhan', 50, 176),
    createText('Ak', 130, numberY),
  );
  expect(rows).toEqual([...PLAIN_ROWS, ['30', 'Muhammed Emirhan', 'Ak']]);
});

test('a word that breaks between letters is joined without a space', () => {
  expect(readPage(createText('ler', 130, 160)).at(-1)).toEqual(['21', 'Nur', 'Çizimciler']);
});

test('a footer close under the table is not part of the last row', () => {
  expect(readPage(createText('Toplam: 4', 20, 160))).toEqual([...PLAIN_ROWS, ['Toplam: 4']]);
});

// Reads written files back, with other code than wrote them.
import { strFromU8, unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';
import { read, utils } from 'xlsx';

/** A zip's XML parts by name. Throws unless each is well formed, as Word and Excel demand. */
export function xmlParts(bytes) {
  const parts = Object.entries(unzipSync(bytes)).filter(([name]) => /\.(xml|rels)$/.test(name));
  for (const [, part] of parts) new SaxesParser().write(strFromU8(part)).close();
  return Object.fromEntries(parts.map(([name, part]) => [name, strFromU8(part)]));
}

/** All the text, a line for each paragraph, and the rows of all the tables. */
export function readDocx(bytes) {
  const xml = xmlParts(bytes)['word/document.xml'];
  const rows = [];
  let [text, cellStart] = ['', 0];
  const parser = new SaxesParser();
  parser.on('text', (words) => (text += words));
  parser.on('opentag', ({ name }) => {
    if (name === 'w:tr') rows.push([]);
    if (name === 'w:tc') cellStart = text.length;
  });
  parser.on('closetag', ({ name }) => {
    if (name === 'w:p' || name === 'w:br') text += '\n';
    if (name === 'w:tc') rows.at(-1).push(text.slice(cellStart).trim());
  });
  parser.write(xml).close();
  return { text, rows, xml };
}

export function readXlsx(bytes) {
  const xml = xmlParts(bytes)['xl/worksheets/sheet1.xml'];
  const [sheet] = Object.values(read(bytes).Sheets);
  return { rows: utils.sheet_to_json(sheet, { header: 1, defval: null }), xml };
}

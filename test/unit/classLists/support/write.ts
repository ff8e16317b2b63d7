import { Document, Packer, Paragraph, Table, TableCell, TableRow } from 'docx';
import { utils, write } from 'xlsx';
import { utils as codePages } from 'xlsx/dist/cpexcel';

export const encodeUtf8 = (text) => new Uint8Array(Buffer.from(text));
export const encodeUtf16 = (text) => new Uint8Array(Buffer.from(`\ufeff${text}`, 'utf16le'));
export const encodeWindows1254 = (text) => new Uint8Array(codePages.encode(1254, text));

export const joinCells = (rows, separator, lineEnd = '\r\n') =>
  rows.map((cells) => cells.join(separator)).join(lineEnd);

export const writeHtml = (rows) =>
  `<html><body><table><tr><td>${joinCells(rows, '</td><td>', '</td></tr>\n<tr><td>')}</td></tr></table>`;

export function writeWorkbook(rowsBySheet, bookType = 'xlsx') {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheet))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows, { dense: true }), name);
  return new Uint8Array(write(book, { type: 'array', bookType }));
}

export async function writeWordTable(rows) {
  const createCell = (text) => new TableCell({ children: [new Paragraph(String(text))] });
  const table = new Table({ rows: rows.map((cells) => new TableRow({ children: cells.map(createCell) })) });
  return new Uint8Array(await Packer.toBuffer(new Document({ sections: [{ children: [table] }] })));
}

import { readFile } from 'node:fs/promises';
import { readDocx, readXlsx } from '../../support/readDocuments';
import { control, dialog, tap } from './app';

/** Declines the first document's question for the school's names. */
export const skipNames = (page) => tap(dialog(page), 'Not now');

export const preview = (page) => page.frameLocator('iframe[title="Preview"]');

/** Each page's size and text. `lines` joins what stands at one height, so a table's row is one line. */
async function readPdf(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const startsLine = (index) =>
      index > 0 && Math.abs(items[index].transform[5] - items[index - 1].transform[5]) > 2;
    const text = items.map(({ str }, index) => (startsLine(index) ? `\n${str}` : str)).join('');
    const sizes = items.filter(({ str }) => str.trim()).map(({ transform: [a, b] }) => Math.hypot(a, b));
    const millimetres = page.view.slice(2).map((points) => Math.round((points / 72) * 25.4));
    pages.push({ text: text.replace(/ +/g, ' '), millimetres, smallestType: Math.min(...sizes) });
  }
  const text = pages.map((page) => page.text).join('\n');
  return { pages, text, lines: text.split('\n').map((line) => line.trim()) };
}

/** Taps Share, and gives the file that comes. */
async function shareFile(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share')]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Shares the open document as 'PDF', 'DOCX' or 'XLSX', and reads the file back. */
export async function shareAs(page, format) {
  await control(page, 'radio', format).click();
  const { name, bytes } = await shareFile(page);
  return { name, ...(await { PDF: readPdf, DOCX: readDocx, XLSX: readXlsx }[format](bytes)) };
}

import { t } from '@lingui/core/macro';
import { LIMITS } from '@/config/limits';
import { sum } from '@/lib/collections';
import { UserError } from '@/lib/errors';
import { checkFileSize, checkRowCount, damaged, passwordProtected, unreadable } from './refusals';
import type { Sheet } from './sheet';

export type { Merge, Sheet } from './sheet';

export interface ReadOptions {
  /** Without it, a PDF is refused. */
  readPdf?: (bytes: Uint8Array) => Promise<Sheet[]>;
}

export type FileKind = 'zip' | 'oldOffice' | 'pdf' | 'rtf' | 'picture' | 'text';

/** By content: files from messaging apps have no extension, and some ".xls" files are HTML. */
export function kindOfFile(bytes: Uint8Array): FileKind {
  const start = String.fromCharCode(...bytes.subarray(0, 1024));
  if (start.startsWith('PK\x03\x04')) return 'zip';
  if (start.startsWith('\xd0\xcf\x11\xe0')) return 'oldOffice';
  if (start.startsWith('{\\rtf')) return 'rtf';
  if (/^(\xff\xd8\xff|\x89PNG|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|mif))/.test(start)) return 'picture';
  return start.includes('%PDF-') ? 'pdf' : 'text';
}

async function readZipped(bytes: Uint8Array): Promise<Sheet[]> {
  const { repack, unpack } = await import('./zip');
  const parts = unpack(bytes);
  return Object.keys(parts).some((name) => name.startsWith('word/'))
    ? (await import('./word')).readWord(repack(parts))
    : (await import('./spreadsheet')).readSpreadsheet(repack(parts));
}

async function readByKind(bytes: Uint8Array, { readPdf }: ReadOptions): Promise<Sheet[]> {
  switch (kindOfFile(bytes)) {
    case 'zip':
      return readZipped(bytes);
    case 'oldOffice':
      return (await import('./oldOffice')).readOldOffice(bytes);
    case 'pdf':
      if (!readPdf) throw unreadable(t`It is a PDF. Choose the Excel or Word file that it was made from.`);
      return readPdf(bytes);
    case 'rtf':
      throw unreadable(t`It is an RTF file. Save it as .docx in Word, then try again.`);
    case 'picture':
      throw unreadable(t`It is a picture. Choose an Excel or Word file.`);
    case 'text': {
      const { decodeText, readText } = await import('./plainText');
      return readText(decodeText(bytes));
    }
  }
}

/** The rows of cells in an Excel, CSV, Word or PDF file. Every failure is a UserError. */
export async function readTables(bytes: Uint8Array, options: ReadOptions = {}): Promise<Sheet[]> {
  checkFileSize(bytes.length, LIMITS.fileBytes);
  if (bytes.length === 0) throw unreadable(t`It is empty.`);
  try {
    const sheets = await readByKind(bytes, options);
    checkRowCount(sum(sheets.map((sheet) => sheet.rows.length)));
    return sheets;
  } catch (error) {
    if (error instanceof UserError) throw error;
    const refusal = /password-protected/.test(String(error)) ? passwordProtected() : damaged();
    refusal.cause = error;
    throw refusal;
  }
}

import { t } from '@lingui/core/macro';
import { CFB, set_cptable } from 'xlsx';
import { scanBiffRecords } from './dimensions';
import { passwordProtected, unreadable } from './refusals';
import type { Sheet } from './sheet';
import { readSpreadsheet } from './spreadsheet';

/** Old Excel files, old Word files and password-protected new ones all come in the same container. */
export async function readOldOffice(bytes: Uint8Array): Promise<Sheet[]> {
  const container = CFB.read(bytes, { type: 'array' });
  if (CFB.find(container, 'EncryptedPackage')) throw passwordProtected();
  if (CFB.find(container, '/WordDocument'))
    throw unreadable(t`It is an old Word file (.doc). Save it as .docx in Word, then try again.`);
  const workbook = CFB.find(container, '/Workbook');
  if (workbook) scanBiffRecords(workbook.content);
  // Excel 95 and earlier name their stream "Book", and only they need the large tables of code pages.
  else set_cptable(await import('xlsx/dist/cpexcel'));
  return readSpreadsheet(bytes);
}

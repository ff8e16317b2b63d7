import { t } from '@lingui/core/macro';
import { CFB, set_cptable } from 'xlsx';
import { BIFF5, sanitizeBiffStream } from './biff';
import { checkCompoundFile } from './compoundFile';
import { damaged, passwordProtected, unreadable } from './refusals';
import type { Sheet } from './sheet';
import { readSpreadsheet } from './spreadsheet';

/** Old Excel files, old Word files and password-protected new ones all come in the same container. */
export async function readOldOffice(bytes: Uint8Array): Promise<Sheet[]> {
  checkCompoundFile(bytes);
  const container = CFB.read(bytes, { type: 'array' });
  if (CFB.find(container, 'EncryptedPackage')) throw passwordProtected();
  if (CFB.find(container, '/WordDocument'))
    throw unreadable(t`It is an old Word file (.doc). Save it as .docx in Word, then try again.`);

  const workbook = CFB.find(container, '/Workbook') ?? CFB.find(container, '/Book');
  if (!workbook) throw damaged();
  const { stream, version } = sanitizeBiffStream(workbook.content);
  // Only Excel 95 needs the large tables of code pages.
  if (version === BIFF5) set_cptable(await import('xlsx/dist/cpexcel'));
  return readSpreadsheet(stream);
}

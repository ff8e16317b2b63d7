import { t } from '@lingui/core/macro';
import { CFB, set_cptable } from 'xlsx';
import * as codePages from 'xlsx/dist/cpexcel';
import { passwordProtected, unreadable } from './refusals';
import type { Sheet } from './sheet';
import { readSpreadsheet } from './spreadsheet';

set_cptable(codePages);

/** Old Excel files, old Word files and password-protected new ones all come in the same container. */
export function readOldOffice(bytes: Uint8Array): Sheet[] {
  const container = CFB.read(bytes, { type: 'array' });
  if (CFB.find(container, 'EncryptedPackage')) throw passwordProtected();
  if (CFB.find(container, '/WordDocument'))
    throw unreadable(t`It is an old Word file (.doc). Save it as .docx in Word, then try again.`);
  return readSpreadsheet(bytes);
}

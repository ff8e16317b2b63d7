import { t } from '@lingui/core/macro';
import { checkPageCount, damaged, passwordProtected, unreadable } from '../refusals';
import type { Sheet } from '../sheet';
import type { PdfMessage, PdfText } from './messages';
import { pagesToSheets } from './pagesToSheets';

const MAX_PROGRESS_UPDATES = 12;

/** Takes the PDF reader's messages in turn, and gives the sheets with the last. It throws what the reader refused. */
export function collectPages(
  onProgress?: (fraction: number) => void,
): (message: PdfMessage) => Sheet[] | undefined {
  const pages: PdfText[][] = [];
  let pageCount = 0;
  return (message) => {
    if (message.type === 'failed') throw message.needsPassword ? passwordProtected() : damaged();
    if (message.type === 'opened') checkPageCount((pageCount = message.pageCount));
    else pages.push(message.texts);
    const pagesPerUpdate = Math.ceil(pageCount / MAX_PROGRESS_UPDATES);
    if (pages.length % pagesPerUpdate === 0) onProgress?.((pages.length + 1) / (pageCount + 1));
    if (pages.length < pageCount) return undefined;
    if (pages.every((texts) => texts.length === 0))
      throw unreadable(t`This PDF is a scan, with no text in it. Use the camera, or ask for the Excel file.`);
    return pagesToSheets(pages);
  };
}

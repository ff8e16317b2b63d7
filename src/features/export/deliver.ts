import type { OutputDevices, PdfJob } from '@/lib/device/output/types';
import type { Document } from '@/lib/documents/document';
import { safeName } from '@/lib/documents/fileName';
import { isLandscape, toHtml } from '@/lib/documents/html';
import type { Page } from '@/lib/documents/page';
import type { OnProgress } from '@/lib/documents/steps';

export type Format = 'pdf' | 'docx' | 'xlsx';

const MIME_TYPES = {
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export interface LaidOut {
  document: Document;
  pages: Page[];
}

export function pdfJob({ document: { title }, pages }: LaidOut): PdfJob {
  return { name: `${safeName(title)}.pdf`, html: toHtml(title, pages), landscape: isLandscape(pages) };
}

/** Evaluating the docx library takes longer than writing one sheet, so it starts when `format` is chosen. */
export function preloadWriter(format: Format): void {
  // `share` reports a failure to load it.
  if (format === 'docx') import('docx').catch(() => {});
}

export async function share(
  devices: OutputDevices,
  laidOut: LaidOut,
  format: Format,
  onProgress: OnProgress,
): Promise<void> {
  if (format === 'pdf') return devices.sharePdf(pdfJob(laidOut));
  const { document, pages } = laidOut;
  const content =
    format === 'docx'
      ? await (await import('@/lib/documents/docx')).toDocx(document.title, pages, onProgress)
      : (await import('@/lib/documents/xlsx')).toXlsx(document);
  await devices.shareFile({
    name: `${safeName(document.title)}.${format}`,
    mimeType: MIME_TYPES[format],
    content,
  });
}

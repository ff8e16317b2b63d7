import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { paperSize } from '@/theme/paper';
import { temporaryFile } from './temporaryFiles';
import type { PdfJob } from './types';

async function makePdf({ name, html, landscape }: PdfJob): Promise<File> {
  // The default is US Letter, with Android's font setting applied. The pages bring their own margins.
  const { uri } = await printToFileAsync({ html, ...paperSize(landscape), textZoom: 100 });
  const named = temporaryFile(name);
  await new File(uri).move(named, { overwrite: true });
  return named;
}

export async function sharePdf(job: PdfJob): Promise<void> {
  const { uri } = await makePdf(job);
  await shareAsync(uri, { mimeType: 'application/pdf', dialogTitle: job.name });
}

/** Prints the PDF, not the HTML, so that paper and file are alike. */
export async function printPdf(job: PdfJob): Promise<void> {
  const { uri } = await makePdf(job);
  try {
    await printAsync({ uri, orientation: job.landscape ? 'landscape' : 'portrait' });
  } catch (error) {
    // This is how iOS reports that its print sheet was closed.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

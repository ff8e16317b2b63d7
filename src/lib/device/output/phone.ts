import { lazy } from 'react';
import { printPdf, sharePdf } from './pdf';
import { shareFile } from './shareFile';
import { clearTemporaryFiles } from './temporaryFiles';
import type { OutputDevices } from './types';

export const phoneOutput: OutputDevices = {
  shareFile,
  sharePdf,
  printPdf,
  clearTemporaryFiles,
  Preview: lazy(() => import('./WebPreview')),
};

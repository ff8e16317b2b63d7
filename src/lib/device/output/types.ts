import type { ComponentType } from 'react';

export interface SharedFile {
  /** With its extension, which is all that iOS tells the type by. */
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Pages of HTML that become an A4 PDF called `name`. */
export interface PdfJob {
  name: string;
  html: string;
  landscape: boolean;
}

export interface PreviewProps {
  html: string;
  label: string;
}

/** Sharing and printing also resolve when the teacher cancels, so never announce that a file was sent. */
export interface OutputDevices {
  shareFile: (file: SharedFile) => Promise<void>;
  sharePdf: (job: PdfJob) => Promise<void>;
  printPdf: (job: PdfJob) => Promise<void>;
  /** Deletes exported files, and any picked copy or photo that a crash left behind. */
  clearTemporaryFiles: () => Promise<void>;
  /** Fills its parent with a page that can run no script and follow no link. It may suspend. */
  Preview: ComponentType<PreviewProps>;
}

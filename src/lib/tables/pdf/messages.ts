/** A run of text on a page, in points. `y` grows downwards. */
export interface PdfText {
  text: string;
  x: number;
  y: number;
  width: number;
  size: number;
}

/** What the PDF reader reports: the number of pages, then each page; or a failure. */
export type PdfMessage =
  | { type: 'opened'; pageCount: number }
  | { type: 'page'; texts: PdfText[] }
  | { type: 'failed'; needsPassword: boolean };

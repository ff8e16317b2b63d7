// Runs inside the PDF page, never in the app itself.
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';
import { LIMITS } from '@/config/limits';
import { groupBy } from '@/lib/collections';
import type { PdfMessage, PdfText } from './messages';

const angleOf = ({ transform: [a, b] }: TextItem): number => Math.atan2(b, a);

/** The text that runs in the page's main direction, turned upright. Watermarks and turned headings drop out. */
function upright(items: TextItem[]): PdfText[] {
  const directions = groupBy(items, (item) => Math.round(angleOf(item) * 10));
  const [main = []] = [...directions.values()].sort((a, b) => b.length - a.length);
  return main.map((item) => {
    const [, , c, d, x, y] = item.transform;
    const [cos, sin] = [Math.cos(angleOf(item)), Math.sin(angleOf(item))];
    return {
      text: item.str,
      x: x * cos + y * sin,
      y: x * sin - y * cos,
      width: item.width,
      size: Math.hypot(c, d),
    };
  });
}

export async function extractText(data: Uint8Array, send: (message: PdfMessage) => void): Promise<void> {
  const task = getDocument({ data, isEvalSupported: false, disableFontFace: true, verbosity: 0 });
  try {
    const pdf = await task.promise;
    send({ type: 'opened', pageCount: pdf.numPages });
    if (pdf.numPages > LIMITS.pdfPages) return;
    for (let number = 1; number <= pdf.numPages; number += 1) {
      const { items } = await (await pdf.getPage(number)).getTextContent();
      // Blank items can span other columns.
      const filled = items.filter((item): item is TextItem => 'str' in item && item.str.trim() !== '');
      send({ type: 'page', texts: upright(filled) });
      // pdf.js never leaves its task by itself, and messages go out only between tasks.
      await new Promise((resolve) => setTimeout(resolve));
    }
  } catch (error) {
    send({ type: 'failed', needsPassword: (error as Error | undefined)?.name === 'PasswordException' });
  } finally {
    await task.destroy();
  }
}

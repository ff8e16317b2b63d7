import path from 'node:path';
import { createWorker, OEM, PSM } from 'tesseract.js';

const LANGUAGE_DATA = path.resolve('node_modules/@tesseract.js-data/tur/4.0.0_best_int');

/** Stands in for the phone's recogniser, offline. Like it, it gives blocks of text and no positions. */
export async function recognise(picture: Buffer): Promise<string[]> {
  const worker = await createWorker('tur', OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DATA,
    cacheMethod: 'none',
    // Without a handler, a failure is also thrown outside the promise that reports it.
    errorHandler: () => {},
  });
  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_COLUMN, debug_file: '/dev/null' });
    const { data } = await worker.recognize(picture, { rotateAuto: true });
    return data.text.split(/\n{2,}/).filter((block) => block.trim());
  } finally {
    await worker.terminate();
  }
}

import { Worker } from 'node:worker_threads';
import page from '@/generated/pdfPage.json';
import { collectPages } from '@/lib/tables/pdf/collectPages';

const WEB_VIEW_BRIDGE = `
  const { parentPort } = require('node:worker_threads');
  globalThis.window = {
    addEventListener: (type, listener) => parentPort.on(type, (data) => listener({ data })),
    ReactNativeWebView: { postMessage: (message) => parentPort.postMessage(message) },
  };
`;

/** Runs the script of the WebView's page in a worker thread for the tests of one file. Returns `readPdf`. */
export function setUpPdfPage() {
  const script = page.html.slice(page.html.indexOf('<script>') + '<script>'.length, -'</script>'.length);
  let worker;
  beforeAll(() => {
    worker = new Worker(WEB_VIEW_BRIDGE + script, { eval: true, stdout: true });
  });
  afterAll(() => worker.terminate());

  return (bytes, onProgress) =>
    new Promise((resolve, reject) => {
      const collect = collectPages(onProgress);
      worker.removeAllListeners('message').on('message', (message) => {
        try {
          const sheets = collect(JSON.parse(message));
          if (sheets) resolve(sheets);
        } catch (error) {
          reject(error);
        }
      });
      worker.postMessage(btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')));
    });
}

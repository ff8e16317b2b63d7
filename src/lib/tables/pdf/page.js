// The script of the page that the WebView loads. scripts/pdfPage.mjs bundles it with pdf.js.
/* global window */
import * as worker from 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { extractText } from './extractText';

// With this set, pdf.js runs in the page and fetches no worker.
globalThis.pdfjsWorker = worker;

function read({ data: base64 }) {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
  void extractText(bytes, (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message)));
}

// Android sends the app's messages to the document and iOS to the window. Capturing hears both.
window.addEventListener('message', read, true);

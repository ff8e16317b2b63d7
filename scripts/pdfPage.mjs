// Builds the page that reads PDFs in the WebView: pdf.js in one inline script, with no way to the network.
import { writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

export function writePdfPage(file) {
  const { outputFiles } = buildSync({
    entryPoints: ['src/lib/tables/pdf/page.js'],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['chrome90', 'safari16'],
    logLevel: 'error',
  });
  const policy = `default-src 'none'; script-src 'unsafe-inline'`;
  const html = `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><script>${outputFiles[0].text}</script>`;
  writeFileSync(file, JSON.stringify({ html }));
}

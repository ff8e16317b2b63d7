import type { ReactElement } from 'react';
import type { OutputDevices, PdfJob, PreviewProps } from '@/lib/device/output/types';
import { serviceUrl } from '../servicesUrl';

const addresses: string[] = [];

function addressOf(file: Blob): string {
  const address = URL.createObjectURL(file);
  addresses.push(address);
  return address;
}

function download(name: string, file: Blob): void {
  Object.assign(document.createElement('a'), { href: addressOf(file), download: name }).click();
}

async function makePdf({ html, landscape }: PdfJob): Promise<Blob> {
  const paper = landscape ? 'landscape' : 'portrait';
  const response = await fetch(`${serviceUrl('pdf')}/${paper}`, { method: 'POST', body: html });
  if (!response.ok) throw new Error(`The PDF service answered ${response.status}.`);
  return response.blob();
}

async function printPdf({ html }: PdfJob): Promise<void> {
  document.getElementById('printed')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: 'printed', srcdoc: html });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

function Preview({ html, label }: PreviewProps): ReactElement {
  // A WebView obeys the page's viewport tag. A frame does not, so it is scaled from outside.
  const scale = Number(/initial-scale=([\d.]+)/.exec(html)?.[1] ?? 1);
  const size = `${100 / scale}%`;
  return (
    <iframe
      // A frame that is given new content adds to the browser's history; a new frame does not.
      key={html}
      title={label}
      sandbox=""
      srcDoc={html}
      style={{ position: 'absolute', width: size, height: size, border: 0, scale, transformOrigin: '0 0' }}
    />
  );
}

export const browserOutput: OutputDevices = {
  shareFile: async ({ name, mimeType, content }) =>
    download(name, new Blob([content as BlobPart], { type: mimeType })),
  sharePdf: async (job) => download(job.name, await makePdf(job)),
  printPdf,
  clearTemporaryFiles: async () => addresses.splice(0).forEach((address) => URL.revokeObjectURL(address)),
  Preview,
};

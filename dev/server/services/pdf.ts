// Stands in for the phone's PDF maker: POST HTML to /portrait or /landscape.
import { text } from 'node:stream/consumers';
import { type Browser, chromium } from '@playwright/test';
import { chromiumOptions } from '../chromium';
import type { Service } from '../startServices';

let browser: Promise<Browser> | undefined;

const pdf: Service = async (request, response) => {
  const html = await text(request);
  // Left to itself, Playwright would catch these signals and keep the server alive.
  browser ??= chromium.launch({ ...chromiumOptions(), handleSIGTERM: false, handleSIGHUP: false });
  const page = await (await browser).newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    // As on a phone, one paper size serves the whole file.
    const file = await page.pdf({ format: 'A4', landscape: request.url === '/landscape' });
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(file);
  } finally {
    await page.close();
  }
};

export default pdf;

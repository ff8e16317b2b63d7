import { schoolListHtml, schoolListXls } from '../../../dev/sample/schoolList';
import { button, control, expect, field, sql, tap } from './app';

/** A file for the picker, from classes as `schoolClasses` makes them. */
export const xlsFile = (classes) => ({
  name: 'OOG01001R020.XLS',
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(schoolListXls(classes)),
});

async function rendered(browser, html, options, capture) {
  const sheet = await browser.newPage(options);
  await sheet.setContent(html);
  return capture(sheet).finally(() => sheet.close());
}

export async function pdfFile(browser, classes) {
  const buffer = await rendered(browser, schoolListHtml(classes), {}, (sheet) => sheet.pdf({ format: 'A4' }));
  return { name: 'liste.pdf', mimeType: 'application/pdf', buffer };
}

/** A JPEG of a printed page. */
export const photoOf = (browser, html) =>
  rendered(browser, html, { viewport: { width: 480, height: 400 }, deviceScaleFactor: 3 }, (sheet) =>
    sheet.screenshot({ type: 'jpeg', quality: 90 }),
  );

/** Taps the control that opens the picker, and picks the file. */
export async function pickList(page, file, opener = 'Excel or CSV') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, opener)]);
  await chooser.setFiles(file);
}

/** From the sources to the preview. */
export async function pasteList(page, text) {
  await tap(page, 'Paste text');
  await field(page, 'Class list').fill(text);
  await tap(page, 'Continue');
}

export async function confirmList(page) {
  await tap(page, 'Confirm');
  await expect(button(page, 'Columns')).toBeHidden();
}

/** From the class chooser on: one tap for each class, and three more. */
export async function createTickedClasses(page, names, subject) {
  for (const name of names) await control(page, 'checkbox', name).click();
  await tap(page, 'Continue');
  await field(page, 'Subject').fill(subject);
  await confirmList(page);
}

/** A class's students in its order, as "15 Ali|Kaya", with " (left)" after those who left. */
export async function rollOf(page, classId) {
  const rows = await sql(
    page,
    `select schoolNo || ' ' || firstName || '|' || lastName || iif(active, '', ' (left)') from Student where classId = ? order by orderIndex`,
    [classId],
  );
  return rows.flat();
}

import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromiumOptions } from '../../dev/server/chromium';
import { schoolClasses, schoolListHtml } from '../../dev/sample/schoolList';
import { button, createClass, expect, field, figure, sql, tap, test, text } from './support/app';
import { confirmList, photoOf } from './support/classLists';

// Chromium opens this file each time that its camera starts.
const view = path.join(tmpdir(), `cetele-camera-${process.pid}.mjpeg`);
const { executablePath, args } = chromiumOptions();
test.use({
  launchOptions: {
    executablePath,
    args: [
      ...args,
      '--use-fake-device-for-media-stream',
      '--deny-permission-prompts',
      `--use-file-for-fake-video-capture=${view}`,
    ],
  },
});
test.afterAll(() => rmSync(view, { force: true }));

const setCameraImage = async (browser, html) => writeFileSync(view, await photoOf(browser, html));

// In a browser, expo-camera reports that it is ready before the first frame has arrived.
const waitForCameraFrame = (page) =>
  page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );

async function takePhoto(page) {
  await waitForCameraFrame(page);
  await tap(page, 'Take photo');
}

test('acceptance 5: a scanned list of 10 gives 10 editable rows and 10 students', async ({
  page,
  browser,
  context,
}) => {
  const [listed] = schoolClasses(1, 10);
  await setCameraImage(browser, schoolListHtml([listed]));
  await context.grantPermissions(['camera']);
  await page.goto(`/scan?classId=${await createClass(page)}`);
  await takePhoto(page);
  await tap(page, 'Continue');

  await expect(figure(page, 'New', 10)).toBeVisible();
  await field(page, 'First name, row 2').fill('Düzeltilmiş');
  await confirmList(page);

  const saved = await sql(page, 'select schoolNo, firstName from Student order by orderIndex');
  expect(saved.map(([schoolNo]) => schoolNo)).toEqual(listed.students.map(({ schoolNo }) => schoolNo));
  expect(saved.slice(0, 2).map(([, firstName]) => firstName)).toEqual(['ADA', 'Düzeltilmiş']);
});

test('leaving the scanner asks before it discards a photographed page', async ({
  page,
  browser,
  context,
}) => {
  await setCameraImage(browser, schoolListHtml(schoolClasses(1, 10)));
  await context.grantPermissions(['camera']);
  await page.goto('/');
  await tap(page, /^Scan/);
  await takePhoto(page);
  await expect(button(page, 'Continue')).toBeEnabled();
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(button(page, 'Restore a backup')).toBeVisible();
});

test('a blank page suggests better light, and a second page adds its students', async ({
  page,
  browser,
  context,
}) => {
  const printed = (lines) => `<body style="font: 14pt/2 sans-serif">${lines.join('<br>')}`;
  await setCameraImage(browser, '');
  await context.grantPermissions(['camera']);
  await page.goto('/scan');
  await waitForCameraFrame(page);
  const first = await photoOf(browser, printed(['6/B Sınıf Listesi', '12 Berk Kaya', '30 Ece Tan']));
  rmSync(view);
  writeFileSync(view, first);
  await takePhoto(page);
  await expect(text(page, 'No text was found. Try better light, and keep the page flat.')).toBeVisible();

  await takePhoto(page);
  await expect(text(page, 'Page 1 · 2 students')).toBeVisible();
  await setCameraImage(browser, printed(['44 Can Demir', '58 Naz Erdem']));
  await tap(page, 'Add another page');
  await takePhoto(page);
  await expect(text(page, 'Page 2 · 2 students')).toBeVisible();
  await tap(page, 'Continue');
  await expect(figure(page, 'New', 4)).toBeVisible();
  await expect(field(page, 'Class name')).toHaveValue('6-B');
});

test('acceptance 12: with the camera denied, the app explains and manual entry still works', async ({
  page,
}) => {
  await page.goto(`/scan?classId=${await createClass(page)}`);
  await expect(text(page, 'Çetele needs the camera to read a printed class list.')).toBeVisible();
  await expect(button(page, 'Open system settings')).toBeVisible();

  await tap(page, 'Enter by hand');
  await tap(page, 'Add student');
  await field(page, 'First name').fill('Işıl');
  await tap(page, 'Save');
  await expect(text(page, 'Işıl')).toBeVisible();
});

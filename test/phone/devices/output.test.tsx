import { renderAsync, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Suspense } from 'react';
import { phoneOutput } from '@/lib/device/output/phone';
import { createCacheFile } from '../support/cacheFiles';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const JOB = { name: 'Lab.pdf', html: '<p>Işıl</p>', landscape: false };
const FILE = { name: 'Lab.json', mimeType: 'application/json', content: '{}' };

const lastShared = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(async () => {
  jest.clearAllMocks();
  await phoneOutput.clearTemporaryFiles();
  printToFileAsync.mockImplementation(async () => ({ uri: createCacheFile('Print/uuid.pdf').uri }));
});

test('bytes are shared as a named file in the cache, with their type', async () => {
  const content = Uint8Array.of(80, 75, 0, 255);
  await phoneOutput.shareFile({ name: '7-A Ölçek.docx', mimeType: 'application/zip', content });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri.startsWith(Paths.cache.uri)).toBe(true);
  expect(decodeURIComponent(uri)).toMatch(/\/7-A Ölçek\.docx$/);
  expect(options.mimeType).toBe('application/zip');
  expect([...(await lastShared().bytes())]).toEqual([...content]);
});

test.each([
  [false, 595, 842],
  [true, 842, 595],
])(
  'a PDF is A4, ignores the font setting and is renamed (landscape: %s)',
  async (landscape, width, height) => {
    await phoneOutput.sharePdf({ ...JOB, landscape });

    expect(printToFileAsync).toHaveBeenCalledWith({ html: JOB.html, width, height, textZoom: 100 });
    expect(shareAsync.mock.lastCall[1].mimeType).toBe('application/pdf');
    expect([lastShared().name, await lastShared().text()]).toEqual(['Lab.pdf', '%PDF']);
    expect(new File(Paths.cache, 'Print', 'uuid.pdf').exists).toBe(false);
  },
);

test('printing sends that PDF, stays quiet when cancelled and reports a failure', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await phoneOutput.printPdf({ ...JOB, landscape: true });
  expect(printAsync).toHaveBeenCalledWith({
    uri: expect.stringMatching(/Lab\.pdf$/),
    orientation: 'landscape',
  });

  const failure = { code: 'ERR_PRINTING_JOB_FAILED' };
  printAsync.mockRejectedValueOnce(failure);
  await expect(phoneOutput.printPdf(JOB)).rejects.toBe(failure);
});

test('a shared file outlasts the next share, but not one over an hour later', async () => {
  const clock = jest.spyOn(Date, 'now');
  const files = [];
  for (const minutes of [0, 30, 61]) {
    clock.mockReturnValue(minutes * 60_000);
    await phoneOutput.shareFile(FILE);
    files.push(lastShared());
  }
  clock.mockRestore();
  expect(files.map((file) => file.exists)).toEqual([false, true, true]);
});

test("clearing deletes exports, picked copies and photos, and leaves the cache's other files", async () => {
  await phoneOutput.shareFile(FILE);
  const files = [
    lastShared(),
    createCacheFile('DocumentPicker/list.xls'),
    createCacheFile('Camera/list.jpg'),
    createCacheFile('Fonts/font.ttf'),
  ];
  await phoneOutput.clearTemporaryFiles();
  expect(files.map((file) => file.exists)).toEqual([false, false, false, true]);
});

test('the preview runs no script and goes to no address', async () => {
  const { Preview } = phoneOutput;
  await renderAsync(
    <Suspense>
      <Preview html={JOB.html} label="Preview" />
    </Suspense>,
  );
  const { props } = screen.getByLabelText('Preview');

  expect(props).toMatchObject({ source: { html: JOB.html }, javaScriptEnabled: false, textZoom: 100 });
  const loads = ['about:blank', 'https://example.invalid/'].map((url) =>
    props.onShouldStartLoadWithRequest({ url }),
  );
  expect(loads).toEqual([true, false]);
});

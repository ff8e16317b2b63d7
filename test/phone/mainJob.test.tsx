import { launchApp, pressControl, typeText, waitUntilIdle } from './support/app';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { readDocx } from '../support/readDocuments';
import { createCacheFile } from './support/cacheFiles';

const CLASS_LIST_PATH = `${__dirname}/../fixtures/classLists/eokul-middle-school.XLS`;

async function createClass() {
  await pressControl('New class');
  await typeText('Class name', '7-A');
  await typeText('Subject', 'Science');
  await pressControl('Save');
}

async function importClassList() {
  const { uri } = createCacheFile('DocumentPicker/list.XLS', new Uint8Array(readFileSync(CLASS_LIST_PATH)));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'list.XLS' }] });
  await pressControl('Import list');
  await pressControl(/^Excel/);
  await screen.findByLabelText('Confirm');
  await pressControl('Confirm');
}

/** Gives the top level in every cell, then the lowest level in the first one. */
async function markWithRubric() {
  await pressControl('Assess', 'tab');
  await pressControl('Choose a scale');
  await pressControl(/^Performance task/);
  await pressControl('Use this scale');
  await pressControl('Apply to all');
  await pressControl(/^Very good/);
  await pressControl('Needs work', 'radio');
  const [firstCell] = screen.getAllByLabelText(/^ASLI TEMSİLİ, .*, Very good$/);
  await fireEventAsync.press(firstCell);
}

async function shareDocument(format) {
  shareAsync.mockClear();
  await pressControl(format, 'radio');
  await pressControl('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 60_000 });
  await waitUntilIdle();
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { file: new File(uri), mimeType };
}

function parseHtmlRows(html) {
  const parseCells = (row) => [...row.matchAll(/<td.*?<\/td>/gs)].map(([cell]) => cell.replace(/<.*?>/g, ''));
  return html.match(/<tr.*?<\/tr>/gs).map(parseCells);
}

/** The list has 27 students. The first has 17 of 20 points. */
function expectStudentRows(tableRows) {
  const [firstRow, ...otherRows] = tableRows.filter((cells) => /^\d+$/.test(cells[0]));
  expect(firstRow).toEqual(['1', '4', 'ASLI TEMSİLİ', '1', '4', '4', '4', '4', '85']);
  expect(otherRows.map((cells) => cells.at(-1))).toEqual(Array(26).fill('100'));
}

test('a teacher creates a class, imports its list, marks it and shares the sheet as PDF and DOCX', async () => {
  printToFileAsync.mockImplementation(async () => ({ uri: createCacheFile('Print/uuid.pdf').uri }));
  await launchApp();
  await createClass();
  await importClassList();
  await markWithRubric();
  await pressControl('Export');
  await pressControl('Not now');

  const pdf = await shareDocument('PDF');
  expect([pdf.file.extension, pdf.mimeType]).toEqual(['.pdf', 'application/pdf']);
  expectStudentRows(parseHtmlRows(printToFileAsync.mock.lastCall[0].html));

  const docx = await shareDocument('DOCX');
  expect([docx.file.extension, docx.mimeType]).toEqual([
    '.docx',
    expect.stringContaining('wordprocessingml'),
  ]);
  expectStudentRows(readDocx(await docx.file.bytes()).rows);
});

import { schoolClasses } from '../../dev/sample/schoolList';
import { createClass, dialog, expect, figure, openTab, tap, test } from './support/app';
import { confirmList, pickList, xlsFile } from './support/classLists';
import { shareAs, skipNames } from './support/export';

test("the main job requests only the app's own files and the PDF stand-in", async ({
  page,
  context,
  baseURL,
}) => {
  const appUrl = new URL(baseURL);
  const requests = [];
  context.on('request', (request) => requests.push({ method: request.method(), url: request.url() }));
  page.on('websocket', (socket) => requests.push({ method: 'GET', url: socket.url() }));

  await createClass(page);
  await tap(page, /^Import/);
  await pickList(page, xlsFile(schoolClasses(1)));
  await confirmList(page);
  await openTab(page, 'Assess');
  await tap(page, 'Choose a scale');
  await tap(dialog(page), /^Performance/);
  await tap(page, 'Use this scale');
  await tap(page, 'Apply to all');
  await tap(dialog(page), /, 4/);
  await expect(figure(page, 'Class average', 100)).toBeVisible();
  await tap(page, 'Export');
  await skipNames(page);
  await shareAs(page, 'PDF');
  await shareAs(page, 'DOCX');

  // blob: and data: URLs have an empty host.
  const isAppFile = ({ method, url }) => method === 'GET' && ['', appUrl.host].includes(new URL(url).host);
  expect(requests.filter((request) => !isAppFile(request))).toEqual([
    { method: 'POST', url: `http://localhost:${Number(appUrl.port) + 1}/pdf/portrait` },
  ]);
});

/**
 * Resolves the builds of the libraries that Metro bundles for a phone, not their Node builds.
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import expected from '../../fixtures/classLists/expected.json';
import { withoutMissingGlobals } from '../../support/hermes';
import { setUpPdfPage } from './support/pdfPage';
import { loadFixture } from './support/read';

const readPdf = setUpPdfPage();

test('every format is read without the globals that Hermes lacks', async () => {
  const files = Object.keys(expected).map((name) => [name, loadFixture(name)]);
  const actual = {};

  await withoutMissingGlobals(async () => {
    const { readRowsByClass } = require('./support/read');
    for (const [name, bytes] of files) actual[name] = await readRowsByClass(bytes, { readPdf });
  });

  expect(actual).toEqual(expected);
});

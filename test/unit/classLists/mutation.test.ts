import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { UserError } from '@/lib/errors';
import expected from '../../fixtures/classLists/expected.json';
import { setUpPdfPage } from './support/pdfPage';
import { loadFixture, readRowsByClass } from './support/read';

const readPdf = setUpPdfPage();
const FIXTURE_NAMES = Object.keys(expected);
const parameters = { numRuns: Math.ceil(fc.readConfigureGlobal().numRuns / 5), endOnFailure: true };

const mutationsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom('overwrite', 'overwrite', 'overwrite', 'insert', 'delete', 'truncate'),
    position: fc.noBias(fc.nat()),
    bytes: fc.uint8Array({ minLength: 1, maxLength: 4 }),
  }),
  { minLength: 1, maxLength: 4 },
);

// SheetJS logs every record that it does not recognise.
beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

function applyMutation(source, { kind, position, bytes }) {
  const offset = position % (source.length + 1);
  const head = source.subarray(0, offset);
  const tail = source.subarray(kind === 'insert' ? offset : offset + bytes.length);
  if (kind === 'truncate') return head;
  return new Uint8Array(Buffer.concat(kind === 'delete' ? [head, tail] : [head, bytes, tail]));
}

async function expectClassesOrUserError(bytes) {
  const result = await readRowsByClass(bytes, { readPdf }).catch((error) => error);
  if (Array.isArray(result)) expect(result.flat().length).toBeGreaterThan(0);
  else expect(result).toBeInstanceOf(UserError);
}

test.each(FIXTURE_NAMES)('%s with mutated bytes gives classes or a message', async (name) => {
  const original = loadFixture(name);
  const property = fc.asyncProperty(mutationsArbitrary, (mutations) =>
    expectClassesOrUserError(mutations.reduce(applyMutation, original)),
  );
  await fc.assert(property, parameters);
});

test.each([
  ['eokul-formatted-merged.xlsx', 'xl/worksheets/sheet1.xml'],
  ['word-table.docx', 'word/document.xml'],
])('%s with a mutated %s gives classes or a message', async (name, partName) => {
  const parts = unzipSync(loadFixture(name));
  const property = fc.asyncProperty(mutationsArbitrary, (mutations) => {
    const part = mutations.reduce(applyMutation, parts[partName]);
    return expectClassesOrUserError(zipSync({ ...parts, [partName]: part }, { level: 0 }));
  });
  await fc.assert(property, parameters);
});

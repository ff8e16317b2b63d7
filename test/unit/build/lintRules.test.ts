import { spawnSync } from 'node:child_process';

const UNSUPPORTED_EXPRESSIONS = [
  "Buffer.from('a')",
  'crypto.randomUUID()',
  'globalThis.crypto.randomUUID()',
  "new TextDecoder('windows-1254')",
  'new Blob([])',
  'WebAssembly.validate(new Uint8Array())',
  "document.createElement('a')",
  "localStorage.getItem('a')",
  '[2, 1].toSorted()',
  'Object.groupBy([], String)',
  'Map.groupBy([], String)',
  "new Intl.PluralRules('tr')",
  "new Intl.ListFormat('tr')",
  "new Intl.DisplayNames('tr')",
  'Packer.toBuffer()',
];
const SUPPORTED_EXPRESSIONS = ['[2, 1].sort()', "new Intl.Collator('tr')", 'Packer.toArrayBuffer()'];

test("ESLint rejects, in the app's source, exactly the expressions that fail on Hermes", () => {
  const expressions = [...UNSUPPORTED_EXPRESSIONS, ...SUPPORTED_EXPRESSIONS];
  // ESLint loads its configuration with import(), which is unavailable inside Jest.
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--format=json', '--stdin', '--stdin-filename=src/lib/example.ts'],
    { input: expressions.join(';\n'), encoding: 'utf8' },
  );
  const [{ messages }] = JSON.parse(stdout);
  expect(messages.map(({ line }) => expressions[line - 1])).toEqual(UNSUPPORTED_EXPRESSIONS);
});

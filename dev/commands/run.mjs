// Runs dev/commands/NAME.ts in Node, with "@/" and the message macros working, in English: run.mjs NAME ARGS...
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';

// Outside production the macros keep their English text, so no compiled catalog is needed.
process.env.NODE_ENV = 'development';

const root = path.resolve(import.meta.dirname, '../..');
const cache = path.join(root, 'node_modules/.cache/commands');
mkdirSync(cache, { recursive: true });
const outdir = mkdtempSync(path.join(cache, 'run-'));
process.on('exit', () => rmSync(outdir, { recursive: true, force: true }));

async function expandMacros({ path: filename }) {
  const source = readFileSync(filename, 'utf8');
  if (!source.includes('@lingui/core/macro')) return undefined;
  const name = createHash('sha1').update(source).digest('hex');
  if (!existsSync(path.join(cache, name))) {
    const { transformAsync } = await import('@babel/core');
    const { code } = await transformAsync(source, {
      filename,
      configFile: false,
      parserOpts: { plugins: ['typescript'] },
      plugins: ['@lingui/babel-plugin-lingui-macro'],
    });
    // Renamed into place, so that a parallel run never reads half a file.
    writeFileSync(path.join(outdir, name), code);
    renameSync(path.join(outdir, name), path.join(cache, name));
  }
  return { contents: readFileSync(path.join(cache, name)), loader: 'ts' };
}

const [command] = process.argv.splice(2, 1);
await build({
  entryPoints: { command: path.join(import.meta.dirname, `${command}.ts`) },
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  packages: 'external',
  tsconfig: path.join(root, 'tsconfig.json'),
  plugins: [{ name: 'macros', setup: ({ onLoad }) => onLoad({ filter: /\.ts$/ }, expandMacros) }],
});

const { i18n } = await import('@lingui/core');
i18n.loadAndActivate({ locale: 'en', messages: {} });
await import(pathToFileURL(path.join(outdir, 'command.mjs')).href);

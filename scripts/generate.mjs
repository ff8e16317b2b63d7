// Builds src/generated: what the app bundles but nobody edits.
import { execSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { writePdfPage } from './pdfPage.mjs';

const MIGRATIONS = 'src/lib/db/migrations';

mkdirSync('src/generated/messages', { recursive: true });

const scripts = readdirSync(MIGRATIONS)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(`${MIGRATIONS}/${name}`, 'utf8'));
writeFileSync('src/generated/migrations.json', JSON.stringify(scripts));

writePdfPage('src/generated/pdfPage.json');

execSync('lingui compile --workers 1', { stdio: ['ignore', 'ignore', 'inherit'] });

// Runs the app in a browser, with live reload and the stand-in services.
import { spawn } from 'node:child_process';
import { startServices } from './startServices';

const port = Number(process.env.PORT ?? 8081);

startServices(port);
console.log(`Çetele: http://localhost:${port}`);

const expo = spawn(
  process.execPath,
  ['scripts/expo.mjs', 'dev', 'start', '--web', '--localhost', '--port', String(port)],
  { stdio: 'inherit' },
);
expo.on('exit', (code) => process.exit(code ?? 0));
process.on('SIGTERM', () => expo.kill());

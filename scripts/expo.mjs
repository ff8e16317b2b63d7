// Runs Expo's command line in a folder, with no calls to Expo's servers: expo.mjs FOLDER ARGS...
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const [cwd, ...args] = process.argv.slice(2);
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const expo = spawn(process.execPath, [cli, ...args], { cwd, env, stdio: 'inherit' });
expo.on('exit', (code) => process.exit(code ?? 1));
process.on('SIGTERM', () => expo.kill());

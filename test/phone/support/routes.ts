import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../../../app');

const routeFiles = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => `./${file.replaceAll(path.sep, '/')}`)
  .sort();

/** The equivalent of Metro's `require.context('./app')`. */
export const routeContext = Object.assign((file) => require(path.join(APP_DIRECTORY, file)), {
  keys: () => routeFiles,
});

/** The path of every screen in app/, such as `/class/[classId]/assess`. */
export const routePatterns = routeFiles
  .filter((file) => !/\/[_+]/.test(file))
  .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

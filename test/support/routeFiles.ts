import { readdirSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.join(__dirname, '../../app');

/** Every module in app/, as a path such as `./class/new.tsx`. */
export const routeFiles = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => `./${file.replaceAll(path.sep, '/')}`)
  .sort();

/** The path of every screen in app/, such as `/class/[classId]/assess`. */
export const routePatterns = routeFiles
  .filter((file) => !/\/[_+]/.test(file))
  .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

import path from 'node:path';
import { APP_DIRECTORY, routeFiles } from '../../support/routeFiles';

/** The equivalent of Metro's `require.context('./app')`. */
export const routeContext = Object.assign((file) => require(path.join(APP_DIRECTORY, file)), {
  keys: () => routeFiles,
});

import { readdirSync } from 'node:fs';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { createRequire } from 'node:module';
import path from 'node:path';

/** The default export of each entry in services/. It answers under /<its name>, with that prefix removed. */
export type Service = (request: IncomingMessage, response: ServerResponse) => void | Promise<void>;

const FOLDER = path.join(__dirname, 'services');
const load = createRequire(__filename);

/** Serves the stand-in services on loopback, on the port after the app's, to the app's pages only. */
export function startServices(appPort: number): Server {
  const names = readdirSync(FOLDER).map((entry) => path.parse(entry).name);
  return createServer(async (request, response) => {
    const [, name = '', rest = ''] = /^\/([^/?]*)\/?(.*)$/.exec(request.url ?? '') ?? [];
    response.setHeader('Access-Control-Allow-Origin', `http://localhost:${appPort}`);
    response.setHeader('Access-Control-Allow-Methods', '*');
    response.setHeader('Access-Control-Allow-Headers', '*, Authorization');
    response.setHeader('Access-Control-Expose-Headers', '*');
    if (request.method === 'OPTIONS') return void response.writeHead(204).end();
    if (!names.includes(name)) return void response.writeHead(404).end();
    try {
      request.url = `/${rest}`;
      await (load(path.join(FOLDER, name)) as { default: Service }).default(request, response);
    } catch (error) {
      console.error(error);
      if (!response.headersSent) response.writeHead(500);
      response.end();
    }
  }).listen(appPort + 1, 'localhost');
}

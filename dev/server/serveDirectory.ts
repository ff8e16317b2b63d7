import { createServer, type Server } from 'node:http';
import sirv from 'sirv';

/** Serves an exported single-page app on loopback. */
export function serveDirectory(directory: string, port: number): Server {
  return createServer(sirv(directory, { single: true, dev: true, etag: true })).listen(port, 'localhost');
}

// Serves the exported browser build and the stand-in services.
import { createServer } from 'node:http';
import sirv from 'sirv';
import { startServices } from './startServices';

const port = Number(process.env.PORT ?? 8181);

startServices(port);
createServer(sirv('dev/dist', { single: true, dev: true, etag: true })).listen(port, 'localhost');

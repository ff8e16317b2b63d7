// Serves the exported browser build and the stand-in services.
import { serveDirectory } from './serveDirectory';
import { startServices } from './startServices';

const port = Number(process.env.PORT ?? 8181);

startServices(port);
serveDirectory('dev/dist', port);

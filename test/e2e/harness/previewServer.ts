import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStatic from 'serve-static';
import { listenOnFreePort } from '../../support/listenOnFreePort';
import { PREVIEW_DIRECTORY } from './paths';

/** Serves the exported app. Any other path is a deep link, and gets index.html. */
export async function startPreviewServer() {
  const serveFile = serveStatic(PREVIEW_DIRECTORY);
  const server = createServer((request, response) => {
    serveFile(request, response, () => {
      response.setHeader('Content-Type', 'text/html');
      createReadStream(path.join(PREVIEW_DIRECTORY, 'index.html')).pipe(response);
    });
  });
  const port = await listenOnFreePort(server);
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}

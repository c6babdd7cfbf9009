import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
};

/** An empty page on the app's origin, from which a test can fill localStorage. */
export const BLANK_PAGE_PATH = '/blank.html';

/** Serves `directory` on an ephemeral port. Responses are cacheable, so the app can restart offline. */
export async function serveDirectory(directory: string): Promise<Server> {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const file = path.join(directory, pathname === '/' ? 'index.html' : pathname);
    const content = pathname === BLANK_PAGE_PATH ? '' : await readFile(file).catch(() => null);
    response.writeHead(content === null ? 404 : 200, {
      'Content-Type': CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream',
      'Cache-Control': 'max-age=86400, immutable',
    });
    response.end(content);
  });
  await once(server.listen(0, 'localhost'), 'listening');
  return server;
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll } from 'vitest';

/** Serves `handleRequest` on a free loopback port for one test file, and returns its URL. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

/** A loopback server whose `handlePath` returns `[status, body]` for the request's path. */
export function startJsonServer(handlePath) {
  return startLoopbackServer((request, response) => {
    const [status, body] = handlePath(new URL(request.url, 'http://127.0.0.1').pathname);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
}

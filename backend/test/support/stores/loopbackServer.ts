import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll } from 'vitest';

/** Serves JSON on a free loopback port until the test file ends. `handleRequest` returns `[status, body]`. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer((request, response) => {
    const [status, body] = handleRequest(new URL(request.url, 'http://127.0.0.1').pathname);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => void server.close());
  return `http://127.0.0.1:${server.address().port}`;
}

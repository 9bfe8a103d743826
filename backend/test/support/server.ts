import { startTemporaryServer, type TemporaryServerOptions } from '@hakobicho/dev/temporaryServer';
import { afterAll, afterEach } from 'vitest';

/** Starts an API for one test file. Call it with top-level await. */
export async function startTestServer(options?: TemporaryServerOptions) {
  const server = await startTemporaryServer(options);
  afterEach(() => {
    server.setTime();
    server.mail.isRejecting = false;
  });
  afterAll(() => server.close());
  return server;
}

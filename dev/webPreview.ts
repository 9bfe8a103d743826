import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import which from 'which';

const WEB_DIRECTORY = fileURLToPath(new URL('dist', import.meta.url));
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return path;
}

/** Serves the output of `npm run build -w dev` on a free loopback port. */
export async function serveWebBuild(): Promise<{ url: string; close(): void }> {
  const server = createServer(sirv(WEB_DIRECTORY, { single: true, ignores: false, etag: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}

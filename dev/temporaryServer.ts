import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Services } from '@hakobicho/backend/core/context';
import type { Environment } from '@hakobicho/backend/core/settings';
import { type Server, startServer } from '@hakobicho/backend/server';
import { getServerUrl } from './actors';
import { type ApiClient, createApiClient } from './apiClient';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from './database';
import { DATABASE_URL, DEVELOPMENT_SETTINGS } from './environment';
import { type MailCatcher, startMailCatcher } from './mailCatcher';

export interface TemporaryServer extends Server {
  url: string;
  environment: Environment;
  mail: MailCatcher;
  /** A client without a token. */
  guest: ApiClient;
  /** Freezes the API's clock at `timestamp`. Without one, restores the real clock. */
  setTime(timestamp?: string): void;
}

export interface TemporaryServerOptions {
  environment?: Environment;
  overrides?: Partial<Services>;
}

/** The real API on a free port, with its own database, files directory and mail catcher. `close` deletes them. */
export async function startTemporaryServer(options: TemporaryServerOptions = {}): Promise<TemporaryServer> {
  const databaseUrl = replaceDatabaseName(DATABASE_URL, `hakobicho_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  const filesDirectory = await mkdtemp(join(tmpdir(), 'hakobicho-'));
  const mail = await startMailCatcher();
  const environment = {
    ...DEVELOPMENT_SETTINGS,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.url,
    PUBLIC_URL: 'https://hakobicho.example',
    FILES_DIR: filesDirectory,
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '10000000',
    LOG_LEVEL: 'error',
    ...options.environment,
  };
  let frozenTimestamp: string | undefined;
  const server = await startServer(environment, {
    now: () => new Date(frozenTimestamp ?? Date.now()),
    ...options.overrides,
  });
  return {
    ...server,
    url: getServerUrl(server),
    environment,
    mail,
    guest: createApiClient(getServerUrl(server)),
    setTime(timestamp) {
      frozenTimestamp = timestamp;
    },
    async close() {
      await server.close();
      await Promise.all([
        mail.close(),
        dropDatabase(databaseUrl),
        rm(filesDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}

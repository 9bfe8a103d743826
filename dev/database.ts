import { SetupError } from '@hakobicho/backend/core/settings';
import pg from 'pg';

const getDatabaseName = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

export function replaceDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

async function withMaintenanceClient(
  url: string,
  operation: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  let client: pg.Client;
  try {
    client = new pg.Client({
      connectionString: replaceDatabaseName(url, 'postgres'),
      connectionTimeoutMillis: 10_000,
    });
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot connect to PostgreSQL: ${message || code}\n` +
        'Start the server and set DATABASE_URL in .env to postgres://USER:PASSWORD@HOST:5432/hakobicho,\n' +
        'with a user that may create databases.',
    );
  }
  await operation(client).finally(() => client.end());
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  return withMaintenanceClient(url, async (client) => {
    const name = getDatabaseName(url);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    // template0 allows UTF-8 on a cluster that was initialized with another encoding.
    if (!rowCount)
      await client.query(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
  });
}

export function dropDatabase(url: string): Promise<void> {
  return withMaintenanceClient(url, (client) =>
    client.query(`drop database ${pg.escapeIdentifier(getDatabaseName(url))} with (force)`),
  );
}

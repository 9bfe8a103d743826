import { drizzle, type NodePgClient, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { resolveBackendPath } from '../core/paths';
import { type Settings, SetupError } from '../core/settings';

/** The pool or a transaction. */
export type Db = PgDatabase<NodePgQueryResultHKT> & { $client?: NodePgClient };

export const createDb = (client: NodePgClient): Db => drizzle(client, { casing: 'snake_case' });

/** Checks out the client here because Drizzle leaks it when the connection drops during `begin`. */
export async function runInTransaction<Result>(
  db: Db,
  operation: (db: Db) => Promise<Result>,
): Promise<Result> {
  if (!(db.$client instanceof pg.Pool)) return db.transaction(operation);
  const client = await db.$client.connect();
  try {
    return await createDb(client).transaction(operation);
  } finally {
    client.release();
  }
}

export function openPool(settings: Settings, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10_000,
  });
  // Without both listeners, a dropped connection (idle or checked out) would crash the process.
  pool.on('error', (error) => log.warn({ error }, 'A database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** A session-level advisory lock serializes API instances that start concurrently. */
export async function migrateDatabase(url: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot use the PostgreSQL server at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: resolveBackendPath('migrations') });
  } finally {
    await client.end();
  }
}

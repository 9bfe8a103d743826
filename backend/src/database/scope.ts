import { sql } from 'drizzle-orm';
import { type Db, runInTransaction } from './connection';

/** The connection and the `businessId` that scope a query to one business. */
export interface Scope {
  db: Db;
  businessId: string;
}

const lockedBusinesses = new WeakMap<Db, string>();

/**
 * Runs a change in one transaction that holds the business's write lock, so whatever it reads stays true
 * until it commits. A nested call joins the transaction that is already open.
 */
export function withBusinessLock<Context extends Scope, Result>(
  context: Context,
  change: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (lockedBusinesses.get(context.db) === context.businessId) return change(context);
  return runInTransaction(context.db, async (db) => {
    await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${context.businessId}, 0))`);
    lockedBusinesses.set(db, context.businessId);
    return change({ ...context, db });
  });
}

import { sql } from 'drizzle-orm';
import { prepareQuery } from '../database/prepared';
import type { Scope } from '../database/scope';
import { syncOperations } from '../models/dutyRecords';
import { scopePlaceholder } from './records';

const insertOperation = prepareQuery((db) =>
  db
    .insert(syncOperations)
    .values({ ...scopePlaceholder, id: sql.placeholder('id') })
    .onConflictDoNothing()
    .returning({ id: syncOperations.id }),
);

/** Returns false if the operation `id` was already claimed. */
export async function claimSyncOperation({ db, businessId }: Scope, id: string): Promise<boolean> {
  return (await insertOperation(db).execute({ businessId, id })).length > 0;
}

/** Unlike a nested transaction this keeps `db`, and with it the business lock and the prepared queries. */
export async function runInSavepoint({ db }: Scope, operation: () => Promise<void>): Promise<void> {
  await db.execute(sql`savepoint sync_item`);
  try {
    await operation();
  } catch (error) {
    await db.execute(sql`rollback to savepoint sync_item`);
    throw error;
  }
  await db.execute(sql`release savepoint sync_item`);
}

import type { Instant } from '@hakobicho/domain/dates';
import type { BusinessContext } from '../core/context';
import { runInTransaction } from '../database/connection';
import { getDatabaseError, FOREIGN_KEY_VIOLATION } from '../database/errors';
import { withBusinessLock } from '../database/scope';
import type { RecordRepository } from '../repositories/records';

interface Archiving<Row> {
  remove(context: BusinessContext, id: string): Promise<void>;
  restore(context: BusinessContext, id: string): Promise<Row>;
}

/** `remove` archives a referenced record. References are detected by the foreign key violation. */
export function createArchiveService<Row>(
  repository: Pick<RecordRepository<Row, { archivedAt: Instant | null }>, 'get' | 'hardDelete' | 'update'>,
): Archiving<Row> {
  return {
    remove: (outerContext, id) =>
      withBusinessLock(outerContext, async (context) => {
        await repository.get(context, id);
        try {
          await runInTransaction(context.db, (db) => repository.hardDelete({ ...context, db }, id));
        } catch (error) {
          if (getDatabaseError(error)?.code !== FOREIGN_KEY_VIOLATION) throw error;
          await repository.update(context, id, { archivedAt: context.now().toISOString() });
        }
      }),
    restore: (context, id) => repository.update(context, id, { archivedAt: null }),
  };
}

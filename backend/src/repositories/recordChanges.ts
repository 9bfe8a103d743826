import { and, eq, sql } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { recordHistory } from '../models/history';
import { filterByTenant } from './records';

/** The history of the given records, oldest first. */
export function listRecordChanges(
  scope: Scope,
  recordType: string,
  recordIds: string[],
): Promise<(typeof recordHistory.$inferSelect)[]> {
  return scope.db
    .select()
    .from(recordHistory)
    .where(
      and(
        filterByTenant(scope, recordHistory),
        eq(recordHistory.recordType, recordType),
        sql`${recordHistory.recordId} = any(${sql.param(recordIds)})`,
      ),
    )
    .orderBy(recordHistory.createdAt);
}

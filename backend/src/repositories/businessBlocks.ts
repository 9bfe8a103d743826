import { type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { businessBlocks } from '../models/jobs';
import { createRecordRepository } from './records';

export const blockRepository = createRecordRepository(businessBlocks, {
  orderBy: [businessBlocks.createdAt],
  direction: 'desc',
});

/** A subquery of the businesses that `businessId` has blocked or is blocked by. */
export function selectBlockedBusinessIds(businessId: string): SQL {
  return sql`(select blocked_business_id from ${businessBlocks} where business_id = ${businessId}
    union all select business_id from ${businessBlocks} where blocked_business_id = ${businessId})`;
}

/** True when either business has blocked the other. */
export async function isBlocked({ db, businessId }: Scope, otherBusinessId: string): Promise<boolean> {
  const { rowCount } = await db.execute(
    sql`select where ${otherBusinessId}::uuid in ${selectBlockedBusinessIds(businessId)}`,
  );
  return rowCount === 1;
}

export async function insertBlock(
  { db, businessId }: Scope,
  blockedBusinessId: string,
  blockedName: string,
): Promise<void> {
  await db
    .insert(businessBlocks)
    .values({ businessId, blockedBusinessId, blockedName })
    .onConflictDoNothing();
}

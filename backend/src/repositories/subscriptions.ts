import type { PurchaseProof, StoreName } from '@hakobicho/domain/contract/billing/billing';
import { addMilliseconds, DAY_MS, type Instant } from '@hakobicho/domain/dates';
import { and, eq, gt, inArray, lte, not, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import type { Scope } from '../database/scope';
import { businesses, memberships } from '../models/businesses';
import { subscriptions } from '../models/subscriptions';

export type SubscriptionRow = typeof subscriptions.$inferSelect;

/** Neither store retries a payment for longer, and Google Play then rejects the token. */
const MAX_CHECK_AGE_MS = 60 * DAY_MS;

const filterById = (store: StoreName, storeId: string): SQL | undefined =>
  and(eq(subscriptions.store, store), eq(subscriptions.storeId, storeId));

/** One lock for all businesses, because a change can move a subscription between two. `db` is a transaction. */
export async function lockSubscriptions(db: Db): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('subscriptions'))`);
}

export async function findSubscription(
  db: Db,
  store: StoreName,
  storeId: string,
): Promise<SubscriptionRow | undefined> {
  return (await db.select().from(subscriptions).where(filterById(store, storeId)))[0];
}

export async function saveSubscription(db: Db, values: typeof subscriptions.$inferInsert): Promise<void> {
  await db
    .insert(subscriptions)
    .values(values)
    .onConflictDoUpdate({ target: [subscriptions.store, subscriptions.storeId], set: values });
}

export function listActiveSubscriptions({ db, businessId }: Scope, now: Instant): Promise<SubscriptionRow[]> {
  return db
    .select()
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.businessId, businessId),
        gt(subscriptions.expiresAt, now),
        not(subscriptions.isReplaced),
      ),
    )
    .orderBy(subscriptions.expiresAt);
}

/** Whether any business of which `userId` is the admin has ever had a trial or a paid plan. */
export async function hasEverSubscribed(db: Db, userId: string): Promise<boolean> {
  const ownedBusinessIds = db
    .select({ id: memberships.businessId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.role, 'admin')));
  return (await db.$count(subscriptions, inArray(subscriptions.businessId, ownedBusinessIds))) > 0;
}

export async function isExistingBusiness(db: Db, businessId: string): Promise<boolean> {
  return (await db.$count(businesses, eq(businesses.id, businessId))) > 0;
}

/** Postpones up to `limit` due checks to `retryAt`, so that no other API instance runs them meanwhile. */
export function claimDueSubscriptions(
  db: Db,
  now: Instant,
  retryAt: Instant,
  limit: number,
): Promise<PurchaseProof[]> {
  const { store, storeId, token, nextCheckAt, expiresAt } = subscriptions;
  const dueIds = db
    .select({ store, storeId })
    .from(subscriptions)
    .where(and(lte(nextCheckAt, now), gt(expiresAt, addMilliseconds(now, -MAX_CHECK_AGE_MS))))
    .orderBy(nextCheckAt)
    .limit(limit)
    .for('update', { skipLocked: true });
  return db
    .update(subscriptions)
    .set({ nextCheckAt: retryAt })
    .where(inArray(sql`(${store}, ${storeId})`, dueIds))
    .returning({ store, token });
}

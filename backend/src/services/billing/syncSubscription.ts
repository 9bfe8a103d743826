import type { PurchaseProof, StoreName } from '@hakobicho/domain/contract/billing/billing';
import { id } from '@hakobicho/domain/contract/fields';
import { addMilliseconds, HOUR_MS, type Instant } from '@hakobicho/domain/dates';
import type { StoreSubscription } from '../../adapters/stores/store';
import type { Services } from '../../core/context';
import { type Db, runInTransaction } from '../../database/connection';
import {
  findSubscription,
  isExistingBusiness,
  lockSubscriptions,
  saveSubscription,
} from '../../repositories/subscriptions';
import { updateBusinessPlan } from './businessPlan';
import { awaitStoreRequest, requireStore } from './storeRequests';

const UNPAID_CHECK_INTERVAL_MS = 6 * HOUR_MS;

interface Snapshot extends StoreSubscription {
  store: StoreName;
  checkedAt: Instant;
}

interface SyncResult {
  /** The business that the subscription serves, if one is known. */
  businessId: string | undefined;
  isActive: boolean;
}

const isActive = ({ expiresAt, checkedAt }: Snapshot): boolean => expiresAt !== null && expiresAt > checkedAt;

function getNextCheckTime(snapshot: Snapshot): Instant | null {
  if (isActive(snapshot)) return snapshot.expiresAt;
  return snapshot.renewalPlan ? addMilliseconds(snapshot.checkedAt, UNPAID_CHECK_INTERVAL_MS) : null;
}

async function findPurchasingBusiness(db: Db, { accountId }: Snapshot): Promise<string | undefined> {
  const businessId = id.safeParse(accountId).data;
  return businessId && (await isExistingBusiness(db, businessId)) ? businessId : undefined;
}

/** Returns the id of the business that the subscription serves. */
async function applySnapshot(db: Db, snapshot: Snapshot, claimantId?: string): Promise<string | undefined> {
  const { accountId, acknowledgePurchase, replacedStoreId, ...values } = snapshot;
  const { store, storeId, expiresAt, checkedAt } = snapshot;
  await lockSubscriptions(db);
  const stored = await findSubscription(db, store, storeId);
  if (stored && stored.checkedAt > checkedAt) return stored.businessId;

  const replaced = replacedStoreId ? await findSubscription(db, store, replacedStoreId) : undefined;
  const businessId =
    (await findPurchasingBusiness(db, snapshot)) ?? stored?.businessId ?? replaced?.businessId ?? claimantId;
  // A purchase that was never paid is not stored, because it must not use up the trial.
  if (!businessId || (!stored && !isActive(snapshot))) return businessId;

  const endedAt = stored && stored.expiresAt < checkedAt ? stored.expiresAt : checkedAt;
  await saveSubscription(db, {
    ...values,
    businessId,
    expiresAt: expiresAt ?? endedAt,
    nextCheckAt: getNextCheckTime(snapshot),
  });
  if (replaced) await saveSubscription(db, { ...replaced, isReplaced: true, nextCheckAt: null });
  for (const affectedId of new Set([businessId, stored?.businessId, replaced?.businessId])) {
    if (affectedId) await updateBusinessPlan({ db, businessId: affectedId }, checkedAt);
  }
  return businessId;
}

/**
 * Stores the state that the store reports now for `proof`, so a replayed or reordered proof is harmless.
 * The business `claimantId` receives the subscription only when it belongs to no existing business.
 */
export async function syncSubscription(
  { db, stores, now }: Services,
  { store, token }: PurchaseProof,
  claimantId?: string,
): Promise<SyncResult> {
  const checkedAt = now().toISOString();
  const subscription = await awaitStoreRequest(requireStore(stores, store).readSubscription(token));
  const snapshot = { ...subscription, store, checkedAt };
  const businessId = await runInTransaction(db, (transaction) =>
    applySnapshot(transaction, snapshot, claimantId),
  );
  if (businessId && snapshot.acknowledgePurchase) await awaitStoreRequest(snapshot.acknowledgePurchase());
  return { businessId, isActive: isActive(snapshot) };
}

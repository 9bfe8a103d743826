import type { PlanStatus, PurchaseProof, StoreName } from '@hakobicho/domain/contract/billing/billing';
import type { StoreNotice } from '../../adapters/stores/store';
import type { BusinessContext, Services } from '../../core/context';
import { AppError } from '../../core/errors';
import { getPlanStatus } from './businessPlan';
import { awaitStoreRequest, requireStore } from './storeRequests';
import { syncSubscription } from './syncSubscription';

/** Each proof costs a request from the store's quota. */
const PROOF_RATE_LIMIT = { name: 'purchase_proof', points: 30, seconds: 600 };

export async function submitPurchase(context: BusinessContext, proof: PurchaseProof): Promise<PlanStatus> {
  await context.rateLimits.consume(PROOF_RATE_LIMIT, context.user.id);
  const { businessId, isActive } = await syncSubscription(context, proof, context.businessId);
  if (!isActive) throw new AppError('purchase_inactive', 'The subscription is expired, refunded or unpaid');
  if (businessId !== context.businessId) {
    throw new AppError('purchase_used_elsewhere', 'The subscription belongs to another business');
  }
  return getPlanStatus(context);
}

/** A failure is returned to the store as an error status, which makes it send the notice again. */
export async function receiveStoreNotice(
  services: Services,
  store: StoreName,
  notice: StoreNotice,
): Promise<void> {
  const token = await awaitStoreRequest(requireStore(services.stores, store).verifyNotice(notice));
  if (!token) return;
  try {
    await syncSubscription(services, { store, token });
  } catch (error) {
    const isPermanent = error instanceof AppError && error.code === 'purchase_invalid';
    if (!isPermanent) throw error;
    services.log.warn({ store }, 'Ignored a notice about an unknown purchase or product');
  }
}

import { syncSubscription } from '@hakobicho/backend/services/billing/syncSubscription';
import { addMilliseconds, DAY_MS } from '@hakobicho/domain/dates';
import { createApiStandIns } from '../apiStandIns';
import { createStandInProof } from '../standInStore/proof';
import type { Sample } from './business';

/** Backs the owner's team plan with a subscription that renews, and that can be changed or cancelled. */
export async function seedBilling({ server, owner }: Sample): Promise<void> {
  const proof = createStandInProof({
    businessId: owner.businessId,
    plan: 'team',
    renewalPlan: 'team',
    expiresAt: addMilliseconds(server.services.now(), 18 * DAY_MS),
    isTrial: false,
  });
  await syncSubscription({ ...server.services, ...createApiStandIns() }, proof);
}

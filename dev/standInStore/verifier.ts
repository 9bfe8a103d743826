import type { Store } from '@hakobicho/backend/adapters/stores/store';
import { AppError } from '@hakobicho/backend/core/errors';
import { addMilliseconds } from '@hakobicho/domain/dates';
import { BILLING_PERIOD_MS, parseStandInToken, type StandInSubscription } from './proof';

function applyDueRenewals(subscription: StandInSubscription): StandInSubscription {
  const { renewalPlan, expiresAt } = subscription;
  if (!renewalPlan || expiresAt > new Date().toISOString()) return subscription;
  return applyDueRenewals({
    ...subscription,
    plan: renewalPlan,
    isTrial: false,
    expiresAt: addMilliseconds(expiresAt, BILLING_PERIOD_MS),
  });
}

/** The API's side of the stand-in store. It sends no notices: the API's own expiry check finds each renewal. */
export const standInStore: Store = {
  async readSubscription(token) {
    const subscription = parseStandInToken(token);
    if (!subscription) throw new AppError('purchase_invalid', 'token was not issued by the stand-in store');
    const { businessId, ...state } = applyDueRenewals(subscription);
    return { ...state, token, storeId: businessId, accountId: businessId, isInGracePeriod: false };
  },
  async verifyNotice() {
    throw new AppError('unauthorized', 'The stand-in store sends no notices');
  },
};

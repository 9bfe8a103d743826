import { TRIAL_DAYS } from '@hakobicho/domain/billing/products';
import { billingRoutes } from '@hakobicho/domain/contract/billing/billing';
import { addMilliseconds, DAY_MS } from '@hakobicho/domain/dates';
import { comparePlans, PAID_PLANS, type PaidPlan } from '@hakobicho/domain/plans';
import { callApi } from '@hakobicho/mobile/src/api/client';
import type { BillingService, StorePurchase } from '@hakobicho/mobile/src/services/billing';
import { selectMembership, useSession } from '@hakobicho/mobile/src/store/session';
import {
  BILLING_PERIOD_MS,
  createStandInProof,
  STAND_IN_STORE,
  type StandInSubscription,
} from '../standInStore/proof';

const PRICES: Record<PaidPlan, string> = { personal: '¥980', team: '¥2,980', business: '¥9,800' };

/** Changes that the API has not accepted yet, by business id. */
const unfinishedChanges = new Map<string, StandInSubscription>();

/** The stand-in has no storage of its own: after a reload it continues from the state that the API holds. */
async function findSubscription(): Promise<StandInSubscription | undefined> {
  const businessId = selectMembership(useSession.getState())?.businessId;
  if (!businessId) return undefined;
  if (unfinishedChanges.has(businessId)) return unfinishedChanges.get(businessId);
  const { plan, subscription } = await callApi(billingRoutes.getPlan, {}, { businessId, isBackground: true });
  if (plan === 'free' || !subscription) return undefined;
  const { renewalPlan, expiresAt, isTrial } = subscription;
  return { businessId, plan, renewalPlan, expiresAt, isTrial };
}

function toStorePurchase(subscription: StandInSubscription): StorePurchase {
  return {
    plan: subscription.plan,
    proof: createStandInProof(subscription),
    finishTransaction: async () => void unfinishedChanges.delete(subscription.businessId),
  };
}

function recordChange(subscription: StandInSubscription): StorePurchase {
  unfinishedChanges.set(subscription.businessId, subscription);
  return toStorePurchase(subscription);
}

function startSubscription(plan: PaidPlan, businessId: string, isTrial: boolean): StorePurchase {
  const expiresAt = addMilliseconds(new Date(), isTrial ? TRIAL_DAYS * DAY_MS : BILLING_PERIOD_MS);
  return recordChange({ businessId, plan, renewalPlan: plan, expiresAt, isTrial });
}

async function findPurchase(): Promise<StorePurchase | null> {
  const subscription = await findSubscription();
  return subscription ? toStorePurchase(subscription) : null;
}

/** A store that charges nothing and shows no sheet of its own. */
export const standInBillingService: BillingService = {
  store: STAND_IN_STORE,
  getOffers: async () => PAID_PLANS.map((plan) => ({ plan, displayPrice: PRICES[plan], hasTrial: true })),
  getPlan: findPurchase,
  restore: findPurchase,
  startTrial: async (plan, businessId) => startSubscription(plan, businessId, true),
  async purchase(plan, businessId) {
    const current = await findSubscription();
    const isDowngrade = current && comparePlans(plan, current.plan) < 0;
    return isDowngrade
      ? recordChange({ ...current, renewalPlan: plan })
      : startSubscription(plan, businessId, false);
  },
  async cancel() {
    const current = await findSubscription();
    if (current) recordChange({ ...current, renewalPlan: null });
  },
  async resumeRenewal(plan) {
    const current = await findSubscription();
    if (current) recordChange({ ...current, renewalPlan: plan });
  },
  onPurchase: () => () => undefined,
};

import { type PlanStatus, STORE_NAMES } from '@hakobicho/domain/contract/billing/billing';
import type { Instant } from '@hakobicho/domain/dates';
import { comparePlans, getEffectivePlan } from '@hakobicho/domain/plans';
import type { BusinessContext } from '../../core/context';
import type { Scope } from '../../database/scope';
import { getBusiness, updateBusiness } from '../../repositories/businesses';
import {
  hasEverSubscribed,
  listActiveSubscriptions,
  type SubscriptionRow,
} from '../../repositories/subscriptions';

/** A business can hold a subscription in each store. The highest plan wins, then the latest expiry. */
async function findEffectiveSubscription(scope: Scope, now: Instant): Promise<SubscriptionRow | undefined> {
  const active = await listActiveSubscriptions(scope, now);
  return active.toSorted((first, second) => comparePlans(first.plan, second.plan)).at(-1);
}

/** Copies the effective subscription to the business row, which the plan gates read on every request. */
export async function updateBusinessPlan(scope: Scope, now: Instant): Promise<void> {
  const subscription = await findEffectiveSubscription(scope, now);
  await updateBusiness(scope, {
    plan: subscription?.plan ?? 'free',
    planExpiresAt: subscription?.expiresAt ?? null,
    ...(subscription?.isTrial && { trialEndsAt: subscription.expiresAt }),
  });
}

export async function getPlanStatus(context: BusinessContext): Promise<PlanStatus> {
  const now = context.now();
  const [business, subscription, hasSubscribed] = await Promise.all([
    getBusiness(context),
    findEffectiveSubscription(context, now.toISOString()),
    hasEverSubscribed(context.db, context.user.id),
  ]);
  const plan = getEffectivePlan(business, now);
  return {
    plan,
    subscription: plan === 'free' ? null : (subscription ?? null),
    trialEndsAt: business.trialEndsAt,
    isTrialAvailable: plan === 'free' && !hasSubscribed,
    enabledStores: STORE_NAMES.filter((name) => context.stores[name]),
  };
}

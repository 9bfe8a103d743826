import type { Instant } from './dates';

/** In ascending order. */
export const PAID_PLANS = ['personal', 'team', 'business'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];
export const PLANS = ['free', ...PAID_PLANS] as const;
export type Plan = (typeof PLANS)[number];

const PAID_FEATURES = ['assistant_writes', 'receipt_recognition', 'tax_filing', 'import'] as const;
export type Feature = (typeof PAID_FEATURES)[number] | 'drivers';

/** A feature that is not listed here is available on every plan. */
export const PLAN_TABLE: Record<Plan, { features: readonly Feature[]; driverSeats: number }> = {
  free: { features: [], driverSeats: 0 },
  personal: { features: PAID_FEATURES, driverSeats: 0 },
  team: { features: [...PAID_FEATURES, 'drivers'], driverSeats: 5 },
  business: { features: [...PAID_FEATURES, 'drivers'], driverSeats: 30 },
};

export function isFeatureInPlan(plan: Plan, feature: Feature): boolean {
  return PLAN_TABLE[plan].features.includes(feature);
}

/** Negative when `first` is the lower plan. */
export function comparePlans(first: Plan, second: Plan): number {
  return PLANS.indexOf(first) - PLANS.indexOf(second);
}

/** The lowest plan above `currentPlan` that includes `feature`. */
export function getUpgradePlan(currentPlan: Plan, feature: Feature): PaidPlan {
  return (
    PAID_PLANS.find((plan) => comparePlans(plan, currentPlan) > 0 && isFeatureInPlan(plan, feature)) ??
    'business'
  );
}

interface StoredPlan {
  plan: Plan;
  planExpiresAt: Instant | null;
  trialEndsAt: Instant | null;
}

/** A lapsed trial or subscription is the free plan from that moment, with no job needed to say so. */
export function getEffectivePlan({ plan, planExpiresAt, trialEndsAt }: StoredPlan, now: Date): Plan {
  const end = planExpiresAt ?? trialEndsAt;
  return end !== null && end <= now.toISOString() ? 'free' : plan;
}

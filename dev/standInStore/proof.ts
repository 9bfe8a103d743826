import type { PurchaseProof } from '@hakobicho/domain/contract/billing/billing';
import { DAY_MS, type Instant } from '@hakobicho/domain/dates';
import type { PaidPlan } from '@hakobicho/domain/plans';

export const STAND_IN_STORE = 'app_store';
export const BILLING_PERIOD_MS = 30 * DAY_MS;

const TOKEN_PREFIX = 'stand-in:';

export interface StandInSubscription {
  businessId: string;
  plan: PaidPlan;
  renewalPlan: PaidPlan | null;
  expiresAt: Instant;
  isTrial: boolean;
}

/** The token is the unsigned state itself, so only the stand-in verifier accepts it. */
export function createStandInProof(subscription: StandInSubscription): PurchaseProof {
  return { store: STAND_IN_STORE, token: TOKEN_PREFIX + JSON.stringify(subscription) };
}

export function parseStandInToken(token: string): StandInSubscription | undefined {
  if (!token.startsWith(TOKEN_PREFIX)) return undefined;
  return JSON.parse(token.slice(TOKEN_PREFIX.length)) as StandInSubscription;
}

import type { Instant } from '@hakobicho/domain/dates';
import type { PaidPlan } from '@hakobicho/domain/plans';

/** A subscription as its store reports it now. */
export interface StoreSubscription {
  /** Unique within the store, and stable across renewals. */
  storeId: string;
  /** The `storeId` of a subscription that this one supersedes. */
  replacedStoreId?: string;
  /** The latest token with which the subscription can be read again. */
  token: string;
  /** The business id that the app attached to the purchase. Absent for a purchase made outside the app. */
  accountId?: string;
  plan: PaidPlan;
  renewalPlan: PaidPlan | null;
  /** Null when the subscription grants no access: it is expired, refunded, paused or unpaid. */
  expiresAt: Instant | null;
  isTrial: boolean;
  isInGracePeriod: boolean;
  /** Present while the store waits for confirmation that the plan was granted. */
  acknowledgePurchase?: () => Promise<unknown>;
}

export interface StoreNotice {
  payload: string;
  /** The request's Authorization header. */
  authorization?: string;
}

export interface Store {
  /** Fails with `purchase_invalid` unless the store issued `token` for one of this app's products. */
  readSubscription(token: string): Promise<StoreSubscription>;
  /** Returns the token that `notice` concerns, if any. Fails with `unauthorized` unless the store sent it. */
  verifyNotice(notice: StoreNotice): Promise<string | undefined>;
}

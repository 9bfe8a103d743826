import type { PurchaseProof, StoreName } from '@hakobicho/domain/contract/billing/billing';
import type { PaidPlan } from '@hakobicho/domain/plans';

export interface PlanOffer {
  plan: PaidPlan;
  /** The monthly price, formatted by the store. */
  displayPrice: string;
  /** Whether this store account may take the free trial. */
  hasTrial: boolean;
}

export interface StorePurchase {
  /** The purchase as the device reports it. The API reads the plan from `proof` alone. */
  plan: PaidPlan;
  proof: PurchaseProof;
  /** Call after the API has accepted `proof`. Until then the store delivers the purchase again. */
  finishTransaction(): Promise<void>;
}

/** `pending` awaits a payment or an approval outside the app. */
export type PurchaseResult = StorePurchase | 'cancelled' | 'pending';

export interface BillingService {
  readonly store: StoreName;
  getOffers(): Promise<PlanOffer[]>;
  /** The subscription that the device's store account holds. Never prompts. */
  getPlan(): Promise<StorePurchase | null>;
  startTrial(plan: PaidPlan, businessId: string): Promise<PurchaseResult>;
  /** Replaces a current subscription: an upgrade immediately, a downgrade at the next renewal. */
  purchase(plan: PaidPlan, businessId: string): Promise<PurchaseResult>;
  /** Lets the user turn renewal off. The plan stays until its period ends. */
  cancel(plan: PaidPlan): Promise<void>;
  /** Lets the user turn renewal back on, or correct a failed payment. */
  resumeRenewal(plan: PaidPlan): Promise<void>;
  /** Like `getPlan`, after synchronizing with the store, which may ask the user to sign in. */
  restore(): Promise<StorePurchase | null>;
  /** Reports purchases that complete outside `purchase` and `startTrial`. Returns the unsubscribe function. */
  onPurchase(listener: (purchase: StorePurchase) => void): () => void;
}

import { z } from 'zod';
import { PAID_PLANS, PLANS } from '../../plans';
import { text } from '../fields';
import { BUSINESS_PATH, noReply } from '../route';

export const STORE_NAMES = ['app_store', 'google_play'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

const purchaseProof = z.object({
  store: z.enum(STORE_NAMES),
  /** The App Store's signed transaction, or Google Play's purchase token. */
  token: text(20_000),
});
export type PurchaseProof = z.output<typeof purchaseProof>;

const subscription = z.object({
  store: z.enum(STORE_NAMES),
  expiresAt: z.string(),
  isTrial: z.boolean(),
  /** The plan that starts at `expiresAt`. Null after a cancellation. */
  renewalPlan: z.enum(PAID_PLANS).nullable(),
  /** The renewal payment failed, and the store is retrying it until `expiresAt`. */
  isInGracePeriod: z.boolean(),
});
export type Subscription = z.output<typeof subscription>;

const planStatus = z.object({
  plan: z.enum(PLANS),
  subscription: subscription.nullable(),
  trialEndsAt: z.string().nullable(),
  isTrialAvailable: z.boolean(),
  /** The stores whose purchases the API can verify. The app sells through no other. */
  enabledStores: z.array(z.enum(STORE_NAMES)),
});
export type PlanStatus = z.output<typeof planStatus>;

export const billingRoutes = {
  getPlan: { method: 'GET', path: `${BUSINESS_PATH}/plan`, access: 'admin', reply: planStatus },
  submitPurchase: {
    method: 'POST',
    path: `${BUSINESS_PATH}/purchases`,
    access: 'admin',
    body: purchaseProof,
    reply: planStatus,
  },
  receiveAppStoreNotice: {
    method: 'POST',
    path: '/store-notices/app-store',
    access: 'public',
    body: z.object({ signedPayload: text(100_000) }),
    reply: noReply,
  },
  receiveGooglePlayNotice: {
    method: 'POST',
    path: '/store-notices/google-play',
    access: 'public',
    body: z.object({ message: z.object({ data: text(100_000) }) }),
    reply: noReply,
  },
} as const;

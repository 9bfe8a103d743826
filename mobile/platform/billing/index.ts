import { findPlanByProductId, getProductId } from '@hakobicho/domain/billing/products';
import type { PaidPlan } from '@hakobicho/domain/plans';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  initConnection,
  type Purchase,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { BillingService, PurchaseResult, StorePurchase } from '../../src/services/billing';
import { fetchPlanOffers } from './products';
import { findCurrentPurchase, type Order, runPurchaseFlow } from './purchaseFlow';

const store = Platform.OS === 'ios' ? 'app_store' : 'google_play';

let isOrderInProgress = false;

/** Returns null until `purchase` is paid. */
function toStorePurchase(purchase: Purchase | undefined): StorePurchase | null {
  const plan = findPlanByProductId(purchase?.productId);
  if (!plan || purchase?.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  return {
    plan,
    proof: { store, token: purchase.purchaseToken },
    finishTransaction: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

async function submitOrder(order: Order): Promise<PurchaseResult> {
  await initConnection();
  isOrderInProgress = true;
  try {
    return toStorePurchase(await runPurchaseFlow(order)) ?? 'pending';
  } catch (error) {
    const { code } = error as { code?: ErrorCode };
    if (code === ErrorCode.UserCancelled) return 'cancelled';
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
    throw error;
  } finally {
    isOrderInProgress = false;
  }
}

/** Neither store lets an app change renewal: the user does it on the store's own page. */
async function openSubscriptionPage(plan: PaidPlan): Promise<void> {
  await initConnection();
  await deepLinkToSubscriptions({
    skuAndroid: getProductId(plan),
    packageNameAndroid: Constants.expoConfig?.android?.package,
  });
}

/** Every method calls `initConnection`, which is idempotent, because the store can drop the connection. */
export const billingService: BillingService = {
  store,
  async getOffers() {
    await initConnection();
    return fetchPlanOffers();
  },
  async getPlan() {
    await initConnection();
    return toStorePurchase(await findCurrentPurchase());
  },
  startTrial: (plan, businessId) => submitOrder({ plan, businessId, isTrial: true }),
  purchase: (plan, businessId) => submitOrder({ plan, businessId, isTrial: false }),
  cancel: openSubscriptionPage,
  resumeRenewal: openSubscriptionPage,
  async restore() {
    await initConnection();
    await restorePurchases();
    return toStorePurchase(await findCurrentPurchase());
  },
  onPurchase(listener) {
    const subscription = purchaseUpdatedListener((purchase) => {
      const storePurchase = toStorePurchase(purchase);
      if (storePurchase && !isOrderInProgress) listener(storePurchase);
    });
    return () => subscription.remove();
  },
};

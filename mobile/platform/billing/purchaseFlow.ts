import { findPlanByProductId, getProductId } from '@hakobicho/domain/billing/products';
import { comparePlans, type PaidPlan } from '@hakobicho/domain/plans';
import {
  getAvailablePurchases,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestSubscriptionAndroidProps,
} from 'expo-iap';
import { Platform } from 'react-native';
import { fetchAndroidOfferToken } from './products';

export interface Order {
  plan: PaidPlan;
  businessId: string;
  isTrial: boolean;
}

export async function findCurrentPurchase(): Promise<Purchase | undefined> {
  const purchases = await getAvailablePurchases();
  return purchases.find(
    ({ productId, purchaseState }) => purchaseState === 'purchased' && findPlanByProductId(productId),
  );
}

async function buildAndroidRequest({
  plan,
  businessId,
  isTrial,
}: Order): Promise<RequestSubscriptionAndroidProps> {
  const sku = getProductId(plan);
  const offerToken = await fetchAndroidOfferToken(plan, isTrial);
  const request = { skus: [sku], subscriptionOffers: [{ sku, offerToken }], obfuscatedAccountId: businessId };
  const current = await findCurrentPurchase();
  const currentPlan = findPlanByProductId(current?.productId);
  if (!current || !currentPlan || currentPlan === plan) return request;
  // Without the current token, Google Play would bill both subscriptions.
  return {
    ...request,
    purchaseToken: current.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: current.productId,
      replacementMode: comparePlans(plan, currentPlan) > 0 ? 'with-time-proration' : 'deferred',
    },
  };
}

/** Shows the store's payment sheet. The App Store applies the trial by itself when the user is eligible. */
export async function runPurchaseFlow(order: Order): Promise<Purchase> {
  const sku = getProductId(order.plan);
  const request =
    Platform.OS === 'ios'
      ? { apple: { sku, appAccountToken: order.businessId } }
      : { google: await buildAndroidRequest(order) };
  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      listeners.push(
        purchaseErrorListener(reject),
        purchaseUpdatedListener((purchase) => {
          // iOS also reports unrelated renewals here. Android reports a downgrade under the old product.
          if (Platform.OS === 'android' || purchase.productId === sku) resolve(purchase);
        }),
      );
      // A downgrade on iOS returns the existing transaction, which the listener drops as a duplicate.
      requestPurchase({ type: 'subs', request }).then((result) => {
        const purchase = Array.isArray(result) ? result[0] : result;
        if (purchase) resolve(purchase);
      }, reject);
    });
  } finally {
    for (const listener of listeners) listener.remove();
  }
}

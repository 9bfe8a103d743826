import { findPlanByProductId, getProductId } from '@hakobicho/domain/billing/products';
import { PAID_PLANS, type PaidPlan } from '@hakobicho/domain/plans';
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductSubscription,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';
import type { PlanOffer } from '../../src/services/billing';

async function fetchSubscriptionProducts(plans: readonly PaidPlan[]): Promise<ProductSubscription[]> {
  const products = (await fetchProducts({ skus: plans.map(getProductId), type: 'subs' })) ?? [];
  return products.filter((product) => product.type === 'subs');
}

const getPricingPhases = (offer?: SubscriptionOffer) => offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];

/** Google Play lists only the offers that the user may take. The base plan has a single pricing phase. */
function findAndroidOffer(product: ProductSubscription, isTrial: boolean): SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find((offer) => {
    const phases = getPricingPhases(offer);
    return isTrial ? phases[0]?.priceAmountMicros === '0' : phases.length === 1;
  });
}

async function hasIosTrial({
  introductoryPricePaymentModeIOS,
  subscriptionGroupIdIOS,
}: ProductSubscriptionIOS): Promise<boolean> {
  if (introductoryPricePaymentModeIOS !== 'free-trial' || !subscriptionGroupIdIOS) return false;
  return isEligibleForIntroOfferIOS(subscriptionGroupIdIOS);
}

async function toPlanOffer(product: ProductSubscription): Promise<PlanOffer | undefined> {
  const plan = findPlanByProductId(product.id);
  if (!plan) return undefined;
  if (product.platform === 'ios')
    return { plan, displayPrice: product.displayPrice, hasTrial: await hasIosTrial(product) };
  const [basePhase] = getPricingPhases(findAndroidOffer(product, false));
  if (!basePhase) return undefined;
  return {
    plan,
    displayPrice: basePhase.formattedPrice,
    hasTrial: findAndroidOffer(product, true) !== undefined,
  };
}

export async function fetchPlanOffers(): Promise<PlanOffer[]> {
  const offers = await Promise.all((await fetchSubscriptionProducts(PAID_PLANS)).map(toPlanOffer));
  return offers.filter((offer) => offer !== undefined);
}

/** Throws rather than substitute the base plan, which would charge a user who chose the trial. */
export async function fetchAndroidOfferToken(plan: PaidPlan, isTrial: boolean): Promise<string> {
  const [product] = await fetchSubscriptionProducts([plan]);
  const offerToken = product && findAndroidOffer(product, isTrial)?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Google Play has no offer for plan=${plan}, isTrial=${isTrial}`);
  return offerToken;
}

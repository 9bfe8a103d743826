import { billingRoutes, type PlanStatus } from '@hakobicho/domain/contract/billing/billing';
import type { PaidPlan } from '@hakobicho/domain/plans';
import { callApi } from '../../api/client';
import { ApiError, hasErrorCode } from '../../api/errors';
import { queryClient } from '../../api/queryClient';
import { t } from '../../i18n/messages/subscription';
import type { BillingService, StorePurchase } from '../../services/billing';
import { getDeviceServices } from '../../services/device';
import { showToast } from '../../store/toast';

async function callStore<Result>(request: (billing: BillingService) => Promise<Result>): Promise<Result> {
  try {
    return await request(getDeviceServices().billing);
  } catch {
    throw new ApiError('store_unavailable');
  }
}

/** Ignores a failure, because the store redelivers an unfinished transaction. */
async function finishPurchase(purchase: StorePurchase): Promise<void> {
  await purchase.finishTransaction().catch(() => undefined);
}

export async function submitPurchase(businessId: string, purchase: StorePurchase): Promise<PlanStatus> {
  try {
    const status = await callApi(
      billingRoutes.submitPurchase,
      { body: purchase.proof },
      { businessId, isBackground: true },
    );
    await finishPurchase(purchase);
    return status;
  } catch (error) {
    // An ended subscription has nothing left to deliver, and iOS would redeliver it at every launch.
    if (hasErrorCode(error, 'purchase_inactive')) await finishPurchase(purchase);
    throw error;
  }
}

/** Sends the store account's subscription, if it has one, to the API. */
async function syncStorePlan(businessId: string): Promise<void> {
  const purchase = await callStore((billing) => billing.getPlan());
  if (!purchase) return;
  try {
    await submitPurchase(businessId, purchase);
  } catch (error) {
    // The device's cache can list a subscription that has ended.
    if (!hasErrorCode(error, 'purchase_inactive')) throw error;
  }
}

export async function buyPlan(businessId: string, plan: PaidPlan, isTrial: boolean): Promise<void> {
  // Fails before any charge if the purchase would replace the subscription of another business.
  await syncStorePlan(businessId);
  const result = await callStore((billing) =>
    isTrial ? billing.startTrial(plan, businessId) : billing.purchase(plan, businessId),
  );
  if (result === 'cancelled') return;
  if (result === 'pending') return showToast(t('purchasePending'));
  const status = await submitPurchase(businessId, result);
  await queryClient.invalidateQueries();
  if (status.plan !== plan) return showToast(t('changeScheduled'));
  showToast(t(isTrial ? 'trialStarted' : 'planChanged'));
}

export async function restorePlan(businessId: string): Promise<void> {
  const purchase = await callStore((billing) => billing.restore());
  if (!purchase) return showToast(t('nothingToRestore'), 'danger');
  await submitPurchase(businessId, purchase);
  await queryClient.invalidateQueries();
  showToast(t('restored'));
}

export async function setAutoRenewal(businessId: string, plan: PaidPlan, isEnabled: boolean): Promise<void> {
  await callStore((billing) => (isEnabled ? billing.resumeRenewal(plan) : billing.cancel(plan)));
  await syncStorePlan(businessId);
  await queryClient.invalidateQueries();
}

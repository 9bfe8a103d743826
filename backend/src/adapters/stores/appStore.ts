import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { findPlanByProductId } from '@hakobicho/domain/billing/products';
import { AppError } from '../../core/errors';
import type { AppStoreSettings } from './settings';
import type { Store, StoreSubscription } from './store';

/** The clients of one App Store environment. */
interface AppStoreConnection {
  verifier: SignedDataVerifier;
  client: AppStoreServerAPIClient;
}

/** App Review buys in the sandbox against the live API. Apple's other environments skip signature checks. */
export function connectToAppStore(settings: AppStoreSettings): AppStoreConnection[] {
  const enableOnlineChecks = true;
  return [Environment.PRODUCTION, Environment.SANDBOX].map((environment) => ({
    verifier: new SignedDataVerifier(
      [settings.APP_STORE_ROOT_CERTIFICATE_FILE],
      enableOnlineChecks,
      environment,
      settings.APP_STORE_BUNDLE_ID,
      settings.APP_STORE_APP_ID,
    ),
    client: new AppStoreServerAPIClient(
      settings.APP_STORE_KEY_FILE,
      settings.APP_STORE_KEY_ID,
      settings.APP_STORE_ISSUER_ID,
      settings.APP_STORE_BUNDLE_ID,
      environment,
    ),
  }));
}

/** Turns a definite verification failure into undefined, so that the next environment can be tried. */
function ignoreVerificationFailure(error: unknown): undefined {
  const isDefinite =
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  if (!isDefinite) throw error;
}

/** A signed transaction stays valid after a refund, so the current state is always fetched from Apple. */
async function fetchSubscription(
  { client, verifier }: AppStoreConnection,
  originalTransactionId: string,
): Promise<StoreSubscription> {
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
    throw new AppError('purchase_invalid', `Transaction ${originalTransactionId} is not a subscription`);
  }
  const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
  const plan = findPlanByProductId(transaction.productId);
  if (!plan) throw new AppError('purchase_invalid', `Unknown productId ${transaction.productId}`);

  const isInGracePeriod = latest.status === Status.BILLING_GRACE_PERIOD;
  const hasAccess = (latest.status === Status.ACTIVE || isInGracePeriod) && !transaction.revocationDate;
  const expiresAtMs = isInGracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  const willRenew = renewal.autoRenewStatus === AutoRenewStatus.ON;
  return {
    storeId: `${transaction.environment}:${originalTransactionId}`,
    token: latest.signedTransactionInfo,
    accountId: transaction.appAccountToken,
    plan,
    renewalPlan: willRenew ? (findPlanByProductId(renewal.autoRenewProductId) ?? plan) : null,
    expiresAt: hasAccess && expiresAtMs ? new Date(expiresAtMs).toISOString() : null,
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL && !isInGracePeriod,
    isInGracePeriod,
  };
}

export function createAppStore(connections: AppStoreConnection[]): Store {
  return {
    async readSubscription(token) {
      for (const connection of connections) {
        const transaction = await connection.verifier
          .verifyAndDecodeTransaction(token)
          .catch(ignoreVerificationFailure);
        if (transaction?.originalTransactionId)
          return fetchSubscription(connection, transaction.originalTransactionId);
      }
      throw new AppError(
        'purchase_invalid',
        'token is not a transaction that the App Store signed for this app',
      );
    },
    async verifyNotice({ payload }) {
      for (const { verifier } of connections) {
        const notice = await verifier.verifyAndDecodeNotification(payload).catch(ignoreVerificationFailure);
        if (notice) return notice.data?.signedTransactionInfo;
      }
      throw new AppError('unauthorized', 'signedPayload was not signed by the App Store for this app');
    },
  };
}

import { randomUUID } from 'node:crypto';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { getProductId } from '@hakobicho/domain/billing/products';
import { DAY_MS } from '@hakobicho/domain/dates';
import { createAppStore } from '../../../src/adapters/stores/appStore';
import { startJsonServer } from '../loopbackServer';
import { createAppleSigner } from './appleCertificates';

const BUNDLE_ID = 'jp.hakobicho.test';
const APP_ID = 1234;

/** The real adapter and Apple's library, connected to a loopback server and a generated root certificate. */
export async function startFakeAppStore() {
  const { privateKey, rootCertificate, signPayload } = await createAppleSigner();
  const subscriptions = new Map();

  const url = await startJsonServer((path) => {
    const { status, transaction, renewal, httpStatus = 200 } = subscriptions.get(path.split('/').at(-1));
    const item = {
      status,
      originalTransactionId: transaction.originalTransactionId,
      signedTransactionInfo: signPayload(transaction),
      signedRenewalInfo: signPayload({ environment: transaction.environment, ...renewal }),
    };
    return [httpStatus, { data: [{ lastTransactions: [item] }] }];
  });

  class LoopbackClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(url + path, { method, body, headers });
    }
  }
  const connections = [Environment.PRODUCTION, Environment.SANDBOX].map((environment) => ({
    verifier: new SignedDataVerifier([rootCertificate], false, environment, BUNDLE_ID, APP_ID),
    client: new LoopbackClient(privateKey, 'key', 'issuer', BUNDLE_ID, environment),
  }));

  return {
    store: createAppStore(connections),
    /** A test changes the store's state by assigning to the returned object. */
    createSubscription(businessId, fields = {}) {
      const transaction = {
        originalTransactionId: randomUUID(),
        bundleId: BUNDLE_ID,
        environment: Environment.PRODUCTION,
        productId: getProductId('team'),
        appAccountToken: businessId,
        expiresDate: Date.now() + 30 * DAY_MS,
        ...fields,
      };
      const proof = { store: 'app_store', token: signPayload(transaction) };
      const subscription = { status: Status.ACTIVE, transaction, renewal: { autoRenewStatus: 1 }, proof };
      subscriptions.set(transaction.originalTransactionId, subscription);
      return subscription;
    },
    createNotice(notificationType: string, subscription?) {
      const environment = subscription?.transaction.environment ?? Environment.PRODUCTION;
      const data = {
        bundleId: BUNDLE_ID,
        appAppleId: environment === Environment.PRODUCTION ? APP_ID : undefined,
        environment,
        signedTransactionInfo: subscription && signPayload(subscription.transaction),
      };
      return { signedPayload: signPayload({ notificationType, data }) };
    },
  };
}

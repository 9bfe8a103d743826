import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { getProductId } from '@hakobicho/domain/billing/products';
import { addMilliseconds, DAY_MS } from '@hakobicho/domain/dates';
import { OAuth2Client } from 'google-auth-library';
import jwt from 'jsonwebtoken';
import { createGooglePlay } from '../../../src/adapters/stores/googlePlay';
import { startJsonServer } from '../loopbackServer';

const NOTICE_SENDER = 'notices@example.com';
const NOTICE_AUDIENCE = 'hakobicho-test';

/** The real adapter and Google's libraries, connected to a loopback server and a generated signing key. */
export async function startFakeGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const purchases = new Map();

  const url = await startJsonServer((path) => {
    if (path === '/certs') return [200, { key: publicKey.export({ type: 'spki', format: 'pem' }) }];
    const [token, action] = path.split('/').at(-1).split(':');
    const purchase = purchases.get(token);
    if (!purchase) return [400, { error: { code: 400, message: 'Invalid Value' } }];
    if (action === 'acknowledge') purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return [200, purchase];
  });

  // A preset access token keeps the library from requesting one from Google.
  const credentials = new auth.OAuth2();
  credentials.setCredentials({ access_token: 'test-access-token' });

  return {
    store: createGooglePlay({
      packageName: 'jp.hakobicho.test',
      publisher: androidpublisher({ version: 'v3', auth: credentials, rootUrl: url, noProxy: ['127.0.0.1'] }),
      idTokenClient: new OAuth2Client({
        endpoints: {
          oauth2FederatedSignonPemCertsUrl: `${url}/certs`,
          oauth2FederatedSignonJwkCertsUrl: `${url}/certs`,
        },
        transporterOptions: { noProxy: ['127.0.0.1'] },
      }),
      noticeSender: NOTICE_SENDER,
      noticeAudience: NOTICE_AUDIENCE,
    }),
    /** A test changes the store's state by assigning to the returned `purchase` and `item`. */
    createSubscription(businessId, { plan = 'team', ...fields } = {}) {
      const token = randomUUID();
      const item = {
        productId: getProductId(plan),
        expiryTime: addMilliseconds(new Date(), 30 * DAY_MS),
        autoRenewingPlan: { autoRenewEnabled: true },
      };
      const purchase = {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: businessId },
        lineItems: [item],
        ...fields,
      };
      purchases.set(token, purchase);
      return { purchase, item, proof: { store: 'google_play', token } };
    },
    signIdToken(claims = {}, key = privateKey) {
      const payload = {
        iss: 'https://accounts.google.com',
        aud: NOTICE_AUDIENCE,
        email: NOTICE_SENDER,
        email_verified: true,
      };
      return jwt.sign({ ...payload, ...claims }, key, { algorithm: 'RS256', keyid: 'key', expiresIn: 3600 });
    },
  };
}

import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { findPlanByProductId, getProductId } from '@hakobicho/domain/billing/products';
import { OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import { AppError } from '../../core/errors';
import { computeSha256 } from '../../core/secrets';
import type { GooglePlaySettings } from './settings';
import type { Store, StoreNotice, StoreSubscription } from './store';

interface GooglePlayConnection {
  packageName: string;
  publisher: androidpublisher_v3.Androidpublisher;
  idTokenClient: OAuth2Client;
  /** The service account and the audience of the Pub/Sub push subscription. */
  noticeSender: string;
  noticeAudience: string;
}

type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

const GRACE_PERIOD_STATE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
/** A cancelled subscription keeps its access until `expiryTime`. */
const STATES_WITH_ACCESS = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_CANCELED', GRACE_PERIOD_STATE];

const invalidTokenError = z.object({ status: z.literal([400, 404, 410]) });
const purchaseEvent = z.object({ purchaseToken: z.string() }).optional();
const developerNotification = z.object({
  subscriptionNotification: purchaseEvent,
  voidedPurchaseNotification: purchaseEvent,
});

export function connectToGooglePlay(settings: GooglePlaySettings): GooglePlayConnection {
  // Explicit credentials keep the library from searching the host for default ones.
  const credentials = new auth.JWT({
    email: settings.GOOGLE_PLAY_KEY_FILE.client_email,
    key: settings.GOOGLE_PLAY_KEY_FILE.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
  });
  return {
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    publisher: androidpublisher({ version: 'v3', auth: credentials }),
    idTokenClient: new OAuth2Client(),
    noticeSender: settings.GOOGLE_PLAY_NOTICE_SENDER,
    noticeAudience: settings.GOOGLE_PLAY_NOTICE_AUDIENCE,
  };
}

/** After a deferred plan change there are two items, and the one in force expires last. */
function findCurrentItem(lineItems: LineItem[]): LineItem | undefined {
  const getExpiryMs = ({ expiryTime }: LineItem): number => (expiryTime ? Date.parse(expiryTime) : 0);
  return lineItems.toSorted((first, second) => getExpiryMs(second) - getExpiryMs(first))[0];
}

async function readSubscription(
  { publisher, packageName }: GooglePlayConnection,
  token: string,
): Promise<StoreSubscription> {
  const { data } = await publisher.purchases.subscriptionsv2
    .get({ packageName, token })
    .catch((error: unknown) => {
      if (!invalidTokenError.safeParse(error).success) throw error;
      throw new AppError('purchase_invalid', `token is not a Google Play purchase of ${packageName}`);
    });
  const item = findCurrentItem(data.lineItems ?? []);
  const plan = findPlanByProductId(item?.productId);
  if (!item || !plan) throw new AppError('purchase_invalid', `Unknown productId ${item?.productId}`);

  const hasAccess = STATES_WITH_ACCESS.includes(data.subscriptionState ?? '');
  const needsAcknowledgement = hasAccess && data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  const account =
    data.externalAccountIdentifiers ?? data.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  const deferredPlan = findPlanByProductId(item.deferredItemReplacement?.productId);
  const willRenew = data.lineItems?.some(({ autoRenewingPlan }) => autoRenewingPlan?.autoRenewEnabled);
  return {
    // Hashed because a token has no documented maximum length, while an index entry has one.
    storeId: computeSha256(token),
    replacedStoreId:
      hasAccess && data.linkedPurchaseToken ? computeSha256(data.linkedPurchaseToken) : undefined,
    token,
    accountId: account?.obfuscatedExternalAccountId ?? undefined,
    plan,
    renewalPlan: willRenew ? (deferredPlan ?? plan) : null,
    expiresAt: hasAccess && item.expiryTime ? new Date(item.expiryTime).toISOString() : null,
    isTrial: item.offerPhase?.freeTrial !== undefined,
    isInGracePeriod: data.subscriptionState === GRACE_PERIOD_STATE,
    // Google refunds a purchase that is not acknowledged within 3 days.
    acknowledgePurchase: needsAcknowledgement
      ? () =>
          publisher.purchases.subscriptions.acknowledge({
            packageName,
            subscriptionId: getProductId(plan),
            token,
          })
      : undefined,
  };
}

async function verifyNotice(
  { idTokenClient, noticeSender, noticeAudience }: GooglePlayConnection,
  { payload, authorization }: StoreNotice,
): Promise<string | undefined> {
  const idToken = authorization?.replace(/^Bearer /i, '') ?? '';
  // Pub/Sub redelivers after any error status, so a failure to fetch Google's keys loses nothing.
  const ticket = await idTokenClient
    .verifyIdToken({ idToken, audience: noticeAudience })
    .catch(() => undefined);
  const sender = ticket?.getPayload();
  if (sender?.email !== noticeSender || !sender.email_verified) {
    throw new AppError('unauthorized', 'Bearer token was not issued to GOOGLE_PLAY_NOTICE_SENDER');
  }
  const notice = developerNotification.parse(JSON.parse(Buffer.from(payload, 'base64').toString()));
  return (notice.subscriptionNotification ?? notice.voidedPurchaseNotification)?.purchaseToken;
}

export function createGooglePlay(connection: GooglePlayConnection): Store {
  return {
    readSubscription: (token) => readSubscription(connection, token),
    verifyNotice: (notice) => verifyNotice(connection, notice),
  };
}

import { generateKeyPairSync } from 'node:crypto';
import { createOwner } from '@hakobicho/dev/actors';
import { getProductId } from '@hakobicho/domain/billing/products';
import { billingRoutes } from '@hakobicho/domain/contract/billing/billing';
import { buildPath } from '@hakobicho/domain/contract/route';
import { addMilliseconds, DAY_MS } from '@hakobicho/domain/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/server';
import { startFakeGooglePlay } from '../support/stores/fakeGooglePlay';
import { getPlanStatus, submitPurchase, submitPurchaseForError } from '../support/stores/requests';

const google = await startFakeGooglePlay();
const server = await startTestServer({ overrides: { stores: { google_play: google.store } } });

function sendNotice(notice, idToken = google.signIdToken()) {
  return fetch(server.url + buildPath(billingRoutes.receiveGooglePlayNotice, {}), {
    method: 'POST',
    headers: { authorization: `Bearer ${idToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ message: { data: btoa(JSON.stringify(notice)), messageId: '1' } }),
  });
}

let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

describe('a purchase token', () => {
  it('grants its plan', async () => {
    const subscription = google.createSubscription(owner.businessId, { plan: 'business' });
    expect(await submitPurchase(owner, subscription)).toMatchObject({
      plan: 'business',
      subscription: { store: 'google_play', expiresAt: subscription.item.expiryTime, isTrial: false },
    });
  });

  it('is acknowledged once its plan is granted', async () => {
    const subscription = google.createSubscription(owner.businessId);
    await submitPurchase(owner, subscription);
    expect(subscription.purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  it('in its free phase starts a trial', async () => {
    const subscription = google.createSubscription(owner.businessId);
    subscription.item.offerPhase = { freeTrial: {} };
    expect(await submitPurchase(owner, subscription)).toMatchObject({
      trialEndsAt: subscription.item.expiryTime,
    });
  });

  it('is refused when Google does not know it', async () => {
    const proof = { store: 'google_play', token: 'unknown' };
    expect(await submitPurchaseForError(owner, { proof })).toMatchObject({
      status: 422,
      code: 'purchase_invalid',
    });
  });

  it('grants nothing and keeps the trial available while its payment is pending', async () => {
    const subscription = google.createSubscription(owner.businessId, {
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    });
    expect(await submitPurchaseForError(owner, subscription)).toMatchObject({ code: 'purchase_inactive' });
    expect(await getPlanStatus(owner)).toMatchObject({ plan: 'free', isTrialAvailable: true });
  });

  it('grants nothing once another has replaced it', async () => {
    const replaced = google.createSubscription(owner.businessId, { plan: 'business' });
    await submitPurchase(owner, replaced);
    await submitPurchase(
      owner,
      google.createSubscription(owner.businessId, {
        plan: 'personal',
        linkedPurchaseToken: replaced.proof.token,
      }),
    );
    expect(await submitPurchase(owner, replaced)).toMatchObject({ plan: 'personal' });
  });

  it('with a deferred downgrade keeps the higher plan until renewal', async () => {
    const subscription = google.createSubscription(owner.businessId);
    const productId = getProductId('personal');
    Object.assign(subscription.item, { autoRenewingPlan: {}, deferredItemReplacement: { productId } });
    subscription.purchase.lineItems.unshift({ productId, autoRenewingPlan: { autoRenewEnabled: true } });
    expect(await submitPurchase(owner, subscription)).toMatchObject({
      plan: 'team',
      subscription: { renewalPlan: 'personal' },
    });
  });
});

describe('a notice', () => {
  let subscription;
  let event;
  beforeEach(async () => {
    subscription = google.createSubscription(owner.businessId);
    event = { purchaseToken: subscription.proof.token };
    await submitPurchase(owner, subscription);
  });

  it('of renewal extends the plan', async () => {
    subscription.item.expiryTime = addMilliseconds(subscription.item.expiryTime, 30 * DAY_MS);
    await sendNotice({ subscriptionNotification: event });
    expect(await getPlanStatus(owner)).toMatchObject({
      subscription: { expiresAt: subscription.item.expiryTime },
    });
  });

  it.each([
    ['CANCELED', 'team'],
    ['IN_GRACE_PERIOD', 'team'],
    ['ON_HOLD', 'free'],
    ['PAUSED', 'free'],
    ['EXPIRED', 'free'],
  ])('of state %s results in the %s plan', async (state, plan) => {
    subscription.purchase.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    await sendNotice({ subscriptionNotification: event });
    expect(await getPlanStatus(owner)).toMatchObject({ plan });
  });

  it('of a refund ends the plan', async () => {
    subscription.purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    await sendNotice({ voidedPurchaseNotification: event });
    expect(await getPlanStatus(owner)).toMatchObject({ plan: 'free' });
  });

  it.each([
    ['a test', { testNotification: {} }],
    ['an unknown token', { subscriptionNotification: { purchaseToken: 'unknown' } }],
  ])('about %s gets 200, so that it is not sent again', async (_name, notice) => {
    expect((await sendNotice(notice)).status).toBe(200);
  });

  it.each([
    ['no ID token', ''],
    ['another sender', google.signIdToken({ email: 'other@example.com' })],
    ['an unverified sender', google.signIdToken({ email_verified: false })],
    ['another audience', google.signIdToken({ aud: 'other' })],
    [
      'an untrusted key',
      google.signIdToken({}, generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey),
    ],
  ])('with %s gets 401', async (_name, idToken) => {
    expect((await sendNotice({ subscriptionNotification: event }, idToken)).status).toBe(401);
  });
});

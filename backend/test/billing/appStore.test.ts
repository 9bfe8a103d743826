import { Status } from '@apple/app-store-server-library';
import { createOwner } from '@hakobicho/dev/actors';
import { createStandInProof } from '@hakobicho/dev/standInStore/proof';
import { getProductId } from '@hakobicho/domain/billing/products';
import { billingRoutes } from '@hakobicho/domain/contract/billing/billing';
import { DAY_MS } from '@hakobicho/domain/dates';
import jwt from 'jsonwebtoken';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/server';
import { createAppleSigner } from '../support/stores/appleCertificates';
import { startFakeAppStore } from '../support/stores/fakeAppStore';
import { getPlanStatus, submitPurchase, submitPurchaseForError } from '../support/stores/requests';

const apple = await startFakeAppStore();
const untrustedSigner = await createAppleSigner();
const server = await startTestServer({
  environment: { LOG_LEVEL: 'silent' },
  overrides: { stores: { app_store: apple.store } },
});

const sendNotice = (body) => server.guest.send(billingRoutes.receiveAppStoreNotice, { body });

let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

describe('a signed transaction', () => {
  it.each(['Production', 'Sandbox'])('from %s grants its plan', async (environment) => {
    const subscription = apple.createSubscription(owner.businessId, { environment });
    expect(await submitPurchase(owner, subscription)).toMatchObject({
      plan: 'team',
      subscription: { store: 'app_store', renewalPlan: 'team', isTrial: false },
    });
  });

  it.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['the Xcode environment', { environment: 'Xcode' }],
    ['an unknown product', { productId: 'hakobicho.unknown' }],
  ])('is refused for %s', async (_name, fields) => {
    const subscription = apple.createSubscription(owner.businessId, fields);
    expect(await submitPurchaseForError(owner, subscription)).toMatchObject({
      status: 422,
      code: 'purchase_invalid',
    });
  });

  it('is refused when an untrusted root signed it', async () => {
    const { transaction } = apple.createSubscription(owner.businessId);
    const proof = { store: 'app_store', token: untrustedSigner.signPayload(transaction) };
    expect(await submitPurchaseForError(owner, { proof })).toMatchObject({ code: 'purchase_invalid' });
  });

  it('is refused after a refund, although its signature is still valid', async () => {
    const subscription = apple.createSubscription(owner.businessId);
    subscription.status = Status.REVOKED;
    expect(await submitPurchaseForError(owner, subscription)).toMatchObject({ code: 'purchase_inactive' });
  });

  it('leaves the plan unchanged when Apple answers with an error', async () => {
    const subscription = apple.createSubscription(owner.businessId);
    subscription.httpStatus = 500;
    expect(await submitPurchaseForError(owner, subscription)).toMatchObject({ code: 'store_unavailable' });
    expect(await getPlanStatus(owner)).toMatchObject({ plan: 'free' });
  });
});

it('refuses the proof of the stand-in store', async () => {
  const proof = createStandInProof({
    businessId: owner.businessId,
    plan: 'business',
    expiresAt: '2099-01-01T00:00:00.000Z',
  });
  expect(await submitPurchaseForError(owner, { proof })).toMatchObject({ code: 'purchase_invalid' });
});

describe('a notice', () => {
  let subscription;
  beforeEach(async () => {
    subscription = apple.createSubscription(owner.businessId);
    await submitPurchase(owner, subscription);
  });

  it('of renewal extends the plan', async () => {
    subscription.transaction.expiresDate += 30 * DAY_MS;
    await sendNotice(apple.createNotice('DID_RENEW', subscription));
    const expiresAt = new Date(subscription.transaction.expiresDate).toISOString();
    expect(await getPlanStatus(owner)).toMatchObject({ subscription: { expiresAt } });
  });

  it.each([
    ['EXPIRED', Status.EXPIRED],
    ['REFUND', Status.REVOKED],
    ['GRACE_PERIOD_EXPIRED', Status.BILLING_RETRY],
  ])('of type %s ends the plan', async (type, status) => {
    subscription.status = status;
    await sendNotice(apple.createNotice(type, subscription));
    expect(await getPlanStatus(owner)).toMatchObject({ plan: 'free', subscription: null });
  });

  it('of cancellation keeps the plan until the period ends', async () => {
    subscription.renewal.autoRenewStatus = 0;
    await sendNotice(apple.createNotice('DID_CHANGE_RENEWAL_STATUS', subscription));
    expect(await getPlanStatus(owner)).toMatchObject({ plan: 'team', subscription: { renewalPlan: null } });
  });

  it('of a downgrade keeps the plan and records the next one', async () => {
    subscription.renewal.autoRenewProductId = getProductId('personal');
    await sendNotice(apple.createNotice('DID_CHANGE_RENEWAL_PREF', subscription));
    expect(await getPlanStatus(owner)).toMatchObject({
      plan: 'team',
      subscription: { renewalPlan: 'personal' },
    });
  });

  it('of a failed payment keeps the plan during the grace period', async () => {
    subscription.status = Status.BILLING_GRACE_PERIOD;
    subscription.transaction.expiresDate = Date.now() - DAY_MS;
    subscription.renewal.gracePeriodExpiresDate = Date.now() + DAY_MS;
    await sendNotice(apple.createNotice('DID_FAIL_TO_RENEW', subscription));
    expect(await getPlanStatus(owner)).toMatchObject({
      plan: 'team',
      subscription: { isInGracePeriod: true },
    });
  });

  it('that arrives after a later refund does not restore the plan', async () => {
    const delayedNotice = apple.createNotice('DID_RENEW', subscription);
    subscription.status = Status.REVOKED;
    await sendNotice(apple.createNotice('REFUND', subscription));
    await sendNotice(delayedNotice);
    expect(await getPlanStatus(owner)).toMatchObject({ plan: 'free' });
  });

  it('gets an error status while Apple cannot be read, so that it is sent again', async () => {
    subscription.httpStatus = 500;
    expect((await sendNotice(apple.createNotice('DID_RENEW', subscription))).status).toBe(502);
  });

  it('signed by an untrusted root gets 401', async () => {
    const payload = jwt.decode(apple.createNotice('REFUND', subscription).signedPayload);
    expect((await sendNotice({ signedPayload: untrustedSigner.signPayload(payload) })).status).toBe(401);
  });

  it('of type TEST gets 200', async () => {
    expect((await sendNotice(apple.createNotice('TEST'))).status).toBe(200);
  });
});

it('grants a sandbox purchase that only a notice reports', async () => {
  const subscription = apple.createSubscription(owner.businessId, { environment: 'Sandbox' });
  await sendNotice(apple.createNotice('SUBSCRIBED', subscription));
  expect(await getPlanStatus(owner)).toMatchObject({ plan: 'team' });
});

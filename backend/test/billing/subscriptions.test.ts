import { randomUUID } from 'node:crypto';
import { createOwner } from '@hakobicho/dev/actors';
import { getProductId } from '@hakobicho/domain/billing/products';
import { authRoutes } from '@hakobicho/domain/contract/auth';
import { invitationRoutes } from '@hakobicho/domain/contract/team/invitations';
import { DAY_MS } from '@hakobicho/domain/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { subscriptions } from '../../src/models/subscriptions';
import { refreshExpiredSubscriptions } from '../../src/services/billing/periodicJobs';
import { startTestServer } from '../support/server';
import { startFakeAppStore } from '../support/stores/fakeAppStore';
import { getPlanStatus, submitPurchase, submitPurchaseForError } from '../support/stores/requests';

const apple = await startFakeAppStore();
const server = await startTestServer({ overrides: { stores: { app_store: apple.store } } });

const setTimeMs = (timeMs: number) => server.setTime(new Date(timeMs).toISOString());
const listPlans = (owners) => Promise.all(owners.map(async (actor) => (await getPlanStatus(actor)).plan));

let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

describe('a trial', () => {
  const expiresDate = Date.now() + 7 * DAY_MS;
  const startTrial = () =>
    submitPurchase(
      owner,
      apple.createSubscription(owner.businessId, { offerDiscountType: 'FREE_TRIAL', expiresDate }),
    );

  it('is available to a first-time user', async () => {
    expect(await getPlanStatus(owner)).toMatchObject({ plan: 'free', isTrialAvailable: true });
  });

  it('ends when the store says', async () => {
    expect(await startTrial()).toMatchObject({
      trialEndsAt: new Date(expiresDate).toISOString(),
      subscription: { isTrial: true },
    });
  });

  it('grants its plan until the last millisecond', async () => {
    await startTrial();
    setTimeMs(expiresDate - 1);
    expect((await owner.call(authRoutes.me)).memberships).toMatchObject([{ plan: 'team' }]);
  });

  it('closes the plan gates at the moment it lapses', async () => {
    await startTrial();
    setTimeMs(expiresDate);
    const error = await owner.callForError(invitationRoutes.create, {
      body: { email: 'driver@example.com' },
    });
    expect(error).toMatchObject({ status: 403, code: 'plan_required' });
  });

  it('is not offered again after it lapses', async () => {
    await startTrial();
    setTimeMs(expiresDate);
    expect(await getPlanStatus(owner)).toMatchObject({ plan: 'free', isTrialAvailable: false });
  });

  it('is not offered for a second business of the same user', async () => {
    await startTrial();
    const secondBusinessOwner = await createOwner(server, { email: owner.user.email });
    expect(await getPlanStatus(secondBusinessOwner)).toMatchObject({ isTrialAvailable: false });
  });
});

describe('a proof', () => {
  it('is refused for a business other than the one that bought it', async () => {
    const otherOwner = await createOwner(server);
    const error = await submitPurchaseForError(otherOwner, apple.createSubscription(owner.businessId));
    expect(error).toMatchObject({ status: 409, code: 'purchase_used_elsewhere' });
    expect(await listPlans([owner, otherOwner])).toEqual(['team', 'free']);
  });

  it('that names no business serves only one of several parallel claimants', async () => {
    const owners = await Promise.all(Array.from({ length: 5 }, () => createOwner(server)));
    const subscription = apple.createSubscription(undefined);
    await Promise.allSettled(owners.map((claimant) => submitPurchase(claimant, subscription)));
    expect((await listPlans(owners)).filter((plan) => plan === 'team')).toHaveLength(1);
  });

  it('of a business that no longer exists can be restored to a new one', async () => {
    expect(await submitPurchase(owner, apple.createSubscription(randomUUID()))).toMatchObject({
      plan: 'team',
    });
  });

  it('leaves its first business when the store account subscribes again for another', async () => {
    const otherOwner = await createOwner(server);
    const subscription = apple.createSubscription(owner.businessId);
    await submitPurchase(owner, subscription);
    subscription.transaction.appAccountToken = otherOwner.businessId;
    await submitPurchase(otherOwner, subscription);
    expect(await listPlans([owner, otherOwner])).toEqual(['free', 'team']);
  });

  it('changes nothing when it is submitted again', async () => {
    const subscription = apple.createSubscription(owner.businessId);
    const expected = await submitPurchase(owner, subscription);
    expect(await submitPurchase(owner, subscription)).toEqual(expected);
  });

  it('for a lower plan does not override a higher one that is active', async () => {
    await submitPurchase(owner, apple.createSubscription(owner.businessId));
    const lower = apple.createSubscription(owner.businessId, { productId: getProductId('personal') });
    expect(await submitPurchase(owner, lower)).toMatchObject({ plan: 'team' });
  });
});

describe('a renewal whose notice was lost', () => {
  const expiresDate = Date.now() + DAY_MS;
  let subscription;
  beforeEach(async () => {
    await server.services.db.delete(subscriptions);
    subscription = apple.createSubscription(owner.businessId, { expiresDate });
    await submitPurchase(owner, subscription);
    subscription.transaction.expiresDate += 30 * DAY_MS;
    setTimeMs(expiresDate);
  });

  it('is found by the periodic job', async () => {
    await refreshExpiredSubscriptions(server.services);
    expect(await getPlanStatus(owner)).toMatchObject({ plan: 'team' });
  });

  it('is found by a later run when the store was down', async () => {
    subscription.httpStatus = 500;
    await refreshExpiredSubscriptions(server.services);
    subscription.httpStatus = 200;
    setTimeMs(expiresDate + DAY_MS);
    await refreshExpiredSubscriptions(server.services);
    expect(await getPlanStatus(owner)).toMatchObject({ plan: 'team' });
  });
});

import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import { beforeEach, describe, expect, it } from 'vitest';
import { withBusinessLock } from '../../src/database/scope';
import { notifyAdmins, notifyUsers } from '../../src/services/notifications/notify';
import { buildNotification } from '../support/notifications';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const { db } = server.services;

const listItems = async (actor, query = {}) => (await actor.call(notificationRoutes.list, { query })).items;
const countUnread = async (actor) => (await actor.call(notificationRoutes.unreadCount)).count;

let owner;
let scope;
beforeEach(async () => {
  owner = await createOwner(server);
  scope = { db, businessId: owner.businessId };
});

describe('delivery', () => {
  it('to the admins reaches no driver', async () => {
    const driver = await createDriver(server, owner);
    await notifyAdmins(scope, buildNotification());
    expect([await countUnread(owner), await countUnread(driver)]).toEqual([1, 0]);
  });

  it('skips a user who is not a member', async () => {
    const outsider = await createOwner(server);
    await notifyUsers(scope, [outsider.user.id], buildNotification());
    expect(await listItems(outsider)).toEqual([]);
  });

  it('happens once for a deduplication key, in parallel too', async () => {
    await Promise.all(
      Array.from({ length: 5 }, () => notifyAdmins(scope, buildNotification({ deduplicationKey: 'key' }))),
    );
    expect(await listItems(owner)).toHaveLength(1);
  });

  it('is rolled back with its transaction', async () => {
    const change = withBusinessLock(scope, async (lockedScope) => {
      await notifyAdmins(lockedScope, buildNotification());
      throw new Error('Rollback');
    });
    await expect(change).rejects.toThrow('Rollback');
    expect(await listItems(owner)).toEqual([]);
  });
});

describe('the list', () => {
  it('is in the requested language', async () => {
    await notifyAdmins(scope, buildNotification());
    expect(await listItems(owner, { language: 'en' })).toMatchObject([{ title: 'Check an invoice' }]);
  });

  it('is paged newest first', async () => {
    for (const targetId of ['1', '2', '3']) await notifyAdmins(scope, buildNotification({ targetId }));
    const firstPage = await owner.call(notificationRoutes.list, { query: { limit: 2 } });
    const remainingItems = await listItems(owner, { limit: 2, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...remainingItems].map(({ targetId }) => targetId)).toEqual(['3', '2', '1']);
  });

  it('spans the businesses of its user', async () => {
    const carrier = await createOwner(server);
    await createDriver(server, carrier, { email: owner.user.email });
    await notifyAdmins(scope, buildNotification());
    await notifyUsers({ db, businessId: carrier.businessId }, [owner.user.id], buildNotification());
    expect((await listItems(owner)).map(({ businessId }) => businessId)).toEqual([
      carrier.businessId,
      owner.businessId,
    ]);
  });
});

describe('unread state', () => {
  let newest;
  beforeEach(async () => {
    for (const targetId of ['older', 'newest']) await notifyAdmins(scope, buildNotification({ targetId }));
    [newest] = await listItems(owner);
  });

  it('is summarized by a count and the latest time', async () => {
    expect(await owner.call(notificationRoutes.unreadCount)).toEqual({
      count: 2,
      latestAt: newest.createdAt,
    });
  });

  it('is cleared for one notification', async () => {
    await owner.call(notificationRoutes.markRead, { params: { id: newest.id } });
    expect(await listItems(owner, { unread: true })).toMatchObject([{ targetId: 'older' }]);
  });

  it('is cleared for one target', async () => {
    await owner.call(notificationRoutes.markTargetRead, { body: newest });
    expect(await listItems(owner, { unread: true })).toMatchObject([{ targetId: 'older' }]);
  });

  it('is cleared for the whole list of the caller only', async () => {
    const driver = await createDriver(server, owner);
    await notifyUsers(scope, [driver.user.id], buildNotification());
    await owner.call(notificationRoutes.markAllRead);
    expect([await countUnread(owner), await countUnread(driver)]).toEqual([0, 1]);
  });

  it('cannot be changed by another user', async () => {
    const driver = await createDriver(server, owner);
    expect(
      await driver.callForError(notificationRoutes.markRead, { params: { id: newest.id } }),
    ).toMatchObject({ status: 404 });
  });
});

import { randomUUID } from 'node:crypto';
import { OfflineQueue } from '@hakobicho/mobile/src/services/offlineQueue/OfflineQueue';
import { expect, it, vi } from 'vitest';
import { createMemoryStorage } from '../memoryStorage';

const ERROR = { code: 'validation_failed', details: [{ field: 'endKm', problem: 'required' }] };

function buildItem(overrides = {}) {
  const owner = { userId: 'user', businessId: 'business' };
  return {
    ...owner,
    id: randomUUID(),
    type: 'trip',
    record: {},
    enteredAt: '2027-01-08T00:00:00.000Z',
    ...overrides,
  };
}

/** Its server rejects each record that has `isInvalid`, and fails every request for the business `closed`. */
function createQueue(storage = createMemoryStorage()) {
  const sendItems = vi.fn(async (businessId, items) => {
    if (businessId === 'closed') throw new Error('not_found');
    return items.map(({ id, record }) =>
      record.isInvalid ? { id, status: 'rejected', error: ERROR } : { id, status: 'saved' },
    );
  });
  return { storage, sendItems, queue: new OfflineQueue({ storage, sendItems, getUserId: () => 'user' }) };
}

async function createQueueWithRejectedItem() {
  const context = createQueue();
  const rejectedItem = buildItem({ record: { isInvalid: true } });
  await context.queue.addItem(rejectedItem);
  await context.queue.syncItems();
  return { ...context, recordId: rejectedItem.id };
}

async function loadAfterRestart(storage) {
  const { queue } = createQueue(storage);
  await queue.loadItems();
  return queue.listUserItems();
}

it('keeps a rejected item and its reason over a restart', async () => {
  const { storage, recordId } = await createQueueWithRejectedItem();
  expect(await loadAfterRestart(storage)).toMatchObject([{ id: recordId, error: ERROR }]);
});

it('holds back only the later changes to a rejected record', async () => {
  const { queue, sendItems, recordId } = await createQueueWithRejectedItem();
  const otherItem = buildItem();
  await queue.addItem(buildItem({ recordId }));
  await queue.addItem(otherItem);
  await queue.syncItems();
  expect(sendItems.mock.lastCall[1]).toMatchObject([{ id: otherItem.id }]);
});

it('applies a correction to the changes that were held back', async () => {
  const { queue, sendItems, recordId } = await createQueueWithRejectedItem();
  const record = { endKm: 90 };
  await queue.addItem(buildItem({ recordId, record: { isInvalid: true } }));
  await queue.retryRecord(recordId, { record });
  await queue.syncItems();
  expect(sendItems.mock.lastCall[1].map((item) => item.record)).toEqual([record, record]);
});

it("syncs one business although another's request fails", async () => {
  const { queue } = createQueue();
  await queue.addItem(buildItem({ businessId: 'closed' }));
  await queue.addItem(buildItem());
  await expect(queue.syncItems()).rejects.toThrow('not_found');
  expect(queue.listUserItems()).toMatchObject([{ businessId: 'closed' }]);
});

it('loads the other items when one stored entry is corrupt', async () => {
  const { queue, storage } = createQueue();
  await queue.addItem(buildItem());
  await storage.multiSet([['queue:v1:user:business:corrupt', '{"id":']]);
  expect(await loadAfterRestart(storage)).toHaveLength(1);
});

it('reads version 1 of the stored format', async () => {
  const storage = createMemoryStorage();
  const item = buildItem({ sequence: 1, record: { startKm: 5 } });
  await storage.multiSet([[`queue:v1:user:business:${item.id}`, JSON.stringify(item)]]);
  expect(await loadAfterRestart(storage)).toEqual([item]);
});

it('discards only the signed-in user’s items', async () => {
  const { queue, storage } = createQueue();
  await queue.addItem(buildItem());
  await queue.addItem(buildItem({ userId: 'otherUser' }));
  await queue.discardUserItems();
  expect(await storage.getAllKeys()).toEqual([expect.stringContaining('otherUser')]);
});

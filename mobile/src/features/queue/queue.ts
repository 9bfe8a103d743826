import { syncRoutes } from '@hakobicho/domain/contract/safety/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { callApi } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { OfflineQueue } from '../../services/offlineQueue/OfflineQueue';
import { getRecordId, type QueueItem } from '../../services/offlineQueue/storage';
import { useSession } from '../../store/session';

/** Items that the server has but the query cache may not. Lists show them until the refetch ends. */
export const useSentItems = create<{ items: QueueItem[] }>(() => ({ items: [] }));

/** Also set by a rejection, which usually means that the cached vehicles or members are out of date. */
let isCacheStale = false;

export const offlineQueue = new OfflineQueue({
  storage: AsyncStorage,
  getUserId: () => useSession.getState().account?.id,
  async sendItems(businessId, items) {
    const reply = await callApi(syncRoutes.push, { body: { items } }, { isBackground: true, businessId });
    isCacheStale = true;
    return reply.results;
  },
  onSaved: (savedItems) => useSentItems.setState(({ items }) => ({ items: [...items, ...savedItems] })),
});

export const countUnsentRecords = (): number => new Set(offlineQueue.listUserItems().map(getRecordId)).size;

async function refetchSentRecords(): Promise<void> {
  if (!isCacheStale) return;
  isCacheStale = false;
  const sentItems = new Set(useSentItems.getState().items);
  // Invalidation alone would keep a first fetch that started before the sync.
  await queryClient.cancelQueries({ type: 'active' });
  await queryClient.invalidateQueries();
  useSentItems.setState(({ items }) => ({ items: items.filter((item) => !sentItems.has(item)) }));
}

/** Rejects if some items could not be sent. They stay queued. */
export async function syncQueue(): Promise<void> {
  try {
    await offlineQueue.syncItems();
  } finally {
    void refetchSentRecords();
  }
}

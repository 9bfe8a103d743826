import type { SyncItem, SyncResult } from '@hakobicho/domain/contract/safety/sync';
import { createStore } from 'zustand/vanilla';
import {
  deleteItems,
  getRecordId,
  type KeyValueStorage,
  type QueueItem,
  readItems,
  writeItems,
} from './storage';

const BATCH_SIZE = 100;

interface Dependencies {
  storage: KeyValueStorage;
  getUserId(): string | undefined;
  /** Must read the session synchronously, so that it sends as the user whom `getUserId` just returned. */
  sendItems(businessId: string, items: SyncItem[]): Promise<SyncResult[]>;
  /** Called with the items that the server has, just before they leave the queue. */
  onSaved?(items: QueueItem[]): void;
}

function toSyncItem({ userId, businessId, sequence, error, changedFields, ...item }: QueueItem): SyncItem {
  if (!changedFields) return item;
  return { ...item, record: Object.fromEntries(changedFields.map((field) => [field, item.record[field]])) };
}

/** A durable, ordered queue of writes. `store` changes only after storage has. */
export class OfflineQueue {
  readonly store = createStore<{ items: QueueItem[] }>(() => ({ items: [] }));
  private readonly dependencies: Dependencies;
  private loading: Promise<void> | undefined;
  private latestSync: Promise<unknown> = Promise.resolve();
  private latestSequence = 0;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  /** Reads storage once. A failed read is repeated by the next call. */
  loadItems(): Promise<void> {
    this.loading ??= readItems(this.dependencies.storage).then(
      (items) => {
        this.replaceInStore([], items);
        this.latestSequence = this.store.getState().items.at(-1)?.sequence ?? 0;
      },
      (error: unknown) => {
        this.loading = undefined;
        throw error;
      },
    );
    return this.loading;
  }

  /** Resolves once `item` is in storage, and rejects if the write fails. */
  async addItem(item: Omit<QueueItem, 'sequence' | 'error'>): Promise<void> {
    await this.loadItems();
    this.latestSequence += 1;
    await this.saveItems([{ ...item, sequence: this.latestSequence }]);
  }

  /** The signed-in user's items in every business. */
  listUserItems(): QueueItem[] {
    const userId = this.dependencies.getUserId();
    return this.store.getState().items.filter((item) => item.userId === userId);
  }

  listRecordItems(recordId: string): QueueItem[] {
    return this.listUserItems().filter((item) => getRecordId(item) === recordId);
  }

  /** Makes a rejected record sendable again. `correction` replaces the values in each of its items. */
  async retryRecord(recordId: string, correction?: Pick<SyncItem, 'record' | 'reason'>): Promise<void> {
    const changes = correction && { ...correction, isDeletion: false, changedFields: undefined };
    const items = this.listRecordItems(recordId).map(({ error, ...item }) => ({ ...item, ...changes }));
    // The rejected item is written last, so an interrupted write cannot release an uncorrected change.
    await this.saveItems(items.reverse());
  }

  async discardRecord(recordId: string): Promise<void> {
    await this.removeItems(this.listRecordItems(recordId).reverse());
  }

  async discardUserItems(): Promise<void> {
    await this.removeItems(this.listUserItems());
  }

  /** Sends the signed-in user's items, after any sync that is in progress. Rejects if some are still unsent. */
  syncItems(): Promise<void> {
    const sync = this.latestSync.then(() => this.syncAllBusinesses());
    this.latestSync = sync.catch(() => undefined);
    return sync;
  }

  private async syncAllBusinesses(): Promise<void> {
    await this.loadItems();
    const businessIds = [...new Set(this.listUserItems().map((item) => item.businessId))];
    const outcomes = await Promise.allSettled(businessIds.map((businessId) => this.syncBusiness(businessId)));
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) throw failure.reason;
  }

  private async syncBusiness(businessId: string): Promise<void> {
    for (let batch = this.getBatch(businessId); batch.length > 0; batch = this.getBatch(businessId)) {
      await this.applyResults(batch, await this.dependencies.sendItems(businessId, batch.map(toSyncItem)));
    }
  }

  private getBatch(businessId: string): QueueItem[] {
    const items = this.listUserItems().filter((item) => item.businessId === businessId);
    const rejectedRecordIds = new Set(items.filter((item) => item.error).map(getRecordId));
    return items.filter((item) => !rejectedRecordIds.has(getRecordId(item))).slice(0, BATCH_SIZE);
  }

  private async applyResults(batch: QueueItem[], results: SyncResult[]): Promise<void> {
    const resultsById = new Map(results.map((result) => [result.id, result]));
    const savedItems = batch.filter(({ id }) => resultsById.get(id)?.status === 'saved');
    const rejectedItems = batch
      .map((item) => ({ ...item, error: resultsById.get(item.id)?.error }))
      .filter(({ error }) => error);
    if (savedItems.length + rejectedItems.length === 0)
      throw new Error(`Sync reply settled none of ${batch.length} items`);
    this.dependencies.onSaved?.(savedItems);
    await this.removeItems(savedItems);
    await this.saveItems(rejectedItems);
  }

  private async saveItems(items: QueueItem[]): Promise<void> {
    await writeItems(this.dependencies.storage, items);
    this.replaceInStore(items, items);
  }

  private async removeItems(items: QueueItem[]): Promise<void> {
    await deleteItems(this.dependencies.storage, items);
    this.replaceInStore(items, []);
  }

  private replaceInStore(oldItems: QueueItem[], newItems: QueueItem[]): void {
    const oldIds = new Set(oldItems.map(({ id }) => id));
    const items = [...this.store.getState().items.filter(({ id }) => !oldIds.has(id)), ...newItems];
    this.store.setState({ items: items.sort((first, second) => first.sequence - second.sequence) });
  }
}

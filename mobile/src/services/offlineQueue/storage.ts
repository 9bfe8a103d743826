import { syncError, syncItem } from '@hakobicho/domain/contract/safety/sync';
import { z } from 'zod';

const KEY_PREFIX = 'queue:v1:';

const queueItem = syncItem.extend({
  userId: z.string(),
  businessId: z.string(),
  /** Orders the items. The clock cannot, because it may jump. */
  sequence: z.number(),
  enteredAt: z.string(),
  /** The fields of `record` to send. The others are for display, and may be older than the server's. */
  changedFields: z.array(z.string()).optional(),
  /** Set once the server has rejected the item. */
  error: syncError.optional(),
});
export type QueueItem = z.output<typeof queueItem>;

/** The part of AsyncStorage that the queue uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

const getKey = ({ userId, businessId, id }: QueueItem): string =>
  `${KEY_PREFIX}${userId}:${businessId}:${id}`;

export const getRecordId = (item: QueueItem): string => item.recordId ?? item.id;

function parseItem(json: string | null): QueueItem | undefined {
  try {
    return queueItem.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}

/** An unreadable entry is skipped and left in storage, so that it cannot block the others. */
export async function readItems(storage: KeyValueStorage): Promise<QueueItem[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  if (keys.length === 0) return [];
  return (await storage.multiGet(keys)).flatMap(([, json]) => parseItem(json) ?? []);
}

export async function writeItems(storage: KeyValueStorage, items: QueueItem[]): Promise<void> {
  if (items.length > 0) await storage.multiSet(items.map((item) => [getKey(item), JSON.stringify(item)]));
}

export async function deleteItems(storage: KeyValueStorage, items: QueueItem[]): Promise<void> {
  if (items.length > 0) await storage.multiRemove(items.map(getKey));
}

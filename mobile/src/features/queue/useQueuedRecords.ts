import type { WorkRecordInput } from '@hakobicho/domain/contract/monthEnd/workRecords';
import type { InspectionInput } from '@hakobicho/domain/contract/safety/inspections';
import type { RollCallInput } from '@hakobicho/domain/contract/safety/rollCalls';
import type { SyncError, SyncType } from '@hakobicho/domain/contract/safety/sync';
import type { TripInput } from '@hakobicho/domain/contract/safety/trips';
import type { Instant } from '@hakobicho/domain/dates';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getRecordId, type QueueItem } from '../../services/offlineQueue/storage';
import { useAccount, useMembership } from '../../store/session';
import { offlineQueue, useSentItems } from './queue';

export interface QueueInputs {
  roll_call: RollCallInput;
  inspection: InspectionInput;
  trip: TripInput;
  work_record: WorkRecordInput;
}

/** The combined effect of one record's queue items. */
export interface QueuedRecord<Type extends SyncType = SyncType> {
  id: string;
  type: Type;
  /** The values of the latest save. */
  input: QueueInputs[Type];
  /** The time of the create, if it is queued, and otherwise of the latest save. */
  enteredAt: Instant;
  isNew: boolean;
  isDeleted: boolean;
  error: SyncError | undefined;
}

function combineItems(items: QueueItem[]): QueuedRecord[] {
  const records = new Map<string, QueuedRecord>();
  for (const item of items) {
    const id = getRecordId(item);
    const previous = records.get(id);
    records.set(id, {
      id,
      type: item.type,
      input: { ...previous?.input, ...item.record } as QueuedRecord['input'],
      enteredAt: previous?.isNew ? previous.enteredAt : item.enteredAt,
      isNew: previous?.isNew ?? item.recordId === undefined,
      isDeleted: item.isDeletion === true,
      error: previous?.error ?? item.error,
    });
  }
  return [...records.values()];
}

function useCombinedItems(items: QueueItem[]): QueuedRecord[] {
  const userId = useAccount()?.id;
  const businessId = useMembership()?.businessId;
  return useMemo(
    () => combineItems(items.filter((item) => item.userId === userId && item.businessId === businessId)),
    [items, userId, businessId],
  );
}

/** The user's records in the selected business that have changes which the server lacks, oldest first. */
export function useUnsentRecords(): QueuedRecord[] {
  return useCombinedItems(useStore(offlineQueue.store).items);
}

/** The local changes to merge into the server's records of `type`, oldest first. */
export function useQueuedRecords<Type extends SyncType>(type: Type): QueuedRecord<Type>[] {
  const sentItems = useSentItems().items;
  const unsentItems = useStore(offlineQueue.store).items;
  const items = useMemo(
    () => [...sentItems, ...unsentItems].filter((item) => item.type === type),
    [sentItems, unsentItems, type],
  );
  return useCombinedItems(items) as QueuedRecord<Type>[];
}

/** Applies queued creates, edits and deletions to `serverRecords`. The caller filters and sorts the result. */
export function mergeQueuedRecords<Type extends SyncType, Item extends { id: string }>(
  serverRecords: Item[],
  queuedRecords: QueuedRecord<Type>[],
  toRecord: (queued: QueuedRecord<Type>, serverRecord: Item | undefined) => Item,
): Item[] {
  const records = new Map(serverRecords.map((record) => [record.id, record]));
  for (const queued of queuedRecords) {
    if (!queued.isDeleted) records.set(queued.id, toRecord(queued, records.get(queued.id)));
    else if (!queued.error) records.delete(queued.id);
  }
  return [...records.values()];
}

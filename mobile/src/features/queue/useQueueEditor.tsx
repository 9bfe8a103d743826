import type { SyncItem, SyncType } from '@hakobicho/domain/contract/safety/sync';
import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import type { Deletion } from '../../components/form/DeleteButton';
import { EditReasonField } from '../../components/form/EditReasonField';
import type { QueueItem } from '../../services/offlineQueue/storage';
import { selectMembership, useSession } from '../../store/session';
import { offlineQueue } from './queue';
import type { QueueInputs } from './useQueuedRecords';

interface QueueEditor<Type extends SyncType> {
  /** Resolves to the record's id once it is stored on the device. */
  saveRecord: (record: QueueInputs[Type]) => Promise<string>;
  /** Undefined for a new record. */
  deletion: Deletion | undefined;
  reasonField: ReactNode;
}

function enqueueItem(item: SyncItem & Pick<QueueItem, 'changedFields'>): Promise<void> {
  const session = useSession.getState();
  const businessId = selectMembership(session)?.businessId;
  if (!session.account || !businessId) throw new Error('enqueueItem requires a signed-in member');
  return offlineQueue.addItem({
    ...item,
    userId: session.account.id,
    businessId,
    enteredAt: new Date().toISOString(),
  });
}

const findRejectedItem = (recordId: string): SyncItem | undefined =>
  offlineQueue.listRecordItems(recordId).find((item) => item.error);

function listChangedFields(before: SyncItem['record'], after: SyncItem['record']): string[] {
  return Object.keys(after).filter((field) => hashKey([before[field]]) !== hashKey([after[field]]));
}

/**
 * `useRecordEditor` for a record type that is written through the offline queue.
 * An edit sends only what differs from `loadedValues`, so that it cannot undo another user's correction.
 */
export function useQueueEditor<Type extends SyncType>(
  type: Type,
  recordId: string | undefined,
  loadedValues: SyncItem['record'] = {},
): QueueEditor<Type> {
  const [newRecordId] = useState(() => randomUUID());
  const [editReason, setEditReason] = useState('');

  async function saveRecord(record: QueueInputs[Type]): Promise<string> {
    const change = { record, reason: editReason };
    const changedFields = listChangedFields(loadedValues, record);
    if (!recordId) await enqueueItem({ id: newRecordId, type, record });
    else if (findRejectedItem(recordId)) await offlineQueue.retryRecord(recordId, change);
    else await enqueueItem({ ...change, id: randomUUID(), type, recordId, changedFields });
    return recordId ?? newRecordId;
  }

  async function deleteRecord(id: string, reason: string): Promise<void> {
    const rejectedItem = findRejectedItem(id);
    if (rejectedItem) await offlineQueue.discardRecord(id);
    // A rejected create never reached the server, so there is nothing left to delete.
    if (rejectedItem?.id === id) return;
    await enqueueItem({ id: randomUUID(), type, recordId: id, record: {}, isDeletion: true, reason });
  }

  if (!recordId) return { saveRecord, deletion: undefined, reasonField: null };
  return {
    saveRecord,
    deletion: { deleteRecord: (reason) => deleteRecord(recordId, reason) },
    reasonField: <EditReasonField value={editReason} onChange={setEditReason} />,
  };
}

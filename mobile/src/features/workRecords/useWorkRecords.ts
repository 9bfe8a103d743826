import { sortBy } from '@hakobicho/domain/collections';
import { type WorkRecord, workRecordRoutes } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { MAX_PAGE_SIZE } from '@hakobicho/domain/contract/records';
import type { Period } from '@hakobicho/domain/dates';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApiList } from '../../api/queries';
import { mergeQueuedRecords, type QueuedRecord, useQueuedRecords } from '../queue/useQueuedRecords';

export interface WorkFilter extends Period {
  driverUserId?: string;
  hasAssignment?: false;
}

interface WorkRecords {
  query: UseInfiniteQueryResult<WorkRecord[]>;
  /** Newest first. Undefined while neither the server nor the queue has supplied any. */
  records: WorkRecord[] | undefined;
}

export function toWorkRecord({ id, input }: QueuedRecord<'work_record'>): WorkRecord {
  return { ...input, id, driverUserId: input.driverUserId ?? '', isLocked: false };
}

function matchesFilter(record: WorkRecord, { from, to, driverUserId, hasAssignment }: WorkFilter): boolean {
  if (driverUserId !== undefined && record.driverUserId !== driverUserId) return false;
  if (hasAssignment === false && record.assignmentId !== null) return false;
  return from <= record.date && record.date <= to;
}

/** The server's records with the offline queue applied. */
export function useWorkRecords(filter: WorkFilter, options: { isPersisted?: boolean } = {}): WorkRecords {
  const query = useApiList(workRecordRoutes.list, { query: { ...filter, limit: MAX_PAGE_SIZE } }, options);
  const serverRecords = query.isPlaceholderData ? undefined : query.data;
  const merged = mergeQueuedRecords(serverRecords ?? [], useQueuedRecords('work_record'), toWorkRecord);
  const records = sortBy(
    merged.filter((record) => matchesFilter(record, filter)),
    ({ date }) => date,
  ).reverse();
  return { query, records: serverRecords || records.length > 0 ? records : undefined };
}

import { sortBy } from '@hakobicho/domain/collections';
import type { DutyRecordType } from '@hakobicho/domain/contract/safety/auditExports';
import { dutyRoutes, type SafetyRecords } from '@hakobicho/domain/contract/safety/duties';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { hasErrorCode } from '../../api/errors';
import { useApiQuery } from '../../api/queries';
import { useAccount, useMembership } from '../../store/session';
import { mergeQueuedRecords, useQueuedRecords, useUnsentRecords } from '../queue/useQueuedRecords';
import { useMembers } from '../team/useMembers';
import { useVehicles } from '../vehicles/useVehicles';
import { type DutyRecords, RECORD_TYPES } from './recordTypes';

const NO_RECORDS: SafetyRecords = { rollCalls: [], inspections: [], trips: [] };

export const useRecentRecordsQuery = (): UseQueryResult<SafetyRecords> =>
  useApiQuery(dutyRoutes.recent, {}, { isPersisted: true });

/** `serverRecords` with the queue applied, newest first. They default to the records stored on the phone. */
export function useLocalRecords<Type extends DutyRecordType>(
  type: Type,
  serverRecords?: DutyRecords[Type][],
): DutyRecords[Type][] {
  const recentRecords = useRecentRecordsQuery().data ?? NO_RECORDS;
  const queuedRecords = useQueuedRecords(type);
  const account = useAccount();
  const businessId = useMembership()?.businessId;
  const members = useMembers().data;
  const vehicles = useVehicles().data;

  return useMemo(() => {
    if (!account) return [];
    const { selectRecords, buildValues, getSortKey } = RECORD_TYPES[type];
    const self = { userId: account.id, displayName: account.displayName };
    const entry = { userId: account.id, members: members ?? [self], vehicles: vehicles ?? [] };
    const records = mergeQueuedRecords(
      serverRecords ?? selectRecords(recentRecords),
      queuedRecords,
      ({ id, input, enteredAt }, before) =>
        ({
          ...(before ?? { id, businessId, correctedAt: null, isRollCallMissing: false }),
          ...buildValues(input, { ...entry, enteredAt }, before),
        }) as DutyRecords[Type],
    );
    return sortBy(records, getSortKey).reverse();
  }, [type, serverRecords, recentRecords, queuedRecords, account, businessId, members, vehicles]);
}

/** Every safety record that the phone holds, sent or not. */
export function useHeldRecords(): SafetyRecords {
  const rollCalls = useLocalRecords('roll_call');
  const inspections = useLocalRecords('inspection');
  const trips = useLocalRecords('trip');
  return useMemo(() => ({ rollCalls, inspections, trips }), [rollCalls, inspections, trips]);
}

/** Returns the phone's copy at once, and the server's when it arrives. `query` explains a missing record. */
export function useDutyRecord<Type extends DutyRecordType>(
  type: Type,
  id: string | undefined,
): { record: DutyRecords[Type] | undefined; query: UseQueryResult } {
  const isOnlyLocal = useUnsentRecords().some((queued) => queued.id === id && queued.isNew);
  const query = useApiQuery(
    RECORD_TYPES[type].routes.get,
    { params: { id: id ?? '' } },
    { enabled: id !== undefined && !isOnlyLocal },
  );
  const recent = useRecentRecordsQuery();
  const isHeld = RECORD_TYPES[type]
    .selectRecords(recent.data ?? NO_RECORDS)
    .some((record) => record.id === id);
  // A copy cached on an earlier visit must not hide a newer one, or saving it would undo changes.
  const isOutdated = isHeld && recent.dataUpdatedAt > query.dataUpdatedAt;
  const fetchedRecords = query.data && !isOutdated ? [query.data as DutyRecords[Type]] : undefined;
  const records = useLocalRecords(type, hasErrorCode(query.error, 'not_found') ? [] : fetchedRecords);
  return { record: records.find((record) => record.id === id), query };
}

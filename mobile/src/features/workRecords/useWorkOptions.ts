import {
  type AssignmentOption,
  type WorkOptions,
  workRecordRoutes,
} from '@hakobicho/domain/contract/monthEnd/workRecords';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiQuery } from '../../api/queries';
import { useMembership } from '../../store/session';
import { useQueuedRecords } from '../queue/useQueuedRecords';
import { UNSELECTED_ASSIGNMENT } from './workFormInput';

export function useWorkOptions(): UseQueryResult<WorkOptions> {
  return useApiQuery(
    workRecordRoutes.options,
    {},
    { isPersisted: true, enabled: useMembership() !== undefined },
  );
}

/** Stores the assignments on the device before the work form is first opened offline. */
export function WorkOptionsPrefetcher(): null {
  useWorkOptions();
  return null;
}

/** True once the options have loaded, failed or paused offline. It never reverts, so a form stays mounted. */
export function useAreWorkOptionsReady(): boolean {
  const { isPending, isPaused } = useWorkOptions();
  const [isReady, setIsReady] = useState(false);
  if (!isReady && (!isPending || isPaused)) setIsReady(true);
  return isReady;
}

export function useAssignmentLookup(): (assignmentId: unknown) => AssignmentOption | undefined {
  const assignments = useWorkOptions().data?.assignments ?? [];
  return (assignmentId) => assignments.find(({ id }) => id === assignmentId);
}

/** Returns a lookup of the only assignment, or else of a driver's last one, queued records included. */
export function useAssignmentProposal(): (driverUserId?: string) => string | null {
  const options = useWorkOptions().data;
  const queuedRecords = useQueuedRecords('work_record').filter(
    ({ isNew, input }) => isNew && input.assignmentId,
  );
  const activeIds = (options?.assignments ?? []).filter(({ archivedAt }) => !archivedAt).map(({ id }) => id);
  return (driverUserId = '') => {
    if (activeIds.length <= 1) return activeIds[0] ?? null;
    const lastQueued = queuedRecords.filter(({ input }) => input.driverUserId === driverUserId).at(-1);
    const lastId = lastQueued?.input.assignmentId ?? options?.lastAssignmentIds[driverUserId];
    return activeIds.find((id) => id === lastId) ?? UNSELECTED_ASSIGNMENT;
  };
}

import { and, desc, eq, isNotNull, max } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { workRecords } from '../models/workRecords';
import { atLeast, atMost, equals, isSet } from './filters';
import { createRecordRepository, filterByTenant } from './records';

export const workRecordRepository = createRecordRepository(workRecords, {
  orderBy: [workRecords.date, workRecords.createdAt],
  direction: 'desc',
  filters: {
    driverUserId: equals(workRecords.driverUserId),
    from: atLeast(workRecords.date),
    to: atMost(workRecords.date),
    hasAssignment: isSet(workRecords.assignmentId),
    assignmentId: equals(workRecords.assignmentId),
    isLocked: equals(workRecords.isLocked),
  },
});

/** The assignments that `driverUserId` has worked on, most recently entered first. */
export async function listUsedAssignmentIds(scope: Scope, driverUserId: string): Promise<(string | null)[]> {
  const rows = await scope.db
    .select({ assignmentId: workRecords.assignmentId })
    .from(workRecords)
    .where(
      and(
        filterByTenant(scope, workRecords),
        eq(workRecords.driverUserId, driverUserId),
        isNotNull(workRecords.assignmentId),
      ),
    )
    .groupBy(workRecords.assignmentId)
    .orderBy(desc(max(workRecords.createdAt)));
  return rows.map(({ assignmentId }) => assignmentId);
}

import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { memberships } from '../models/businesses';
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

export async function listUsedAssignmentIds(scope: Scope, driverUserId: string): Promise<(string | null)[]> {
  const rows = await scope.db
    .selectDistinct({ assignmentId: workRecords.assignmentId })
    .from(workRecords)
    .where(and(filterByTenant(scope, workRecords), eq(workRecords.driverUserId, driverUserId)));
  return rows.map(({ assignmentId }) => assignmentId);
}

/** The assignment that each member worked on last, by user id. With `userId`, only that member's. */
export async function getLastAssignmentIds(scope: Scope, userId?: string): Promise<Record<string, string>> {
  const latestWork = scope.db
    .select({ assignmentId: workRecords.assignmentId })
    .from(workRecords)
    .where(
      and(
        filterByTenant(scope, workRecords),
        eq(workRecords.driverUserId, memberships.userId),
        isNotNull(workRecords.assignmentId),
      ),
    )
    .orderBy(desc(workRecords.date), desc(workRecords.createdAt))
    .limit(1)
    .as('latest_work');
  const rows = await scope.db
    .select({ userId: memberships.userId, assignmentId: latestWork.assignmentId })
    .from(memberships)
    .crossJoinLateral(latestWork)
    .where(
      and(eq(memberships.businessId, scope.businessId), userId ? eq(memberships.userId, userId) : undefined),
    );
  return Object.fromEntries(
    rows.flatMap((row) => (row.assignmentId ? [[row.userId, row.assignmentId]] : [])),
  );
}

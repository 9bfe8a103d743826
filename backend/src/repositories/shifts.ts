import type { Shift } from '@hakobicho/domain/contract/team/shifts';
import type { Instant } from '@hakobicho/domain/dates';
import type { Interval } from '@hakobicho/domain/team/shifts';
import { and, eq, gt, gte, inArray, lt } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { shifts } from '../models/shifts';
import { buildBulkInsert } from './bulkInsert';
import { atLeast, equals } from './filters';
import { createRecordRepository, filterByTenant } from './records';

const { id, driverUserId, start, end, note, seriesId, declinedAt, declineReason } = shifts;

export const shiftRepository = createRecordRepository(shifts, {
  orderBy: [start],
  direction: 'asc',
  filters: {
    driverUserId: equals(driverUserId),
    startsFrom: atLeast(start),
    startsBefore: (value) => lt(start, value),
  },
});

/** Sorted by `start`. Without `userId`, lists the shifts of every driver. */
export function listShiftsStartingWithin(
  scope: Scope,
  interval: Interval,
  userId?: string,
): Promise<Shift[]> {
  return scope.db
    .select({ id, driverUserId, start, end, note, seriesId, declinedAt, declineReason })
    .from(shifts)
    .where(
      and(
        filterByTenant(scope, shifts),
        gte(start, interval.start),
        lt(start, interval.end),
        userId ? eq(driverUserId, userId) : undefined,
      ),
    )
    .orderBy(start, id);
}

export function listSeriesFrom(scope: Scope, series: string, from: Instant): Promise<Shift[]> {
  return scope.db
    .select()
    .from(shifts)
    .where(and(filterByTenant(scope, shifts), eq(seriesId, series), gte(start, from)))
    .orderBy(start);
}

export async function insertShifts(
  scope: Scope,
  rows: Omit<typeof shifts.$inferInsert, 'businessId'>[],
): Promise<void> {
  await scope.db.execute(buildBulkInsert(scope, shifts, rows));
}

export async function softDeleteShifts(scope: Scope, ids: string[], deletedAt: Instant): Promise<void> {
  await scope.db
    .update(shifts)
    .set({ deletedAt })
    .where(and(filterByTenant(scope, shifts), inArray(id, ids)));
}

export async function softDeleteFutureShifts(scope: Scope, userId: string, now: Instant): Promise<void> {
  await scope.db
    .update(shifts)
    .set({ deletedAt: now })
    .where(and(filterByTenant(scope, shifts), eq(driverUserId, userId), gt(start, now)));
}

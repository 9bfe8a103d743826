import type { Day } from '@hakobicho/domain/dates';
import { and, between, eq } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { users } from '../models/accounts';
import { workRecords } from '../models/workRecords';
import type { DutyFilter } from './dutyRecords';
import { filterByTenant } from './records';

/** Each driver's days that have a work record. */
export function listWorkedDays(
  scope: Scope,
  { from, to, driverUserId }: DutyFilter,
): Promise<{ date: Day; driverUserId: string; driverName: string }[]> {
  return scope.db
    .selectDistinct({
      date: workRecords.date,
      driverUserId: workRecords.driverUserId,
      driverName: users.displayName,
    })
    .from(workRecords)
    .innerJoin(users, eq(users.id, workRecords.driverUserId))
    .where(
      and(
        filterByTenant(scope, workRecords),
        between(workRecords.date, from, to),
        driverUserId ? eq(workRecords.driverUserId, driverUserId) : undefined,
      ),
    );
}

import type { DriverDay } from '@hakobicho/domain/contract/monthEnd/closing';
import { addDays, type Day, type Period, toInstant } from '@hakobicho/domain/dates';
import type { Work } from '@hakobicho/domain/monthEnd/workLines';
import { and, between, gte, inArray, isNotNull, isNull, lt, lte, min, type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { shifts } from '../models/shifts';
import { workRecords } from '../models/workRecords';
import { filterByTenant } from './records';

export interface OpenWorkRow extends Work, DriverDay {
  assignmentId: string | null;
}

/** Work up to `through` that names an assignment and has no `amountField` yet, oldest first. */
async function listOpenWork(
  scope: Scope,
  amountField: 'billAmount' | 'payAmount',
  through: Day,
  driverCondition?: SQL,
): Promise<OpenWorkRow[]> {
  const { id, driverUserId, assignmentId, date, deliveries, hours, runs, tolls, createdAt } = workRecords;
  const amount = workRecords[amountField];
  const condition = and(
    filterByTenant(scope, workRecords),
    isNotNull(assignmentId),
    lte(date, through),
    driverCondition,
  );
  const firstOpenDate = scope.db
    .select({ date: min(date) })
    .from(workRecords)
    .where(and(condition, isNull(amount)));
  // Linked records take part in the ranking, so that a late second record of their day is a repeat.
  const rankInDay = sql`row_number() over (partition by ${driverUserId}, ${assignmentId}, ${date}
    order by coalesce(${amount} > 0, false) desc, ${createdAt})`;
  const rows = await scope.db
    .select({
      id,
      driverUserId,
      assignmentId,
      date,
      deliveries,
      hours,
      runs,
      tolls,
      isRepeat: sql<boolean>`${rankInDay} > 1`,
      isOpen: sql<boolean>`${amount} is null`,
    })
    .from(workRecords)
    .where(and(condition, gte(date, firstOpenDate)))
    .orderBy(date, createdAt);
  return rows.filter(({ isOpen }) => isOpen);
}

export const listUnbilledRecords = (scope: Scope, through: Day): Promise<OpenWorkRow[]> =>
  listOpenWork(scope, 'billAmount', through);

export const listUnpaidRecords = (
  scope: Scope,
  through: Day,
  driverUserIds: string[],
): Promise<OpenWorkRow[]> =>
  listOpenWork(scope, 'payAmount', through, inArray(workRecords.driverUserId, driverUserIds));

export function listUnassignedDays(scope: Scope, { from, to }: Period): Promise<DriverDay[]> {
  const { driverUserId, date, assignmentId } = workRecords;
  return scope.db
    .selectDistinct({ driverUserId, date })
    .from(workRecords)
    .where(and(filterByTenant(scope, workRecords), isNull(assignmentId), between(date, from, to)))
    .orderBy(date, driverUserId);
}

/** Days on which a driver's shift started and ended by `now`, and the driver has no work record. */
export function listShiftsWithoutWork(scope: Scope, { from, to }: Period, now: Date): Promise<DriverDay[]> {
  const startDate = sql<Day>`(${shifts.start} at time zone 'Asia/Tokyo')::date`.as('date');
  const shiftDays = scope.db
    .select({ driverUserId: shifts.driverUserId, date: startDate })
    .from(shifts)
    .where(
      and(
        filterByTenant(scope, shifts),
        isNull(shifts.declinedAt),
        gte(shifts.start, toInstant(from)),
        lt(shifts.start, toInstant(addDays(to, 1))),
        lte(shifts.end, now.toISOString()),
      ),
    );
  const workDays = scope.db
    .select({ driverUserId: workRecords.driverUserId, date: workRecords.date })
    .from(workRecords)
    .where(and(filterByTenant(scope, workRecords), between(workRecords.date, from, to)));
  return shiftDays.except(workDays).orderBy(sql`date, driver_user_id`);
}

import type { Day, Period } from '@hakobicho/domain/dates';
import type { DutyInspection, DutyRollCall, DutyTrip } from '@hakobicho/domain/safety/duties';
import { and, between, count, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Scope } from '../database/scope';
import { inspections, rollCalls, trips } from '../models/dutyRecords';
import { atLeast, atMost, equals, type Filter } from './filters';
import { createRecordRepository, filterByTenant } from './records';

export type DutyTable = typeof rollCalls | typeof inspections | typeof trips;
export type TripRow = typeof trips.$inferSelect;

export interface DutyFilter extends Period {
  driverUserId?: string | null;
  includesDeleted?: boolean;
}

function buildListFilters(table: DutyTable): Record<string, Filter> {
  return {
    from: atLeast(table.date),
    to: atMost(table.date),
    driverUserId: equals(table.driverUserId),
    vehicleId: equals(table.vehicleId),
  };
}

export const rollCallRepository = createRecordRepository(rollCalls, {
  orderBy: [rollCalls.date, rollCalls.at],
  direction: 'desc',
  filters: { ...buildListFilters(rollCalls), kind: equals(rollCalls.kind), passed: equals(rollCalls.passed) },
});

export const inspectionRepository = createRecordRepository(inspections, {
  orderBy: [inspections.date, inspections.enteredAt, inspections.createdAt],
  direction: 'desc',
  filters: { ...buildListFilters(inspections), passed: equals(inspections.passed) },
});

export const tripRepository = createRecordRepository(trips, {
  orderBy: [trips.date, trips.startAt],
  direction: 'desc',
  filters: buildListFilters(trips),
});

/** Matches deleted records too. */
function filterByPeriod(
  { businessId }: Scope,
  table: DutyTable,
  { from, to, driverUserId }: DutyFilter,
): SQL | undefined {
  return and(
    eq(table.businessId, businessId),
    between(table.date, from, to),
    driverUserId ? eq(table.driverUserId, driverUserId) : undefined,
  );
}

export async function listInPeriod<Table extends DutyTable>(
  scope: Scope,
  table: Table,
  filter: DutyFilter,
): Promise<Table['$inferSelect'][]> {
  const rows = await scope.db
    .select()
    .from(table as PgTable)
    .where(
      and(filterByPeriod(scope, table, filter), filter.includesDeleted ? undefined : isNull(table.deletedAt)),
    );
  return rows as Table['$inferSelect'][];
}

function selectSubjectColumns<Table extends DutyTable>(
  table: Table,
): Pick<Table, 'id' | 'driverUserId' | 'driverName' | 'vehicleId' | 'date'> {
  const { id, driverUserId, driverName, vehicleId, date } = table;
  return { id, driverUserId, driverName, vehicleId, date };
}

interface DutyEvents {
  rollCalls: DutyRollCall[];
  trips: (DutyTrip & Pick<TripRow, 'startPlace' | 'endPlace' | 'stops'>)[];
  inspections: DutyInspection[];
}

/** Reads only the columns that define duties. `filter.driverUserId` does not apply to inspections, which are per vehicle. */
export async function listDutyEvents(scope: Scope, filter: DutyFilter): Promise<DutyEvents> {
  const buildCondition = (table: DutyTable, driverUserId = filter.driverUserId): SQL | undefined =>
    and(filterByPeriod(scope, table, { ...filter, driverUserId }), isNull(table.deletedAt));
  return {
    rollCalls: await scope.db
      .select({
        ...selectSubjectColumns(rollCalls),
        kind: rollCalls.kind,
        at: rollCalls.at,
        passed: rollCalls.passed,
      })
      .from(rollCalls)
      .where(buildCondition(rollCalls)),
    trips: await scope.db
      .select({
        ...selectSubjectColumns(trips),
        startAt: trips.startAt,
        endAt: trips.endAt,
        startPlace: trips.startPlace,
        endPlace: trips.endPlace,
        stops: trips.stops,
      })
      .from(trips)
      .where(buildCondition(trips)),
    inspections: await scope.db
      .select({
        ...selectSubjectColumns(inspections),
        inspectedAt: inspections.inspectedAt,
        enteredAt: inspections.enteredAt,
        passed: inspections.passed,
      })
      .from(inspections)
      .where(buildCondition(inspections, null)),
  };
}

export interface DayCount {
  date: Day;
  recordCount: number;
}

/** Counts deleted records too, because an audit export shows them. */
export function countByDay(scope: Scope, table: DutyTable, filter: DutyFilter): Promise<DayCount[]> {
  return scope.db
    .select({ date: table.date, recordCount: count() })
    .from(table)
    .where(filterByPeriod(scope, table, filter))
    .groupBy(table.date)
    .orderBy(table.date);
}

export async function findHighestTripKm(scope: Scope, vehicleId: string): Promise<number | undefined> {
  const [row] = await scope.db
    .select({ km: sql<number | null>`max(coalesce(${trips.endKm}, ${trips.startKm}))` })
    .from(trips)
    .where(and(filterByTenant(scope, trips), eq(trips.vehicleId, vehicleId)));
  return row?.km ?? undefined;
}

export function listRollCallsOnDays(
  scope: Scope,
  driverUserIds: string[],
  days: Day[],
): Promise<(typeof rollCalls.$inferSelect)[]> {
  return scope.db
    .select()
    .from(rollCalls)
    .where(
      and(
        filterByTenant(scope, rollCalls),
        inArray(rollCalls.driverUserId, [...new Set(driverUserIds)]),
        inArray(rollCalls.date, [...new Set(days)]),
      ),
    );
}

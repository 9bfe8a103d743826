import type { RecordQuery } from '@hakobicho/domain/assistant/queries';
import type { Dimension } from '@hakobicho/domain/assistant/tools';
import type { Measure } from '@hakobicho/domain/ledger/measures';
import { and, between, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Scope } from '../database/scope';
import { assignments } from '../models/assignments';
import { trips } from '../models/dutyRecords';
import { ledgerEntries } from '../models/ledger';
import { workRecords } from '../models/workRecords';
import { filterByTenant } from './records';

export type Grouping = Dimension | 'day' | 'none';
type GroupKeys = Partial<Record<Grouping, PgColumn | SQL>>;

/** `key` is the group's day, id, category or payer. It is null for the records that have none. */
export interface GroupSum {
  key: string | null;
  amount: number;
}

export function matchOptional(column: PgColumn, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

const selectKey = (keys: GroupKeys, grouping: Grouping): SQL<string | null> =>
  sql`${keys[grouping] ?? sql`null::text`}`;
const selectSum = (value: PgColumn | SQL): SQL<number> => sql`coalesce(sum(${value}), 0)`.mapWith(Number);

export function filterLedger(scope: Scope, query: RecordQuery, measures: Measure[]): SQL | undefined {
  return and(
    eq(ledgerEntries.businessId, scope.businessId),
    between(ledgerEntries.documentDate, query.from, query.to),
    inArray(ledgerEntries.measure, measures),
    matchOptional(ledgerEntries.clientId, query.clientId),
    matchOptional(ledgerEntries.driverUserId, query.driverUserId),
    matchOptional(ledgerEntries.vehicleId, query.vehicleId),
    matchOptional(ledgerEntries.debit, query.category),
  );
}

export function sumLedger(
  scope: Scope,
  query: RecordQuery,
  measures: Measure[],
  grouping: Grouping,
): Promise<(GroupSum & { measure: Measure | null })[]> {
  const { documentDate, clientId, counterparty, debit, driverUserId, vehicleId, measure, amount } =
    ledgerEntries;
  const keys = {
    day: documentDate,
    client: sql`coalesce(${clientId}::text, ${counterparty})`,
    category: debit,
    driver: driverUserId,
    vehicle: vehicleId,
  };
  return scope.db
    .select({ key: selectKey(keys, grouping), measure, amount: selectSum(amount) })
    .from(ledgerEntries)
    .where(filterLedger(scope, query, measures))
    .groupBy(sql`1`, measure);
}

/** Counts finished trips, on the day that they started. */
export function sumDistance(scope: Scope, query: RecordQuery, grouping: Grouping): Promise<GroupSum[]> {
  const keys = { day: trips.date, driver: trips.driverUserId, vehicle: trips.vehicleId };
  return scope.db
    .select({ key: selectKey(keys, grouping), amount: selectSum(sql`${trips.endKm} - ${trips.startKm}`) })
    .from(trips)
    .where(
      and(
        filterByTenant(scope, trips),
        between(trips.date, query.from, query.to),
        matchOptional(trips.driverUserId, query.driverUserId),
        matchOptional(trips.vehicleId, query.vehicleId),
      ),
    )
    .groupBy(sql`1`);
}

export const WORK_ASSIGNMENT_JOIN = and(
  eq(assignments.businessId, workRecords.businessId),
  eq(assignments.id, workRecords.assignmentId),
);

/** The query must join `assignments` on `WORK_ASSIGNMENT_JOIN`. */
export function filterWork(scope: Scope, query: RecordQuery): SQL | undefined {
  return and(
    filterByTenant(scope, workRecords),
    between(workRecords.date, query.from, query.to),
    matchOptional(workRecords.driverUserId, query.driverUserId),
    matchOptional(assignments.clientId, query.clientId),
  );
}

export function sumWork(
  scope: Scope,
  query: RecordQuery,
  metric: 'deliveries' | 'hours',
  grouping: Grouping,
): Promise<GroupSum[]> {
  const keys = { day: workRecords.date, driver: workRecords.driverUserId, client: assignments.clientId };
  return scope.db
    .select({ key: selectKey(keys, grouping), amount: selectSum(workRecords[metric]) })
    .from(workRecords)
    .leftJoin(assignments, WORK_ASSIGNMENT_JOIN)
    .where(filterWork(scope, query))
    .groupBy(sql`1`);
}

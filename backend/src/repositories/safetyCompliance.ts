import type { Period } from '@hakobicho/domain/dates';
import { and, between, eq, gte, isNull, lte, max, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Scope } from '../database/scope';
import { accidents, driverRegisters, safetyManagers } from '../models/safetyCompliance';
import { createRecordRepository, filterByTenant } from './records';

export const safetyManagerRepository = createRecordRepository(safetyManagers, {
  orderBy: [safetyManagers.appointedOn],
  direction: 'desc',
});

export const driverRegisterRepository = createRecordRepository(driverRegisters, {
  orderBy: [driverRegisters.number],
  direction: 'asc',
});

export const accidentRepository = createRecordRepository(accidents, {
  orderBy: [accidents.occurredAt],
  direction: 'desc',
});

/** Counts deleted registers too, so that a 作成番号 is never reused. */
export async function getNextRegisterNumber({ db, businessId }: Scope): Promise<number> {
  const [row] = await db
    .select({ number: max(driverRegisters.number) })
    .from(driverRegisters)
    .where(eq(driverRegisters.businessId, businessId));
  return (row?.number ?? 0) + 1;
}

/** The offices of the serving managers. */
export async function listOfficeNames(scope: Scope): Promise<string[]> {
  const rows = await scope.db
    .selectDistinct({ officeName: safetyManagers.officeName })
    .from(safetyManagers)
    .where(and(filterByTenant(scope, safetyManagers), isNull(safetyManagers.dismissedOn)));
  return rows.map(({ officeName }) => officeName);
}

/** A null `start` or `end` is unbounded. */
function filterByOverlap(start: PgColumn, end: PgColumn, { from, to }: Period): SQL | undefined {
  return and(or(isNull(start), lte(start, to)), or(isNull(end), gte(end, from)));
}

// These three feed the audit export, so they include deleted records.

export function listManagersInPeriod(
  { db, businessId }: Scope,
  period: Period,
): Promise<(typeof safetyManagers.$inferSelect)[]> {
  const { appointedOn, dismissedOn } = safetyManagers;
  return db
    .select()
    .from(safetyManagers)
    .where(and(eq(safetyManagers.businessId, businessId), filterByOverlap(appointedOn, dismissedOn, period)))
    .orderBy(appointedOn);
}

export function listRegistersInPeriod(
  { db, businessId }: Scope,
  period: Period,
): Promise<(typeof driverRegisters.$inferSelect)[]> {
  const { firstDutyOn, leftOn } = driverRegisters;
  return db
    .select()
    .from(driverRegisters)
    .where(and(eq(driverRegisters.businessId, businessId), filterByOverlap(firstDutyOn, leftOn, period)))
    .orderBy(driverRegisters.number);
}

export function listAccidentsInPeriod(
  { db, businessId }: Scope,
  { from, to }: Period,
): Promise<(typeof accidents.$inferSelect)[]> {
  return db
    .select()
    .from(accidents)
    .where(and(eq(accidents.businessId, businessId), between(accidents.date, from, to)))
    .orderBy(accidents.occurredAt);
}

import { getMonthPeriod, getYearPeriod, type Month, toInstant } from '@hakobicho/domain/dates';
import type {
  AnnualTotal,
  PostedEntry,
  TaxSource,
  VehicleMileage,
  YearEndInvoice,
} from '@hakobicho/domain/tax/source';
import { and, between, eq, gte, isNotNull, isNull, lt, ne, or, sql, sum } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { memberships } from '../models/businesses';
import { clients } from '../models/clients';
import { trips } from '../models/dutyRecords';
import { incomes } from '../models/incomes';
import { invoices } from '../models/invoices';
import { ledgerEntries } from '../models/ledger';
import { statements } from '../models/statements';
import { workRecords } from '../models/workRecords';
import { filterByTenant } from './records';

export function listYearEntries({ db, businessId }: Scope, year: number): Promise<PostedEntry[]> {
  const { from, to } = getYearPeriod(year);
  const { sourceType, sourceId, workDate } = ledgerEntries;
  return db
    .select({
      sourceType,
      sourceId,
      workDate,
      debit: ledgerEntries.debit,
      credit: ledgerEntries.credit,
      amount: ledgerEntries.amount,
      taxRate: ledgerEntries.taxRate,
      supplierRegistered: ledgerEntries.supplierRegistered,
      counterparty: ledgerEntries.counterparty,
      memo: ledgerEntries.memo,
    })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.businessId, businessId), between(workDate, from, to)))
    .orderBy(workDate, sourceId, sourceType, ledgerEntries.position);
}

export function listEarlierTotals({ db, businessId }: Scope, year: number): Promise<AnnualTotal[]> {
  const { workDate, debit, credit } = ledgerEntries;
  const workYear = sql`extract(year from ${workDate})`.mapWith(Number);
  return db
    .select({ year: workYear, debit, credit, amount: sum(ledgerEntries.amount).mapWith(Number) })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.businessId, businessId), lt(workDate, getYearPeriod(year).from)))
    .groupBy(workYear, debit, credit)
    .orderBy(workYear, debit, credit);
}

export function listVehicleMileage(scope: Scope, year: number): Promise<VehicleMileage[]> {
  const [yearStart, nextYearStart] = [
    toInstant(getYearPeriod(year).from),
    toInstant(getYearPeriod(year + 1).from),
  ];
  return scope.db
    .select({
      months: sql<
        string[]
      >`array_agg(distinct to_char(${trips.startAt} at time zone 'Asia/Tokyo', 'YYYY-MM'))`,
      tripKm: sql`sum(${trips.endKm} - ${trips.startKm})`.mapWith(Number),
      odometerKm: sql`max(${trips.endKm}) - min(${trips.startKm})`.mapWith(Number),
    })
    .from(trips)
    .where(
      and(
        filterByTenant(scope, trips),
        isNotNull(trips.endKm),
        gte(trips.startAt, yearStart),
        lt(trips.startAt, nextYearStart),
      ),
    )
    .groupBy(trips.vehicleId)
    .orderBy(trips.vehicleId);
}

export function listYearEndInvoices(scope: Scope, year: number): Promise<YearEndInvoice[]> {
  const [firstDay, lastDay] = [`${year + 1}-01-01`, getMonthPeriod(`${year + 1}-02`).to];
  const { number, status, clientName, issueDate, total, lines } = invoices;
  return scope.db
    .select({ number, status, clientName, issueDate, total, lines })
    .from(invoices)
    .where(
      and(
        filterByTenant(scope, invoices),
        ne(status, 'void'),
        or(eq(status, 'draft'), between(issueDate, firstDay, lastDay)),
      ),
    )
    .orderBy(issueDate, number, invoices.id);
}

export async function listUnclosedMonths(scope: Scope, year: number): Promise<Month[]> {
  const { from, to } = getYearPeriod(year);
  const { businessId, date } = workRecords;
  const month = sql<Month>`to_char(${date}, 'YYYY-MM')`;
  const isUnbilled = or(
    and(isNull(workRecords.invoiceId), isNull(workRecords.incomeId)),
    eq(incomes.isDraft, true),
  );
  const isUnpaid = and(eq(memberships.role, 'driver'), isNull(statements.sentAt));
  const rows = await scope.db
    .selectDistinct({ month })
    .from(workRecords)
    .innerJoin(
      memberships,
      and(eq(memberships.businessId, businessId), eq(memberships.userId, workRecords.driverUserId)),
    )
    .leftJoin(incomes, and(eq(incomes.businessId, businessId), eq(incomes.id, workRecords.incomeId)))
    .leftJoin(
      statements,
      and(eq(statements.businessId, businessId), eq(statements.id, workRecords.statementId)),
    )
    .where(
      and(
        filterByTenant(scope, workRecords),
        between(date, from, to),
        isNotNull(workRecords.assignmentId),
        or(isUnbilled, isUnpaid),
      ),
    )
    .orderBy(month);
  return rows.map((row) => row.month);
}

export function listClientAddresses(scope: Scope): Promise<TaxSource['clients']> {
  return scope.db
    .select({ name: clients.name, address: clients.address })
    .from(clients)
    .where(and(filterByTenant(scope, clients), ne(clients.address, '')))
    .orderBy(clients.createdAt, clients.id);
}

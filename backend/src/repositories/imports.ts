import type { PgTable } from 'drizzle-orm/pg-core';
import type { Scope } from '../database/scope';
import { clients } from '../models/clients';
import { expenses } from '../models/expenses';
import { incomes } from '../models/incomes';
import { vehicles } from '../models/vehicles';
import { buildBulkInsert } from './bulkInsert';
import { filterByTenant } from './records';

export interface MoneySummary {
  day: string;
  party: string;
  amount: number;
}

/** Includes archived vehicles. */
export function listPlates(scope: Scope): Promise<{ plate: string }[]> {
  return scope.db.select({ plate: vehicles.plate }).from(vehicles).where(filterByTenant(scope, vehicles));
}

/** Includes archived clients. */
export function listClientNames(scope: Scope): Promise<{ id: string; name: string }[]> {
  return scope.db
    .select({ id: clients.id, name: clients.name })
    .from(clients)
    .where(filterByTenant(scope, clients));
}

export function listIncomeSummaries(scope: Scope): Promise<MoneySummary[]> {
  return scope.db
    .select({ day: incomes.workDate, party: incomes.payer, amount: incomes.gross })
    .from(incomes)
    .where(filterByTenant(scope, incomes));
}

export function listExpenseSummaries(scope: Scope): Promise<MoneySummary[]> {
  return scope.db
    .select({ day: expenses.date, party: expenses.vendor, amount: expenses.amount })
    .from(expenses)
    .where(filterByTenant(scope, expenses));
}

export async function insertRows<Table extends PgTable>(
  scope: Scope,
  table: Table,
  rows: Omit<Table['$inferInsert'], 'businessId'>[],
): Promise<void> {
  if (rows.length > 0) await scope.db.execute(buildBulkInsert(scope, table, rows));
}

import type { PgTable } from 'drizzle-orm/pg-core';
import type { Scope } from '../database/scope';
import { expenses } from '../models/expenses';
import { incomes } from '../models/incomes';
import { buildBulkInsert } from './bulkInsert';
import { filterByTenant } from './records';

export interface MoneySummary {
  day: string;
  party: string;
  amount: number;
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

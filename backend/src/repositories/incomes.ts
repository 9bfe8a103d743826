import { and, eq } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { type IncomeRow, incomes } from '../models/incomes';
import { contains } from './filters';
import { createRecordRepository, filterByTenant } from './records';

export const incomeRepository = createRecordRepository(incomes, {
  orderBy: [incomes.workDate, incomes.createdAt],
  direction: 'desc',
  filters: { search: contains(incomes.payer, incomes.note, incomes.gross) },
});

export function listDraftIncomes(scope: Scope): Promise<IncomeRow[]> {
  return scope.db
    .select()
    .from(incomes)
    .where(and(filterByTenant(scope, incomes), eq(incomes.isDraft, true)))
    .orderBy(incomes.createdAt);
}

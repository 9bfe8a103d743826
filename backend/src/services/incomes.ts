import type { Income, IncomeInput, Overlap, OverlapQuery } from '@hakobicho/domain/contract/incomes';
import { formatSlashedDay } from '@hakobicho/domain/dates';
import { buildIncomeEntries } from '@hakobicho/domain/ledger/posting';
import { formatYen } from '@hakobicho/domain/money';
import { findOverlaps } from '@hakobicho/domain/monthEnd/overlaps';
import type { BusinessContext } from '../core/context';
import { type Scope, withBusinessLock } from '../database/scope';
import { listBookedIncomes } from '../repositories/bookedIncomes';
import { incomeRepository } from '../repositories/incomes';
import { postEntries } from '../repositories/ledger';
import { releaseWork } from '../repositories/workLinks';
import { createRecordService } from './records';

interface StatementSource {
  sourceBusinessId: string;
  sourceStatementId: string;
  payerRegistered: boolean;
}

export const incomeService = createRecordService({
  type: 'income',
  repository: incomeRepository,
  toValues: (_, input: IncomeInput & Partial<StatementSource>) => input,
  buildEntries: (income) => buildIncomeEntries(income),
  getHistoryLabel: ({ workDate, payer, gross }) =>
    `${formatSlashedDay(workDate)} ${payer} ${formatYen(gross)}`,
  afterRemove: (context, { id }) => releaseWork(context, 'income', id),
});

/** Posts a draft. Repeating it changes nothing. */
export function confirmIncome(outerContext: BusinessContext, id: string): Promise<Income> {
  return withBusinessLock(outerContext, async (context) => {
    const draft = await incomeRepository.get(context, id);
    if (!draft.isDraft) return draft;
    const income = await incomeRepository.update(context, id, { isDraft: false });
    await postEntries(context, 'income', [{ id, entries: buildIncomeEntries(income) }]);
    return income;
  });
}

export async function listOverlaps(
  scope: Scope,
  { recordId, ...candidate }: OverlapQuery,
): Promise<Overlap[]> {
  const booked = await listBookedIncomes(scope, candidate);
  const isFromWork = booked.some((record) => record.id === recordId && record.isFromWork);
  return findOverlaps(booked, { ...candidate, id: recordId, isFromWork });
}

import type { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import type { InputOf } from '@hakobicho/domain/contract/route';
import { formatSlashedDay } from '@hakobicho/domain/dates';
import { buildIncomeEntries } from '@hakobicho/domain/ledger/posting';
import { formatYen } from '@hakobicho/domain/money';
import { incomeRepository } from '../repositories/incomes';
import { createRecordService } from './records';

export const incomeService = createRecordService({
  type: 'income',
  repository: incomeRepository,
  toValues: (_, input: InputOf<typeof incomeRoutes.update>['body']) => input,
  buildEntries: (income) => buildIncomeEntries(income),
  getHistoryLabel: ({ workDate, payer, gross }) =>
    `${formatSlashedDay(workDate)} ${payer} ${formatYen(gross)}`,
});

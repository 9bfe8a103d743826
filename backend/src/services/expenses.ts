import type { ExpenseInput } from '@hakobicho/domain/contract/expenses';
import { formatSlashedDay } from '@hakobicho/domain/dates';
import { resolveExpenseTax } from '@hakobicho/domain/expenses/tax';
import { buildExpenseEntries } from '@hakobicho/domain/ledger/posting';
import { formatYen } from '@hakobicho/domain/money';
import { expenseRepository } from '../repositories/expenses';
import { createRecordService } from './records';

export const expenseService = createRecordService({
  type: 'expense',
  repository: expenseRepository,
  toValues: (_, input: ExpenseInput) => ({ ...input, ...resolveExpenseTax(input) }),
  buildEntries: (expense) => buildExpenseEntries(expense),
  getHistoryLabel: ({ date, vendor, amount }) => `${formatSlashedDay(date)} ${vendor} ${formatYen(amount)}`,
});

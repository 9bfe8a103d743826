import type { ExpenseInput } from '@hakobicho/domain/contract/expenses';
import { formatSlashedDay } from '@hakobicho/domain/dates';
import { resolveExpenseTax } from '@hakobicho/domain/expenses/tax';
import { buildExpenseEntries } from '@hakobicho/domain/ledger/posting';
import { formatYen } from '@hakobicho/domain/money';
import { expenseRepository } from '../repositories/expenses';
import { retainReceipt } from './receipts/photos';
import { createRecordService } from './records';

export const expenseService = createRecordService({
  type: 'expense',
  repository: expenseRepository,
  async toValues(context, { receiptId, ...input }: ExpenseInput, before) {
    const receipt = receiptId ? await retainReceipt(context, receiptId) : undefined;
    return {
      ...input,
      ...resolveExpenseTax(input),
      source: before?.source ?? (receipt?.isRecognized ? 'ocr' : input.source),
      receiptId: receipt?.id,
      receiptPath: receipt?.path,
    };
  },
  buildEntries: (expense) => buildExpenseEntries(expense),
  getHistoryLabel: ({ date, vendor, amount }) => `${formatSlashedDay(date)} ${vendor} ${formatYen(amount)}`,
});

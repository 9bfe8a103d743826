import type { MonthlyTotalInput } from '@hakobicho/domain/contract/tax/monthlyTotals';
import { formatSlashedDay } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import { buildMonthlyTotalEntries, MONTHLY_TOTAL_SOURCE } from '@hakobicho/domain/tax/books/monthlyTotals';
import { createFieldError } from '../../core/errors';
import { monthlyTotalRepository } from '../../repositories/monthlyTotals';
import { createRecordService } from '../records';

export const monthlyTotalService = createRecordService({
  type: MONTHLY_TOTAL_SOURCE,
  repository: monthlyTotalRepository,
  async toValues(context, input: MonthlyTotalInput, before) {
    const { items } = await monthlyTotalRepository.list(context, {
      from: input.month,
      to: input.month,
      limit: 1,
    });
    if (items.some(({ id }) => id !== before?.id)) throw createFieldError('month', 'tax_month_taken');
    return input;
  },
  buildEntries: (total) => buildMonthlyTotalEntries(total),
  getHistoryLabel: ({ month, sales }) => `${formatSlashedDay(month)} ${formatYen(sales)}`,
});

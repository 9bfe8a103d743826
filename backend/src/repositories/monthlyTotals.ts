import { monthlyTotals } from '../models/tax';
import { atLeast, atMost } from './filters';
import { createRecordRepository } from './records';

export const monthlyTotalRepository = createRecordRepository(monthlyTotals, {
  orderBy: [monthlyTotals.month],
  direction: 'asc',
  filters: { from: atLeast(monthlyTotals.month), to: atMost(monthlyTotals.month) },
});

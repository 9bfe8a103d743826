import { incomes } from '../models/incomes';
import { contains } from './filters';
import { createRecordRepository } from './records';

export const incomeRepository = createRecordRepository(incomes, {
  orderBy: [incomes.workDate, incomes.createdAt],
  direction: 'desc',
  filters: { search: contains(incomes.payer, incomes.note, incomes.gross) },
});

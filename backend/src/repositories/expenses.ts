import { EXPENSE_FIELDS } from '@hakobicho/domain/contract/expenses';
import { expenses } from '../models/expenses';
import { atLeast, atMost, contains, equals } from './filters';
import { createRecordRepository } from './records';

export const expenseRepository = createRecordRepository(expenses, {
  orderBy: [expenses.date, expenses.createdAt],
  direction: 'desc',
  fields: EXPENSE_FIELDS,
  filters: {
    search: contains(expenses.vendor, expenses.note, expenses.amount),
    category: equals(expenses.category),
    from: atLeast(expenses.date),
    to: atMost(expenses.date),
    minAmount: atLeast(expenses.amount),
    maxAmount: atMost(expenses.amount),
  },
});

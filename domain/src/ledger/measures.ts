import type { Figures } from '../contract/dashboard';
import { EXPENSE_CATEGORIES, isBusinessExpense } from '../expenses/categories';
import { sumBy } from '../money';
import type { Account, LedgerEntry } from './entry';

/** How an entry counts towards sales, expenses and profit. */
export type Measure = 'invoiced' | 'pass_through' | 'other_income' | 'expense';

const EXPENSE_ACCOUNTS = new Set<Account>(['fixed_asset', ...EXPENSE_CATEGORIES.filter(isBusinessExpense)]);

export function getMeasure(sourceType: string, { debit, credit }: LedgerEntry): Measure | null {
  if (sourceType === 'invoice') return credit === 'pass_through' ? 'pass_through' : 'invoiced';
  if (credit === 'sales' || credit === 'other_income') return 'other_income';
  return EXPENSE_ACCOUNTS.has(debit) ? 'expense' : null;
}

/** Profit is invoice totals plus income without an invoice, less expenses. */
export function calculateFigures(sums: readonly { measure: Measure | null; amount: number }[]): Figures {
  const sumMeasure = (expected: Measure): number =>
    sumBy(sums, ({ measure, amount }) => (measure === expected ? amount : 0));
  const [passThrough, otherIncome, expenses] = [
    sumMeasure('pass_through'),
    sumMeasure('other_income'),
    sumMeasure('expense'),
  ];
  const sales = sumMeasure('invoiced') + passThrough + otherIncome;
  return { sales, otherIncome, passThrough, expenses, profit: sales - expenses };
}

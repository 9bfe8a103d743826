import { z } from 'zod';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../../expenses/categories';
import { sumBy } from '../../money';
import { month, optionalText, reportOnField } from '../fields';
import { defineRecordRoutes, pageQuery } from '../records';
import { optionalYen } from './answers';

export function sumMonthlyExpenses(expenses: Partial<Record<ExpenseCategory, number>>): number {
  return sumBy(EXPENSE_CATEGORIES, (category) => expenses[category] ?? 0);
}

/** One month's sales and expenses that are not recorded individually. Amounts include tax. */
export const monthlyTotalInput = z
  .object({
    month,
    sales: optionalYen,
    payer: optionalText(100),
    /** How many months later the sales were paid. */
    paymentMonths: z.literal([0, 1, 2]).default(1),
    expenses: z.partialRecord(z.enum(EXPENSE_CATEGORIES), optionalYen).default({}),
    /** Without kept invoices, the expenses give no consumption-tax credit. */
    hasInvoices: z.boolean().default(true),
    isOutsourcingRegistered: z.boolean().default(false),
  })
  .refine(
    ({ sales, expenses }) => sales + sumMonthlyExpenses(expenses) > 0,
    reportOnField('sales', 'required'),
  );
export type MonthlyTotalInput = z.output<typeof monthlyTotalInput>;

const monthlyTotal = z.object({ ...monthlyTotalInput.shape, id: z.string() });
export type MonthlyTotal = z.output<typeof monthlyTotal>;

export const monthlyTotalRoutes = defineRecordRoutes({
  path: '/monthly-totals',
  read: 'admin',
  write: 'admin',
  input: monthlyTotalInput,
  record: monthlyTotal,
  listQuery: pageQuery.extend({ from: month.optional(), to: month.optional() }),
});

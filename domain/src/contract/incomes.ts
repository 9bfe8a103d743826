import { z } from 'zod';
import { EXPENSE_CATEGORIES } from '../expenses/categories';
import { STANDARD_RATE, sumBy } from '../money';
import { allowBlank, day, id, optionalText, positiveYen, reportOnField, taxRate, text } from './fields';
import { pageQuery, defineRecordRoutes } from './records';

export const MAX_INCOME_DEDUCTIONS = 20;

const deduction = z.object({ category: z.enum(EXPENSE_CATEGORIES), amount: positiveYen });

/** What reaches the bank after the payer's deductions. */
export function calculateNetIncome({
  gross,
  deductions,
}: {
  gross: number;
  deductions: { amount: number }[];
}): number {
  return gross - sumBy(deductions, ({ amount }) => amount);
}

export const incomeInput = z
  .object({
    payer: text(100),
    clientId: allowBlank(id),
    /** Tax included, before deductions. */
    gross: positiveYen,
    taxRate: taxRate.default(STANDARD_RATE),
    deductions: z.array(deduction).max(MAX_INCOME_DEDUCTIONS).default([]),
    /** The day of the work, or the last day of its period. */
    workDate: day,
    paidDate: allowBlank(day),
    note: optionalText(500),
  })
  .refine((input) => calculateNetIncome(input) >= 0, reportOnField('gross', 'deductions_exceed_gross'));

const income = z.object({
  id: z.string(),
  payer: z.string(),
  clientId: z.string().nullable(),
  gross: z.number(),
  taxRate,
  deductions: z.array(deduction),
  workDate: z.string(),
  paidDate: z.string().nullable(),
  note: z.string(),
});
export type Income = z.output<typeof income>;

export const incomeRoutes = defineRecordRoutes({
  path: '/incomes',
  read: 'admin',
  write: 'admin',
  input: incomeInput,
  record: income,
  listQuery: pageQuery.extend({ search: optionalText(100) }),
});

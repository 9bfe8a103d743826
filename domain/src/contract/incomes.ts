import { z } from 'zod';
import { EXPENSE_CATEGORIES } from '../expenses/categories';
import { MAX_YEN, STANDARD_RATE, sumBy } from '../money';
import { defaultNumber } from './defaultNumber';
import { allowBlank, day, id, optionalText, positiveYen, reportOnField, taxRate, text, yen } from './fields';
import { pageQuery, defineRecordRoutes } from './records';
import { BUSINESS_PATH } from './route';

export const MAX_INCOME_DEDUCTIONS = 20;

const deduction = z.object({ category: z.enum(EXPENSE_CATEGORIES), amount: positiveYen });

interface IncomeAmounts {
  gross: number;
  tolls?: number;
  deductions: { amount: number }[];
}

/** What reaches the bank after the payer's deductions. */
export function calculateNetIncome({ gross, tolls = 0, deductions }: IncomeAmounts): number {
  return gross + tolls - sumBy(deductions, ({ amount }) => amount);
}

export const incomeInput = z
  .object({
    payer: text(100),
    clientId: allowBlank(id),
    /** Tax included, before deductions. */
    gross: positiveYen,
    taxRate: taxRate.default(STANDARD_RATE),
    deductions: z.array(deduction).max(MAX_INCOME_DEDUCTIONS).default([]),
    /** Reimbursed tolls (立替金), which are not sales. */
    tolls: defaultNumber(yen, 0),
    /** The first day of the period, when the income covers more than `workDate`. */
    workFrom: allowBlank(day),
    /** The day of the work, or the last day of its period. */
    workDate: day,
    paidDate: allowBlank(day),
    note: optionalText(500),
  })
  .refine(
    ({ workFrom, workDate }) => !workFrom || workFrom <= workDate,
    reportOnField('workDate', 'before_start'),
  )
  .refine(({ gross, tolls }) => gross + tolls <= MAX_YEN, reportOnField('tolls', 'total_too_large'))
  .refine((input) => calculateNetIncome(input) >= 0, reportOnField('gross', 'deductions_exceed_gross'));
export type IncomeInput = z.output<typeof incomeInput>;

const income = z.object({
  id: z.string(),
  payer: z.string(),
  clientId: z.string().nullable(),
  gross: z.number(),
  taxRate,
  deductions: z.array(deduction),
  tolls: z.number(),
  workFrom: z.string().nullable(),
  workDate: z.string(),
  paidDate: z.string().nullable(),
  note: z.string(),
  /** Month-end creates drafts, which post nothing until `confirm`. */
  isDraft: z.boolean(),
});
export type Income = z.output<typeof income>;

const overlapQuery = z.object({
  payer: text(100),
  clientId: allowBlank(id),
  from: day,
  to: day,
  /** The record that is being checked, when it is already saved. */
  recordId: id.optional(),
});
export type OverlapQuery = z.output<typeof overlapQuery>;

/** An invoice or an income record of the same payer whose days of work intersect the period. */
export const overlap = z.object({
  documentType: z.enum(['invoice', 'income']),
  id: z.string(),
  from: z.string(),
  to: z.string(),
  total: z.number(),
});
export type Overlap = z.output<typeof overlap>;

const routes = defineRecordRoutes({
  path: '/incomes',
  read: 'admin',
  write: 'admin',
  input: incomeInput,
  record: income,
  listQuery: pageQuery.extend({ search: optionalText(100) }),
});

export const incomeRoutes = {
  ...routes,
  confirm: { method: 'POST', path: `${routes.get.path}/confirm`, access: 'admin', reply: income },
  overlaps: {
    method: 'GET',
    path: `${BUSINESS_PATH}/income-overlaps`,
    access: 'admin',
    query: overlapQuery,
    reply: z.array(overlap),
  },
} as const;

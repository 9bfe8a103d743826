import { z } from 'zod';
import { ASSET_THRESHOLD, EXPENSE_CATEGORIES } from '../expenses/categories';
import { isPossibleTax } from '../expenses/tax';
import { registrationNumber } from '../invoicing/registrationNumber';
import { allowBlank, day, id, optionalText, positiveYen, reportOnField, taxRate, text, yen } from './fields';
import { pageQuery, defineRecordRoutes } from './records';

export const EXPENSE_SOURCES = ['manual', 'ocr', 'assistant'] as const;

const category = z.enum(EXPENSE_CATEGORIES);

export const expenseInput = z
  .object({
    date: day,
    vendor: text(100),
    /** Tax included. */
    amount: positiveYen,
    category,
    /** Left out, it is calculated from the amount and the rate. */
    tax: allowBlank(yen),
    /** Left out, it follows from the category and the tax. */
    taxRate: taxRate.optional(),
    /** The parts of a mixed receipt that are at the reduced rate, or untaxed (軽油引取税, 印紙). */
    reducedAmount: allowBlank(yen),
    untaxedAmount: allowBlank(yen),
    supplierRegistered: z.boolean().default(true),
    supplierRegNo: allowBlank(registrationNumber),
    vehicleId: allowBlank(id),
    /** A lasting asset, which tax depreciates. */
    isAsset: z.boolean().default(false),
    note: optionalText(500),
    source: z.enum(EXPENSE_SOURCES).default('manual'),
    /** An uploaded receipt, whose photo the expense keeps. An update without it keeps the current photo. */
    receiptId: id.nullish(),
  })
  .refine(({ tax, amount }) => isPossibleTax(tax ?? 0, amount), reportOnField('tax', 'tax_too_large'))
  .refine(
    ({ amount, reducedAmount, untaxedAmount }) => (reducedAmount ?? 0) + (untaxedAmount ?? 0) <= amount,
    reportOnField('amount', 'parts_exceed_amount'),
  )
  .refine(
    ({ isAsset, amount }) => !isAsset || amount >= ASSET_THRESHOLD,
    reportOnField('isAsset', 'asset_too_small'),
  );
export type ExpenseInput = z.output<typeof expenseInput>;

const expense = z.object({
  id: z.string(),
  date: z.string(),
  vendor: z.string(),
  amount: z.number(),
  category,
  tax: z.number(),
  taxRate,
  reducedAmount: z.number().nullable(),
  untaxedAmount: z.number().nullable(),
  supplierRegistered: z.boolean(),
  supplierRegNo: z.string().nullable(),
  vehicleId: z.string().nullable(),
  isAsset: z.boolean(),
  note: z.string(),
  source: z.enum(EXPENSE_SOURCES),
  receiptId: z.string().nullish(),
  receiptPath: z.string().nullable(),
});
export type Expense = z.output<typeof expense>;
export const EXPENSE_FIELDS = expense.keyof().options;

/** The search keys that 電子帳簿保存法 asks for, beside the vendor. */
export const expenseRanges = z.object({
  from: allowBlank(day),
  to: allowBlank(day),
  minAmount: allowBlank(yen),
  maxAmount: allowBlank(yen),
});

export type ExpenseRanges = z.output<typeof expenseRanges>;

export const expenseRoutes = defineRecordRoutes({
  path: '/expenses',
  read: 'admin',
  write: 'admin',
  input: expenseInput,
  record: expense,
  listQuery: pageQuery.extend({
    ...expenseRanges.shape,
    search: optionalText(100),
    category: category.optional(),
  }),
});

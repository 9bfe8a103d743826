import { z } from 'zod';
import { QUESTIONS } from './answers';

const CONSUMPTION_METHODS = ['general', 'simplified', 'special20', 'special30'] as const;
export type ConsumptionMethod = (typeof CONSUMPTION_METHODS)[number];

export const FORM_KINDS = ['income_return', 'statement', 'consumption_return'] as const;
export type FormKind = (typeof FORM_KINDS)[number];

const localizedText = z.object({ ja: z.string(), en: z.string() });

/** A default that was applied for a "don't know". */
const appliedDefault = z.object({
  question: z.enum(QUESTIONS),
  assumption: localizedText,
  /** What another answer would change. */
  effect: localizedText,
});
export type AppliedDefault = z.output<typeof appliedDefault>;

const taxWarning = z.object({
  code: z.string(),
  severity: z.enum(['info', 'caution', 'danger']),
  message: localizedText,
  /** Where the user resolves it. */
  target: z
    .enum([
      ...QUESTIONS,
      'balances',
      'assets',
      'monthlyTotals',
      'invoices',
      'incomes',
      'expenses',
      'monthEnd',
    ])
    .nullable(),
});
export type TaxWarning = z.output<typeof taxWarning>;

const formSection = z.object({
  title: z.string(),
  lines: z.array(z.object({ box: z.string(), label: z.string(), amount: z.number(), isTotal: z.boolean() })),
});

/** A negative amount to pay is a refund. */
export const taxPreview = z.object({
  isBlue: z.boolean(),
  businessPercent: z.number(),
  revenue: z.number(),
  expenses: z.number(),
  incomeTax: z.object({
    blueDeduction: z.number(),
    businessIncome: z.number(),
    salaryIncome: z.number(),
    lossDeducted: z.number(),
    totalDeductions: z.number(),
    taxableIncome: z.number(),
    taxWithSurtax: z.number(),
    payable: z.number(),
  }),
  salary: z.number(),
  withheld: z.number(),
  prepaidTax: z.number(),
  interimTax: z.number(),
  /** Null for an exempt person. */
  consumptionTax: z.object({ method: z.enum(CONSUMPTION_METHODS), totalPayable: z.number() }).nullable(),
  methodComparison: z.array(
    z.object({ method: z.enum(CONSUMPTION_METHODS), totalPayable: z.number(), needsElection: z.boolean() }),
  ),
  isDraft: z.boolean(),
  defaults: z.array(appliedDefault),
  warnings: z.array(taxWarning),
  forms: z.array(z.object({ kind: z.enum(FORM_KINDS), title: z.string(), sections: z.array(formSection) })),
});
export type TaxPreview = z.output<typeof taxPreview>;

const accountBalance = z.object({ account: z.string(), opening: z.number(), closing: z.number() });

export const booksSummary = z.object({
  entryCount: z.number(),
  revenue: z.number(),
  expenses: z.array(z.object({ account: z.string(), amount: z.number() })),
  profit: z.number(),
  balanceSheet: z.object({ assets: z.array(accountBalance), liabilitiesAndEquity: z.array(accountBalance) }),
});
export type BooksSummary = z.output<typeof booksSummary>;

import type { z } from 'zod';
import { clientRoutes } from '../contract/clients';
import { expenseInput, type ExpenseInput } from '../contract/expenses';
import { incomeInput, type IncomeInput } from '../contract/incomes';
import { invitationInput, type InvitationInput } from '../contract/team/invitations';
import { vehicleRoutes } from '../contract/vehicles';
import type { Honorific } from '../invoicing/honorific';
import { parseNumber } from '../normalize';
import { resolveCategory } from './category';
import {
  type Cells,
  normalizeDayCell,
  normalizeDayOrMonthCell,
  normalizeNumberCell,
  parseTaxRate,
} from './cells';
import type { ImportField, ImportKind } from './fields';
import { parsePaymentTerms } from './paymentTerms';

export interface ImportedRecords {
  vehicles: z.output<typeof vehicleRoutes.update.body>;
  clients: z.output<typeof clientRoutes.update.body>;
  drivers: InvitationInput;
  incomes: IncomeInput;
  expenses: ExpenseInput;
}

interface RowRule<Kind extends ImportKind> {
  /** The schema that the record's form and route use. */
  schema: z.ZodType<ImportedRecords[Kind]>;
  toInput(cells: Cells<ImportField<Kind>>): Partial<Record<keyof ImportedRecords[Kind], unknown>>;
  /** Records with equal keys are duplicates. */
  getKey(record: ImportedRecords[Kind]): string;
  getAmount?: (record: ImportedRecords[Kind]) => number;
}

const HONORIFIC_WORDS: [Honorific, RegExp][] = [
  ['onchu', /御中|法人|onchu/i],
  ['sama', /様|さま|殿|個人|sama/i],
  ['none', /なし|無|none/i],
];
const NAME_SUFFIX = /\s*(御中|様)$/;

/** Ignores width, case, spaces and the abbreviation of a company's legal form. */
export function toNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace('(株)', '株式会社')
    .replace('(有)', '有限会社');
}

export const toMoneyKey = (day: string, party: string, amount: number): string =>
  `${day} ${amount} ${toNameKey(party)}`;

function parseHonorific(text: string | undefined): string | undefined {
  return text && (HONORIFIC_WORDS.find(([, pattern]) => pattern.test(text))?.[0] ?? text);
}

function toFeeDeductions(cell: string | undefined): object[] {
  // Payers' statements often print a deduction as a negative number.
  const amount = Math.abs(parseNumber(normalizeNumberCell(cell) ?? '0'));
  return amount === 0 ? [] : [{ category: 'fees', amount }];
}

export const ROW_RULES: { [Kind in ImportKind]: RowRule<Kind> } = {
  vehicles: {
    schema: vehicleRoutes.update.body,
    toInput: (cells) => ({
      ...cells,
      // Odometers show tenths of a kilometre, which the app does not keep.
      odometerKm: normalizeNumberCell(cells.odometerKm)?.replace(/\.\d\s*$/, ''),
      shakenExpiresOn: normalizeDayCell(cells.shakenExpiresOn),
      insuranceExpiresOn: normalizeDayCell(cells.insuranceExpiresOn),
    }),
    getKey: ({ plate }) => plate,
  },
  clients: {
    schema: clientRoutes.update.body,
    toInput: (cells) => ({
      ...cells,
      name: cells.name?.replace(NAME_SUFFIX, ''),
      honorific: parseHonorific(cells.honorific ?? cells.name?.match(NAME_SUFFIX)?.[1]),
      ...parsePaymentTerms(cells),
    }),
    getKey: ({ name }) => toNameKey(name),
  },
  drivers: {
    schema: invitationInput,
    toInput: ({ email, displayName }) => ({ email, name: displayName }),
    getKey: ({ email }) => email,
  },
  incomes: {
    schema: incomeInput,
    toInput: (cells) => ({
      ...cells,
      workDate: normalizeDayOrMonthCell(cells.workDate),
      paidDate: normalizeDayCell(cells.paidDate),
      gross: normalizeNumberCell(cells.gross),
      taxRate: parseTaxRate(cells.taxRate),
      deductions: toFeeDeductions(cells.fee),
    }),
    getKey: ({ workDate, payer, gross }) => toMoneyKey(workDate, payer, gross),
    getAmount: ({ gross }) => gross,
  },
  expenses: {
    schema: expenseInput,
    toInput: (cells) => ({
      ...cells,
      date: normalizeDayCell(cells.date),
      amount: normalizeNumberCell(cells.amount),
      tax: normalizeNumberCell(cells.tax),
      taxRate: parseTaxRate(cells.taxRate),
      category: resolveCategory(cells.category, cells.vendor, cells.note),
    }),
    getKey: ({ date, vendor, amount }) => toMoneyKey(date, vendor, amount),
    getAmount: ({ amount }) => amount,
  },
};

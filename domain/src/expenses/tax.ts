import { REDUCED_RATE, STANDARD_RATE, sumBy, type TaxRate, calculateInclusiveTax, UNTAXED } from '../money';
import { type ExpenseCategory, getDefaultTaxRate } from './categories';

// Cash registers round in either direction, some per item.
const ROUNDING_TOLERANCE_YEN = 10;

interface Amounts {
  amount: number;
  reducedAmount: number | null;
  untaxedAmount: number | null;
}

export function isPossibleTax(tax: number, amount: number): boolean {
  return tax <= Math.min(amount, Math.ceil((amount * STANDARD_RATE) / 100) + ROUNDING_TOLERANCE_YEN);
}

/** Splits a purchase into its tax-inclusive amounts by rate. */
export function splitByTaxRate(
  expense: Amounts & { taxRate: TaxRate },
): { taxRate: TaxRate; amount: number }[] {
  const reduced = expense.reducedAmount ?? 0;
  const untaxed = expense.untaxedAmount ?? 0;
  const parts = [
    { taxRate: expense.taxRate, amount: expense.amount - reduced - untaxed },
    { taxRate: REDUCED_RATE, amount: reduced },
    { taxRate: UNTAXED, amount: untaxed },
  ] as const;
  return parts.filter(({ amount }) => amount > 0);
}

type TaxInput = Amounts & { category: ExpenseCategory; tax: number | null; taxRate?: TaxRate };

function inferTaxRate({ category, tax, amount, reducedAmount, untaxedAmount }: TaxInput): TaxRate {
  const defaultRate = getDefaultTaxRate(category);
  if (defaultRate === UNTAXED || !tax || reducedAmount || untaxedAmount) return defaultRate;
  const matchesRate = (rate: TaxRate): boolean => Math.abs(calculateInclusiveTax(amount, rate) - tax) <= 1;
  return matchesRate(REDUCED_RATE) && !matchesRate(STANDARD_RATE) ? REDUCED_RATE : STANDARD_RATE;
}

/** Fills in whichever of the rate and the tax the user left out. */
export function resolveExpenseTax(expense: TaxInput): { taxRate: TaxRate; tax: number } {
  const taxRate = expense.taxRate ?? inferTaxRate(expense);
  const parts = splitByTaxRate({ ...expense, taxRate });
  return {
    taxRate,
    tax: expense.tax ?? sumBy(parts, (part) => calculateInclusiveTax(part.amount, part.taxRate)),
  };
}

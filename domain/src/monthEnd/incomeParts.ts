import { calculateNetIncome, type IncomeInput } from '../contract/incomes';
import type { InvoiceLine } from '../contract/invoices';
import type { Deduction } from '../contract/monthEnd/deductions';
import { getYear } from '../dates';
import { addGrossAmounts } from '../invoicing/totals';
import { sumBy, UNTAXED } from '../money';
import { DEDUCTION_RULES } from './deductions';
import { groupBy } from '../collections';
import { toDeductionLine } from './statement';
import { getWorkPeriod } from './workLines';

type IncomePart = Pick<IncomeInput, 'gross' | 'taxRate' | 'tolls' | 'deductions' | 'workFrom' | 'workDate'>;

/** Adds each deduction to the latest of `parts`. An income cannot be negative, so any excess goes to earlier ones. */
function allocateDeductions(parts: IncomePart[], deductions: readonly Deduction[]): void {
  const latestFirst = [...parts].reverse();
  const deductionLines = addGrossAmounts({ lines: deductions.map(toDeductionLine), taxIncluded: false });
  for (const { kind, gross } of deductionLines) {
    let remaining = gross;
    for (const part of latestFirst) {
      const amount = part === parts[0] ? remaining : Math.min(remaining, calculateNetIncome(part));
      if (amount <= 0) continue;
      part.deductions.push({ category: DEDUCTION_RULES[kind].driverCategory, amount });
      remaining -= amount;
    }
  }
}

/**
 * An income record has one date and one tax rate, so `lines` become one record per year and rate.
 * The latest one carries the tolls. Empty when `lines` hold no taxed amount.
 */
export function splitIntoIncomes(
  lines: readonly InvoiceLine[],
  deductions: readonly Deduction[] = [],
): IncomePart[] {
  const grossLines = addGrossAmounts({ lines, taxIncluded: false });
  const taxedLines = grossLines.filter(({ taxRate }) => taxRate !== UNTAXED);
  const parts = [...groupBy(taxedLines, ({ workTo, taxRate }) => `${getYear(workTo)} ${taxRate}`).values()]
    .map((group): IncomePart => {
      const { from, to } = getWorkPeriod(group);
      const gross = sumBy(group, (line) => line.gross);
      return { gross, taxRate: group[0].taxRate, tolls: 0, deductions: [], workFrom: from, workDate: to };
    })
    .filter(({ gross }) => gross !== 0)
    .sort((first, second) => (first.workDate < second.workDate ? -1 : 1));

  const latestPart = parts.at(-1);
  if (!latestPart) return [];
  latestPart.tolls = sumBy(grossLines, ({ taxRate, gross }) => (taxRate === UNTAXED ? gross : 0));
  allocateDeductions(parts, deductions);
  return parts;
}

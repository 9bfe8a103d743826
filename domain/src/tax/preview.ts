import type { BooksSummary, TaxPreview } from '../contract/tax/preview';
import { EXPENSE_ACCOUNTS } from './books/accounts';
import { buildBalanceSheet } from './books/statements';
import { isConsumptionDraft, type TaxCalculation } from './filing/calculation';
import { listAppliedDefaults } from './filing/defaults';
import { listWarnings } from './filing/warnings';
import { buildForms } from './forms/documents';
import type { FormSection } from './forms/form';
import { calculateConsumptionTax } from './rules/consumptionTax';

/** The screen lists only the boxes that the user has to fill. */
function removeBlankLines(sections: FormSection[]): FormSection[] {
  return sections
    .map(({ title, lines }) => ({
      title,
      lines: lines.filter(({ amount, isTotal }) => amount !== 0 || isTotal),
    }))
    .filter(({ lines }) => lines.length > 0);
}

export function buildPreview(calculation: TaxCalculation): TaxPreview {
  const {
    settings,
    profitAndLoss: { revenue },
    incomeTax,
    incomeTaxInput,
    consumptionTax,
    consumptionTaxInput,
  } = calculation;
  const { openMethods, hasSimplifiedElection } = settings.consumption;
  return {
    isBlue: settings.isBlue,
    businessPercent: settings.vehiclePercent,
    revenue,
    expenses: revenue - incomeTax.blueDeduction - incomeTax.businessIncome,
    incomeTax,
    salary: incomeTaxInput.salary,
    withheld: incomeTaxInput.withheld,
    prepaidTax: incomeTaxInput.prepaidTax,
    interimTax: settings.otherIncome.interimNational + settings.otherIncome.interimLocal,
    consumptionTax,
    methodComparison: openMethods.map((method) => ({
      method,
      totalPayable: calculateConsumptionTax(method, consumptionTaxInput).totalPayable,
      needsElection: method === 'simplified' && !hasSimplifiedElection,
    })),
    isDraft: isConsumptionDraft(calculation),
    defaults: listAppliedDefaults(calculation),
    warnings: listWarnings(calculation),
    forms: buildForms(calculation).map(({ kind, title, sections }) => ({
      kind,
      title,
      sections: removeBlankLines(sections),
    })),
  };
}

export function buildBooksSummary({
  books,
  profitAndLoss: { revenue, profit },
}: TaxCalculation): BooksSummary {
  const expenses = [...EXPENSE_ACCOUNTS, '専従者給与' as const].map((account) => ({
    account,
    amount: books.closing[account],
  }));
  return {
    entryCount: books.journal.length,
    revenue,
    expenses: expenses.filter(({ amount }) => amount !== 0),
    profit,
    balanceSheet: buildBalanceSheet(books),
  };
}

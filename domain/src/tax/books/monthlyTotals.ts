import type { MonthlyTotalInput } from '../../contract/tax/monthlyTotals';
import { addMonths, getMonthNumber, getMonthPeriod } from '../../dates';
import { EXPENSE_CATEGORIES, getDefaultTaxRate } from '../../expenses/categories';
import type { LedgerEntry } from '../../ledger/entry';
import { STANDARD_RATE, UNTAXED } from '../../money';

export const MONTHLY_TOTAL_SOURCE = 'monthly_total';

export function buildMonthlyTotalEntries(total: MonthlyTotalInput): LedgerEntry[] {
  const monthEnd = getMonthPeriod(total.month).to;
  const paidDate = getMonthPeriod(addMonths(total.month, total.paymentMonths)).to;
  const memo = `${getMonthNumber(total.month)}月分合計`;
  const accrued = { documentDate: monthEnd, workDate: monthEnd, memo };
  const paid = { documentDate: paidDate, workDate: paidDate, memo: `${memo} 入金` };
  const sales = { amount: total.sales, counterparty: total.payer };
  const entries: LedgerEntry[] = [
    { ...accrued, ...sales, debit: 'receivable', credit: 'sales', taxRate: STANDARD_RATE },
    { ...paid, ...sales, debit: 'owner_drawings', credit: 'receivable', taxRate: UNTAXED },
    ...EXPENSE_CATEGORIES.map((category): LedgerEntry => ({
      ...accrued,
      debit: category,
      credit: 'owner_funds',
      amount: total.expenses[category] ?? 0,
      taxRate: total.hasInvoices ? getDefaultTaxRate(category) : UNTAXED,
      supplierRegistered: category !== 'outsourcing' || total.isOutsourcingRegistered,
      counterparty: '',
    })),
  ];
  return entries.filter(({ amount }) => amount !== 0);
}

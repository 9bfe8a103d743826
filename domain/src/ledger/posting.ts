import type { Expense } from '../contract/expenses';
import { type IncomeInput, calculateNetIncome } from '../contract/incomes';
import type { Invoice, Payment } from '../contract/invoices';
import { getDefaultTaxRate } from '../expenses/categories';
import { splitByTaxRate } from '../expenses/tax';
import { addGrossAmounts } from '../invoicing/totals';
import { STANDARD_RATE, UNTAXED } from '../money';
import type { LedgerEntry } from './entry';

type PostedInvoice = Omit<Invoice, 'payments'>;
type PostedIncome = IncomeInput & { isDraft?: boolean; payerRegistered?: boolean };

export function buildInvoiceEntries(invoice: PostedInvoice): LedgerEntry[] {
  if (invoice.status === 'draft' || invoice.status === 'void') return [];
  return addGrossAmounts(invoice).map((line) => ({
    documentDate: invoice.issueDate,
    workDate: line.workTo,
    debit: 'receivable',
    credit: line.taxRate === UNTAXED ? 'pass_through' : 'sales',
    amount: line.gross,
    taxRate: line.taxRate,
    counterparty: invoice.clientName,
    memo: `${invoice.number} ${line.description}`,
    clientId: invoice.clientId,
  }));
}

export function buildPaymentEntries(payment: Payment, invoice: PostedInvoice): LedgerEntry[] {
  if (payment.reversedAt) return [];
  const settled = {
    documentDate: payment.date,
    workDate: payment.date,
    credit: 'receivable',
    counterparty: invoice.clientName,
    clientId: invoice.clientId,
  } as const;
  return [
    {
      ...settled,
      debit: 'owner_drawings',
      amount: payment.amount,
      taxRate: UNTAXED,
      memo: `${invoice.number} 入金`,
    },
    {
      ...settled,
      debit: 'fees',
      amount: payment.fee,
      taxRate: STANDARD_RATE,
      supplierRegistered: true,
      memo: `${invoice.number} 振込手数料`,
    },
  ];
}

export function buildExpenseEntries(expense: Expense): LedgerEntry[] {
  return splitByTaxRate(expense).map((part) => ({
    ...part,
    documentDate: expense.date,
    workDate: expense.date,
    debit: expense.isAsset ? 'fixed_asset' : expense.category,
    credit: 'owner_funds',
    supplierRegistered: expense.supplierRegistered,
    counterparty: expense.vendor,
    memo: expense.note,
    vehicleId: expense.vehicleId,
  }));
}

/** The gross pay is a sale and each deduction a cost, although only the rest reaches the bank. */
export function buildIncomeEntries(income: PostedIncome): LedgerEntry[] {
  if (income.isDraft) return [];
  const { workDate, paidDate } = income;
  const party = { counterparty: income.payer, clientId: income.clientId, memo: income.note };
  const earned = { ...party, documentDate: workDate, workDate };
  const entries: LedgerEntry[] = [
    { ...earned, debit: 'receivable', credit: 'sales', amount: income.gross, taxRate: income.taxRate },
    { ...earned, debit: 'receivable', credit: 'pass_through', amount: income.tolls, taxRate: UNTAXED },
    ...income.deductions.map(({ category, amount }): LedgerEntry => ({
      ...earned,
      debit: category,
      credit: 'receivable',
      amount,
      taxRate: getDefaultTaxRate(category),
      supplierRegistered: income.payerRegistered ?? true,
    })),
  ];
  if (!paidDate) return entries;
  const paid = { ...party, documentDate: paidDate, workDate: paidDate, amount: calculateNetIncome(income) };
  return [...entries, { ...paid, debit: 'owner_drawings', credit: 'receivable', taxRate: UNTAXED }];
}

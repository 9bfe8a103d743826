import type { Statement } from '../contract/monthEnd/statements';
import { addGrossAmounts } from '../invoicing/totals';
import type { LedgerEntry } from '../ledger/entry';
import { UNTAXED } from '../money';
import { DEDUCTION_RULES, formatDeduction } from './deductions';
import { toDeductionLine } from './statement';

/** The expense is the gross pay, never the transfer. Deductions and the transfer settle the payable. */
export function buildStatementEntries(statement: Statement): LedgerEntry[] {
  if (statement.status === 'draft' || statement.voidedAt) return [];
  const { number, paidDate } = statement;
  const common = {
    documentDate: statement.issueDate,
    counterparty: statement.driverName,
    driverUserId: statement.driverUserId,
  };

  const payEntries = addGrossAmounts({ lines: statement.lines, taxIncluded: false }).map(
    (line): LedgerEntry => ({
      ...common,
      workDate: line.workTo,
      debit: line.taxRate === UNTAXED ? 'pass_through' : 'outsourcing',
      credit: 'payable',
      amount: line.gross,
      taxRate: line.taxRate,
      supplierRegistered: statement.driverRegNo !== null,
      memo: `${number} ${line.description}`,
    }),
  );
  const deductionLines = statement.deductions.map(toDeductionLine);
  const deductionEntries = addGrossAmounts({ lines: deductionLines, taxIncluded: false }).map(
    (line): LedgerEntry => ({
      ...common,
      workDate: statement.periodEnd,
      debit: 'payable',
      credit: DEDUCTION_RULES[line.kind].operatorAccount,
      amount: line.gross,
      taxRate: line.taxRate,
      memo: `${number} ${formatDeduction(line)}`,
    }),
  );
  if (!paidDate) return [...payEntries, ...deductionEntries];

  const transferEntry: LedgerEntry = {
    ...common,
    documentDate: paidDate,
    workDate: paidDate,
    debit: 'payable',
    credit: 'owner_funds',
    amount: statement.total,
    taxRate: UNTAXED,
    memo: `${number} 振込`,
  };
  return [...payEntries, ...deductionEntries, transferEntry];
}

import type { Deduction, DeductionInput } from '../contract/monthEnd/deductions';
import type { Statement, StatementInput } from '../contract/monthEnd/statements';
import {
  addDays,
  addMonths,
  type Day,
  getDayInMonth,
  getDayNumber,
  getJstDay,
  getMonth,
  type Period,
} from '../dates';
import { calculateDueDate, MONTH_END, type Terms } from '../invoicing/terms';
import { calculateTotals, type PricedLine, type Totals } from '../invoicing/totals';
import { UNTAXED } from '../money';
import { DEDUCTION_RULES, resolveDeductions } from './deductions';

/** A statement that the driver has not answered within this many days counts as confirmed. */
export const CONFIRMATION_DAYS = 7;

export interface StatementTotals {
  /** The driver's sale: taxed lines only. */
  pay: Totals;
  tolls: number;
  deductions: Deduction[];
  /** The deductions are the operator's own sale, so their tax is rounded separately. */
  deducted: Totals;
  transfer: number;
}

export function toDeductionLine(deduction: Deduction): Deduction & PricedLine {
  return {
    ...deduction,
    qty: 1,
    unitPrice: deduction.amount,
    taxRate: DEDUCTION_RULES[deduction.kind].taxRate,
  };
}

export function calculateStatementTotals(statement: {
  lines: readonly PricedLine[];
  deductions: readonly DeductionInput[];
}): StatementTotals {
  const sumLines = (lines: PricedLine[]): Totals => calculateTotals({ lines, taxIncluded: false });
  const pay = sumLines(statement.lines.filter(({ taxRate }) => taxRate !== UNTAXED));
  const tolls = sumLines(statement.lines.filter(({ taxRate }) => taxRate === UNTAXED)).total;
  const deductions = resolveDeductions(statement.deductions, pay.subtotal);
  const deducted = sumLines(deductions.map(toDeductionLine));
  return { pay, tolls, deductions, deducted, transfer: pay.total + tolls - deducted.total };
}

type StatementDraft = Pick<Statement, keyof StatementInput | 'total'>;

/** Adds the total and fills in what `input` left out. */
export function completeStatement(input: StatementInput, terms: Terms, today: Day): StatementDraft {
  const { deductions, transfer } = calculateStatementTotals(input);
  const { driverUserId, periodStart, periodEnd, notes } = input;
  const issueDate = input.issueDate ?? today;
  return {
    driverUserId,
    periodStart,
    periodEnd,
    issueDate,
    dueDate:
      input.dueDate ?? calculateDueDate(terms, periodEnd, issueDate > periodEnd ? issueDate : periodEnd),
    lines: input.lines.map((line) => ({
      ...line,
      workFrom: line.workFrom ?? line.workTo ?? periodStart,
      workTo: line.workTo ?? line.workFrom ?? periodEnd,
    })),
    deductions,
    notes,
    total: transfer,
  };
}

interface DatedLines {
  periodStart: Day;
  lines: readonly { workFrom?: Day | null }[];
}

/** The start of the period, or the first day of work that joined from an earlier period. */
export function getFirstWorkDay({ periodStart, lines }: DatedLines): Day {
  return lines.reduce(
    (earliest, { workFrom }) => (workFrom && workFrom < earliest ? workFrom : earliest),
    periodStart,
  );
}

/** フリーランス法 allows 60 days from the first day of work, which practice reads as two months. */
export function getLatestDueDate(statement: DatedLines): Day {
  const firstDay = getFirstWorkDay(statement);
  const dayNumber = getDayNumber(firstDay);
  if (dayNumber === 1) return getDayInMonth(addMonths(getMonth(firstDay), 1), MONTH_END);
  return getDayInMonth(addMonths(getMonth(firstDay), 2), dayNumber - 1);
}

export function getStatementPeriod({ periodStart, periodEnd }: Statement): Period {
  return { from: periodStart, to: periodEnd };
}

export type StatementStage = 'draft' | 'awaiting' | 'questioned' | 'confirmed' | 'deemed' | 'void';

export function getStatementStage(statement: Statement, today: Day): StatementStage {
  if (statement.voidedAt) return 'void';
  if (!statement.sentAt) return 'draft';
  if (statement.confirmedAt) return 'confirmed';
  if (statement.questionedAt) return 'questioned';
  return today > addDays(getJstDay(statement.sentAt), CONFIRMATION_DAYS) ? 'deemed' : 'awaiting';
}

export const isConfirmedStage = (stage: StatementStage): boolean =>
  stage === 'confirmed' || stage === 'deemed';

import { type InvoiceLine, MAX_INVOICE_LINES } from '@hakobicho/domain/contract/invoices';
import type { Period } from '@hakobicho/domain/dates';
import { calculateTotals } from '@hakobicho/domain/invoicing/totals';
import { MAX_YEN } from '@hakobicho/domain/money';
import { buildWorkLines, type PricedWork } from '@hakobicho/domain/monthEnd/workLines';
import { AppError } from '../../core/errors';

/** The open work of one client or driver up to the end of `period`, earlier periods included. */
export interface WorkBatch {
  period: Period;
  work: PricedWork[];
  lines: InvoiceLine[];
}

/** Undefined when the work yields no line. */
export function buildWorkBatch(
  openWork: PricedWork[],
  period: Period,
  closingDay: number,
): WorkBatch | undefined {
  const work = openWork.filter(({ date }) => date <= period.to);
  const lines = buildWorkLines(work, closingDay);
  return lines.length > 0 ? { period, work, lines } : undefined;
}

export const calculateGrossTotal = (lines: InvoiceLine[]): number =>
  calculateTotals({ lines, taxIncluded: false }).total;

export function assertWithinDocumentLimits(lines: InvoiceLine[]): void {
  if (lines.length > MAX_INVOICE_LINES || calculateGrossTotal(lines) > MAX_YEN)
    throw new AppError(
      'draft_too_large',
      `A document holds at most ${MAX_INVOICE_LINES} lines and ${MAX_YEN} yen`,
    );
}

import type { FieldProblem } from '../contract/problems';
import type { Day } from '../dates';

export const INVOICE_STATUSES = ['draft', 'issued', 'partially_paid', 'paid', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const UNPAID_STATUSES: InvoiceStatus[] = ['issued', 'partially_paid'];

export const INVOICE_FILTERS = ['unpaid', 'overdue', ...INVOICE_STATUSES] as const;

export function getPaymentStatus(total: number, paidAmount: number): InvoiceStatus {
  if (paidAmount >= total) return 'paid';
  return paidAmount > 0 ? 'partially_paid' : 'issued';
}

export function isUnpaid({ status }: { status: InvoiceStatus }): boolean {
  return UNPAID_STATUSES.includes(status);
}

export function isOverdue(invoice: { status: InvoiceStatus; dueDate: Day }, today: Day): boolean {
  return isUnpaid(invoice) && invoice.dueDate < today;
}

export function getAmountDue({ total, paidAmount }: { total: number; paidAmount: number }): number {
  return Math.max(0, total - paidAmount);
}

/** Returns the problems that prevent issuing `draft`. */
export function validateForIssue(draft: { clientId: string | null; lines: unknown[] }): FieldProblem[] {
  return [
    ...(draft.clientId ? [] : [{ field: 'clientId', problem: 'client_needed' }]),
    ...(draft.lines.length > 0 ? [] : [{ field: 'lines', problem: 'line_needed' }]),
  ];
}

export function formatInvoiceNumber(year: number, serial: number): string {
  return `${year}-${String(serial).padStart(4, '0')}`;
}

import type { Client } from '@hakobicho/domain/contract/clients';
import type { Invoice, invoiceInput } from '@hakobicho/domain/contract/invoices';
import { type Day, getToday } from '@hakobicho/domain/dates';
import {
  calculateDueDate,
  DEFAULT_TERMS,
  getLastClosedPeriod,
  type Terms,
} from '@hakobicho/domain/invoicing/terms';
import { STANDARD_RATE } from '@hakobicho/domain/money';
import type { z } from 'zod';

type InvoiceValues = z.input<typeof invoiceInput>;

export const BLANK_LINE = { description: '', qty: 1, unitPrice: '', taxRate: STANDARD_RATE } as const;

/** The last period closed by `issueDate` under `terms`, and its due date. */
export function proposeDates(
  issueDate: Day,
  terms: Terms = DEFAULT_TERMS,
): { dueDate: Day; workFrom: Day; workTo: Day } {
  const { from, to } = getLastClosedPeriod(terms.closingDay, issueDate);
  return { dueDate: calculateDueDate(terms, to, issueDate), workFrom: from, workTo: to };
}

/** Values for a new invoice dated today, copied from `source` when it is given. */
export function createInvoiceValues(clients: Client[], source: Invoice | undefined): InvoiceValues {
  const onlyClient = clients.length === 1 ? clients[0] : undefined;
  const client = source ? clients.find(({ id }) => id === source.clientId) : onlyClient;
  const issueDate = getToday();
  const { dueDate, ...period } = proposeDates(issueDate, client);
  return {
    clientId: client?.id ?? null,
    honorific: source?.honorific ?? client?.honorific ?? 'onchu',
    issueDate,
    dueDate,
    taxIncluded: source?.taxIncluded ?? false,
    lines: (source?.lines ?? [BLANK_LINE]).map((line) => ({ ...line, ...period })),
    notes: source?.notes ?? '',
  };
}

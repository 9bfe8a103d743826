import type { Receivables } from '@hakobicho/domain/contract/dashboard';
import { INVOICE_SUMMARY_FIELDS } from '@hakobicho/domain/contract/invoices';
import type { Day } from '@hakobicho/domain/dates';
import { UNPAID_STATUSES } from '@hakobicho/domain/invoicing/status';
import { and, count, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { requireFound } from '../core/errors';
import type { Scope } from '../database/scope';
import { clients } from '../models/clients';
import { type InvoiceRow, invoices } from '../models/invoices';
import { atMost, contains, equals, oneOf } from './filters';
import { filterByTenant, createPagedList, createRecordRepository } from './records';
import { hasLinkedWork } from './workLinks';

const orderBy = [invoices.issueDate, invoices.createdAt];

export const invoiceRepository = createRecordRepository(invoices, { orderBy, direction: 'desc' });

export const listInvoiceSummaries = createPagedList(invoices, {
  orderBy,
  direction: 'desc',
  fields: INVOICE_SUMMARY_FIELDS,
  filters: {
    statuses: oneOf(invoices.status),
    dueBy: atMost(invoices.dueDate),
    clientId: equals(invoices.clientId),
    search: contains(invoices.clientName, invoices.number, invoices.total, invoices.issueDate),
  },
});

export async function renameClientOnDrafts(
  scope: Scope,
  clientId: string,
  clientName: string,
): Promise<void> {
  await scope.db
    .update(invoices)
    .set({ clientName })
    .where(
      and(filterByTenant(scope, invoices), eq(invoices.status, 'draft'), eq(invoices.clientId, clientId)),
    );
}

export async function sumReceivables(scope: Scope, today: Day): Promise<Receivables> {
  const [sums] = await scope.db
    .select({
      count: count(),
      amount: sql`coalesce(sum(${invoices.total} - ${invoices.paidAmount}), 0)`.mapWith(Number),
      overdueCount: sql`count(*) filter (where ${invoices.dueDate} < ${today})`.mapWith(Number),
    })
    .from(invoices)
    .where(and(filterByTenant(scope, invoices), inArray(invoices.status, UNPAID_STATUSES)));
  return requireFound(sums);
}

export type InvoiceDraftRow = InvoiceRow & { clientEmail: string | null };

export function listInvoicesDraftedFromWork(scope: Scope): Promise<InvoiceDraftRow[]> {
  return scope.db
    .select({ ...getTableColumns(invoices), clientEmail: clients.email })
    .from(invoices)
    .innerJoin(clients, and(eq(clients.businessId, invoices.businessId), eq(clients.id, invoices.clientId)))
    .where(
      and(
        filterByTenant(scope, invoices),
        eq(invoices.status, 'draft'),
        hasLinkedWork(scope, 'invoice', invoices.id),
      ),
    )
    .orderBy(invoices.createdAt);
}

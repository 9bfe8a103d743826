import { and, eq, sql } from 'drizzle-orm';
import { prepareQuery } from '../database/prepared';
import type { Scope } from '../database/scope';
import { payments } from '../models/invoices';
import { scopePlaceholder, filterByTenant, createRecordRepository } from './records';

export type PaymentRow = typeof payments.$inferSelect;

export const paymentRepository = createRecordRepository(payments, {
  orderBy: [payments.createdAt],
  direction: 'asc',
});

const byInvoice = prepareQuery((db) =>
  db
    .select()
    .from(payments)
    .where(
      and(filterByTenant(scopePlaceholder, payments), eq(payments.invoiceId, sql.placeholder('invoiceId'))),
    )
    .orderBy(payments.createdAt),
);

export function listInvoicePayments({ db, businessId }: Scope, invoiceId: string): Promise<PaymentRow[]> {
  return byInvoice(db).execute({ businessId, invoiceId });
}

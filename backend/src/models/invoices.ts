import type { InvoiceLine } from '@hakobicho/domain/contract/invoices';
import { HONORIFICS } from '@hakobicho/domain/invoicing/honorific';
import { INVOICE_STATUSES } from '@hakobicho/domain/invoicing/status';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { businessId } from './businesses';
import { clients } from './clients';
import { instant } from './columns';
import { recordColumns, recordPrimaryKey, tenantForeignKey } from './records';

export const invoices = pgTable(
  'invoices',
  {
    ...recordColumns(),
    clientId: uuid(),
    /** Follows the client while this is a draft, then stays as printed. */
    clientName: text().notNull().default(''),
    number: text(),
    honorific: text({ enum: HONORIFICS }).notNull(),
    status: text({ enum: INVOICE_STATUSES }).notNull().default('draft'),
    issueDate: date().notNull(),
    dueDate: date().notNull(),
    taxIncluded: boolean().notNull().default(false),
    subtotal: integer().notNull(),
    total: integer().notNull(),
    paidAmount: integer().notNull().default(0),
    taxByRate: jsonb().$type<Record<string, number>>().notNull(),
    lines: jsonb().$type<InvoiceLine[]>().notNull(),
    notes: text().notNull().default(''),
    pdfPath: text(),
    /** The id of the latest request to mail it, so that a repeat sends nothing. */
    mailId: uuid(),
    mailedAt: instant(),
  },
  (table) => [
    recordPrimaryKey(table),
    tenantForeignKey(table, table.clientId, clients),
    unique().on(table.businessId, table.number),
    index().on(table.businessId, table.issueDate, table.createdAt, table.id),
    index().on(table.businessId, table.status),
    index().on(table.status, table.dueDate),
  ],
);
export type InvoiceRow = typeof invoices.$inferSelect;

export const payments = pgTable(
  'payments',
  {
    ...recordColumns(),
    invoiceId: uuid().notNull(),
    date: date().notNull(),
    amount: integer().notNull(),
    fee: integer().notNull().default(0),
    reversedAt: instant(),
    receiptPath: text(),
    receiptHonorific: text({ enum: HONORIFICS }),
  },
  (table) => [
    recordPrimaryKey(table),
    tenantForeignKey(table, table.invoiceId, invoices),
    index().on(table.businessId, table.invoiceId),
  ],
);

export const invoiceCounters = pgTable(
  'invoice_counters',
  { businessId: businessId(), year: integer().notNull(), nextNumber: integer().notNull() },
  (table) => [primaryKey({ columns: [table.businessId, table.year] })],
);

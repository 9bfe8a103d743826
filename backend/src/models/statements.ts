import type { InvoiceLine } from '@hakobicho/domain/contract/invoices';
import type { Deduction } from '@hakobicho/domain/contract/monthEnd/deductions';
import { STATEMENT_STATUSES } from '@hakobicho/domain/contract/monthEnd/statements';
import { date, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { memberForeignKey, recordColumns, recordPrimaryKey } from './records';

export const statements = pgTable(
  'payment_statements',
  {
    ...recordColumns(),
    driverUserId: uuid().notNull(),
    /** The name and the registration number stay as printed. */
    driverName: text().notNull(),
    driverRegNo: text(),
    number: text(),
    status: text({ enum: STATEMENT_STATUSES }).notNull().default('draft'),
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    issueDate: date().notNull(),
    dueDate: date().notNull(),
    lines: jsonb().$type<InvoiceLine[]>().notNull(),
    deductions: jsonb().$type<Deduction[]>().notNull(),
    total: integer().notNull(),
    notes: text().notNull().default(''),
    pdfPath: text(),
    sentAt: instant(),
    confirmedAt: instant(),
    questionedAt: instant(),
    inquiryId: uuid(),
    transferDate: date(),
    paidDate: date(),
    voidedAt: instant(),
    replacedNumber: text(),
    replacementId: uuid(),
  },
  (table) => [
    recordPrimaryKey(table),
    memberForeignKey(table, table.driverUserId),
    unique().on(table.businessId, table.number),
    index('payment_statements_list_index').on(table.businessId, table.periodEnd, table.createdAt, table.id),
    index('payment_statements_driver_index').on(table.businessId, table.driverUserId, table.periodEnd),
  ],
);
export type StatementRow = typeof statements.$inferSelect;

import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, numeric, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { assignments } from './assignments';
import { incomes } from './incomes';
import { invoices } from './invoices';
import { memberForeignKey, recordColumns, recordPrimaryKey, tenantForeignKey } from './records';
import { statements } from './statements';

export const workRecords = pgTable(
  'work_records',
  {
    ...recordColumns(),
    driverUserId: uuid().notNull(),
    date: date().notNull(),
    deliveries: integer().notNull().default(0),
    hours: numeric({ precision: 4, scale: 2, mode: 'number' }).notNull().default(0),
    note: text().notNull().default(''),
    assignmentId: uuid(),
    runs: smallint().notNull().default(1),
    tolls: integer().notNull().default(0),
    /** The documents that contain this work. One column each, so it cannot be billed or paid twice. */
    invoiceId: uuid(),
    incomeId: uuid(),
    statementId: uuid(),
    /** The price before tax when the document was drafted. Null while the work is unbilled or unpaid. */
    billAmount: integer(),
    payAmount: integer(),
    isLocked: boolean()
      .notNull()
      .generatedAlwaysAs(sql`num_nonnulls(invoice_id, income_id, statement_id) > 0`),
  },
  (table) => [
    recordPrimaryKey(table),
    memberForeignKey(table, table.driverUserId),
    tenantForeignKey(table, table.assignmentId, assignments),
    tenantForeignKey(table, table.invoiceId, invoices),
    tenantForeignKey(table, table.incomeId, incomes),
    tenantForeignKey(table, table.statementId, statements),
    index().on(table.businessId, table.date, table.createdAt, table.id),
    index().on(table.businessId, table.driverUserId, table.date),
    index().on(table.businessId, table.invoiceId),
    index().on(table.businessId, table.incomeId),
    index().on(table.businessId, table.statementId),
    index('work_records_unbilled_index')
      .on(table.businessId, table.date)
      .where(sql`bill_amount is null`),
    index('work_records_unpaid_index')
      .on(table.businessId, table.date)
      .where(sql`pay_amount is null`),
  ],
);

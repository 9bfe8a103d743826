import type { Income } from '@hakobicho/domain/contract/incomes';
import type { TaxRate } from '@hakobicho/domain/money';
import { boolean, date, index, integer, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { clients } from './clients';
import { recordColumns, recordPrimaryKey, tenantForeignKey } from './records';

export const incomes = pgTable(
  'incomes',
  {
    ...recordColumns(),
    payer: text().notNull(),
    clientId: uuid(),
    gross: integer().notNull(),
    taxRate: smallint().$type<TaxRate>().notNull(),
    deductions: jsonb().$type<Income['deductions']>().notNull(),
    tolls: integer().notNull().default(0),
    workFrom: date(),
    workDate: date().notNull(),
    paidDate: date(),
    note: text().notNull().default(''),
    isDraft: boolean().notNull().default(false),
    payerRegistered: boolean().notNull().default(true),
    /** The statement that this was booked from. No foreign key: it belongs to another business. */
    sourceBusinessId: uuid(),
    sourceStatementId: uuid(),
  },
  (table) => [
    recordPrimaryKey(table),
    tenantForeignKey(table, table.clientId, clients),
    index().on(table.businessId, table.workDate, table.createdAt, table.id),
    index().on(table.sourceBusinessId, table.sourceStatementId),
  ],
);
export type IncomeRow = typeof incomes.$inferSelect;

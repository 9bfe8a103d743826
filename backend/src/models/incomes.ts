import type { Income } from '@hakobicho/domain/contract/incomes';
import type { TaxRate } from '@hakobicho/domain/money';
import { date, index, integer, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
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
    workDate: date().notNull(),
    paidDate: date(),
    note: text().notNull().default(''),
  },
  (table) => [
    recordPrimaryKey(table),
    tenantForeignKey(table, table.clientId, clients),
    index().on(table.businessId, table.workDate, table.createdAt, table.id),
  ],
);

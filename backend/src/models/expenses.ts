import { EXPENSE_SOURCES } from '@hakobicho/domain/contract/expenses';
import { EXPENSE_CATEGORIES } from '@hakobicho/domain/expenses/categories';
import type { TaxRate } from '@hakobicho/domain/money';
import { boolean, date, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { receipts } from './receipts';
import { recordColumns, recordPrimaryKey, tenantForeignKey } from './records';
import { vehicles } from './vehicles';

export const expenses = pgTable(
  'expenses',
  {
    ...recordColumns(),
    date: date().notNull(),
    vendor: text().notNull(),
    amount: integer().notNull(),
    category: text({ enum: EXPENSE_CATEGORIES }).notNull(),
    tax: integer().notNull(),
    taxRate: smallint().$type<TaxRate>().notNull(),
    reducedAmount: integer(),
    untaxedAmount: integer(),
    supplierRegistered: boolean().notNull().default(true),
    supplierRegNo: text(),
    vehicleId: uuid(),
    isAsset: boolean().notNull().default(false),
    note: text().notNull().default(''),
    source: text({ enum: EXPENSE_SOURCES }).notNull().default('manual'),
    receiptId: uuid(),
    receiptPath: text(),
  },
  (table) => [
    recordPrimaryKey(table),
    tenantForeignKey(table, table.vehicleId, vehicles),
    tenantForeignKey(table, table.receiptId, receipts),
    index().on(table.businessId, table.date, table.createdAt, table.id),
  ],
);

import type { TaxAnswers } from '@hakobicho/domain/contract/tax/answers';
import { ASSET_KINDS, DEPRECIATION_METHODS } from '@hakobicho/domain/contract/tax/assets';
import type { Filer } from '@hakobicho/domain/contract/tax/filer';
import type { MonthlyTotal } from '@hakobicho/domain/contract/tax/monthlyTotals';
import { TAX_RETURN_STATUSES, type TaxFile } from '@hakobicho/domain/contract/tax/returns';
import { boolean, date, integer, jsonb, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';
import { businessId } from './businesses';
import { createdAt } from './columns';
import { expenses } from './expenses';
import { recordColumns, recordPrimaryKey, tenantForeignKey } from './records';

export type StoredTaxFile = TaxFile & { path: string };

export const taxReturns = pgTable(
  'tax_returns',
  {
    businessId: businessId(),
    id: uuid().notNull().defaultRandom(),
    createdAt: createdAt(),
    year: smallint().notNull(),
    answers: jsonb().$type<TaxAnswers>().notNull(),
    status: text({ enum: TAX_RETURN_STATUSES }).notNull().default('draft'),
    files: jsonb().$type<StoredTaxFile[]>().notNull().default([]),
    filer: jsonb().$type<Filer>(),
    /** Digests of what the newest files were generated from. */
    ledgerHash: text(),
    answersHash: text(),
  },
  (table) => [recordPrimaryKey(table), unique().on(table.businessId, table.year)],
);
export type TaxReturnRow = typeof taxReturns.$inferSelect;

export const fixedAssets = pgTable(
  'fixed_assets',
  {
    ...recordColumns(),
    expenseId: uuid(),
    name: text().notNull(),
    kind: text({ enum: ASSET_KINDS }).notNull(),
    cost: integer().notNull(),
    acquiredOn: date().notNull(),
    statutoryYears: smallint().notNull(),
    elapsedMonths: smallint(),
    convertedOn: date(),
    method: text({ enum: DEPRECIATION_METHODS }).notNull(),
    businessPercent: smallint(),
    supplierRegistered: boolean().notNull(),
    disposedOn: date(),
    salePrice: integer(),
  },
  (table) => [recordPrimaryKey(table), tenantForeignKey(table, table.expenseId, expenses)],
);

export const monthlyTotals = pgTable(
  'monthly_totals',
  {
    ...recordColumns(),
    month: text().notNull(),
    sales: integer().notNull(),
    payer: text().notNull(),
    paymentMonths: smallint().$type<MonthlyTotal['paymentMonths']>().notNull(),
    expenses: jsonb().$type<MonthlyTotal['expenses']>().notNull(),
    hasInvoices: boolean().notNull(),
    isOutsourcingRegistered: boolean().notNull(),
  },
  (table) => [recordPrimaryKey(table)],
);

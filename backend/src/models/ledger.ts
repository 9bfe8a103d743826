import type { Account } from '@hakobicho/domain/ledger/entry';
import type { Measure } from '@hakobicho/domain/ledger/measures';
import type { TaxRate } from '@hakobicho/domain/money';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { businessId } from './businesses';
import { clients } from './clients';
import { tenantForeignKey, memberForeignKey } from './records';
import { vehicles } from './vehicles';

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    businessId: businessId(),
    sourceType: text().notNull(),
    sourceId: uuid().notNull(),
    position: smallint().notNull(),
    documentDate: date().notNull(),
    workDate: date().notNull(),
    debit: text().$type<Account>().notNull(),
    credit: text().$type<Account>().notNull(),
    measure: text().$type<Measure>(),
    amount: integer().notNull(),
    taxRate: smallint().$type<TaxRate>().notNull(),
    supplierRegistered: boolean(),
    counterparty: text().notNull(),
    memo: text().notNull(),
    clientId: uuid(),
    vehicleId: uuid(),
    driverUserId: uuid(),
  },
  (table) => [
    primaryKey({
      name: 'ledger_entries_pk',
      columns: [table.businessId, table.sourceType, table.sourceId, table.position],
    }),
    tenantForeignKey(table, table.clientId, clients),
    tenantForeignKey(table, table.vehicleId, vehicles),
    memberForeignKey(table, table.driverUserId),
    index().on(table.businessId, table.documentDate),
    index().on(table.businessId, table.workDate),
  ],
);

/** The entries' sums by month, updated in the same statement, so the dashboard never scans entries. */
export const ledgerMonths = pgTable(
  'ledger_months',
  {
    businessId: businessId(),
    month: text().notNull(),
    measure: text().$type<Measure>().notNull(),
    amount: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.month, table.measure] })],
);

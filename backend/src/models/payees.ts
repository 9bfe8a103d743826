import type { BankAccount } from '@hakobicho/domain/contract/monthEnd/bankAccounts';
import type { DeductionInput } from '@hakobicho/domain/contract/monthEnd/deductions';
import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { businessId } from './businesses';
import { termsColumns } from './clients';
import { memberForeignKey } from './records';

/** How a business pays one driver. */
export const payees = pgTable(
  'payees',
  {
    businessId: businessId(),
    userId: uuid().notNull(),
    invoiceRegNo: text(),
    bankAccount: jsonb().$type<BankAccount>(),
    ...termsColumns(),
    deductions: jsonb().$type<DeductionInput[]>().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.userId] }),
    memberForeignKey(table, table.userId),
  ],
);

/** The account from which a business sends bulk transfers. */
export const remitters = pgTable('remitters', {
  businessId: businessId().primaryKey(),
  remitterCode: text().notNull(),
  bankAccount: jsonb().$type<BankAccount>().notNull(),
});

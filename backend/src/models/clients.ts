import { BILLING_METHODS } from '@hakobicho/domain/contract/clients';
import { HONORIFICS } from '@hakobicho/domain/invoicing/honorific';
import { DEFAULT_TERMS } from '@hakobicho/domain/invoicing/terms';
import { index, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { recordColumns, recordPrimaryKey } from './records';

export const termsColumns = () => ({
  closingDay: smallint().notNull().default(DEFAULT_TERMS.closingDay),
  paymentMonths: smallint().notNull().default(DEFAULT_TERMS.paymentMonths),
  paymentDay: smallint().notNull().default(DEFAULT_TERMS.paymentDay),
});

export const clients = pgTable(
  'clients',
  {
    ...recordColumns(),
    name: text().notNull(),
    honorific: text({ enum: HONORIFICS }).notNull().default('onchu'),
    address: text().notNull().default(''),
    email: text(),
    billingMethod: text({ enum: BILLING_METHODS }).notNull().default('invoice'),
    ...termsColumns(),
    archivedAt: instant(),
  },
  (table) => [recordPrimaryKey(table), index().on(table.businessId, table.name, table.id)],
);

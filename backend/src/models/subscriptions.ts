import { STORE_NAMES } from '@hakobicho/domain/contract/billing/billing';
import { PAID_PLANS } from '@hakobicho/domain/plans';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { businessId } from './businesses';
import { instant } from './columns';

/** The primary key has no `businessId`, so a store subscription can serve one business only. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text({ enum: STORE_NAMES }).notNull(),
    storeId: text().notNull(),
    businessId: businessId(),
    token: text().notNull(),
    plan: text({ enum: PAID_PLANS }).notNull(),
    renewalPlan: text({ enum: PAID_PLANS }),
    expiresAt: instant().notNull(),
    isTrial: boolean().notNull(),
    isInGracePeriod: boolean().notNull(),
    isReplaced: boolean().notNull().default(false),
    /** When the store request that produced this state started. */
    checkedAt: instant().notNull(),
    nextCheckAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.storeId] }),
    index().on(table.businessId),
    index().on(table.nextCheckAt),
  ],
);

import { MEMBER_STATUSES, ROLES } from '@hakobicho/domain/contract/members';
import { PLANS } from '@hakobicho/domain/plans';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { createdAt, instant } from './columns';

export const businesses = pgTable('businesses', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  invoiceRegNo: text(),
  address: text().notNull().default(''),
  phone: text().notNull().default(''),
  bankInfo: text().notNull().default(''),
  plan: text({ enum: PLANS }).notNull().default('free'),
  planExpiresAt: instant(),
  trialEndsAt: instant(),
  createdAt: createdAt(),
});

export const businessId = () =>
  uuid()
    .notNull()
    .references(() => businesses.id, { onDelete: 'cascade' });

export const memberships = pgTable(
  'memberships',
  {
    businessId: businessId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text({ enum: ROLES }).notNull(),
    status: text({ enum: MEMBER_STATUSES }).notNull().default('active'),
    removedAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.userId] }), index().on(table.userId)],
);

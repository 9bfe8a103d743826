import type { LocalizedText } from '@hakobicho/domain/notifications/content';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { businessId } from './businesses';
import { createdAt, instant } from './columns';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: businessId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text().notNull(),
    title: jsonb().$type<LocalizedText>().notNull(),
    body: jsonb().$type<LocalizedText>().notNull(),
    targetRoute: text().notNull(),
    targetId: text(),
    deduplicationKey: text(),
    readAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [
    unique('notifications_deduplication').on(table.businessId, table.deduplicationKey, table.userId),
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`read_at is null`),
  ],
);

/** A single row that holds the last completed sweep. */
export const reminderSweeps = pgTable('reminder_sweeps', {
  id: smallint().primaryKey().default(1),
  startedAt: instant().notNull(),
});

import { HISTORY_ACTIONS } from '@hakobicho/domain/contract/history';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { recordColumns, recordPrimaryKey, memberForeignKey } from './records';

/** Append-only: who changed or deleted a record that the law says to keep, when and why. */
export const recordHistory = pgTable(
  'record_history',
  {
    ...recordColumns(),
    recordType: text().notNull(),
    recordId: uuid().notNull(),
    label: text().notNull(),
    action: text({ enum: HISTORY_ACTIONS }).notNull(),
    before: jsonb().$type<Record<string, unknown>>().notNull(),
    after: jsonb().$type<Record<string, unknown>>(),
    reason: text().notNull(),
    userId: uuid().notNull(),
    userName: text().notNull(),
  },
  (table) => [
    recordPrimaryKey(table),
    memberForeignKey(table, table.userId),
    index().on(table.businessId, table.createdAt, table.id),
    index().on(table.businessId, table.recordType, table.recordId),
  ],
);

import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { memberForeignKey, recordColumns, recordPrimaryKey } from './records';

export const shifts = pgTable(
  'shifts',
  {
    ...recordColumns(),
    driverUserId: uuid().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    note: text().notNull().default(''),
    seriesId: uuid(),
    declinedAt: instant(),
    declineReason: text().notNull().default(''),
  },
  (table) => [
    recordPrimaryKey(table),
    memberForeignKey(table, table.driverUserId),
    index().on(table.businessId, table.start, table.id),
    index().on(table.businessId, table.driverUserId, table.start),
    index().on(table.businessId, table.seriesId),
    // For the reminder sweep, which spans all businesses.
    index().on(table.start),
  ],
);

import { isNotNull } from 'drizzle-orm';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { recordColumns, recordPrimaryKey } from './records';

export const receipts = pgTable(
  'receipts',
  {
    ...recordColumns(),
    path: text().notNull(),
    isRecognized: boolean().notNull(),
    /** As printed. They link a later receipt of the same shop to the expense that the user saved. */
    printedVendor: text(),
    phoneNumber: text(),
    /** Null once an expense keeps the photo. */
    expiresAt: instant(),
  },
  (table) => [recordPrimaryKey(table), index().on(table.expiresAt).where(isNotNull(table.expiresAt))],
);

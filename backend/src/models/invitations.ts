import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { recordColumns, recordPrimaryKey } from './records';

/** The status is derived from `acceptedAt` and `expiresAt`. `deletedAt` marks a revoked invitation. */
export const invitations = pgTable(
  'invitations',
  {
    ...recordColumns(),
    email: text().notNull(),
    name: text().notNull().default(''),
    /** Not hashed: it is mailed again on resend, and grants nothing without a session for `email`. */
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    mailedAt: instant(),
    acceptedAt: instant(),
  },
  (table) => [recordPrimaryKey(table), index().on(table.email)],
);

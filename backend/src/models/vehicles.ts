import { date, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { recordColumns, recordPrimaryKey } from './records';

export const vehicles = pgTable(
  'vehicles',
  {
    ...recordColumns(),
    plate: text().notNull(),
    model: text().notNull().default(''),
    odometerKm: integer().notNull().default(0),
    shakenExpiresOn: date(),
    insuranceExpiresOn: date(),
    archivedAt: instant(),
  },
  (table) => [recordPrimaryKey(table)],
);

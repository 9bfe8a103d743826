import { type Rate, WORK_UNITS } from '@hakobicho/domain/monthEnd/rates';
import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { clients } from './clients';
import { instant } from './columns';
import { recordColumns, recordPrimaryKey, tenantForeignKey } from './records';

export const assignments = pgTable(
  'assignments',
  {
    ...recordColumns(),
    name: text().notNull(),
    clientId: uuid().notNull(),
    unit: text({ enum: WORK_UNITS }).notNull(),
    /** Sorted by `from`. */
    rates: jsonb().$type<Rate[]>().notNull(),
    archivedAt: instant(),
  },
  (table) => [recordPrimaryKey(table), tenantForeignKey(table, table.clientId, clients)],
);
export type AssignmentRow = typeof assignments.$inferSelect;

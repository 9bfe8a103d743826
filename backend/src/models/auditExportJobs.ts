import { AUDIT_JOB_STATUSES } from '@hakobicho/domain/contract/safety/auditExports';
import { integer, jsonb, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { memberForeignKey, recordColumns, recordPrimaryKey } from './records';

/** Progress is stored here so that any API instance can report it. */
export const auditExportJobs = pgTable(
  'audit_export_jobs',
  {
    ...recordColumns(),
    userId: uuid().notNull(),
    status: text({ enum: AUDIT_JOB_STATUSES }).notNull().default('running'),
    progress: real().notNull().default(0),
    recordCount: integer().notNull(),
    file: jsonb().$type<{ path: string; name: string; contentType: string; byteCount: number }>(),
    updatedAt: instant().notNull(),
  },
  (table) => [recordPrimaryKey(table), memberForeignKey(table, table.userId)],
);

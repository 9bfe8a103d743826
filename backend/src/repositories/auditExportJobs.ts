import type { Instant } from '@hakobicho/domain/dates';
import { lt } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { auditExportJobs } from '../models/auditExportJobs';
import { createRecordRepository } from './records';

export type AuditJobRow = typeof auditExportJobs.$inferSelect;

export const auditJobRepository = createRecordRepository(auditExportJobs, {
  orderBy: [auditExportJobs.createdAt],
  direction: 'desc',
});

export function listJobsUpdatedBefore(db: Db, timestamp: Instant): Promise<AuditJobRow[]> {
  return db.select().from(auditExportJobs).where(lt(auditExportJobs.updatedAt, timestamp));
}

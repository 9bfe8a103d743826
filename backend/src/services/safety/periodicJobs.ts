import type { PeriodicJob } from '../../core/context';
import { deleteExpiredAuditJobs } from './auditJobs';

export const safetyPeriodicJobs: PeriodicJob[] = [deleteExpiredAuditJobs];

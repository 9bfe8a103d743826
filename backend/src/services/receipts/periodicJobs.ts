import type { PeriodicJob } from '../../core/context';

export const receiptPeriodicJobs: PeriodicJob[] = [];

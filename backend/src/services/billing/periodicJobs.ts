import type { PeriodicJob } from '../../core/context';

export const billingPeriodicJobs: PeriodicJob[] = [];

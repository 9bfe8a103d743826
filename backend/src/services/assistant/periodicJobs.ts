import type { PeriodicJob } from '../../core/context';

export const assistantPeriodicJobs: PeriodicJob[] = [];

import type { PeriodicJob } from '../../core/context';

export const safetyPeriodicJobs: PeriodicJob[] = [];

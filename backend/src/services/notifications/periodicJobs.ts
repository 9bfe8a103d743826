import type { PeriodicJob } from '../../core/context';

export const notificationPeriodicJobs: PeriodicJob[] = [];

import type { PeriodicJob } from '../../core/context';

export const jobBoardPeriodicJobs: PeriodicJob[] = [];

import type { PeriodicJob } from '../../core/context';
import { closePastJobs } from './closing';

export const jobBoardPeriodicJobs: PeriodicJob[] = [closePastJobs];

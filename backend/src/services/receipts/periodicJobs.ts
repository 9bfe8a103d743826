import type { PeriodicJob } from '../../core/context';
import { deleteExpiredReceipts } from './photos';

export const receiptPeriodicJobs: PeriodicJob[] = [deleteExpiredReceipts];

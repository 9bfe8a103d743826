import type { PeriodicJob } from '../../core/context';
import { sweepReminders } from './reminders';

export const notificationPeriodicJobs: PeriodicJob[] = [sweepReminders];

import type { PeriodicJob, Services } from '../../core/context';
import { AppError } from '../../core/errors';
import type { RateLimit } from '../../database/rateLimits';
import { notifyMonthlySummaries, notifyOverdueInvoices } from './moneyAlerts';
import { notifyMissingPostRollCalls, notifyUnbilledWork } from './workAlerts';

const WORK_SCAN_LIMIT: RateLimit = { name: 'assistant_work_scan', points: 1, seconds: 600 };

/** These checks query each active business, so one API instance runs them per `WORK_SCAN_LIMIT` window. */
async function scanWork(services: Services): Promise<void> {
  try {
    await services.rateLimits.consume(WORK_SCAN_LIMIT, 'global');
  } catch (error) {
    if (error instanceof AppError && error.code === 'rate_limited') return;
    throw error;
  }
  await notifyMissingPostRollCalls(services);
  await notifyUnbilledWork(services);
}

export const assistantPeriodicJobs: PeriodicJob[] = [notifyOverdueInvoices, notifyMonthlySummaries, scanWork];

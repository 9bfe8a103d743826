import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@hakobicho/domain/dates';
import type { PeriodicJob, Services } from '../core/context';
import { deleteExpiredSecrets } from '../services/auth/sessions';
import { assistantPeriodicJobs } from '../services/assistant/periodicJobs';
import { billingPeriodicJobs } from '../services/billing/periodicJobs';
import { jobBoardPeriodicJobs } from '../services/jobs/periodicJobs';
import { notificationPeriodicJobs } from '../services/notifications/periodicJobs';
import { receiptPeriodicJobs } from '../services/receipts/periodicJobs';
import { safetyPeriodicJobs } from '../services/safety/periodicJobs';

const PERIODIC_JOBS: PeriodicJob[] = [
  deleteExpiredSecrets,
  ...safetyPeriodicJobs,
  ...billingPeriodicJobs,
  ...notificationPeriodicJobs,
  ...receiptPeriodicJobs,
  ...assistantPeriodicJobs,
  ...jobBoardPeriodicJobs,
];

/** Returns a function that stops the loop after the current iteration. */
export function startPeriodicJobs(services: Services): () => Promise<void> {
  const stop = new AbortController();

  async function runJobLoop(): Promise<void> {
    while (!stop.signal.aborted) {
      for (const job of PERIODIC_JOBS) {
        await job(services).catch((error: unknown) => services.log.error({ error }, `${job.name} failed`));
      }
      await sleep(MINUTE_MS, undefined, { signal: stop.signal }).catch(() => undefined);
    }
  }

  const running = runJobLoop();
  return () => {
    stop.abort();
    return running;
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@hakobicho/domain/dates';
import type { Services } from '../core/context';
import { deleteExpiredSecrets } from '../services/auth/sessions';

/** Every API instance runs each job once a minute, so jobs must be idempotent. */
const PERIODIC_JOBS: ((services: Services) => Promise<unknown>)[] = [deleteExpiredSecrets];

/** Returns a function that stops the loop after the current iteration. */
export function startPeriodicJobs(services: Services): () => Promise<void> {
  const stop = new AbortController();

  async function run(): Promise<void> {
    while (!stop.signal.aborted) {
      for (const job of PERIODIC_JOBS) {
        await job(services).catch((error: unknown) => services.log.error({ error }, `${job.name} failed`));
      }
      await sleep(MINUTE_MS, undefined, { signal: stop.signal }).catch(() => undefined);
    }
  }

  const running = run();
  return () => {
    stop.abort();
    return running;
  };
}

import { addMilliseconds, HOUR_MS } from '@hakobicho/domain/dates';
import type { PeriodicJob, Services } from '../../core/context';
import { claimDueSubscriptions } from '../../repositories/subscriptions';
import { syncSubscription } from './syncSubscription';

const BATCH_SIZE = 20;
const RETRY_DELAY_MS = HOUR_MS / 4;

/** Reads each subscription again when it expires, so that a lost renewal notice does not end a paid plan. */
export async function refreshExpiredSubscriptions(services: Services): Promise<void> {
  const now = services.now().toISOString();
  const proofs = await claimDueSubscriptions(
    services.db,
    now,
    addMilliseconds(now, RETRY_DELAY_MS),
    BATCH_SIZE,
  );
  await Promise.all(
    proofs.map((proof) =>
      syncSubscription(services, proof).catch((error: unknown) =>
        services.log.warn({ error, store: proof.store }, 'Subscription refresh failed'),
      ),
    ),
  );
}

export const billingPeriodicJobs: PeriodicJob[] = [refreshExpiredSubscriptions];

import { once } from 'node:events';
import type { StoreName } from '@hakobicho/domain/contract/billing/billing';
import type { Store } from '../../adapters/stores/store';
import type { StoreVerifier } from '../../adapters/stores/verifier';
import { AppError } from '../../core/errors';

/** Below the app's own request timeout. Apple's client has no timeout option. */
const STORE_TIMEOUT_MS = 10_000;

export function requireStore(stores: StoreVerifier, name: StoreName): Store {
  const store = stores[name];
  if (store) return store;
  throw new AppError(
    'store_not_configured',
    `Purchases are disabled: the ${name.toUpperCase()}_* settings are not set`,
  );
}

async function rejectAfterTimeout(): Promise<never> {
  const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
  await once(signal, 'abort');
  throw signal.reason;
}

/** Reports a timeout or an unexpected failure of `request` as `store_unavailable`. */
export async function awaitStoreRequest<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await Promise.race([request, rejectAfterTimeout()]);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('store_unavailable', 'The request to the store failed', { cause: error });
  }
}

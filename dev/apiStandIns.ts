import type { Services } from '@hakobicho/backend/core/context';
import { STAND_IN_STORE } from './standInStore/proof';
import { standInStore } from './standInStore/verifier';

/** The services that `npm run dev` and the browser tests inject into the API. */
export function createApiStandIns(): Partial<Services> {
  return { stores: { [STAND_IN_STORE]: standInStore } };
}

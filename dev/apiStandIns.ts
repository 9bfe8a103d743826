import type { Services } from '@hakobicho/backend/core/context';
import { standInStore } from './standInStore/verifier';

/** The services that `npm run dev` and the browser tests inject into the API. */
export function createApiStandIns(): Partial<Services> {
  return { stores: { app_store: standInStore, google_play: standInStore } };
}

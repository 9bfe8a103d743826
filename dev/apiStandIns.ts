import type { Services } from '@hakobicho/backend/core/context';

/** The services that `npm run dev` and the browser tests inject into the API. */
export function createApiStandIns(): Partial<Services> {
  return {};
}

import type { Environment } from '../../core/settings';

export interface StoreVerifier {
  close(): Promise<void>;
}

export function createStoreVerifier(_environment: Environment): StoreVerifier {
  return { close: async () => undefined };
}

import type { Environment } from '../core/settings';

export interface LanguageModelClient {
  close(): Promise<void>;
}

export function createLanguageModelClient(_environment: Environment): LanguageModelClient {
  return { close: async () => undefined };
}

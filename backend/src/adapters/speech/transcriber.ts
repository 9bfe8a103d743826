import type { Environment } from '../../core/settings';

export interface Transcriber {
  close(): Promise<void>;
}

export function createTranscriber(_environment: Environment): Transcriber {
  return { close: async () => undefined };
}

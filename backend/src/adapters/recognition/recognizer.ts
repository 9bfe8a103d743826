import type { Environment } from '../../core/settings';

export interface ReceiptRecognizer {
  close(): Promise<void>;
}

export function createReceiptRecognizer(_environment: Environment): ReceiptRecognizer {
  return { close: async () => undefined };
}

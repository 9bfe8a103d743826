import type { Endpoint } from '../endpoint';

export const receiptEndpoints: Endpoint[] = [];

import type { Endpoint } from '../endpoint';

export const taxEndpoints: Endpoint[] = [];

import type { Endpoint } from '../endpoint';

export const monthEndEndpoints: Endpoint[] = [];

import type { Endpoint } from '../endpoint';

export const contractEndpoints: Endpoint[] = [];

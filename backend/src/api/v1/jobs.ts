import type { Endpoint } from '../endpoint';

export const jobEndpoints: Endpoint[] = [];

import type { Endpoint } from '../endpoint';

export const safetyEndpoints: Endpoint[] = [];

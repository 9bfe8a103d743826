import type { Area } from '../area';

export const taxArea: Area = { screens: {} };

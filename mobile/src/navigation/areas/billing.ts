import type { Area } from '../area';

export const billingArea: Area = { screens: {} };

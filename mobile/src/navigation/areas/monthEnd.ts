import type { Area } from '../area';

export const monthEndArea: Area = { screens: {} };

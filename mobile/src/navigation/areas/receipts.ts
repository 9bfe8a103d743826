import type { Area } from '../area';

export const receiptsArea: Area = { screens: {} };

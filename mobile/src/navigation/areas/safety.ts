import type { Area } from '../area';

export const safetyArea: Area = { screens: {} };

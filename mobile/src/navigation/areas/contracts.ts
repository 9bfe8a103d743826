import type { Area } from '../area';

export const contractsArea: Area = { screens: {} };

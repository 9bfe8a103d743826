import type { Area } from '../area';
import { authArea } from './auth';
import { generalArea } from './general';
import { masterDataArea } from './masterData';
import { moneyArea } from './money';

/** The order sets the order of menu rows within a group. */
export const AREAS: Area[] = [authArea, masterDataArea, moneyArea, generalArea];

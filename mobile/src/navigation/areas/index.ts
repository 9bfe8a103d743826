import type { Area } from '../area';
import { authArea } from './auth';
import { generalArea } from './general';
import { masterDataArea } from './masterData';
import { assistantArea } from './assistant';
import { billingArea } from './billing';
import { contractsArea } from './contracts';
import { importsArea } from './imports';
import { jobsArea } from './jobs';
import { monthEndArea } from './monthEnd';
import { notificationsArea } from './notifications';
import { receiptsArea } from './receipts';
import { safetyArea } from './safety';
import { taxArea } from './tax';
import { teamArea } from './team';
import { moneyArea } from './money';

/** The order sets the order of menu rows within a group. */
export const AREAS: Area[] = [
  authArea,
  masterDataArea,
  moneyArea,
  safetyArea,
  teamArea,
  billingArea,
  notificationsArea,
  receiptsArea,
  importsArea,
  monthEndArea,
  assistantArea,
  taxArea,
  contractsArea,
  jobsArea,
  generalArea,
];

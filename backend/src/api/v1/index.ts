import type { Endpoint } from '../endpoint';
import { accountEndpoints } from './account';
import { authEndpoints } from './auth';
import { businessEndpoints } from './businesses';
import { clientEndpoints } from './clients';
import { dashboardEndpoints } from './dashboard';
import { expenseEndpoints } from './expenses';
import { incomeEndpoints } from './incomes';
import { invoiceEndpoints } from './invoices';
import { assistantEndpoints } from './assistant';
import { billingEndpoints } from './billing';
import { contractEndpoints } from './contracts';
import { importEndpoints } from './imports';
import { jobEndpoints } from './jobs';
import { monthEndEndpoints } from './monthEnd';
import { notificationEndpoints } from './notifications';
import { receiptEndpoints } from './receipts';
import { safetyEndpoints } from './safety';
import { taxEndpoints } from './tax';
import { teamEndpoints } from './team';
import { vehicleEndpoints } from './vehicles';

export const endpoints: Endpoint[] = [
  ...authEndpoints,
  ...accountEndpoints,
  ...businessEndpoints,
  ...clientEndpoints,
  ...vehicleEndpoints,
  ...invoiceEndpoints,
  ...expenseEndpoints,
  ...incomeEndpoints,
  ...dashboardEndpoints,
  ...safetyEndpoints,
  ...teamEndpoints,
  ...billingEndpoints,
  ...notificationEndpoints,
  ...receiptEndpoints,
  ...importEndpoints,
  ...monthEndEndpoints,
  ...assistantEndpoints,
  ...taxEndpoints,
  ...contractEndpoints,
  ...jobEndpoints,
];

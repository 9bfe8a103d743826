import type { Endpoint } from '../endpoint';
import { authEndpoints } from './auth';
import { businessEndpoints } from './businesses';
import { clientEndpoints } from './clients';
import { dashboardEndpoints } from './dashboard';
import { expenseEndpoints } from './expenses';
import { incomeEndpoints } from './incomes';
import { invoiceEndpoints } from './invoices';
import { vehicleEndpoints } from './vehicles';

export const endpoints: Endpoint[] = [
  ...authEndpoints,
  ...businessEndpoints,
  ...clientEndpoints,
  ...vehicleEndpoints,
  ...invoiceEndpoints,
  ...expenseEndpoints,
  ...incomeEndpoints,
  ...dashboardEndpoints,
];

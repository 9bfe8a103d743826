import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { businessRoutes } from './businesses';
import { clientRoutes } from './clients';
import { dashboardRoutes } from './dashboard';
import { expenseRoutes } from './expenses';
import { historyRoutes } from './history';
import { incomeRoutes } from './incomes';
import { invoiceRoutes } from './invoices';
import { memberRoutes } from './members';
import { assistantRouteGroups } from './assistant';
import { billingRouteGroups } from './billing';
import { contractRouteGroups } from './contracts';
import { importRouteGroups } from './imports';
import { jobRouteGroups } from './jobs';
import { monthEndRouteGroups } from './monthEnd';
import { notificationRouteGroups } from './notifications';
import { receiptRouteGroups } from './receipts';
import { safetyRouteGroups } from './safety';
import { taxRouteGroups } from './tax';
import { teamRouteGroups } from './team';
import type { Route, RouteGroup } from './route';
import { vehicleRoutes } from './vehicles';

const groups: RouteGroup[] = [
  authRoutes,
  accountRoutes,
  businessRoutes,
  memberRoutes,
  clientRoutes,
  vehicleRoutes,
  invoiceRoutes,
  expenseRoutes,
  incomeRoutes,
  dashboardRoutes,
  historyRoutes,
  ...safetyRouteGroups,
  ...teamRouteGroups,
  ...billingRouteGroups,
  ...notificationRouteGroups,
  ...receiptRouteGroups,
  ...importRouteGroups,
  ...monthEndRouteGroups,
  ...assistantRouteGroups,
  ...taxRouteGroups,
  ...contractRouteGroups,
  ...jobRouteGroups,
];

/** Every route. The API serves exactly these, and the generated tests walk them. */
export const allRoutes: Route[] = groups.flatMap((group) => Object.values(group));

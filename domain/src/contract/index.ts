import { authRoutes } from './auth';
import { businessRoutes } from './businesses';
import { clientRoutes } from './clients';
import { dashboardRoutes } from './dashboard';
import { expenseRoutes } from './expenses';
import { historyRoutes } from './history';
import { incomeRoutes } from './incomes';
import { invoiceRoutes } from './invoices';
import { memberRoutes } from './members';
import type { Route } from './route';
import { vehicleRoutes } from './vehicles';

const groups: Record<string, Route>[] = [
  authRoutes,
  businessRoutes,
  memberRoutes,
  clientRoutes,
  vehicleRoutes,
  invoiceRoutes,
  expenseRoutes,
  incomeRoutes,
  dashboardRoutes,
  historyRoutes,
];

/** Every route. The API serves exactly these, and the generated tests walk them. */
export const allRoutes: Route[] = groups.flatMap((group) => Object.values(group));

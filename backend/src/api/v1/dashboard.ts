import { dashboardRoutes } from '@hakobicho/domain/contract/dashboard';
import { getFirstSteps } from '../../repositories/firstSteps';
import { getDashboard, getReceivables } from '../../services/dashboard';
import { type Endpoint, defineEndpoint } from '../endpoint';

export const dashboardEndpoints: Endpoint[] = [
  defineEndpoint(dashboardRoutes.get, (context, { query }) => getDashboard(context, query.month)),
  defineEndpoint(dashboardRoutes.firstSteps, getFirstSteps),
  defineEndpoint(dashboardRoutes.receivables, getReceivables),
];

import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { confirmIncome, incomeService, listOverlaps } from '../../services/incomes';
import { defineEndpoint, type Endpoint } from '../endpoint';
import { defineRecordEndpoints } from '../recordEndpoints';

export const incomeEndpoints: Endpoint[] = [
  ...defineRecordEndpoints(incomeRoutes, incomeService),
  defineEndpoint(incomeRoutes.confirm, (context, { params }) => confirmIncome(context, params.id)),
  defineEndpoint(incomeRoutes.overlaps, (context, { query }) => listOverlaps(context, query)),
];

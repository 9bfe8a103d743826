import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { incomeService } from '../../services/incomes';
import type { Endpoint } from '../endpoint';
import { defineRecordEndpoints } from '../recordEndpoints';

export const incomeEndpoints: Endpoint[] = defineRecordEndpoints(incomeRoutes, incomeService);

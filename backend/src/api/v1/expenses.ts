import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { expenseService } from '../../services/expenses';
import type { Endpoint } from '../endpoint';
import { defineRecordEndpoints } from '../recordEndpoints';

export const expenseEndpoints: Endpoint[] = defineRecordEndpoints(expenseRoutes, expenseService);

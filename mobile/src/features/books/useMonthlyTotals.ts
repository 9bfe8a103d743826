import { type MonthlyTotal, monthlyTotalRoutes } from '@hakobicho/domain/contract/tax/monthlyTotals';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAllItems } from '../../api/queries';

export function useMonthlyTotals(year: string): UseQueryResult<MonthlyTotal[]> {
  return useAllItems(monthlyTotalRoutes.list, { query: { from: `${year}-01`, to: `${year}-12` } });
}

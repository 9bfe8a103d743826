import { type Shift, shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/queries';

/** The user's next shifts, from yesterday's on. Available offline. */
export const useOwnShifts = (): UseQueryResult<Shift[]> =>
  useApiQuery(shiftRoutes.listUpcoming, {}, { isPersisted: true });

import { type Vehicle, vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAllItems } from '../../api/queries';

export const useVehicles = (): UseQueryResult<Vehicle[]> =>
  useAllItems(vehicleRoutes.list, {}, { isPersisted: true });

import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { vehicleService } from '../../services/vehicles';
import { type Endpoint, defineEndpoint } from '../endpoint';
import { defineRecordEndpoints } from '../recordEndpoints';

export const vehicleEndpoints: Endpoint[] = [
  ...defineRecordEndpoints(vehicleRoutes, vehicleService),
  defineEndpoint(vehicleRoutes.restore, (context, { params }) => vehicleService.restore(context, params.id)),
];

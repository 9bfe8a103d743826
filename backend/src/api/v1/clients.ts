import { clientRoutes } from '@hakobicho/domain/contract/clients';
import { clientService } from '../../services/clients';
import { type Endpoint, defineEndpoint } from '../endpoint';
import { defineRecordEndpoints } from '../recordEndpoints';

export const clientEndpoints: Endpoint[] = [
  ...defineRecordEndpoints(clientRoutes, clientService),
  defineEndpoint(clientRoutes.restore, (context, { params }) => clientService.restore(context, params.id)),
];

import { businessRoutes } from '@hakobicho/domain/contract/businesses';
import { historyRoutes } from '@hakobicho/domain/contract/history';
import { memberRoutes } from '@hakobicho/domain/contract/members';
import { historyRepository } from '../../repositories/history';
import { changeBusiness, createBusiness, readBusiness, listVisibleMembers } from '../../services/businesses';
import { type Endpoint, defineEndpoint } from '../endpoint';

export const businessEndpoints: Endpoint[] = [
  defineEndpoint(businessRoutes.create, (context, { body }) => createBusiness(context, body)),
  defineEndpoint(businessRoutes.get, readBusiness),
  defineEndpoint(businessRoutes.update, (context, { body }) => changeBusiness(context, body)),
  defineEndpoint(memberRoutes.list, listVisibleMembers),
  defineEndpoint(historyRoutes.list, (context, { query }) => historyRepository.list(context, query)),
];

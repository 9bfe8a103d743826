import type { RouteGroup } from '../route';
import { contractRoutes } from './contracts';
import { receivedContractRoutes } from './receivedContracts';

export const contractRouteGroups: RouteGroup[] = [contractRoutes, receivedContractRoutes];

export const CONTRACT_ERROR_STATUS = { contract_locked: 409, contract_link_expired: 410 } as const;

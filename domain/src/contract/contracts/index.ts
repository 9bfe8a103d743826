import type { RouteGroup } from '../route';

export const contractRouteGroups: RouteGroup[] = [];

export const CONTRACT_ERROR_STATUS = {} as const;

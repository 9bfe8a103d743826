import type { RouteGroup } from '../route';

export const teamRouteGroups: RouteGroup[] = [];

export const TEAM_ERROR_STATUS = {} as const;

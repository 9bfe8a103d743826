import type { RouteGroup } from '../route';

export const monthEndRouteGroups: RouteGroup[] = [];

export const MONTH_END_ERROR_STATUS = {} as const;

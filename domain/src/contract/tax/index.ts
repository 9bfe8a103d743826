import type { RouteGroup } from '../route';

export const taxRouteGroups: RouteGroup[] = [];

export const TAX_ERROR_STATUS = {} as const;

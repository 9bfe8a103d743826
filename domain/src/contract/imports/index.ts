import type { RouteGroup } from '../route';

export const importRouteGroups: RouteGroup[] = [];

export const IMPORT_ERROR_STATUS = {} as const;

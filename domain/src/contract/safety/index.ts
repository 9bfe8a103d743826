import type { RouteGroup } from '../route';

export const safetyRouteGroups: RouteGroup[] = [];

export const SAFETY_ERROR_STATUS = {} as const;

import type { RouteGroup } from '../route';

export const assistantRouteGroups: RouteGroup[] = [];

export const ASSISTANT_ERROR_STATUS = {} as const;

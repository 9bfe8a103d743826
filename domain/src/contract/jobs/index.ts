import type { RouteGroup } from '../route';

export const jobRouteGroups: RouteGroup[] = [];

export const JOB_ERROR_STATUS = {} as const;

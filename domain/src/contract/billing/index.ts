import type { RouteGroup } from '../route';

export const billingRouteGroups: RouteGroup[] = [];

export const BILLING_ERROR_STATUS = {} as const;

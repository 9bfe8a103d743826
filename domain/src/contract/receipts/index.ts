import type { RouteGroup } from '../route';

export const receiptRouteGroups: RouteGroup[] = [];

export const RECEIPT_ERROR_STATUS = {} as const;

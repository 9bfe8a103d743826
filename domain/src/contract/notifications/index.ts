import type { RouteGroup } from '../route';

export const notificationRouteGroups: RouteGroup[] = [];

export const NOTIFICATION_ERROR_STATUS = {} as const;

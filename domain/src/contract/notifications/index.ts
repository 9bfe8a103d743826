import type { RouteGroup } from '../route';
import { notificationRoutes } from './notifications';

export const notificationRouteGroups: RouteGroup[] = [notificationRoutes];

export const NOTIFICATION_ERROR_STATUS = {} as const;

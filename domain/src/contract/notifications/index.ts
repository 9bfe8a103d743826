import type { RouteGroup } from '../route';
import { notificationRoutes } from './notifications';

export const notificationRouteGroups: RouteGroup[] = [notificationRoutes];

import type { RouteGroup } from '../route';
import { billingRoutes } from './billing';

export const billingRouteGroups: RouteGroup[] = [billingRoutes];

export const BILLING_ERROR_STATUS = {
  store_not_configured: 409,
  store_unavailable: 502,
  purchase_invalid: 422,
  purchase_inactive: 409,
  purchase_used_elsewhere: 409,
} as const;

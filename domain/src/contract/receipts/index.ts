import type { RouteGroup } from '../route';
import { receiptRoutes } from './receipts';

export const receiptRouteGroups: RouteGroup[] = [receiptRoutes];

export const RECEIPT_ERROR_STATUS = { receipt_not_image: 422, receipt_too_many_pixels: 413 } as const;

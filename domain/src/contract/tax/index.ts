import type { RouteGroup } from '../route';
import { assetRoutes } from './assets';
import { monthlyTotalRoutes } from './monthlyTotals';
import { taxRoutes } from './returns';

export const taxRouteGroups: RouteGroup[] = [taxRoutes, assetRoutes, monthlyTotalRoutes];

export const TAX_ERROR_STATUS = {
  tax_year_unsupported: 422,
  tax_interview_incomplete: 409,
  tax_etax_unavailable: 409,
  tax_method_unconfirmed: 409,
  tax_journal_too_large: 413,
  tax_asset_from_expense: 409,
} as const;

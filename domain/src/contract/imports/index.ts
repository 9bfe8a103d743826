import type { RouteGroup } from '../route';
import { importRoutes } from './imports';

export const importRouteGroups: RouteGroup[] = [importRoutes];

export const IMPORT_ERROR_STATUS = {
  import_unreadable: 422,
  import_empty: 422,
  import_unclosed_quote: 422,
  import_too_large: 413,
} as const;

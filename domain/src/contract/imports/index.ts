import type { RouteGroup } from '../route';

export const importRouteGroups: RouteGroup[] = [];

export const IMPORT_ERROR_STATUS = {
  import_unreadable: 422,
  import_empty: 422,
  import_too_large: 413,
} as const;

import type { RouteGroup } from '../route';
import { workRecordRoutes } from './workRecords';

export const monthEndRouteGroups: RouteGroup[] = [workRecordRoutes];

export const MONTH_END_ERROR_STATUS = { work_locked: 409 } as const;

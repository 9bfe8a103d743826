import type { RouteGroup } from '../route';
import { accidentRoutes } from './accidents';
import { auditExportRoutes } from './auditExports';
import { driverRegisterRoutes } from './driverRegisters';
import { dutyRoutes } from './duties';
import { inspectionRoutes } from './inspections';
import { rollCallRoutes } from './rollCalls';
import { safetyManagerRoutes } from './safetyManagers';
import { syncRoutes } from './sync';
import { tripRoutes } from './trips';

export const safetyRouteGroups: RouteGroup[] = [
  rollCallRoutes,
  inspectionRoutes,
  tripRoutes,
  dutyRoutes,
  syncRoutes,
  auditExportRoutes,
  safetyManagerRoutes,
  driverRegisterRoutes,
  accidentRoutes,
];

export const SAFETY_ERROR_STATUS = { safety_after_removal: 403, safety_export_too_large: 413 } as const;

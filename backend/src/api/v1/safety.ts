import { accidentRoutes } from '@hakobicho/domain/contract/safety/accidents';
import { auditExportRoutes } from '@hakobicho/domain/contract/safety/auditExports';
import { driverRegisterRoutes } from '@hakobicho/domain/contract/safety/driverRegisters';
import { dutyRoutes } from '@hakobicho/domain/contract/safety/duties';
import { inspectionRoutes } from '@hakobicho/domain/contract/safety/inspections';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { safetyManagerRoutes } from '@hakobicho/domain/contract/safety/safetyManagers';
import { syncRoutes } from '@hakobicho/domain/contract/safety/sync';
import { tripRoutes } from '@hakobicho/domain/contract/safety/trips';
import { getMonthPeriod } from '@hakobicho/domain/dates';
import { restrictToOwnRecords } from '../../services/driverAccess';
import { exportAuditFile } from '../../services/safety/auditExport';
import { getAuditJob, getAuditJobFile, startAuditJob } from '../../services/safety/auditJobs';
import {
  accidentService,
  driverRegisterService,
  safetyManagerService,
} from '../../services/safety/compliance';
import { getRecentRecords, listDuties } from '../../services/safety/duties';
import { inspectionService } from '../../services/safety/inspections';
import { rollCallService } from '../../services/safety/rollCalls';
import { syncItems } from '../../services/safety/sync';
import { tripService } from '../../services/safety/trips';
import { defineEndpoint, type Endpoint } from '../endpoint';
import { defineRecordEndpoints } from '../recordEndpoints';

export const safetyEndpoints: Endpoint[] = [
  ...defineRecordEndpoints(rollCallRoutes, rollCallService),
  ...defineRecordEndpoints(inspectionRoutes, inspectionService),
  ...defineRecordEndpoints(tripRoutes, tripService),
  ...defineRecordEndpoints(safetyManagerRoutes, safetyManagerService),
  ...defineRecordEndpoints(driverRegisterRoutes, driverRegisterService),
  ...defineRecordEndpoints(accidentRoutes, accidentService),
  defineEndpoint(dutyRoutes.list, (context, { query: { month, driverUserId } }) =>
    listDuties(
      context,
      restrictToOwnRecords(context, { ...getMonthPeriod(month), driverUserId }),
      context.now(),
    ),
  ),
  defineEndpoint(dutyRoutes.recent, getRecentRecords),
  defineEndpoint(syncRoutes.push, async (context, { body }) => ({
    results: await syncItems(context, body.items),
  })),
  defineEndpoint(auditExportRoutes.download, (context, { query }) => exportAuditFile(context, query)),
  defineEndpoint(auditExportRoutes.startJob, (context, { body }) => startAuditJob(context, body)),
  defineEndpoint(auditExportRoutes.getJob, (context, { params }) => getAuditJob(context, params.id)),
  defineEndpoint(auditExportRoutes.getJobFile, (context, { params, query }) =>
    getAuditJobFile(context, params.id, query.chunkIndex),
  ),
];

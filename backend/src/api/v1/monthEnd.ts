import { workRecordRoutes } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { getWorkOptions, workRecordService } from '../../services/monthEnd/workRecords';
import { defineEndpoint, type Endpoint } from '../endpoint';
import { defineRecordEndpoints } from '../recordEndpoints';

export const monthEndEndpoints: Endpoint[] = [
  ...defineRecordEndpoints(workRecordRoutes, workRecordService),
  defineEndpoint(workRecordRoutes.options, getWorkOptions),
];

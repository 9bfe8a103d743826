import { assignmentRoutes } from '@hakobicho/domain/contract/monthEnd/assignments';
import { closingRoutes } from '@hakobicho/domain/contract/monthEnd/closing';
import { marginReportRoutes } from '@hakobicho/domain/contract/monthEnd/marginReport';
import { workRecordRoutes } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { assignmentService } from '../../services/monthEnd/assignments';
import { draftMonth, issueDocuments } from '../../services/monthEnd/closing';
import { getMarginReport } from '../../services/monthEnd/marginReport';
import { getCurrentOverview, getMonthOverview } from '../../services/monthEnd/overview';
import { getWorkOptions, workRecordService } from '../../services/monthEnd/workRecords';
import { defineEndpoint, type Endpoint } from '../endpoint';
import { defineRecordEndpoints } from '../recordEndpoints';
import { statementEndpoints } from './statements';

export const monthEndEndpoints: Endpoint[] = [
  ...defineRecordEndpoints(assignmentRoutes, assignmentService),
  defineEndpoint(assignmentRoutes.restore, (context, { params }) =>
    assignmentService.restore(context, params.id),
  ),
  ...defineRecordEndpoints(workRecordRoutes, workRecordService),
  defineEndpoint(workRecordRoutes.options, getWorkOptions),
  defineEndpoint(closingRoutes.overview, (context, { query }) =>
    query.month ? getMonthOverview(context, query.month) : getCurrentOverview(context),
  ),
  defineEndpoint(closingRoutes.draft, (context, { body }) => draftMonth(context, body)),
  defineEndpoint(closingRoutes.issue, (context, { body }) => issueDocuments(context, body)),
  defineEndpoint(marginReportRoutes.get, (context, { query }) => getMarginReport(context, query)),
  ...statementEndpoints,
];

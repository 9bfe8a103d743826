import type { RouteGroup } from '../route';
import { assignmentRoutes } from './assignments';
import { bankRoutes } from './bankAccounts';
import { closingRoutes } from './closing';
import { marginReportRoutes } from './marginReport';
import { payeeRoutes } from './payees';
import { statementRoutes } from './statements';
import { transferRoutes } from './transfers';
import { workRecordRoutes } from './workRecords';

export const monthEndRouteGroups: RouteGroup[] = [
  assignmentRoutes,
  workRecordRoutes,
  payeeRoutes,
  bankRoutes,
  statementRoutes,
  closingRoutes,
  transferRoutes,
  marginReportRoutes,
];

export const MONTH_END_ERROR_STATUS = {
  work_locked: 409,
  no_unbilled_work: 409,
  draft_too_large: 422,
  statement_locked: 409,
  statement_paid: 409,
  statement_negative: 422,
  statement_unconfirmed: 409,
  remitter_missing: 409,
} as const;

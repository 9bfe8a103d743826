import { ASSISTANT_ERROR_STATUS } from './assistant';
import { BILLING_ERROR_STATUS } from './billing';
import { CONTRACT_ERROR_STATUS } from './contracts';
import { IMPORT_ERROR_STATUS } from './imports';
import { JOB_ERROR_STATUS } from './jobs';
import { MONTH_END_ERROR_STATUS } from './monthEnd';
import { RECEIPT_ERROR_STATUS } from './receipts';
import { SAFETY_ERROR_STATUS } from './safety';
import { TAX_ERROR_STATUS } from './tax';
import { TEAM_ERROR_STATUS } from './team';
import type { FieldProblem } from './problems';

/** Each error code with its HTTP status. The app chooses its wording from the code. */
export const ERROR_STATUS = {
  unauthorized: 401,
  forbidden: 403,
  plan_required: 403,
  not_found: 404,
  wrong_state: 409,
  too_large: 413,
  validation_failed: 422,
  rate_limited: 429,
  internal: 500,
  mail_failed: 502,
  unavailable: 503,

  code_invalid: 422,
  business_limit: 409,
  invoice_locked: 409,
  invoice_has_payments: 409,
  ...SAFETY_ERROR_STATUS,
  ...TEAM_ERROR_STATUS,
  ...BILLING_ERROR_STATUS,
  ...RECEIPT_ERROR_STATUS,
  ...IMPORT_ERROR_STATUS,
  ...MONTH_END_ERROR_STATUS,
  ...ASSISTANT_ERROR_STATUS,
  ...TAX_ERROR_STATUS,
  ...CONTRACT_ERROR_STATUS,
  ...JOB_ERROR_STATUS,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: FieldProblem[];
}

export type Envelope<Data> = { success: true; data: Data } | { success: false; error: ErrorBody };

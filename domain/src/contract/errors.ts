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
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: FieldProblem[];
}

export type Envelope<Data> = { success: true; data: Data } | { success: false; error: ErrorBody };

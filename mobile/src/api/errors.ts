import type { ErrorCode } from '@hakobicho/domain/contract/errors';
import type { FieldProblem } from '@hakobicho/domain/contract/problems';
import { tError } from '../i18n/errors';

type TransportErrorCode = 'offline' | 'unreachable' | 'timeout';

export class ApiError extends Error {
  readonly code: ErrorCode | TransportErrorCode;
  readonly details: FieldProblem[];

  constructor(code: ApiError['code'], details: FieldProblem[] = []) {
    super(`API request failed with code ${code}`);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

/** The localized message for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return tError(error instanceof ApiError ? error.code : 'device_failed');
}

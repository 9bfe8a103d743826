import type { ErrorCode } from '@hakobicho/domain/contract/errors';
import type { FieldProblem } from '@hakobicho/domain/contract/problems';

interface AppErrorOptions {
  details?: FieldProblem[];
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An expected error whose `code` and `message` are returned to the caller. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly options: AppErrorOptions = {},
  ) {
    super(message, { cause: options.cause });
  }
}

const MAX_REPORTED_FIELDS = 50;

export function createValidationError(problems: FieldProblem[]): AppError {
  const details = problems.slice(0, MAX_REPORTED_FIELDS);
  return new AppError(
    'validation_failed',
    `Invalid fields: ${details.map(({ field }) => field).join(', ')}`,
    { details },
  );
}

export const createFieldError = (field: string, problem: string): AppError =>
  createValidationError([{ field, problem }]);
export const createNotFoundError = (): AppError => new AppError('not_found', 'Record not found');

export function requireFound<Row>(row: Row | undefined | null): Row {
  if (row === undefined || row === null) throw createNotFoundError();
  return row;
}

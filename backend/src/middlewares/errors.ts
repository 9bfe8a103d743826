import { type Envelope, ERROR_STATUS } from '@hakobicho/domain/contract/errors';
import { toCamelCase } from 'drizzle-orm/casing';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import { AppError, createFieldError, createValidationError } from '../core/errors';
import { getDatabaseError, FOREIGN_KEY_VIOLATION, isTransientError } from '../database/errors';

function toAppError(error: FastifyError | AppError): AppError {
  if (error instanceof AppError) return error;
  const { statusCode = 500 } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    return createValidationError(
      error.validation.map(({ instancePath, message }) => ({
        field: instancePath.slice(1).replaceAll('/', '.') || 'body',
        problem: message ?? 'invalid',
      })),
    );
  }
  if (statusCode === 413) return new AppError('too_large', 'The request is too large');
  if (statusCode < 500) return createFieldError('body', 'invalid');

  const databaseError = getDatabaseError(error);
  if (databaseError?.code === FOREIGN_KEY_VIOLATION) {
    const field = toCamelCase(databaseError.constraint?.split('.')[1] ?? 'body');
    return new AppError('not_found', `${field} references no record`, {
      details: [{ field, problem: 'unknown_record' }],
    });
  }
  if (isTransientError(error)) return new AppError('unavailable', 'Service temporarily unavailable');
  return new AppError('internal', 'Internal server error');
}

export function createErrorHandler(
  log: Logger,
): (error: FastifyError | AppError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const { code, message, options } = toAppError(error);
    const status = ERROR_STATUS[code];
    // The route's pattern, never its URL, which can hold a token.
    if (status >= 500) log.error({ error, route: `${request.method} ${request.routeOptions.url}` }, message);
    if (options.retryAfterSeconds) reply.header('retry-after', options.retryAfterSeconds);
    const envelope: Envelope<never> = { success: false, error: { code, message, details: options.details } };
    reply.status(status).type('application/json').send(JSON.stringify(envelope));
  };
}

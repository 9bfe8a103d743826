import { type DestinationStream, type Logger, pino } from 'pino';
import type { Settings } from './settings';

/** Leaves out an error's message, where the database and the mail server repeat users' values. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLogger(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: describeError } }, destination);
}

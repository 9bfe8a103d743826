import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const FOREIGN_KEY_VIOLATION = '23503';

function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** True for connection loss, database restart and a full disk: a retry may succeed. */
export function isTransientError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  if ('code' in cause) return /^(08|53|57P|40P01|ECONN|EPIPE|ETIMEDOUT|ENOSPC)/.test(String(cause.code));
  return /Connection terminated|not queryable|timeout exceeded/.test(cause.message);
}

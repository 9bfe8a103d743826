import type { BusinessContext } from '../core/context';
import { createNotFoundError } from '../core/errors';

/** Throws `not_found` when the caller is a driver and the record is another driver's. */
export function assertOwnRecord({ role, user }: BusinessContext, record: { driverUserId: string }): void {
  if (role !== 'admin' && record.driverUserId !== user.id) throw createNotFoundError();
}

/** Overrides the `driverUserId` filter when the caller is a driver. */
export function restrictToOwnRecords<Query extends object>(
  { role, user }: BusinessContext,
  query: Query,
): Query {
  return role === 'admin' ? query : { ...query, driverUserId: user.id };
}

import type { BusinessContext } from '../../core/context';
import { createNotFoundError } from '../../core/errors';

export function isVisibleRecord({ role, user }: BusinessContext, record: { driverUserId: string }): boolean {
  return role === 'admin' || record.driverUserId === user.id;
}

/** Another driver's record is a 404 for a driver. */
export function requireVisible<Row extends { driverUserId: string }>(
  context: BusinessContext,
  row: Row,
): Row {
  if (!isVisibleRecord(context, row)) throw createNotFoundError();
  return row;
}

/** The `driverUserId` filter of a list: a driver always gets their own id. */
export function getDriverFilter({ role, user }: BusinessContext, requestedId?: string): string | undefined {
  return role === 'admin' ? requestedId : user.id;
}

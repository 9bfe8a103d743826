import type { NotificationContent } from '@hakobicho/domain/notifications/content';
import type { Db } from '../../database/connection';
import type { Scope } from '../../database/scope';
import { type AddressedNotification, insertNotifications } from '../../repositories/notifications';

/** Adds notifications for any number of businesses in one statement. `db` may be a transaction. */
export async function notifyInBulk(db: Db, notifications: AddressedNotification[]): Promise<void> {
  if (notifications.length > 0) await insertNotifications(db, notifications);
}

/** Skips each of `userIds` that has never been a member of the business. */
export function notifyUsers(
  { db, businessId }: Scope,
  userIds: string[],
  notification: NotificationContent,
): Promise<void> {
  return notifyInBulk(
    db,
    userIds.map((userId) => ({ ...notification, businessId, userId })),
  );
}

export function notifyAdmins({ db, businessId }: Scope, notification: NotificationContent): Promise<void> {
  return notifyInBulk(db, [{ ...notification, businessId }]);
}

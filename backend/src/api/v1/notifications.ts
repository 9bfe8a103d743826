import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import { createNotFoundError } from '../../core/errors';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../../repositories/notifications';
import { defineEndpoint, type Endpoint } from '../endpoint';

export const notificationEndpoints: Endpoint[] = [
  defineEndpoint(notificationRoutes.list, ({ db, user }, { query }) => listNotifications(db, user.id, query)),
  defineEndpoint(notificationRoutes.unreadCount, async ({ db, user }) => ({
    count: await countUnreadNotifications(db, user.id),
  })),
  defineEndpoint(notificationRoutes.markRead, async ({ db, user, now }, { params }) => {
    const isFound = await markNotificationRead(db, user.id, params.id, now().toISOString());
    if (!isFound) throw createNotFoundError();
  }),
  defineEndpoint(notificationRoutes.markAllRead, ({ db, user, now }) =>
    markAllNotificationsRead(db, user.id, now().toISOString()),
  ),
];

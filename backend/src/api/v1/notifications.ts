import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import { createNotFoundError } from '../../core/errors';
import {
  getUnreadSummary,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  markTargetRead,
} from '../../repositories/notifications';
import { getDeviceSchedule } from '../../services/notifications/reminders';
import { defineEndpoint, type Endpoint } from '../endpoint';

export const notificationEndpoints: Endpoint[] = [
  defineEndpoint(notificationRoutes.list, ({ db, user }, { query }) => listNotifications(db, user.id, query)),
  defineEndpoint(notificationRoutes.unreadCount, ({ db, user }) => getUnreadSummary(db, user.id)),
  defineEndpoint(notificationRoutes.markRead, async ({ db, user, now }, { params }) => {
    const isFound = await markNotificationRead(db, user.id, params.id, now().toISOString());
    if (!isFound) throw createNotFoundError();
  }),
  defineEndpoint(notificationRoutes.markAllRead, ({ db, user, now }) =>
    markAllNotificationsRead(db, user.id, now().toISOString()),
  ),
  defineEndpoint(notificationRoutes.markTargetRead, ({ db, user, now }, { body }) =>
    markTargetRead(db, user.id, body, now().toISOString()),
  ),
  defineEndpoint(notificationRoutes.listReminders, (context, { query }) =>
    getDeviceSchedule(context, query.language),
  ),
];

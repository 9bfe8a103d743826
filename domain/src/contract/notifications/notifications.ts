import { z } from 'zod';
import { LANGUAGES } from '../auth';
import { id, queryBoolean, text } from '../fields';
import { pageQuery, pageSchema } from '../records';
import { noReply } from '../route';

export const notificationTarget = z.object({
  businessId: id,
  targetRoute: text(100),
  targetId: text(100).nullable().default(null),
});
export type NotificationTarget = z.output<typeof notificationTarget>;

const message = z.object({
  title: z.string(),
  body: z.string(),
  businessId: z.string(),
  targetRoute: z.string(),
  targetId: z.string().nullable(),
});

const scheduledReminder = message.extend({ fireAt: z.string() });
export type ScheduledReminder = z.output<typeof scheduledReminder>;

const notification = message.extend({
  id: z.string(),
  type: z.string(),
  readAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Notification = z.output<typeof notification>;

const language = z.enum(LANGUAGES).default('ja');
const listQuery = pageQuery.extend({ language, unread: queryBoolean.default(false) });
export type NotificationListQuery = z.output<typeof listQuery>;

/** A user has one list, across all of their businesses. */
export const notificationRoutes = {
  list: {
    method: 'GET',
    path: '/notifications',
    access: 'user',
    query: listQuery,
    reply: pageSchema(notification),
  },
  unreadCount: {
    method: 'GET',
    path: '/notifications/unread-count',
    access: 'user',
    reply: z.object({ count: z.number() }),
  },
  markRead: { method: 'POST', path: '/notifications/:id/read', access: 'user', reply: noReply },
  markAllRead: { method: 'POST', path: '/notifications/read', access: 'user', reply: noReply },
} as const;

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

const unreadSummary = z.object({
  count: z.number(),
  /** The `createdAt` of the newest unread notification. */
  latestAt: z.string().nullable(),
});
export type UnreadSummary = z.output<typeof unreadSummary>;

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
    reply: unreadSummary,
  },
  markRead: { method: 'POST', path: '/notifications/:id/read', access: 'user', reply: noReply },
  markAllRead: { method: 'POST', path: '/notifications/read', access: 'user', reply: noReply },
  /** For a tapped reminder, which the device scheduled before its list entry had an id. */
  markTargetRead: {
    method: 'POST',
    path: '/notifications/read-by-target',
    access: 'user',
    body: notificationTarget,
    reply: noReply,
  },
  listReminders: {
    method: 'GET',
    path: '/reminders',
    access: 'user',
    query: z.object({ language }),
    reply: z.array(scheduledReminder),
  },
} as const;

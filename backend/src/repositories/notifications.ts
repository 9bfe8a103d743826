import type {
  Notification,
  NotificationListQuery,
  NotificationTarget,
  UnreadSummary,
} from '@hakobicho/domain/contract/notifications/notifications';
import type { Page } from '@hakobicho/domain/contract/records';
import type { Instant } from '@hakobicho/domain/dates';
import type { NotificationContent } from '@hakobicho/domain/notifications/content';
import { and, count, desc, eq, isNull, max, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { prepareQuery } from '../database/prepared';
import { memberships } from '../models/businesses';
import { notifications } from '../models/notifications';
import { toPage } from './records';

export interface AddressedNotification extends NotificationContent {
  businessId: string;
  /** A member of the business. Without it, every active admin is a recipient. */
  userId?: string;
}

const { id, userId, readAt, createdAt } = notifications;

export async function insertNotifications(db: Db, items: AddressedNotification[]): Promise<void> {
  await db.execute(sql`
    insert into ${notifications} (business_id, user_id, type, title, body, target_route, target_id, deduplication_key)
    select member.business_id, member.user_id, type, title, body, "targetRoute", "targetId", "deduplicationKey"
    from json_to_recordset(${JSON.stringify(items)}) as given(
      "businessId" uuid, "userId" uuid, type text, title jsonb, body jsonb,
      "targetRoute" text, "targetId" text, "deduplicationKey" text)
    join ${memberships} member on member.business_id = "businessId"
      and coalesce(member.user_id = "userId", member.role = 'admin' and member.status = 'active')
    -- A fixed order prevents deadlocks between concurrent inserts of the same keys.
    order by member.business_id, "deduplicationKey", member.user_id
    on conflict do nothing`);
}

const prepareListQuery = (hasCursor: boolean) =>
  prepareQuery((db) =>
    db
      .select()
      .from(notifications)
      .where(
        and(
          eq(userId, sql.placeholder('userId')),
          sql`(${readAt} is null or not ${sql.placeholder('unread')})`,
          hasCursor
            ? sql`(${createdAt}, ${id}) < (select created_at, id from ${notifications} where id = ${sql.placeholder('cursor')})`
            : undefined,
        ),
      )
      .orderBy(desc(createdAt), desc(id))
      .limit(sql.placeholder('limit')),
  );
const firstPageQuery = prepareListQuery(false);
const nextPageQuery = prepareListQuery(true);

export async function listNotifications(
  db: Db,
  recipientId: string,
  { language, unread, cursor, limit }: NotificationListQuery,
): Promise<Page<Notification>> {
  const query = cursor ? nextPageQuery : firstPageQuery;
  const rows = await query(db).execute({ userId: recipientId, unread, cursor, limit: limit + 1 });
  return toPage(
    rows.map((row) => ({ ...row, title: row.title[language], body: row.body[language] })),
    limit,
  );
}

const unreadSummaryQuery = prepareQuery((db) =>
  db
    .select({ count: count(), latestAt: max(createdAt) })
    .from(notifications)
    .where(and(eq(userId, sql.placeholder('userId')), isNull(readAt))),
);

export async function getUnreadSummary(db: Db, recipientId: string): Promise<UnreadSummary> {
  const [row] = await unreadSummaryQuery(db).execute({ userId: recipientId });
  return row ?? { count: 0, latestAt: null };
}

/** Returns false when `recipientId` has no notification `notificationId`. Keeps an earlier `readAt`. */
export async function markNotificationRead(
  db: Db,
  recipientId: string,
  notificationId: string,
  timestamp: Instant,
): Promise<boolean> {
  const rows = await db
    .update(notifications)
    .set({ readAt: sql`coalesce(${readAt}, ${timestamp})` })
    .where(and(eq(userId, recipientId), eq(id, notificationId)))
    .returning({ id });
  return rows.length > 0;
}

export async function markAllNotificationsRead(
  db: Db,
  recipientId: string,
  timestamp: Instant,
): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: timestamp })
    .where(and(eq(userId, recipientId), isNull(readAt)));
}

export async function markTargetRead(
  db: Db,
  recipientId: string,
  target: NotificationTarget,
  timestamp: Instant,
): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: timestamp })
    .where(
      and(
        eq(userId, recipientId),
        isNull(readAt),
        eq(notifications.businessId, target.businessId),
        eq(notifications.targetRoute, target.targetRoute),
        sql`${notifications.targetId} is not distinct from ${target.targetId}`,
      ),
    );
}

import {
  type Notification,
  notificationRoutes,
} from '@hakobicho/domain/contract/notifications/notifications';
import type { Instant } from '@hakobicho/domain/dates';
import { REMINDER_TYPE_SUFFIX } from '@hakobicho/domain/notifications/content';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { callApi } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { getLanguage } from '../../i18n/defineMessages';
import { getDeviceServices } from '../../services/device';
import { useSession } from '../../store/session';
import { showToast } from '../../store/toast';
import { getAppearance } from './appearance';
import { canShowNotifications } from './pushPermission';
import { useUnreadSummary } from './useUnreadCount';

const MAX_BANNER_COUNT = 3;
const EPOCH = new Date(0).toISOString();

const isUrgent = ({ type }: Notification): boolean => getAppearance(type).tone === 'danger';

async function showSystemBanners(notifications: Notification[]): Promise<void> {
  // The device has already shown each reminder from its own schedule.
  const events = notifications.filter(({ type }) => !type.endsWith(REMINDER_TYPE_SUFFIX));
  await Promise.all(
    events.slice(0, MAX_BANNER_COUNT).map((event) => getDeviceServices().push.showNow(event)),
  );
}

async function announceNotificationsAfter(timestamp: Instant): Promise<void> {
  // A new notification means that someone else changed data that may be on screen or in the schedule.
  void queryClient.invalidateQueries();
  const query = { language: getLanguage(), unread: true };
  const { items } = await callApi(notificationRoutes.list, { query }, { isBackground: true });
  const permission = await getDeviceServices().push.getPermission();
  if (!useSession.getState().account) return;
  const newItems = items.filter(({ createdAt }) => createdAt > timestamp);
  const urgentFirst = [...newItems.filter(isUrgent), ...newItems.filter((item) => !isUrgent(item))];
  if (canShowNotifications(permission)) return showSystemBanners(urgentFirst);
  const [first] = urgentFirst;
  if (first) showToast(first.title, isUrgent(first) ? 'danger' : 'info');
}

/** Announces notifications that arrive while the app is running: as system banners, or else as a toast. */
export function NotificationAnnouncer(): null {
  const summary = useUnreadSummary();
  const latestAt = summary && (summary.latestAt ?? EPOCH);
  const announcedUntil = useRef<Instant>(undefined);
  const { mutate: announce } = useMutation({ mutationFn: announceNotificationsAfter });

  useEffect(() => {
    if (latestAt === undefined) return;
    announcedUntil.current ??= latestAt;
    if (latestAt <= announcedUntil.current) return;
    announce(announcedUntil.current);
    announcedUntil.current = latestAt;
  }, [latestAt, announce]);

  return null;
}

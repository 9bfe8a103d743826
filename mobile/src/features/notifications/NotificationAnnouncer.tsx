import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import type { Instant } from '@hakobicho/domain/dates';
import { REMINDER_TYPE_SUFFIX } from '@hakobicho/domain/notifications/content';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { callApi } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { getLanguage } from '../../i18n/defineMessages';
import { getDeviceServices } from '../../services/device';
import { useSession } from '../../store/session';
import { useUnreadSummary } from './useUnreadCount';

const MAX_BANNER_COUNT = 3;
const EPOCH = new Date(0).toISOString();

async function announceNotificationsAfter(timestamp: Instant): Promise<void> {
  // A new notification means that someone else changed data that may be on screen or in the schedule.
  void queryClient.invalidateQueries();
  const query = { language: getLanguage(), unread: true };
  const { items } = await callApi(notificationRoutes.list, { query }, { isBackground: true });
  if (!useSession.getState().account) return;
  // The device has already shown each reminder from its own schedule.
  const newItems = items.filter(
    ({ createdAt, type }) => createdAt > timestamp && !type.endsWith(REMINDER_TYPE_SUFFIX),
  );
  await Promise.all(
    newItems.slice(0, MAX_BANNER_COUNT).map((item) => getDeviceServices().push.showNow(item)),
  );
}

/** Shows a system banner for each notification that arrives while the app is running. */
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

import {
  notificationRoutes,
  type UnreadSummary,
} from '@hakobicho/domain/contract/notifications/notifications';
import { useApiQuery } from '../../api/queries';

const POLL_INTERVAL_MS = 15_000;
const MAX_BADGE_COUNT = 99;

export function useUnreadSummary(): UnreadSummary | undefined {
  return useApiQuery(notificationRoutes.unreadCount, {}, { refetchInterval: POLL_INTERVAL_MS }).data;
}

export function useUnreadCount(): number {
  return useUnreadSummary()?.count ?? 0;
}

export function formatBadgeCount(unreadCount: number): string {
  return unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);
}

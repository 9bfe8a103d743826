import type { ReplyOf } from '@hakobicho/domain/contract/route';
import { boardRoutes, type BoardStatus } from '@hakobicho/domain/contract/team/board';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/queries';
import type { BadgeProps } from '../../components/Badge';
import { t } from '../../i18n/messages/board';

const POLL_INTERVAL_MS = 30_000;

const STATUS_STYLES: Record<BoardStatus, Omit<BadgeProps, 'label'>> = {
  failed: { tone: 'danger', icon: 'alert-circle' },
  not_checked_in: { tone: 'caution', icon: 'time-outline' },
  declined: { tone: 'danger', icon: 'close-circle-outline' },
  returned: { tone: 'caution', icon: 'flag-outline' },
  out: { tone: 'info', icon: 'car-outline' },
  checked_in: { tone: 'info', icon: 'checkmark' },
  scheduled: { tone: 'muted', icon: 'calendar-outline' },
  finished: { tone: 'success', icon: 'checkmark-circle-outline' },
  off: { tone: 'muted' },
};

export function getStatusBadge(status: BoardStatus): BadgeProps {
  return { ...STATUS_STYLES[status], label: t(`status.${status}`) };
}

export function useBoard({ enabled = true } = {}): UseQueryResult<ReplyOf<typeof boardRoutes.get>> {
  return useApiQuery(boardRoutes.get, {}, { enabled, refetchInterval: POLL_INTERVAL_MS });
}

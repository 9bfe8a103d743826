import type { InquirySummary } from '@hakobicho/domain/contract/team/inquiries';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { t } from '../../i18n/messages/inquiries';
import { useMembership } from '../../store/session';

export function InquiryBadge({ inquiry }: { inquiry: InquirySummary }): ReactNode {
  const role = useMembership()?.role ?? 'driver';
  if (inquiry.status === 'closed')
    return <Badge tone="success" icon="checkmark-circle-outline" label={t('closed')} />;
  if (inquiry.lastMessage.userId === inquiry.driverUserId)
    return <Badge tone="caution" icon="time-outline" label={t(`unanswered.${role}`)} />;
  return <Badge tone="info" icon="chatbubble-outline" label={t(`answered.${role}`)} />;
}

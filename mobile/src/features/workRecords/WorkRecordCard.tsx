import type { AssignmentOption, WorkRecord } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { formatNumber, formatYen } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { RecordCard } from '../../components/RecordCard';
import { formatShortDay } from '../../i18n/format';
import { t } from '../../i18n/messages/workRecords';
import { useMembership } from '../../store/session';
import { QueueBadge } from '../queue/QueueStatus';
import { useMemberNames } from '../team/useMembers';
import { useAssignmentLookup } from './useWorkOptions';

function formatQuantities(
  { deliveries, hours, runs, tolls }: WorkRecord,
  assignment?: AssignmentOption,
): string {
  const parts = [
    assignment?.unit === 'run' && t('runCount', { value: runs }),
    deliveries > 0 && t('deliveryCount', { value: formatNumber(deliveries) }),
    hours > 0 && t('hourCount', { value: hours }),
    tolls > 0 && t('tollAmount', { value: formatYen(tolls) }),
  ];
  return parts.filter(Boolean).join('・');
}

export function WorkRecordCard({ record, onPress }: { record: WorkRecord; onPress?: () => void }): ReactNode {
  const assignment = useAssignmentLookup()(record.assignmentId);
  const driverName = useMemberNames()(record.driverUserId);
  const isAdmin = useMembership()?.role === 'admin';
  const day = formatShortDay(record.date);
  return (
    <RecordCard
      title={isAdmin ? `${day} ${driverName}` : day}
      subtitle={[assignment?.name ?? t('noAssignment'), formatQuantities(record, assignment)]
        .join('\n')
        .trim()}
      trailing={
        record.isLocked ? (
          <Badge tone="muted" icon="lock-closed-outline" label={t('locked')} />
        ) : (
          <QueueBadge recordId={record.id} />
        )
      }
      onPress={onPress}
    />
  );
}

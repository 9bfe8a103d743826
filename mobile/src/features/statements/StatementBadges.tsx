import type { Statement } from '@hakobicho/domain/contract/monthEnd/statements';
import { getToday } from '@hakobicho/domain/dates';
import { getStatementStage, type StatementStage } from '@hakobicho/domain/monthEnd/statement';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Box } from '../../components/Box';
import { t } from '../../i18n/messages/statements';
import { useMembership } from '../../store/session';

const STYLES: Record<StatementStage, Omit<BadgeProps, 'label'>> = {
  draft: { tone: 'muted', icon: 'create-outline' },
  awaiting: { tone: 'info', icon: 'paper-plane-outline' },
  questioned: { tone: 'caution', icon: 'chatbubble-outline' },
  confirmed: { tone: 'success', icon: 'checkmark-circle-outline' },
  deemed: { tone: 'success', icon: 'time-outline' },
  void: { tone: 'muted', icon: 'close-circle-outline' },
};

export function StatementBadges({ statement }: { statement: Statement }): ReactNode {
  const stage = getStatementStage(statement, getToday());
  const needsReply = useMembership()?.role === 'driver' && stage === 'awaiting';
  return (
    <Box className="gap-1 self-start">
      {needsReply ? (
        <Badge tone="caution" icon="time-outline" label={t('needsReply')} />
      ) : (
        <Badge {...STYLES[stage]} label={t(`stage.${stage}`)} />
      )}
      {statement.paidDate !== null && <Badge tone="success" icon="cash-outline" label={t('filter.paid')} />}
    </Box>
  );
}

import type { ContractSummary } from '@hakobicho/domain/contract/contracts/contracts';
import { type ContractState, getContractState } from '@hakobicho/domain/contracts/status';
import { getJstDay } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../components/Badge';
import { RecordCard } from '../../components/RecordCard';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/contracts';

const BADGE_STYLES: Record<ContractState, Omit<BadgeProps, 'label'>> = {
  draft: { tone: 'muted', icon: 'create-outline' },
  sent: { tone: 'caution', icon: 'time-outline' },
  signed: { tone: 'success', icon: 'checkmark-circle-outline' },
  declined: { tone: 'danger', icon: 'close-circle-outline' },
  withdrawn: { tone: 'muted', icon: 'arrow-undo-outline' },
};

export function ContractBadge({ contract }: { contract: ContractSummary }): ReactNode {
  const state = getContractState(contract);
  return <Badge {...BADGE_STYLES[state]} label={t(`state.${state}`)} />;
}

interface Props {
  contract: ContractSummary;
  otherPartyName: string;
  onPress: () => void;
}

export function ContractCard({ contract, otherPartyName, onPress }: Props): ReactNode {
  const changedAt = contract.signedAt ?? contract.declinedAt ?? contract.withdrawnAt ?? contract.sentAt;
  return (
    <RecordCard
      title={otherPartyName}
      subtitle={changedAt ? `${contract.title}\n${formatDay(getJstDay(changedAt))}` : contract.title}
      trailing={<ContractBadge contract={contract} />}
      onPress={onPress}
    />
  );
}

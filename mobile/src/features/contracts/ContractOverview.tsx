import type { SharedContract } from '@hakobicho/domain/contract/contracts/contracts';
import type { FileReply } from '@hakobicho/domain/contract/route';
import type { ReactNode } from 'react';
import { Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { type DetailRow, DetailRows } from '../../components/DetailRows';
import { FileActions } from '../../components/FileActions';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatInstant } from '../../i18n/format';
import { t } from '../../i18n/messages/contracts';
import { ContractBadge } from './ContractCard';

const TIMESTAMP_FIELDS = ['sentAt', 'signedAt', 'declinedAt', 'withdrawnAt'] as const;

interface Props {
  contract: SharedContract;
  otherPartyRows: DetailRow[];
  fetchPdf: () => Promise<FileReply>;
}

export function ContractOverview({ contract, otherPartyRows, fetchPdf }: Props): ReactNode {
  const timestampRows = TIMESTAMP_FIELDS.map((field) => ({
    label: t(field),
    value: contract[field] && formatInstant(contract[field]),
  }));
  return (
    <Card>
      <Row>
        <Text variant="title" className="flex-1">
          {contract.title}
        </Text>
        <ContractBadge contract={contract} />
      </Row>
      <DetailRows rows={[...otherPartyRows, ...timestampRows]} />
      {contract.status === 'declined' && (
        <Notice tone="caution" message={t('declinedBecause', { reason: contract.declineReason })} />
      )}
      <FileActions fetchFile={fetchPdf} />
    </Card>
  );
}

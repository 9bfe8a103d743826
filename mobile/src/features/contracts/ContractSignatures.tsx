import type { SharedContract } from '@hakobicho/domain/contract/contracts/contracts';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Card, Section } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatInstant } from '../../i18n/format';
import { t } from '../../i18n/messages/contracts';
import { SignatureImage } from './SignatureImage';

interface SignatureRowProps {
  signer: SharedContract['signer'];
  path: string | null;
  signedAt: string | null;
}

function SignatureRow({ signer, path, signedAt }: SignatureRowProps): ReactNode {
  if (!signer || !path || !signedAt) return null;
  return (
    <Row className="border-b border-line pb-3">
      <SignatureImage path={path} label={t('signatureOf', { name: signer.name })} className="w-32" />
      <Box className="flex-1">
        <Text variant="strong">{signer.name}</Text>
        <Text variant="caption">{signer.email}</Text>
        <Text variant="caption">{formatInstant(signedAt)}</Text>
      </Box>
    </Row>
  );
}

export function ContractSignatures({ contract }: { contract: SharedContract }): ReactNode {
  return (
    <Section title={t('signatures')}>
      <Card>
        <SignatureRow
          signer={contract.sender}
          path={contract.senderSignatureImage}
          signedAt={contract.sentAt}
        />
        <SignatureRow signer={contract.signer} path={contract.signatureImage} signedAt={contract.signedAt} />
        <Box>
          <Text variant="caption">{t('textHash')}</Text>
          <Text selectable className="text-xs">
            {contract.textHash}
          </Text>
        </Box>
      </Card>
    </Section>
  );
}

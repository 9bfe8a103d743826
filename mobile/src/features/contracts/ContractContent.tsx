import type { SharedContract } from '@hakobicho/domain/contract/contracts/contracts';
import { type Clause, splitClauses } from '@hakobicho/domain/contracts/clauses';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/contracts';
import { ContractSignatures } from './ContractSignatures';

function ClauseView({ clause, onEdit }: { clause: Clause; onEdit?: () => void }): ReactNode {
  const { heading, text } = clause;
  return (
    <Box className="gap-1">
      {heading !== '' && (
        <Row className={onEdit && '-my-2 -mr-2'}>
          <Text variant="strong" role="heading" className="flex-1 text-accent">
            {heading}
          </Text>
          {onEdit && (
            <IconButton
              icon="create-outline"
              color="muted"
              label={t('editClause', { heading })}
              onPress={onEdit}
            />
          )}
        </Row>
      )}
      <Text selectable>{text}</Text>
    </Box>
  );
}

interface Props {
  contract: SharedContract;
  /** Given for a draft. `clauseIndex` is omitted for the whole body. */
  onEditText?: (clauseIndex?: number) => void;
}

export function ContractContent({ contract, onEditText }: Props): ReactNode {
  const editBodyButton = onEditText && (
    <Button label={t('editBody')} variant="text" onPress={() => onEditText()} />
  );
  return (
    <>
      <Section title={t('keyTerms')}>
        <Card>
          {contract.keyTerms.map(([label, value], index) => (
            <Box key={label} className={index > 0 && 'border-t border-line pt-3'}>
              <Text variant="caption">{label}</Text>
              <Text selectable>{value}</Text>
            </Box>
          ))}
        </Card>
      </Section>
      <Section title={t('clauses')} action={editBodyButton}>
        <Card className="gap-5">
          {splitClauses(contract.body).map((clause, index) => (
            <ClauseView key={index} clause={clause} onEdit={onEditText && (() => onEditText(index))} />
          ))}
        </Card>
      </Section>
      {contract.status !== 'draft' && <ContractSignatures contract={contract} />}
    </>
  );
}

import { type PendingAction, pendingActionRoutes } from '@hakobicho/domain/contract/assistant/actions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { translateProblem } from '../../i18n/errors';
import { t } from '../../i18n/messages/assistant';
import { tCommon } from '../../i18n/messages/common';
import { ActionDetails } from './ActionDetails';

const KINDS = {
  draft_invoice: { icon: 'document-text-outline', recordScreen: 'InvoiceDetail' },
  add_expense: { icon: 'receipt-outline', recordScreen: 'ExpenseForm' },
  record_payment: { icon: 'cash-outline', recordScreen: 'InvoiceDetail' },
  draft_notice: { icon: 'mail-outline', recordScreen: 'ClientForm' },
} as const;

const STATUS_TONES = {
  incomplete: 'caution',
  proposed: 'caution',
  confirmed: 'success',
  cancelled: 'muted',
  failed: 'danger',
} as const;

export function ActionCard({ storedAction }: { storedAction: PendingAction }): ReactNode {
  const navigation = useNavigation();
  const decision = useAction((choice: 'confirm' | 'cancel') =>
    mutateApi(pendingActionRoutes[choice], { params: { id: storedAction.id } }),
  );
  // The reply shows the outcome before the history has been refetched.
  const action = storedAction.status === 'proposed' ? (decision.data ?? storedAction) : storedAction;
  const { kind, status, isComplete, failureCode, recordId } = action;
  const isOpen = status === 'proposed';
  const displayStatus = isOpen && !isComplete ? 'incomplete' : status;

  return (
    <Card role="group" aria-label={t(`title.${kind}`)} className={isOpen && 'border-accent'}>
      <Row className="gap-2">
        <IconTile name={KINDS[kind].icon} size={36} tone={status === 'cancelled' ? 'muted' : 'accent'} />
        <Text variant="strong" className="flex-1">
          {t(`title.${kind}`)}
        </Text>
        <Row>
          <Badge label={t(`status.${displayStatus}`)} tone={STATUS_TONES[displayStatus]} />
        </Row>
      </Row>
      {status !== 'cancelled' && <ActionDetails proposal={action} />}
      {failureCode !== null && <Notice tone="danger" message={translateProblem(failureCode)} />}
      {displayStatus === 'incomplete' && <Text variant="caption">{t('incompleteHint')}</Text>}
      {isOpen && (
        <Row className="items-stretch gap-2">
          <Button
            variant="secondary"
            label={tCommon('cancel')}
            disabled={decision.isPending}
            onPress={() => decision.mutate('cancel')}
            className="flex-1"
          />
          <Button
            label={t('confirm')}
            disabled={!isComplete || decision.isPending}
            isLoading={decision.isPending && decision.variables === 'confirm'}
            onPress={() => decision.mutate('confirm')}
            className="flex-1"
          />
        </Row>
      )}
      {recordId !== null && (
        <Button
          variant="tinted"
          label={t(`open.${kind}`)}
          onPress={() => navigation.navigate(KINDS[kind].recordScreen, { id: recordId })}
        />
      )}
    </Card>
  );
}

import { type Statement, statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { t as tInvoices } from '../../i18n/messages/invoices';
import { t } from '../../i18n/messages/statements';
import { StatementContent } from './StatementContent';

interface ReasonButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'variant'> {
  dialog: { title: string; message?: string };
  onConfirm: (reason: string) => Promise<unknown>;
}

/** Asks for confirmation and a reason for the history before it acts. */
function ReasonButton({ dialog, onConfirm, ...button }: ReasonButtonProps): ReactNode {
  const action = useConfirmedAction(
    { ...dialog, confirmLabel: button.label, hasReasonField: true },
    onConfirm,
  );
  return <Button {...button} {...action} />;
}

export function SentStatementView({ statement }: { statement: Statement }): ReactNode {
  const navigation = useNavigation();
  const params = { id: statement.id };
  const isUnpaid = statement.voidedAt === null && statement.paidDate === null;
  const exportWarning = statement.transferDate ? `\n${t('exportedWarning')}` : '';

  async function reissueStatement(reason: string): Promise<void> {
    const { id } = await mutateApi(statementRoutes.reissue, { params, query: { reason } });
    navigation.dispatch(StackActions.replace('StatementDetail', { id }));
  }

  return (
    <Screen
      title={t('statement')}
      isRefreshable
      footer={
        isUnpaid && (
          <Button
            label={t('openTransfers')}
            onPress={() => navigation.navigate('Transfers', undefined, { pop: true })}
          />
        )
      }
    >
      <StatementContent statement={statement} />
      {isUnpaid && (
        <>
          <ReasonButton
            label={t('reissue')}
            icon="refresh-outline"
            variant="secondary"
            dialog={{ title: t('reissueTitle'), message: t('reissueMessage') + exportWarning }}
            onConfirm={reissueStatement}
          />
          <ReasonButton
            label={tInvoices('void')}
            icon="close-circle-outline"
            variant="dangerText"
            dialog={{ title: t('voidTitle'), message: t('voidMessage') + exportWarning }}
            onConfirm={(reason) => mutateApi(statementRoutes.void, { params, query: { reason } })}
          />
        </>
      )}
      {statement.paidDate !== null && (
        <ReasonButton
          label={t('reversePayment')}
          icon="arrow-undo-outline"
          variant="dangerText"
          dialog={{ title: t('reversePaymentTitle') }}
          onConfirm={(reason) => mutateApi(statementRoutes.reversePayment, { params, query: { reason } })}
        />
      )}
    </Screen>
  );
}

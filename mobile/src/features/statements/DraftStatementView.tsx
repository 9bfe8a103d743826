import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import { type Statement, statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/form/DeleteButton';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { tError } from '../../i18n/errors';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/statements';
import { showToast } from '../../store/toast';
import { DueDateWarning } from './DueDateWarning';
import { StatementContent } from './StatementContent';

export function DraftStatementView({ statement }: { statement: Statement }): ReactNode {
  const navigation = useNavigation();
  const params = { id: statement.id };
  const payeeParams = { userId: statement.driverUserId };
  const profile = useApiQuery(payeeRoutes.profile, { params: payeeParams }).data;
  const isNegative = statement.total < 0;
  const editAction = { label: tCommon('edit'), onPress: () => navigation.navigate('StatementForm', params) };
  const sending = useConfirmedAction(
    { title: t('sendTitle'), message: t('sendMessage'), confirmLabel: t('send'), isDestructive: false },
    async () => {
      await mutateApi(statementRoutes.send, { params });
      showToast(t('sent'));
    },
  );

  return (
    <Screen
      title={t('statement')}
      headerRight={<IconButton icon="create-outline" color="accent" {...editAction} />}
      footer={<Button label={t('send')} disabled={isNegative} {...sending} />}
    >
      {isNegative && <Notice tone="danger" message={tError('statement_negative')} action={editAction} />}
      <DueDateWarning {...statement} />
      {profile?.invoiceRegNo === null && <Notice tone="info" message={t('unregisteredDriver')} />}
      <StatementContent statement={statement} />
      <Button
        label={t('payTerms')}
        icon="options-outline"
        variant="secondary"
        onPress={() => navigation.navigate('PayeeSettings', payeeParams)}
      />
      <DeleteButton
        message={t('deleteDraft')}
        deleteRecord={() => mutateApi(statementRoutes.remove, { params })}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}

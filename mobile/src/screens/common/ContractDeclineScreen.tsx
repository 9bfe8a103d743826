import { declineInput, receivedContractRoutes } from '@hakobicho/domain/contract/contracts/receivedContracts';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t } from '../../i18n/messages/contracts';
import type { ScreenProps } from '../../types/navigation';

export function ContractDeclineScreen({ route: { params } }: ScreenProps<'ContractDecline'>): ReactNode {
  const form = useSchemaForm(declineInput, { reason: '' });
  return (
    <FormScreen
      title={t('declineTitle')}
      form={form}
      submitLabel={t('decline')}
      successMessage={t('declined')}
      onSubmit={(body) => mutateApi(receivedContractRoutes.decline, { params, body })}
    >
      <Card>
        <TextField
          control={form.control}
          name="reason"
          label={t('declineReason')}
          hint={t('declineHint')}
          multiline
          isRequired
        />
      </Card>
    </FormScreen>
  );
}

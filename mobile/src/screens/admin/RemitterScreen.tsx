import { type Remitter, remitterInput, transferRoutes } from '@hakobicho/domain/contract/monthEnd/transfers';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { mutateApi } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { FormLoader } from '../../components/form/RecordLoader';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { BankAccountFields, BLANK_ACCOUNT } from '../../features/transfers/BankAccountFields';
import { t } from '../../i18n/messages/transfers';

function RemitterForm({ remitter }: { remitter: Remitter | null }): ReactNode {
  const form = useSchemaForm(remitterInput, remitter ?? { remitterCode: '', bankAccount: BLANK_ACCOUNT });
  return (
    <FormScreen
      title={t('remitter')}
      form={form}
      onSubmit={(body) => mutateApi(transferRoutes.setRemitter, { body })}
    >
      <Card>
        <TextField
          control={form.control}
          name="remitterCode"
          label={t('remitterCode')}
          hint={t('remitterCodeHint')}
          keyboard="integer"
          isRequired
        />
      </Card>
      <FormProvider {...form}>
        <BankAccountFields />
      </FormProvider>
    </FormScreen>
  );
}

export function RemitterScreen(): ReactNode {
  return (
    <FormLoader title={t('remitter')} query={useApiQuery(transferRoutes.pending, {})}>
      {({ remitter }) => <RemitterForm remitter={remitter} />}
    </FormLoader>
  );
}

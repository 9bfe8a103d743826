import { BILLING_METHODS, type Client, clientRoutes } from '@hakobicho/domain/contract/clients';
import { DEFAULT_TERMS } from '@hakobicho/domain/invoicing/terms';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { mutateApi } from '../../api/mutations';
import { Card, Section } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t as tBusiness } from '../../i18n/messages/business';
import { t } from '../../i18n/messages/clients';
import { ArchivedNotice } from '../business/ArchivedNotice';
import { getHonorificOptions } from './options';
import { TermsFields } from './TermsFields';

export function ClientForm({ client }: { client: Client | undefined }): ReactNode {
  const form = useSchemaForm(
    clientRoutes.update.body,
    client ?? { honorific: 'onchu', billingMethod: 'invoice', ...DEFAULT_TERMS },
  );
  const { saveRecord, deletion } = useRecordEditor(clientRoutes, client?.id, tBusiness('archiveOnDelete'));
  const { control } = form;
  return (
    <FormScreen title={t(client ? 'edit' : 'add')} form={form} onSubmit={saveRecord} deletion={deletion}>
      {client?.archivedAt && (
        <ArchivedNotice
          restoreRecord={() => mutateApi(clientRoutes.restore, { params: { id: client.id } })}
        />
      )}
      <Card>
        <TextField control={control} name="name" label={t('name')} isRequired />
        <ChoiceField
          control={control}
          name="honorific"
          label={t('honorific')}
          options={getHonorificOptions()}
        />
        <TextField control={control} name="address" label={t('address')} />
        <TextField control={control} name="email" label={t('email')} keyboard="email" />
      </Card>
      <Section title={t('terms')}>
        <Card>
          <FormProvider {...form}>
            <TermsFields />
          </FormProvider>
          <ChoiceField
            control={control}
            name="billingMethod"
            label={t('billingMethod')}
            hint={t('billingMethodHint')}
            options={BILLING_METHODS.map((value) => ({ value, label: t(`billingMethod.${value}`) }))}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

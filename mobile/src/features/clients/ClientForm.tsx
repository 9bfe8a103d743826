import { type Client, clientRoutes } from '@hakobicho/domain/contract/clients';
import { DEFAULT_TERMS } from '@hakobicho/domain/invoicing/terms';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { Card, Section } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FieldRow } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t as tBusiness } from '../../i18n/messages/business';
import { t } from '../../i18n/messages/clients';
import { ArchivedNotice } from '../business/ArchivedNotice';
import { getDayNumberOptions, getHonorificOptions, getMonthOffsetOptions } from './options';

export function ClientForm({ client }: { client: Client | undefined }): ReactNode {
  const form = useSchemaForm(clientRoutes.update.body, client ?? { honorific: 'onchu', ...DEFAULT_TERMS });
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
          <SelectField
            control={control}
            name="closingDay"
            label={t('closingDay')}
            options={getDayNumberOptions()}
          />
          <FieldRow>
            <SelectField
              control={control}
              name="paymentMonths"
              label={t('paymentMonths')}
              options={getMonthOffsetOptions()}
              className="flex-1"
            />
            <SelectField
              control={control}
              name="paymentDay"
              label={t('paymentDay')}
              options={getDayNumberOptions()}
              className="flex-1"
            />
          </FieldRow>
        </Card>
      </Section>
    </FormScreen>
  );
}

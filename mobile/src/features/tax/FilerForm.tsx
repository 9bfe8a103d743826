import { etaxInput } from '@hakobicho/domain/contract/tax/filer';
import { taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { mutateApi } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Card } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { CheckboxField } from '../../components/form/CheckboxField';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { t } from '../../i18n/messages/tax';
import { useAccount } from '../../store/session';
import { BirthDateField } from './fields';
import type { TaxFormProps } from './TaxReturnLoader';

export function FilerForm({ taxReturn: { year, filer } }: TaxFormProps): ReactNode {
  const displayName = useAccount()?.displayName;
  const form = useSchemaForm(etaxInput, { name: displayName, ...filer, isConfirmed: false });
  const { control } = form;
  const { errors } = useFormState({ control });
  const taxOffices = useApiQuery(taxRoutes.taxOffices, {});
  return (
    <FormScreen
      title={t('filerTitle')}
      form={form}
      onSubmit={(body) => mutateApi(taxRoutes.generateEtax, { params: { year: String(year) }, body })}
      submitLabel={t('generateEtax')}
      successMessage={t('etaxGenerated')}
    >
      <Notice tone="info" message={t('filerNotice')} />
      <Card>
        <QueryView query={taxOffices}>
          {(offices) => (
            <SelectField
              control={control}
              name="taxOfficeCode"
              label={t('taxOffice')}
              options={offices.map(({ code, name }) => ({ value: code, label: `${name}税務署` }))}
              isRequired
            />
          )}
        </QueryView>
        <TextField
          control={control}
          name="etaxUserNumber"
          label={t('etaxUserNumber')}
          hint={t('etaxUserNumberHint')}
          keyboard="integer"
          isRequired
        />
      </Card>
      <Card>
        <TextField control={control} name="name" label={t('name')} autoComplete="name" isRequired />
        <TextField control={control} name="nameKana" label={t('nameKana')} isRequired />
        <BirthDateField control={control} name="birthDate" />
        <TextField
          control={control}
          name="postalCode"
          label={t('postalCode')}
          keyboard="integer"
          autoComplete="postal-code"
          isRequired
        />
        <TextField control={control} name="address" label={t('address')} isRequired />
      </Card>
      <Collapsible
        title={t('refundAccount')}
        isInitiallyOpen={Boolean(filer?.accountNumber)}
        hasError={Boolean(errors.bankName || errors.branchName || errors.accountNumber)}
      >
        <TextField control={control} name="bankName" label={t('bankName')} />
        <TextField control={control} name="branchName" label={t('branchName')} />
        <TextField control={control} name="accountNumber" label={t('accountNumber')} keyboard="integer" />
      </Collapsible>
      <Card>
        <CheckboxField
          control={control}
          name="isConfirmed"
          label={t('confirmation')}
          hint={t('confirmationHint')}
        />
      </Card>
    </FormScreen>
  );
}

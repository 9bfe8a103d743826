import type { businessInput } from '@hakobicho/domain/contract/businesses';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { t } from '../../i18n/messages/business';
import { CheckDigitWarning } from './CheckDigitWarning';

export function BusinessFields({ control }: Pick<SchemaForm<typeof businessInput>, 'control'>): ReactNode {
  return (
    <Card>
      <TextField control={control} name="name" label={t('name')} isRequired />
      <TextField
        control={control}
        name="invoiceRegNo"
        label={t('registrationNumber')}
        hint={t('registrationHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <CheckDigitWarning input={useWatch({ control, name: 'invoiceRegNo' })} />
      <TextField control={control} name="address" label={t('address')} autoComplete="street-address" />
      <TextField control={control} name="phone" label={t('phone')} keyboard="phone" autoComplete="tel" />
      <TextField control={control} name="bankInfo" label={t('bankInfo')} hint={t('bankHint')} multiline />
    </Card>
  );
}

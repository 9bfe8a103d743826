import type { expenseInput } from '@hakobicho/domain/contract/expenses';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Collapsible } from '../../components/Collapsible';
import { CheckboxField } from '../../components/form/CheckboxField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FieldRow } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { t } from '../../i18n/messages/expenses';
import { getTaxRateOptions } from './options';

interface Props extends Pick<SchemaForm<typeof expenseInput>, 'control'> {
  /** False when the tax is shown beside the receipt's photo. */
  hasTaxField: boolean;
}

export function ExpenseTaxFields({ control, hasTaxField }: Props): ReactNode {
  const { errors, defaultValues } = useFormState({ control });
  const hasError = Boolean(
    errors.tax ?? errors.reducedAmount ?? errors.untaxedAmount ?? errors.supplierRegNo,
  );
  return (
    <Collapsible
      title={t('taxDetails')}
      hasError={hasError}
      isInitiallyOpen={typeof defaultValues?.tax === 'number'}
    >
      <ChoiceField control={control} name="taxRate" label={t('taxRate')} options={getTaxRateOptions()} />
      {hasTaxField && <YenField control={control} name="tax" label={t('tax')} hint={t('taxHint')} />}
      <FieldRow>
        <YenField control={control} name="reducedAmount" label={t('reducedAmount')} className="flex-1" />
        <YenField control={control} name="untaxedAmount" label={t('untaxedAmount')} className="flex-1" />
      </FieldRow>
      <CheckboxField control={control} name="supplierRegistered" label={t('supplierRegistered')} />
      <TextField
        control={control}
        name="supplierRegNo"
        label={t('supplierRegNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Collapsible>
  );
}

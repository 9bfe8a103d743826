import type { expenseInput } from '@hakobicho/domain/contract/expenses';
import { yen } from '@hakobicho/domain/contract/fields';
import { getDefaultTaxRate, isBusinessExpense, mayBeAsset } from '@hakobicho/domain/expenses/categories';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { CheckboxField } from '../../components/form/CheckboxField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { Notice } from '../../components/Notice';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/expenses';
import { t as tVehicles } from '../../i18n/messages/vehicles';
import { useVehicles } from '../vehicles/useVehicles';
import { ExpenseTaxFields } from './ExpenseTaxFields';
import { getCategoryOptions } from './options';

export function ExpenseFields({ form }: { form: SchemaForm<typeof expenseInput> }): ReactNode {
  const { control, setValue } = form;
  const [category, amount, isAsset] = useWatch({ control, name: ['category', 'amount', 'isAsset'] });
  const vehicles = useVehicles().data ?? [];
  const vehicleOptions = [
    { value: null, label: tCommon('none') },
    ...vehicles.map(({ id, plate }) => ({ value: id, label: plate })),
  ];
  return (
    <>
      <Card>
        <FieldRow>
          <DateField control={control} name="date" label={t('date')} isRequired className="flex-1" />
          <YenField control={control} name="amount" label={t('amount')} isRequired className="flex-1" />
        </FieldRow>
        <TextField control={control} name="vendor" label={t('vendor')} isRequired />
        <SelectField
          control={control}
          name="category"
          label={t('category')}
          isRequired
          options={getCategoryOptions()}
          onSelect={(selected) => setValue('taxRate', getDefaultTaxRate(selected))}
        />
        {category && !isBusinessExpense(category) && <Notice tone="info" message={t('notDeductible')} />}
        {(isAsset || mayBeAsset(category, yen.safeParse(amount).data ?? 0)) && (
          <CheckboxField control={control} name="isAsset" label={t('isAsset')} hint={t('isAssetHint')} />
        )}
        <SelectField
          control={control}
          name="vehicleId"
          label={tVehicles('vehicle')}
          options={vehicleOptions}
        />
        <TextField control={control} name="note" label={tCommon('note')} />
      </Card>
      <ExpenseTaxFields control={control} />
    </>
  );
}

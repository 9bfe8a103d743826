import type { expenseInput } from '@hakobicho/domain/contract/expenses';
import { yen } from '@hakobicho/domain/contract/fields';
import type { RecognizedReceipt } from '@hakobicho/domain/contract/receipts/receipts';
import {
  type ExpenseCategory,
  getDefaultTaxRate,
  isBusinessExpense,
  mayBeAsset,
} from '@hakobicho/domain/expenses/categories';
import { REDUCED_RATE, UNTAXED } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { CheckboxField } from '../../components/form/CheckboxField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/expenses';
import { t as tVehicles } from '../../i18n/messages/vehicles';
import { useVehicles } from '../vehicles/useVehicles';
import { MarkedField } from '../receipts/MarkedField';
import { ExpenseAmountFields } from './ExpenseAmountFields';
import { ExpenseTaxFields } from './ExpenseTaxFields';
import { getCategoryOptions } from './options';
import { useStaleTaxReset } from './useStaleTaxReset';

interface Props {
  form: SchemaForm<typeof expenseInput>;
  /** Marks each field as read or not. */
  receipt?: RecognizedReceipt;
}

export function ExpenseFields({ form, receipt }: Props): ReactNode {
  const { control, getValues, setValue } = form;
  useStaleTaxReset(form);
  const [category, amount, isAsset, receiptId] = useWatch({
    control,
    name: ['category', 'amount', 'isAsset', 'receiptId'],
  });
  const vehicles = useVehicles().data ?? [];
  const vehicleOptions = [
    { value: null, label: tCommon('none') },
    ...vehicles.map(({ id, plate }) => ({ value: id, label: plate })),
  ];

  function updateTaxRate(selectedCategory: ExpenseCategory): void {
    const defaultRate = getDefaultTaxRate(selectedCategory);
    // The reduced rate comes from the goods, not from the category.
    if (defaultRate === UNTAXED || getValues('taxRate') !== REDUCED_RATE)
      setValue('taxRate', defaultRate, { shouldDirty: true });
  }

  return (
    <>
      <Card>
        <ExpenseAmountFields control={control} receiptId={receiptId} receipt={receipt} />
        <MarkedField control={control} receipt={receipt} name="vendor">
          <TextField control={control} name="vendor" label={t('vendor')} isRequired />
        </MarkedField>
        <MarkedField control={control} receipt={receipt} name="category">
          <SelectField
            control={control}
            name="category"
            label={t('category')}
            isRequired
            options={getCategoryOptions()}
            onSelect={updateTaxRate}
          />
        </MarkedField>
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
      <ExpenseTaxFields control={control} hasTaxField={!receiptId} />
    </>
  );
}

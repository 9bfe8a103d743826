import {
  type MonthlyTotal,
  monthlyTotalInput,
  monthlyTotalRoutes,
} from '@hakobicho/domain/contract/tax/monthlyTotals';
import { addMonths, type Month } from '@hakobicho/domain/dates';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@hakobicho/domain/expenses/categories';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { CheckboxField } from '../../components/form/CheckboxField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FieldError } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { type SchemaForm, useSchemaForm } from '../../components/form/useSchemaForm';
import { Text } from '../../components/Text';
import { formatMonth } from '../../i18n/format';
import { t } from '../../i18n/messages/books';
import { tCategory } from '../../i18n/messages/expenses';
import { OptionalAmountField } from '../tax/fields';

type ControlProps = Pick<SchemaForm<typeof monthlyTotalInput>, 'control'>;

const COMMON_CATEGORIES: ExpenseCategory[] = [
  'fuel',
  'toll',
  'parking',
  'repair',
  'lease',
  'garage',
  'insurance',
  'phone',
  'supplies',
  'fees',
];
const OTHER_CATEGORIES = EXPENSE_CATEGORIES.filter((category) => !COMMON_CATEGORIES.includes(category));

function CategoryGrid({ control, categories }: ControlProps & { categories: ExpenseCategory[] }): ReactNode {
  return (
    <Box className="flex-row flex-wrap items-end gap-3">
      {categories.map((category) => (
        <OptionalAmountField
          key={category}
          control={control}
          name={`expenses.${category}`}
          label={tCategory(category)}
          className="w-[45%] grow"
        />
      ))}
    </Box>
  );
}

function ExpenseFields({ control }: ControlProps): ReactNode {
  const expenses = useWatch({ control, name: 'expenses' });
  // `hasError` holds the card open, so that no entered or copied amount is hidden.
  const hasOtherAmounts = OTHER_CATEGORIES.some((category) => expenses?.[category]);
  return (
    <Section title={t('expenses')}>
      <Card>
        <CategoryGrid control={control} categories={COMMON_CATEGORIES} />
        <Text variant="caption">{t('assetReminder')}</Text>
        <CheckboxField
          control={control}
          name="hasInvoices"
          label={t('hasInvoices')}
          hint={t('hasInvoicesHint')}
        />
      </Card>
      <Collapsible title={t('otherCategories')} hasError={hasOtherAmounts}>
        <CategoryGrid control={control} categories={OTHER_CATEGORIES} />
        <CheckboxField
          control={control}
          name="isOutsourcingRegistered"
          label={t('isOutsourcingRegistered')}
        />
      </Collapsible>
    </Section>
  );
}

/** `yearTotals` holds the saved totals of the month's year. */
export function MonthlyTotalForm({
  month,
  yearTotals,
}: {
  month: Month;
  yearTotals: MonthlyTotal[];
}): ReactNode {
  const savedTotal = yearTotals.find((total) => total.month === month);
  const previousTotal = yearTotals.find((total) => addMonths(total.month, 1) === month);
  const form = useSchemaForm(
    monthlyTotalInput,
    savedTotal ?? {
      month,
      payer: previousTotal?.payer,
      paymentMonths: previousTotal?.paymentMonths ?? 1,
      hasInvoices: true,
    },
  );
  const { saveRecord, deletion, reasonField } = useRecordEditor(monthlyTotalRoutes, savedTotal?.id);
  const { control } = form;
  const { errors } = useFormState({ control });
  const paymentOptions = ([0, 1, 2] as const).map((value) => ({ value, label: t(`paymentMonths.${value}`) }));
  return (
    <FormScreen title={formatMonth(month)} form={form} onSubmit={saveRecord} deletion={deletion}>
      <FieldError problem={errors.month?.message} />
      {!savedTotal && previousTotal && (
        <Button
          label={t('copyPreviousMonth')}
          icon="copy-outline"
          variant="tinted"
          onPress={() => form.reset({ ...previousTotal, month }, { keepDefaultValues: true })}
        />
      )}
      <Card>
        <OptionalAmountField control={control} name="sales" label={t('sales')} hint={t('salesHint')} />
        <TextField control={control} name="payer" label={t('payer')} />
        <ChoiceField
          control={control}
          name="paymentMonths"
          label={t('paymentMonths')}
          options={paymentOptions}
        />
      </Card>
      <ExpenseFields control={control} />
      {reasonField}
    </FormScreen>
  );
}

import { type Income, incomeInput, incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { getToday } from '@hakobicho/domain/dates';
import { STANDARD_RATE } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { tCommon } from '../../i18n/messages/common';
import { t as tExpenses } from '../../i18n/messages/expenses';
import { t } from '../../i18n/messages/incomes';
import { getTaxRateOptions } from '../expenses/options';
import { DeductionFields, NetIncome } from './DeductionFields';

export function IncomeForm({ income }: { income: Income | undefined }): ReactNode {
  const form = useSchemaForm(
    incomeInput,
    income ?? { workDate: getToday(), taxRate: STANDARD_RATE, deductions: [] },
  );
  const { saveRecord, deletion, reasonField } = useRecordEditor(incomeRoutes, income?.id);
  const { control } = form;
  return (
    <FormScreen
      title={t(income ? 'edit' : 'add')}
      form={form}
      onSubmit={saveRecord}
      deletion={deletion}
      summary={<NetIncome control={control} />}
    >
      <Card>
        <TextField control={control} name="payer" label={t('payer')} isRequired />
        <YenField control={control} name="gross" label={t('gross')} isRequired />
        <FieldRow>
          <DateField control={control} name="workDate" label={t('workDate')} isRequired className="flex-1" />
          <DateField control={control} name="paidDate" label={t('paidDate')} className="flex-1" />
        </FieldRow>
        <ChoiceField
          control={control}
          name="taxRate"
          label={tExpenses('taxRate')}
          options={getTaxRateOptions()}
        />
        <TextField control={control} name="note" label={tCommon('note')} />
      </Card>
      <DeductionFields control={control} />
      {reasonField}
    </FormScreen>
  );
}

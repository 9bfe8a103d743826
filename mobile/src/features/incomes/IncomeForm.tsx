import { type Income, type IncomeInput, incomeInput, incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { getToday } from '@hakobicho/domain/dates';
import { STANDARD_RATE } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { mutateApi } from '../../api/mutations';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { type SchemaForm, useSchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { Notice } from '../../components/Notice';
import { tCommon } from '../../i18n/messages/common';
import { t as tExpenses } from '../../i18n/messages/expenses';
import { t } from '../../i18n/messages/incomes';
import { getTaxRateOptions } from '../expenses/options';
import { DeductionFields, NetIncome } from './DeductionFields';
import { OverlapWarnings } from './OverlapWarnings';

type LiveOverlapProps = Pick<SchemaForm<typeof incomeInput>, 'control'> & { recordId: string | undefined };

function LiveOverlapWarnings({ control, recordId }: LiveOverlapProps): ReactNode {
  const [payer = '', clientId = null, workFrom, workDate] = useWatch({
    control,
    name: ['payer', 'clientId', 'workFrom', 'workDate'],
  });
  // Once saved, a new record would overlap itself.
  if (useFormState({ control }).isSubmitSuccessful) return null;
  return (
    <OverlapWarnings
      payer={payer}
      clientId={clientId}
      from={workFrom ?? workDate}
      to={workDate}
      recordId={recordId}
    />
  );
}

export function IncomeForm({ income }: { income: Income | undefined }): ReactNode {
  const form = useSchemaForm(
    incomeInput,
    income ?? { workDate: getToday(), taxRate: STANDARD_RATE, deductions: [] },
  );
  const { saveRecord, deletion, reasonField } = useRecordEditor(incomeRoutes, income?.id);
  const { control } = form;

  async function saveIncome(input: IncomeInput): Promise<void> {
    const { id, isDraft } = await saveRecord(input);
    if (isDraft) await mutateApi(incomeRoutes.confirm, { params: { id } });
  }

  return (
    <FormScreen
      title={t(income ? 'edit' : 'add')}
      form={form}
      onSubmit={saveIncome}
      submitLabel={income?.isDraft ? t('confirm') : undefined}
      deletion={deletion}
      summary={<NetIncome control={control} />}
    >
      {income?.isDraft && <Notice tone="info" message={t('draftNotice')} />}
      <Card>
        <TextField control={control} name="payer" label={t('payer')} isRequired />
        <YenField control={control} name="gross" label={t('gross')} isRequired />
        <FieldRow>
          <DateField control={control} name="workFrom" label={t('workFrom')} className="flex-1" />
          <DateField control={control} name="workDate" label={t('workDate')} isRequired className="flex-1" />
        </FieldRow>
        <LiveOverlapWarnings control={control} recordId={income?.id} />
        <FieldRow>
          <DateField control={control} name="paidDate" label={t('paidDate')} className="flex-1" />
          <YenField control={control} name="tolls" label={t('tolls')} selectTextOnFocus className="flex-1" />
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

import { MAX_SALARIES, otherIncomeAnswer } from '@hakobicho/domain/contract/tax/answers';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/taxInterview';
import { OptionalAmountField, RemovableGroup } from './fields';
import { saveAnswers, type TaxFormProps } from './TaxReturnLoader';

const PREPAID_FIELDS = ['prepaidTax', 'interimNational', 'interimLocal'] as const;
const NEW_SALARY = { payer: '', address: '', gross: '', withheld: '', socialInsurance: '' };

export function OtherIncomeForm({ taxReturn }: TaxFormProps): ReactNode {
  const form = useSchemaForm(otherIncomeAnswer, taxReturn.answers.otherIncome ?? otherIncomeAnswer.parse({}));
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'salaries' });
  return (
    <FormScreen
      title={t('otherIncome')}
      form={form}
      onSubmit={(otherIncome) => saveAnswers(taxReturn, { otherIncome })}
    >
      <Card>
        <Text variant="caption">{t('salaryIntro', { year: taxReturn.year })}</Text>
        {fields.map(({ id }, index) => (
          <RemovableGroup
            key={id}
            title={t('salaryRow', { number: index + 1 })}
            onRemove={() => remove(index)}
          >
            <TextField control={control} name={`salaries.${index}.payer`} label={t('payer')} isRequired />
            <TextField control={control} name={`salaries.${index}.address`} label={t('payerAddress')} />
            <YenField control={control} name={`salaries.${index}.gross`} label={t('gross')} isRequired />
            <OptionalAmountField
              control={control}
              name={`salaries.${index}.withheld`}
              label={t('withheld')}
            />
            <OptionalAmountField
              control={control}
              name={`salaries.${index}.socialInsurance`}
              label={t('payrollInsurance')}
            />
          </RemovableGroup>
        ))}
        {fields.length < MAX_SALARIES && (
          <Button label={t('addSalary')} icon="add" variant="tinted" onPress={() => append(NEW_SALARY)} />
        )}
      </Card>
      <Section title={t('prepaid')}>
        <Card>
          {PREPAID_FIELDS.map((name) => (
            <OptionalAmountField key={name} control={control} name={name} label={t(name)} />
          ))}
        </Card>
      </Section>
    </FormScreen>
  );
}

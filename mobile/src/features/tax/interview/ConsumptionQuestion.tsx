import { consumptionAnswer } from '@hakobicho/domain/contract/tax/answers';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { Collapsible } from '../../../components/Collapsible';
import { CheckboxField } from '../../../components/form/CheckboxField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { YenField } from '../../../components/form/YenField';
import { t } from '../../../i18n/messages/taxInterview';
import type { TaxFormProps } from '../TaxReturnLoader';
import { QuestionForm } from './QuestionForm';

export function ConsumptionQuestion({ taxReturn }: TaxFormProps): ReactNode {
  const {
    year,
    answers: { consumption: savedAnswer },
  } = taxReturn;
  const form = useSchemaForm(consumptionAnswer, savedAnswer ?? { baseSalesOverLimit: 'unknown' });
  const { control } = form;
  const { errors } = useFormState({ control });
  const choice = useWatch({ control, name: 'choice' });
  const baseYear = year - 2;
  return (
    <QuestionForm taxReturn={taxReturn} question="consumption" form={form}>
      <Card>
        <ChoiceField
          control={control}
          name="baseSalesOverLimit"
          label={t('baseSalesOverLimit', { year: baseYear })}
          hint={t('baseSalesOverLimitHint', { year })}
          options={(['yes', 'no', 'unknown'] as const).map((value) => ({ value, label: t(value) }))}
        />
      </Card>
      <Collapsible
        title={t('consumptionDetails')}
        isInitiallyOpen={Boolean(savedAnswer?.registeredFrom || savedAnswer?.isOtherwiseTaxable)}
        hasError={errors.baseSales !== undefined}
      >
        <DateField
          control={control}
          name="registeredFrom"
          label={t('registeredFrom')}
          hint={t('registeredFromHint')}
        />
        <YenField
          control={control}
          name="baseSales"
          label={t('baseSales', { year: baseYear })}
          hint={t('baseSalesHint')}
        />
        {choice !== 'simplified' && choice !== 'general' && (
          <CheckboxField control={control} name="hasSimplifiedElection" label={t('hasSimplifiedElection')} />
        )}
        <CheckboxField
          control={control}
          name="isOtherwiseTaxable"
          label={t('isOtherwiseTaxable')}
          hint={t('isOtherwiseTaxableHint')}
        />
      </Collapsible>
    </QuestionForm>
  );
}

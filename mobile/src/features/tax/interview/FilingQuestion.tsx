import { filingAnswer } from '@hakobicho/domain/contract/tax/answers';
import { getToday } from '@hakobicho/domain/dates';
import { FILING_CALENDAR } from '@hakobicho/domain/tax/years';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { CheckboxField } from '../../../components/form/CheckboxField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { t } from '../../../i18n/messages/taxInterview';
import type { TaxFormProps } from '../TaxReturnLoader';
import { QuestionForm } from './QuestionForm';

export function FilingQuestion({ taxReturn }: TaxFormProps): ReactNode {
  const form = useSchemaForm(filingAnswer, taxReturn.answers.filing ?? { blueBasis: 'etax' });
  const { control } = form;
  const isBlue = useWatch({ control, name: 'choice' }) === 'blue';
  const isPastDeadline = getToday() > FILING_CALENDAR[taxReturn.year].incomeTaxDeadline;
  const options = filingAnswer.shape.blueBasis
    .unwrap()
    .options.map((value) => ({ value, label: t(`blueBasis.${value}`) }));
  return (
    <QuestionForm taxReturn={taxReturn} question="filing" form={form}>
      {isBlue && (
        <Card>
          <ChoiceField
            control={control}
            name="blueBasis"
            label={t('blueBasis')}
            hint={t('blueBasisHint')}
            options={options}
          />
          {isPastDeadline && (
            <CheckboxField
              control={control}
              name="wasFiledOnTime"
              label={t('wasFiledOnTime')}
              hint={t('wasFiledOnTimeHint')}
            />
          )}
        </Card>
      )}
    </QuestionForm>
  );
}

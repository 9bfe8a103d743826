import { lossAnswer } from '@hakobicho/domain/contract/tax/answers';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n/messages/taxInterview';
import { OptionalAmountField } from '../fields';
import type { TaxFormProps } from '../TaxReturnLoader';
import { QuestionForm } from './QuestionForm';

const LOSS_FIELDS = ['lastYear', 'twoYearsAgo', 'threeYearsAgo'] as const;

export function LossQuestion({ taxReturn }: TaxFormProps): ReactNode {
  const form = useSchemaForm(lossAnswer, taxReturn.answers.loss ?? {});
  const { control } = form;
  const { errors } = useFormState({ control });
  const hasLoss = useWatch({ control, name: 'choice' }) === 'entered';
  return (
    <QuestionForm taxReturn={taxReturn} question="loss" form={form}>
      {(hasLoss || LOSS_FIELDS.some((name) => errors[name])) && (
        <Card>
          <Text variant="caption">{t('lossHint')}</Text>
          {LOSS_FIELDS.map((name, index) => (
            <OptionalAmountField
              key={name}
              control={control}
              name={name}
              label={t('lossAmount', { year: taxReturn.year - index - 1 })}
            />
          ))}
        </Card>
      )}
    </QuestionForm>
  );
}

import { vehicleAnswer } from '@hakobicho/domain/contract/tax/answers';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { Collapsible } from '../../../components/Collapsible';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { t } from '../../../i18n/messages/taxInterview';
import { OptionalAmountField } from '../fields';
import type { TaxFormProps } from '../TaxReturnLoader';
import { QuestionForm } from './QuestionForm';

export function VehicleQuestion({ taxReturn }: TaxFormProps): ReactNode {
  const savedAnswer = taxReturn.answers.vehicle;
  const form = useSchemaForm(vehicleAnswer, savedAnswer ?? {});
  const { control } = form;
  const { errors } = useFormState({ control });
  const isShared = useWatch({ control, name: 'choice' }) === 'shared';
  return (
    <QuestionForm taxReturn={taxReturn} question="vehicle" form={form}>
      {(isShared || errors.homePercent) && (
        <Card>
          <OptionalAmountField
            control={control}
            name="homePercent"
            label={t('homePercent')}
            hint={t('homePercentHint')}
            unit="%"
            isRequired
          />
        </Card>
      )}
      <Collapsible
        title={t('phoneDetails')}
        isInitiallyOpen={Boolean(savedAnswer?.phoneHomePercent)}
        hasError={errors.phoneHomePercent !== undefined}
      >
        <OptionalAmountField
          control={control}
          name="phoneHomePercent"
          label={t('phoneHomePercent')}
          unit="%"
        />
      </Collapsible>
    </QuestionForm>
  );
}
